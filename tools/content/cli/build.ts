import { existsSync, readFileSync } from 'node:fs';
import { OUTPUT_DIRECTORY, SCREEN_TEXT_DIRECTORY, writeBundle } from '../bundle/write-bundle';
import { hashModule, hashValues, readTree, writeFileAtomically } from '../cache';
import { buildCatalog } from '../catalog';
import { throwIfAny } from '../content-error';
import { lintCatalog } from '../lint/catalog';
import { lintUnlistedFiles } from '../lint/unlisted-files';
import { loadSources } from '../load-sources';
import { computeFingerprints, lintLockedProblems, lintUnlockedProblems, readLock } from '../lock';
import { sourceEntries } from '../sources';
import { describeCatalog, runCommand } from './run-command';

const INPUT_HASH_FILE = `${OUTPUT_DIRECTORY}/input-hash.txt`;

void runCommand(async () => {
  const inputHash = hashValues(hashModule(__filename), readTree('content', SCREEN_TEXT_DIRECTORY));
  if (existsSync(INPUT_HASH_FILE) && readFileSync(INPUT_HASH_FILE, 'utf8') === inputHash) return;

  console.log('Compiling content. Later builds reuse unchanged files.');
  const compiledSources = await loadSources([]);
  const sources = compiledSources.map(({ source }) => source);
  const catalog = buildCatalog(sources);
  const lock = readLock();
  const fingerprints = computeFingerprints(sources);
  throwIfAny([
    ...lintUnlistedFiles(sourceEntries),
    ...lintCatalog(catalog),
    ...lintLockedProblems(lock, fingerprints),
    ...lintUnlockedProblems(lock, fingerprints),
  ]);
  await writeBundle(compiledSources, catalog);
  writeFileAtomically(INPUT_HASH_FILE, inputHash);
  console.log(`Compiled ${describeCatalog(catalog)}.`);
});
