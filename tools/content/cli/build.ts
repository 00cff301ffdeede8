import { existsSync, readFileSync } from 'node:fs';
import { OUTPUT_DIRECTORY, SCREEN_TEXT_DIRECTORY, writeBundle } from '../bundle/write-bundle';
import { hashValues, readTree, writeFileAtomically } from '../cache';
import { buildCatalog } from '../catalog';
import { throwIfAny } from '../content-error';
import { lintCatalog } from '../lint/catalog';
import { COMPILER_PATHS, loadTopics } from '../load-topics';
import { runCommand } from './run-command';

const INPUT_HASH_FILE = `${OUTPUT_DIRECTORY}/input-hash.txt`;

void runCommand(async () => {
  const inputHash = hashValues(readTree('content', SCREEN_TEXT_DIRECTORY, ...COMPILER_PATHS));
  if (existsSync(INPUT_HASH_FILE) && readFileSync(INPUT_HASH_FILE, 'utf8') === inputHash) return;

  console.log('Compiling content. Later builds reuse unchanged topics.');
  const topics = loadTopics([]);
  const catalog = buildCatalog(topics.map(({ topic }) => topic));
  throwIfAny(lintCatalog(catalog));
  await writeBundle(topics);
  writeFileAtomically(INPUT_HASH_FILE, inputHash);
  console.log(
    `Compiled ${catalog.questions.length} questions and ${catalog.knowledge.length} knowledge items.`,
  );
});
