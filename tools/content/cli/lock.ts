import { parseArgs } from 'node:util';
import { writeFileAtomically } from '../cache';
import { mapCollectingErrors, throwIfAny } from '../content-error';
import { computeFingerprints, formatLock, lintLockedProblems, LOCK_FILE, readLock, RETIRED } from '../lock';
import { readSourceFile, sourceEntries } from '../sources';
import { runCommand } from './run-command';

void runCommand(() => {
  const { values } = parseArgs({ options: { retire: { type: 'string', multiple: true, default: [] } } });
  const lock = readLock();
  throwIfAny(values.retire.filter((id) => !lock.has(id)).map((id) => `${id}: not in ${LOCK_FILE}`));
  for (const id of values.retire) lock.set(id, RETIRED);
  const current = computeFingerprints(mapCollectingErrors(sourceEntries, readSourceFile));
  throwIfAny(lintLockedProblems(lock, current));
  const extendedLock = new Map([...lock, ...current]);
  writeFileAtomically(LOCK_FILE, formatLock(extendedLock));
  console.log(`Locked ${extendedLock.size - lock.size} new problems and retired ${values.retire.length}.`);
});
