import { buildCatalog } from '../catalog';
import { throwIfAny } from '../content-error';
import { loadSources } from '../load-sources';
import { computeFingerprints, lintLockedProblems, readLock } from '../lock';
import { getSourceId } from '@/rules/content';
import { describeCatalog, runCommand } from './run-command';

void runCommand(async () => {
  const sources = (await loadSources(process.argv.slice(2))).map(({ source }) => source);
  const sourceIds = new Set(sources.map(({ id }) => id));
  const selectedLock = new Map([...readLock()].filter(([id]) => sourceIds.has(getSourceId(id))));
  throwIfAny(lintLockedProblems(selectedLock, computeFingerprints(sources)));
  console.log(`Checked ${describeCatalog(buildCatalog(sources))}.`);
});
