import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { foldText } from '@/rules/search/fold';
import type { SearchDocument } from '@/rules/search/search-documents';
import { readTree, writeFileAtomically } from '../cache';
import { buildCatalog } from '../catalog';
import type { CompiledTopic } from '../compile-topic';
import { FONT_FILES } from '../text/font';
import { buildLexicon } from './lexicon';
import { listLicences } from './licences';
import { bundleTopics } from './topics';

export const OUTPUT_DIRECTORY = 'src/content/generated';
export const SCREEN_TEXT_DIRECTORY = 'src/constants/strings';

/** Writes the files that the app bundles. The fonts cover the content and the screen text. */
export async function writeBundle(compiledTopics: CompiledTopic[]): Promise<void> {
  const plainTexts = compiledTopics.flatMap((compiled) => compiled.plainTexts);
  const { topics, glyphs } = bundleTopics(compiledTopics);
  const documents = plainTexts.map(({ id, title, text }): SearchDocument => ({
    id,
    text,
    foldedText: foldText(text),
    foldedTitle: foldText(title),
  }));
  const jsonFiles = {
    'catalog.json': JSON.stringify(buildCatalog(compiledTopics.map(({ topic }) => topic))),
    'topics.json': JSON.stringify(topics),
    'licences.json': JSON.stringify(listLicences()),
    'glyphs.json': JSON.stringify(glyphs),
    'openings.json': JSON.stringify(Object.fromEntries(plainTexts.map(({ id, opening }) => [id, opening]))),
    'search-documents.json': JSON.stringify(documents),
    'lexicon.json': JSON.stringify(
      await buildLexicon(plainTexts.flatMap(({ title, text }) => [title, text])),
    ),
  };
  for (const [name, json] of Object.entries(jsonFiles))
    writeFileAtomically(`${OUTPUT_DIRECTORY}/${name}`, json);

  const characters = [
    ...new Set([...Object.values(jsonFiles), ...readTree(SCREEN_TEXT_DIRECTORY)].join('')),
  ].join('');
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    writeFileAtomically(
      `${OUTPUT_DIRECTORY}/${weight}.ttf`,
      await subsetFont(readFileSync(file), characters, { targetFormat: 'sfnt' }),
    );
  }
}
