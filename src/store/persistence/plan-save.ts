import { omitBy } from 'es-toolkit/object';
import type * as v from 'valibot';
import type { Session, UserData } from '@/rules/user-data';
import { continuesFrom, LOG_START, takeSegments, type LogPosition } from './attempt-log';
import { STORAGE_VERSION } from './heads';
import type { StoredRecords } from './load-data';
import { parseValue } from './parsing';
import { encodeCursor, encodeSegment } from './session-codec';
import {
  cursorSchema,
  getRecordKey,
  getSealedChunkKey,
  SECTION_NAMES,
  SECTION_SCHEMAS,
  segmentsSchema,
  type Sections,
} from './version-2';
import { getOpenChunkKey, type Head, type Log } from './version-3';

const ATTEMPTS_PER_CHUNK = 1000;
/** The longest tail that a head carries. It keeps a head and the open chunk written with it under 4 KB together. */
const MAX_TAIL_LENGTH = 1500;

/** The stored chunks, and where in the history their attempts end. */
interface SavedLog {
  log: Log;
  sealedEnd: LogPosition;
  openEnd: LogPosition;
}

/** What the latest committed save holds. */
export interface SavedState extends SavedLog {
  sectionRevisions: Head['sections'];
  /** A section is rewritten when its value is no longer this object. */
  sections: Partial<Sections>;
}

type StoredRecord = [key: string, text: string];

function splitSections({ sessions: _sessions, activeSession, ...sections }: UserData): Sections {
  return { ...sections, plan: activeSession?.plan ?? null };
}

/** Describes the loaded `records`, which hold `data`. A section whose key is in `corruptKeys` counts as unsaved. */
export function createSavedState(data: UserData, records: StoredRecords, corruptKeys: string[]): SavedState {
  const sections = omitBy(splitSections(data), (_value, name) =>
    corruptKeys.includes(getRecordKey(name, records.sections[name])),
  );
  const sealedEnd = takeSegments(data, LOG_START, records.sealedAttemptCount).end;
  const openEnd = takeSegments(data, sealedEnd, records.openAttemptCount).end;
  return { log: records.log, sealedEnd, openEnd, sectionRevisions: records.sections, sections };
}

function createRecord(key: string, schema: v.GenericSchema, value: unknown): StoredRecord {
  try {
    return [key, JSON.stringify({ version: 2, value: parseValue(schema, value) })];
  } catch (cause) {
    throw new Error(`The value for ${key} is invalid`, { cause });
  }
}

export function createChunk(key: string, segments: Session[]): StoredRecord {
  return createRecord(key, segmentsSchema, segments.map(encodeSegment));
}

/**
 * Moves the tail into a new open chunk, except for its latest attempt, which can still change.
 * Once the open chunks hold `ATTEMPTS_PER_CHUNK` attempts, a sealed chunk replaces them.
 */
function planChunks(data: UserData, base: SavedLog) {
  const chunks: StoredRecord[] = [];
  let { log, sealedEnd, openEnd } = base;
  const movedCount = takeSegments(data, openEnd, Infinity).end.totalCount - 1;
  while (movedCount - sealedEnd.totalCount >= ATTEMPTS_PER_CHUNK) {
    const sealed = takeSegments(data, sealedEnd, ATTEMPTS_PER_CHUNK);
    chunks.push(createChunk(getSealedChunkKey(log.id, log.sealedCount), sealed.segments));
    log = { ...log, sealedCount: log.sealedCount + 1, openCount: 0 };
    sealedEnd = openEnd = sealed.end;
  }
  const open = takeSegments(data, openEnd, movedCount - openEnd.totalCount);
  chunks.push(createChunk(getOpenChunkKey(log, log.openCount), open.segments));
  return { chunks, log: { ...log, openCount: log.openCount + 1 }, sealedEnd, openEnd: open.end };
}

/** Encodes at most a chunk's attempts, which is far more than a head takes, so that an import is not encoded twice. */
function encodeTail(data: UserData, openEnd: LogPosition) {
  const { segments, end } = takeSegments(data, openEnd, ATTEMPTS_PER_CHUNK);
  return { tail: segments.map(encodeSegment), attemptCount: end.totalCount };
}

function planLog(data: UserData, saved: SavedLog | null, revision: number) {
  const base =
    saved && continuesFrom(data, saved.openEnd)
      ? saved
      : { log: { id: revision, sealedCount: 0, openCount: 0 }, sealedEnd: LOG_START, openEnd: LOG_START };
  const unchunked = encodeTail(data, base.openEnd);
  if (JSON.stringify(unchunked.tail).length <= MAX_TAIL_LENGTH) return { ...base, ...unchunked, chunks: [] };
  const planned = planChunks(data, base);
  return { ...planned, ...encodeTail(data, planned.openEnd) };
}

/** Validates and serializes what has changed since `saved`. Throws before anything is written if a value is invalid. */
export function planSave(data: UserData, saved: SavedState | null, revision: number) {
  const { chunks, log, sealedEnd, openEnd, tail, attemptCount } = planLog(data, saved, revision);
  const sections = splitSections(data);
  const changedNames = SECTION_NAMES.filter((name) => sections[name] !== saved?.sections[name]);
  const sectionRevisions = {
    ...saved?.sectionRevisions,
    ...Object.fromEntries(changedNames.map((name) => [name, revision])),
  } as Head['sections'];
  const head: Head = {
    version: STORAGE_VERSION,
    revision,
    log,
    sections: sectionRevisions,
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
    head,
    saved: { log, sealedEnd, openEnd, sectionRevisions, sections } satisfies SavedState,
  };
}
