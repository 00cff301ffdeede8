import { maxBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { countAttempts } from '@/rules/history';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { NO_PURCHASES, type Session, type UserData } from '@/rules/user-data';
import type { KeyValueStorage } from '@/services/services';
import { migrateUserData } from './migrate-version-1';
import { parseValue } from './parsing';
import { RecordReader } from './record-reader';
import { decodeCursor, decodeSegment, joinSegments } from './session-codec';
import * as version1 from './version-1';
import * as version2 from './version-2';

/** Every version keeps its heads here, so that an older release recognizes newer data. */
export const HEAD_KEYS = ['shoatsu/head/0', 'shoatsu/head/1'];

const newerHeadSchema = v.object({ version: v.pipe(v.number(), v.gtValue(2)) });
const knownHeadSchema = v.variant('version', [version1.headSchema, version2.headSchema]);

const DEFAULT_SECTIONS: version2.Sections = {
  settings: DEFAULT_SETTINGS,
  purchases: NO_PURCHASES,
  bookmarkedIds: [],
  knowledgeStates: {},
  recentSearches: [],
  plan: null,
};

export class NewerVersionError extends Error {}

export interface DataLoss {
  corruptHeadCount: number;
  /** Null where the number is not known. */
  lostAttemptCount: number | null;
  keptAttemptCount: number;
  lostSections: version2.SectionName[];
}

/** The records that a head refers to. */
export type Manifest = Pick<version2.Head, 'revision' | 'log' | 'sections'>;

interface Contents extends Pick<DataLoss, 'lostAttemptCount' | 'lostSections'> {
  data: UserData;
  /** Null until the data has been saved as version 2. */
  manifest: Manifest | null;
  sealedAttemptCount: number;
  openAttemptCount: number;
}

function parseHead(json: unknown) {
  return v.is(newerHeadSchema, json)
    ? new NewerVersionError(`Storage version ${json.version} is newer than 2`)
    : parseValue(knownHeadSchema, json);
}

function parseSegments(json: unknown): Session[] {
  return parseValue(version2.segmentsSchema, json).map(decodeSegment);
}

function unwrapRecord(json: unknown): unknown {
  return parseValue(version2.recordSchema, json).value;
}

async function readVersion1(head: version1.Head, reader: RecordReader): Promise<Contents> {
  const decodeChunk = (json: unknown) => version1.decodeSessions(json, head);
  const chunks = [
    ...(await Promise.all(version1.listChunkKeys(head).map((key) => reader.readValue(key, decodeChunk)))),
    reader.parsePart('recentSessions', head.recentSessions, decodeChunk),
  ];
  return {
    data: migrateUserData(
      head.data,
      chunks.flatMap((chunk) => chunk ?? []),
    ),
    lostAttemptCount: chunks.includes(undefined) ? null : 0,
    lostSections: [],
    manifest: null,
    sealedAttemptCount: 0,
    openAttemptCount: 0,
  };
}

async function readSections({ sections }: Manifest, reader: RecordReader) {
  const entries = await Promise.all(
    version2.SECTION_NAMES.map(async (name) => {
      const parseSection = (json: unknown) => parseValue(version2.SECTION_SCHEMAS[name], unwrapRecord(json));
      return [
        name,
        await reader.readValue(version2.getRecordKey(name, sections[name]), parseSection),
      ] as const;
    }),
  );
  return {
    values: {
      ...DEFAULT_SECTIONS,
      ...Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
    },
    lostSections: entries.filter(([, value]) => value === undefined).map(([name]) => name),
  };
}

async function readVersion2(head: version2.Head, reader: RecordReader): Promise<Contents> {
  const {
    values: { plan, ...sections },
    lostSections,
  } = await readSections(head, reader);
  const chunks = await Promise.all(
    version2
      .listChunkKeys(head.log)
      .map(async (key) => (await reader.readValue(key, (json) => parseSegments(unwrapRecord(json)))) ?? []),
  );
  const history = joinSegments([
    ...chunks.flat(),
    ...(reader.parsePart('tail', head.tail, parseSegments) ?? []),
  ]);
  const lostAttemptCount = Math.max(0, head.attemptCount - countAttempts(history));
  const cursor = reader.parsePart('cursor', head.cursor, (json) => parseValue(version2.cursorSchema, json));
  const activeAttempts =
    cursor && plan && history.at(-1)?.id === cursor.id ? history.pop()?.attempts : undefined;
  const activeSession = cursor && plan ? decodeCursor(cursor, plan, activeAttempts ?? []) : null;
  const isSessionLost = cursor !== null && !activeSession;
  return {
    data: { ...sections, sessions: history, activeSession },
    lostAttemptCount,
    lostSections: version2.SECTION_NAMES.filter((name) =>
      name === 'plan' ? isSessionLost : lostSections.includes(name),
    ),
    manifest: head,
    sealedAttemptCount: countAttempts(chunks.slice(0, -1).flat()),
    openAttemptCount: countAttempts(chunks[chunks.length - 1]),
  };
}

/** Rebuilds a head from the stored keys: the latest revision of each record, and every sealed chunk of the latest log. */
function inferHead(keys: readonly string[]): version2.Head {
  const findLargest = (prefix: string) =>
    Math.max(
      -1,
      ...keys.filter((key) => key.startsWith(prefix)).map((key) => parseInt(key.slice(prefix.length), 10)),
    );
  const findRevision = (name: string) => Math.max(0, findLargest(`${version2.KEY_PREFIX}${name}/`));
  const sections = Object.fromEntries(
    version2.SECTION_NAMES.map((name) => [name, findRevision(name)]),
  ) as Manifest['sections'];
  const id = findRevision('sealed');
  const log = {
    id,
    sealedCount: findLargest(`${version2.KEY_PREFIX}sealed/${id}/`) + 1,
    openRevision: findRevision('open'),
  };
  const revision = Math.max(id, log.openRevision, ...Object.values(sections));
  return { version: 2, revision, log, sections, attemptCount: 0, tail: [], cursor: null };
}

/** Reads the data of any released version without writing anything. Rejects if storage cannot be read. */
export async function readStoredData(storage: KeyValueStorage) {
  const reader = new RecordReader(storage);
  const keys = await storage.getAllKeys();
  const slots = await Promise.all(
    HEAD_KEYS.filter((key) => keys.includes(key)).map((key) => reader.readValue(key, parseHead)),
  );
  const heads = slots.flatMap((slot) => {
    if (slot instanceof NewerVersionError) throw slot;
    return slot ?? [];
  });
  const hasSealedChunks = keys.some((key) => key.startsWith(`${version2.KEY_PREFIX}sealed/`));
  if (slots.length === 0 && !hasSealedChunks) return null;

  const head = maxBy(heads, ({ revision }) => revision) ?? inferHead(keys);
  const { lostAttemptCount, lostSections, ...contents } =
    head.version === 1 ? await readVersion1(head, reader) : await readVersion2(head, reader);
  const loss: DataLoss = {
    corruptHeadCount: slots.length - heads.length,
    lostAttemptCount: heads.length > 0 ? lostAttemptCount : null,
    keptAttemptCount:
      countAttempts(contents.data.sessions) + (contents.data.activeSession?.attempts.length ?? 0),
    lostSections,
  };
  const hasLoss = loss.corruptHeadCount > 0 || loss.lostAttemptCount !== 0 || lostSections.length > 0;
  return {
    ...contents,
    revision: head.revision,
    loss: hasLoss ? loss : null,
    spareManifest: heads.filter((other) => other.version === 2).find((other) => other !== head) ?? null,
    corruptValues: reader.corruptValues,
    version1Keys: heads.flatMap((other) => (other.version === 1 ? version1.listChunkKeys(other) : [])),
  };
}
