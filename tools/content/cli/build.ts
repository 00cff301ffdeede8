import { existsSync, readFileSync } from 'node:fs';
import { buildBundle } from '../bundle/build-bundle';
import { hashValues, readTree, writeFileAtomically } from '../cache';
import { buildCatalog } from '../catalog';
import { throwIfAny } from '../content-error';
import { lintCatalog } from '../lint/catalog';
import { COMPILER_PATHS, loadTopics } from '../load-topics';
import { runCommand } from './run-command';

const OUTPUT_DIRECTORY = 'src/content/generated';
const INPUT_HASH_FILE = `${OUTPUT_DIRECTORY}/input-hash.txt`;

void runCommand(async () => {
  const screenText = readTree('src/constants/strings').join('');
  const inputHash = hashValues(readTree('content', ...COMPILER_PATHS), screenText);
  if (existsSync(INPUT_HASH_FILE) && readFileSync(INPUT_HASH_FILE, 'utf8') === inputHash) return;

  console.log('Compiling content. Later builds reuse unchanged topics.');
  const topics = loadTopics([]);
  const catalog = buildCatalog(topics.map(({ topic }) => topic));
  throwIfAny(lintCatalog(catalog));
  for (const [name, data] of Object.entries(await buildBundle(topics, screenText))) {
    writeFileAtomically(`${OUTPUT_DIRECTORY}/${name}`, data);
  }
  writeFileAtomically(INPUT_HASH_FILE, inputHash);
  console.log(
    `Compiled ${catalog.questions.length} questions and ${catalog.knowledge.length} knowledge items.`,
  );
});
