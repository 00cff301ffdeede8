import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import type { Catalog } from '@/rules/content';
import { foldText } from '@/rules/search/fold';
import type { SearchDocument } from '@/rules/search/search-documents';
import { readTree, writeFileAtomically } from '../cache';
import type { CompiledSource } from '../compile-source';
import { FONT_FILES, measureCharacters } from '../text/font';
import { buildLexicon } from './lexicon';
import { listLicences } from './licences';
import { bundleTopics } from './topics';

export const OUTPUT_DIRECTORY = 'src/content/generated';
export const SCREEN_TEXT_DIRECTORY = 'src/constants/strings';

function writeOutput(name: string, data: string | Buffer): void {
  writeFileAtomically(`${OUTPUT_DIRECTORY}/${name}`, data);
}

/** Writes the files that the app bundles. The fonts cover the content and the screen text. */
export async function writeBundle(
  compiledSources: CompiledSource[],
  catalog: Catalog,
  problemIds: string[],
): Promise<void> {
  const plainTexts = compiledSources.flatMap((compiled) => compiled.plainTexts);
  const { topics, glyphs } = bundleTopics(compiledSources);
  const documents = plainTexts.map(({ id, title, text }): SearchDocument => ({
    id,
    text,
    foldedText: foldText(text),
    foldedTitle: foldText(title),
  }));
  const jsonFiles = {
    catalog,
    'problem-ids': problemIds,
    glyphs,
    licences: listLicences(),
    openings: Object.fromEntries(plainTexts.map(({ id, opening }) => [id, opening])),
    'search-documents': documents,
    lexicon: await buildLexicon(plainTexts.flatMap(({ title, text }) => [title, text])),
  };
  for (const [name, value] of Object.entries(jsonFiles)) writeOutput(`${name}.json`, JSON.stringify(value));

  // One module per topic, so that opening a question evaluates only its own text.
  for (const [id, json] of Object.entries(topics)) writeOutput(`topics/${id}.json`, json);
  const loaders = Object.keys(topics).map((id) => `  '${id}': () => require('./topics/${id}.json'),\n`);
  writeOutput(
    'topic-loaders.ts',
    `export const topicLoaders: Record<string, () => unknown> = {\n${loaders.join('')}};\n`,
  );

  const allText = JSON.stringify([jsonFiles, topics, readTree(SCREEN_TEXT_DIRECTORY)]);
  const characters = [...new Set(allText)].join('');
  writeOutput('character-widths.json', JSON.stringify(measureCharacters(characters)));
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    writeOutput(`${weight}.ttf`, await subsetFont(readFileSync(file), characters, { targetFormat: 'sfnt' }));
  }
}
