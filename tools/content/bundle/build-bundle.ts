import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { foldText } from '@/rules/search/fold';
import type { SearchDocument } from '@/rules/search/search-documents';
import { buildCatalog } from '../catalog';
import type { CompiledTopic } from '../compile-topic';
import { FONT_FILES } from '../text/font';
import { buildLexicon } from './lexicon';
import { listLicences } from './licences';
import { bundleTopics } from './topics';

/** Returns the files that the app bundles, by name. The fonts cover the content and `screenText`. */
export async function buildBundle(
  compiledTopics: CompiledTopic[],
  screenText: string,
): Promise<Record<string, string | Buffer>> {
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
  const characters = [...new Set(Object.values(jsonFiles).join('') + screenText)].join('');
  const subsetWeight = (file: string) => subsetFont(readFileSync(file), characters, { targetFormat: 'sfnt' });
  return {
    ...jsonFiles,
    'regular.ttf': await subsetWeight(FONT_FILES.regular),
    'bold.ttf': await subsetWeight(FONT_FILES.bold),
  };
}
