import { readFileSync, rmSync } from 'node:fs';
import subsetFont from 'subset-font';
import type { Catalog } from '@/rules/content';
import { buildSearchIndex, type SearchDocument } from '@/rules/search/search-index';
import { readTree, writeFileAtomically } from '../cache';
import type { CompiledSource } from '../compile-source';
import { FONT_FILES, measureCharacters } from '../text/font';
import { bundleBodies } from './bodies';
import { linkDefinitions } from './definitions';
import { buildLexicon } from './lexicon';
import { listLicences } from './licences';

export const OUTPUT_DIRECTORY = 'src/content/generated';
export const SCREEN_TEXT_DIRECTORY = 'src/constants/strings';
const OPENING_LENGTH = 44;
/** The store formats prices, so their symbols are in no text of the app. */
const CURRENCY_SYMBOLS = '¥￥$€£₩円';

function writeOutput(name: string, data: string | Buffer): void {
  writeFileAtomically(`${OUTPUT_DIRECTORY}/${name}`, data);
}

function listRowTitles(documents: SearchDocument[]): [string, string][] {
  return documents.flatMap(({ kind, id, names, text }): [string, string][] => {
    if (kind === 'term') return [[id, names[0]]];
    const stem = text.replaceAll('\n', '');
    return kind === 'question'
      ? [[id, stem.length > OPENING_LENGTH ? `${stem.slice(0, OPENING_LENGTH)}…` : stem]]
      : [];
  });
}

/** Writes the files that the app bundles. The fonts cover the content and the screen text. */
export async function writeBundle(compiledSources: CompiledSource[], catalog: Catalog): Promise<void> {
  linkDefinitions(compiledSources);
  const { bodies, glyphs } = bundleBodies(compiledSources);
  const documents = compiledSources.flatMap((compiled) => compiled.searchDocuments);
  const jsonFiles = {
    catalog,
    glyphs,
    licences: listLicences(),
    'row-titles': Object.fromEntries(listRowTitles(documents)),
    'search-index': buildSearchIndex(documents),
    lexicon: await buildLexicon(documents),
  };
  for (const [name, value] of Object.entries(jsonFiles)) writeOutput(`${name}.json`, JSON.stringify(value));

  // One module per source file, so that opening a problem evaluates only its own text.
  rmSync(`${OUTPUT_DIRECTORY}/bodies`, { recursive: true, force: true });
  for (const [id, json] of Object.entries(bodies)) writeOutput(`bodies/${id}.json`, json);
  const loaders = Object.keys(bodies).map((id) => `  '${id}': () => require('./bodies/${id}.json'),\n`);
  writeOutput(
    'body-loaders.ts',
    `export const bodyLoaders: Record<string, () => unknown> = {\n${loaders.join('')}};\n`,
  );

  const allText = JSON.stringify([jsonFiles, bodies, readTree(SCREEN_TEXT_DIRECTORY), CURRENCY_SYMBOLS]);
  const characters = [...new Set(allText)].join('');
  const widths = {
    regular: measureCharacters(characters, 'regular'),
    bold: measureCharacters(characters, 'bold'),
  };
  writeOutput('character-widths.json', JSON.stringify(widths));
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    writeOutput(`${weight}.ttf`, await subsetFont(readFileSync(file), characters, { targetFormat: 'sfnt' }));
  }
}
