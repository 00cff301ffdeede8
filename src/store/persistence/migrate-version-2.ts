import type * as version2 from './version-2';
import type * as version3 from './version-3';

/** Sealed chunks carry over. The attempts of the single open chunk count as unsaved, so the next save writes them again. */
export function migrateLog({ id, sealedCount }: version2.Head['log']): version3.Log {
  return { id, sealedCount, openCount: 0 };
}
