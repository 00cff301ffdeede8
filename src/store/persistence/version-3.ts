// The frozen head of storage version 3, as docs/data-formats.md describes it. Sections and chunks are version 2 records.
// It must not depend on the live data model.
import * as v from 'valibot';
import { defineInteger } from './parsing';
import * as version2 from './version-2';

const count = defineInteger(0);

export const headSchema = v.object({
  ...version2.headSchema.entries,
  version: v.literal(3),
  log: v.object({ id: count, sealedCount: count, openCount: count }),
});

export type Head = v.InferOutput<typeof headSchema>;
export type Log = Head['log'];

export const OPEN_CHUNK_PREFIX = 'shoatsu/3/open/';

/** The key includes `sealedCount`, so that the open chunks after a seal do not overwrite those of the older head. */
export function getOpenChunkKey({ id, sealedCount }: Log, index: number): string {
  return `${OPEN_CHUNK_PREFIX}${id}/${sealedCount}/${index}`;
}

export function listChunkKeys(log: Log): string[] {
  return [
    ...Array.from({ length: log.sealedCount }, (_, index) => version2.getSealedChunkKey(log.id, index)),
    ...Array.from({ length: log.openCount }, (_, index) => getOpenChunkKey(log, index)),
  ];
}
