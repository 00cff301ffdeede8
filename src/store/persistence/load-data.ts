import { maxBy } from 'es-toolkit/array';
import { countAttempts } from '@/rules/history';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { NO_PURCHASES, type Session, type UserData } from '@/rules/user-data';
import type { KeyValueStorage } from '@/services/services';
import { HEAD_KEYS, inferHead, isChunkKey, NewerVersionError, parseHead } from './heads';
import { migrateUserData } from './migrate-version-1';
import { migrateLog } from './migrate-version-2';
import { parseValue } from './parsing';
import { RecordReader } from './record-reader';
import { decodeCursor, decodeSegment, joinSegments } from './session-codec';
import * as version1 from './version-1';
import * as version2 from './version-2';
import * as version3 from './version-3';

const DEFAULT_SECTIONS: version2.Sections = {
  settings: DEFAULT_SETTINGS,
  purchases: NO_PURCHASES,
  bookmarkedIds: [],
  knowledgeStates: {},
  recentSearches: [],
  plan: null,
};

export interface DataLoss {
  corruptHeadCount: number;
  /** Null where the number is not known. */
  lostAttemptCount: number | null;
  keptAttemptCount: number;
  lostSections: version2.SectionName[];
}

/** The stored records that the next save can build on. */
export interface StoredRecords extends Pick<version3.Head, 'log' | 'sections'> {
  sealedAttemptCount: number;
  openAttemptCount: number;
}

interface Contents extends Pick<DataLoss, 'lostAttemptCount' | 'lostSections'> {
  data: UserData;
  /** Null for version 1, of which no record carries over. */
  records: StoredRecords | null;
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
    records: null,
  };
}

async function readSections(sections: version3.Head['sections'], reader: RecordReader) {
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

async function readChunks(head: version2.Head | version3.Head, reader: RecordReader) {
  const keys = head.version === 2 ? version2.listChunkKeys(head.log) : version3.listChunkKeys(head.log);
  const log = head.version === 2 ? migrateLog(head.log) : head.log;
  const chunks = await Promise.all(
    keys.map(async (key) => (await reader.readValue(key, (json) => parseSegments(unwrapRecord(json)))) ?? []),
  );
  return {
    segments: chunks.flat(),
    log,
    sealedAttemptCount: countAttempts(chunks.slice(0, log.sealedCount).flat()),
    openAttemptCount: countAttempts(chunks.slice(log.sealedCount, log.sealedCount + log.openCount).flat()),
  };
}

async function readRecords(head: version2.Head | version3.Head, reader: RecordReader): Promise<Contents> {
  const {
    values: { plan, ...sections },
    lostSections,
  } = await readSections(head.sections, reader);
  const { segments, ...chunkLayout } = await readChunks(head, reader);
  const history = joinSegments([...segments, ...(reader.parsePart('tail', head.tail, parseSegments) ?? [])]);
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
    records: { ...chunkLayout, sections: head.sections },
  };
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
  if (slots.length === 0 && !keys.some(isChunkKey)) return null;

  const head = maxBy(heads, ({ revision }) => revision) ?? inferHead(keys);
  const { lostAttemptCount, lostSections, ...contents } =
    head.version === 1 ? await readVersion1(head, reader) : await readRecords(head, reader);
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
    head,
    spareHead: heads.find((other) => other !== head) ?? null,
    loss: hasLoss ? loss : null,
    corruptValues: reader.corruptValues,
    version1Keys: heads.flatMap((other) => (other.version === 1 ? version1.listChunkKeys(other) : [])),
  };
}
