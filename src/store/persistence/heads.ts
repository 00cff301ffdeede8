// What the heads of all storage versions have in common.
import * as v from 'valibot';
import { parseValue } from './parsing';
import * as version1 from './version-1';
import * as version2 from './version-2';
import * as version3 from './version-3';

export const STORAGE_VERSION = 3;
/** Every version keeps its heads here, so that an older release recognizes newer data. */
export const HEAD_KEYS = ['shoatsu/head/0', 'shoatsu/head/1'];
const SEALED_CHUNK_PREFIX = `${version2.KEY_PREFIX}sealed/`;

const newerHeadSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });
const knownHeadSchema = v.variant('version', [version1.headSchema, version2.headSchema, version3.headSchema]);

export type KnownHead = v.InferOutput<typeof knownHeadSchema>;

export class NewerVersionError extends Error {}

/** Returns the error for a newer head instead of throwing it, because such a head is not corrupt. */
export function parseHead(json: unknown): KnownHead | NewerVersionError {
  return v.is(newerHeadSchema, json)
    ? new NewerVersionError(`Storage version ${json.version} is newer than ${STORAGE_VERSION}`)
    : parseValue(knownHeadSchema, json);
}

export function getHeadKey(revision: number): string {
  return HEAD_KEYS[revision % HEAD_KEYS.length];
}

/** True for a sealed or open chunk of the current version. */
export function isChunkKey(key: string): boolean {
  return key.startsWith(SEALED_CHUNK_PREFIX) || key.startsWith(version3.OPEN_CHUNK_PREFIX);
}

export function listReferencedKeys(head: KnownHead): string[] {
  switch (head.version) {
    case 1:
      return version1.listChunkKeys(head);
    case 2:
      return version2.listReferencedKeys(head);
    case 3:
      return [
        ...version3.listChunkKeys(head.log),
        ...version2.SECTION_NAMES.map((name) => version2.getRecordKey(name, head.sections[name])),
      ];
  }
}

/** Returns the largest number that follows `prefix` in `keys`, or −1. */
function findLargestNumber(keys: readonly string[], prefix: string): number {
  const numbers = keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => parseInt(key.slice(prefix.length), 10));
  return Math.max(-1, ...numbers);
}

function inferLog(keys: readonly string[]): version3.Log {
  const openPrefix = version3.OPEN_CHUNK_PREFIX;
  const id = Math.max(0, findLargestNumber(keys, SEALED_CHUNK_PREFIX), findLargestNumber(keys, openPrefix));
  const sealedCount = Math.max(
    findLargestNumber(keys, `${SEALED_CHUNK_PREFIX}${id}/`) + 1,
    findLargestNumber(keys, `${openPrefix}${id}/`),
  );
  return { id, sealedCount, openCount: findLargestNumber(keys, `${openPrefix}${id}/${sealedCount}/`) + 1 };
}

/** Rebuilds a head from the stored keys: the latest revision of each section, and every chunk of the latest log. */
export function inferHead(keys: readonly string[]): version2.Head | version3.Head {
  const findRevision = (name: string) => findLargestNumber(keys, `${version2.KEY_PREFIX}${name}/`);
  const sections = Object.fromEntries(
    version2.SECTION_NAMES.map((name) => [name, Math.max(0, findRevision(name))]),
  ) as version3.Head['sections'];
  const log = inferLog(keys);
  const openRevision = findRevision('open');
  const revision = Math.max(log.id, openRevision, ...Object.values(sections));
  const fields = { revision, sections, attemptCount: 0, tail: [], cursor: null };
  // Only version 2 has a single open chunk, which the migration removes.
  return openRevision < 0
    ? { ...fields, version: 3, log }
    : { ...fields, version: 2, log: { id: log.id, sealedCount: log.sealedCount, openRevision } };
}
