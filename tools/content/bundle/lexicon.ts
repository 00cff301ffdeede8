import path from 'node:path';
import { promisify } from 'node:util';
import { uniqBy } from 'es-toolkit';
import { builder } from 'kuromoji';
import * as v from 'valibot';
import { foldText, toHiragana } from '@/rules/search/fold';
import type { SearchDocument } from '@/rules/search/search-index';
import type { Lexicon } from '@/rules/search/spellings';
import { readSource } from '../sources';

const KANJI = /[一-龯]/;
const TWO_KANJI = /^[一-龯]{2}$/;
const ON_READING = /^[^ゃゅょっん][ゃゅょ]?[いうきくちつっん]?$/;

type ReadingPair = [reading: string, spelling: string];

/**
 * Derives each kanji's reading from a two-kanji word where only one split is possible. Technical
 * compounds that the tokenizer does not know, such as 界磁, are then found kanji by kanji.
 */
function splitReading([reading, spelling]: ReadingPair): ReadingPair[] {
  if (!TWO_KANJI.test(spelling)) return [];
  const splits = [...reading]
    .map((_, index) => [reading.slice(0, index), reading.slice(index)])
    .filter((parts) => parts.every((part) => ON_READING.test(part)));
  return splits.length === 1 ? splits[0].map((part, index) => [part, spelling[index]]) : [];
}

/** Maps readings, the aliases of terms and the entries of content/search-terms.yaml to their spellings in the bank. */
export async function buildLexicon(documents: SearchDocument[]): Promise<Lexicon> {
  const tokenizerBuilder = builder({
    dicPath: path.join(path.dirname(require.resolve('kuromoji/package.json')), 'dict'),
  });
  const tokenizer = await promisify(tokenizerBuilder.build.bind(tokenizerBuilder))();
  const texts = documents.flatMap(({ names, text, keywords }) => [...names, text, keywords]);
  // Two kana after a run of kanji are enough to fix its reading.
  const phrases = new Set(texts.flatMap((text) => text.match(/[一-龯々]+[ぁ-ん]{0,2}/g) ?? []));
  const wordPairs = [...phrases]
    .flatMap((phrase) => tokenizer.tokenize(phrase))
    .flatMap(({ reading, surface_form: spelling }): ReadingPair[] =>
      reading && KANJI.test(spelling) ? [[toHiragana(reading), spelling]] : [],
    );
  const listedTerms = readSource('content/search-terms.yaml', v.record(v.string(), v.array(v.string())));
  const nameLists = [
    ...Object.entries(listedTerms).map((entry) => entry.flat()),
    ...documents.filter(({ kind }) => kind === 'term').map(({ names }) => names),
  ];
  const variantPairs = nameLists.flatMap(([spelling, ...variants]) =>
    variants.map((variant): ReadingPair => [variant, spelling]),
  );

  const lexicon = new Map<string, Set<string>>();
  for (const pair of uniqBy([...wordPairs, ...wordPairs.flatMap(splitReading), ...variantPairs], String)) {
    const [reading, spelling] = pair.map(foldText);
    if (reading !== spelling) lexicon.set(reading, (lexicon.get(reading) ?? new Set<string>()).add(spelling));
  }
  return Object.fromEntries([...lexicon].map(([reading, spellings]) => [reading, [...spellings]]));
}
