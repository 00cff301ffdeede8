import type * as v from 'valibot';
import type { Session, UserData } from '@/rules/user-data';
import { continuesFrom, LOG_START, takeSegments, type LogPosition } from './attempt-log';
import type { Manifest } from './load-data';
import { parseValue } from './parsing';
import { encodeCursor, encodeSegment } from './session-codec';
import {
  cursorSchema,
  getRecordKey,
  getSealedChunkKey,
  SECTION_NAMES,
  SECTION_SCHEMAS,
  segmentsSchema,
  type Head,
  type Sections,
} from './version-2';

const ATTEMPTS_PER_CHUNK = 1000;
/** The longest tail that a head carries, which keeps the head of a 20-question mock exam under 4 KB. */
const MAX_TAIL_LENGTH = 1500;

/** What the latest committed save holds. */
export interface SavedState {
  manifest: Manifest;
  /** A section is rewritten when its value is no longer this object. */
  sections: Partial<Sections>;
  sealedEnd: LogPosition;
  /** Null if the open chunk has to be rewritten. */
  openEnd: LogPosition | null;
}

type StoredRecord = [key: string, text: string];

export function splitSections({ sessions: _sessions, activeSession, ...sections }: UserData): Sections {
  return { ...sections, plan: activeSession?.plan ?? null };
}

export function createRecord(key: string, schema: v.GenericSchema, value: unknown): StoredRecord {
  try {
    return [key, JSON.stringify({ version: 2, value: parseValue(schema, value) })];
  } catch (cause) {
    throw new Error(`The value for ${key} is invalid`, { cause });
  }
}

function createChunk(key: string, segments: Session[]): StoredRecord {
  return createRecord(key, segmentsSchema, segments.map(encodeSegment));
}

/** Moves all attempts but the latest, which can still change, from the tail into sealed chunks and the open chunk. */
function planChunks(data: UserData, base: SavedState | null, revision: number) {
  const log = { ...(base?.manifest.log ?? { id: revision, sealedCount: 0 }), openRevision: revision };
  const records: StoredRecord[] = [];
  let sealedEnd = base?.sealedEnd ?? LOG_START;
  const movedCount = takeSegments(data, sealedEnd, Infinity).end.totalCount - 1;
  while (movedCount - sealedEnd.totalCount >= ATTEMPTS_PER_CHUNK) {
    const { segments, end } = takeSegments(data, sealedEnd, ATTEMPTS_PER_CHUNK);
    records.push(createChunk(getSealedChunkKey(log.id, log.sealedCount++), segments));
    sealedEnd = end;
  }
  const open = takeSegments(data, sealedEnd, movedCount - sealedEnd.totalCount);
  records.push(createChunk(getRecordKey('open', revision), open.segments));
  return { log, records, sealedEnd, openEnd: open.end };
}

function encodeTail(data: UserData, openEnd: LogPosition) {
  const { segments, end } = takeSegments(data, openEnd, Infinity);
  return { tail: segments.map(encodeSegment), attemptCount: end.totalCount };
}

function planLog(data: UserData, saved: SavedState | null, revision: number) {
  const base = saved && continuesFrom(data, saved.openEnd ?? saved.sealedEnd) ? saved : null;
  if (base?.openEnd) {
    const latest = encodeTail(data, base.openEnd);
    if (JSON.stringify(latest.tail).length <= MAX_TAIL_LENGTH)
      return {
        log: base.manifest.log,
        records: [],
        sealedEnd: base.sealedEnd,
        openEnd: base.openEnd,
        ...latest,
      };
  }
  const chunks = planChunks(data, base, revision);
  return { ...chunks, ...encodeTail(data, chunks.openEnd) };
}

/** Validates and serializes what has changed since `saved`. Throws before anything is written if a value is invalid. */
export function planSave(data: UserData, saved: SavedState | null, revision: number) {
  const { log, records: chunks, sealedEnd, openEnd, tail, attemptCount } = planLog(data, saved, revision);
  const sections = splitSections(data);
  const changedNames = SECTION_NAMES.filter((name) => sections[name] !== saved?.sections[name]);
  const revisions = {
    ...saved?.manifest.sections,
    ...Object.fromEntries(changedNames.map((name) => [name, revision])),
  };
  const manifest = { revision, log, sections: revisions as Manifest['sections'] };
  const head: Head = {
    version: 2,
    ...manifest,
    attemptCount,
    tail: parseValue(segmentsSchema, tail),
    cursor: parseValue(cursorSchema, data.activeSession && encodeCursor(data.activeSession)),
  };
  return {
    records: [
      ...chunks,
      ...changedNames.map((name) =>
        createRecord(getRecordKey(name, revision), SECTION_SCHEMAS[name], sections[name]),
      ),
    ],
    headText: JSON.stringify(head),
    saved: { manifest, sections, sealedEnd, openEnd } satisfies SavedState,
  };
}
