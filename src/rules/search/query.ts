import { uniqBy } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';
import { foldText } from './fold';
import { containsSpelling, findDocumentAt, findSpelling, type SearchIndex } from './search-index';
import { listSpellings, type Lexicon } from './spellings';
import { mayContain } from './trigram-filter';

export const MAX_QUERY_LENGTH = 200;
const MIN_CORRECTED_LENGTH = 3;
const MIN_PART_LENGTH = 2;
/** A reading that is still being typed may stop this many kana inside a kanji. */
const MAX_UNFINISHED_KANA = 3;
const WORD_OF_ONE_SCRIPT = /[ァ-ヶー]+|[一-龯々\d]+|[^ぁ-ゖァ-ヶー一-龯々\d、。?]+/g;

export interface ParsedQuery {
  /** The spellings of each word that a result must contain. A word without any matches nothing. */
  words: string[][];
  /** The name that was searched for in place of a near miss. */
  correction?: string;
}

/** Splits at spaces, except between a law and its article. */
export function splitQuery(query: string): string[] {
  const words = query.split(/\s+/).map(foldText).join(' ');
  return words
    .replace(/(法|釈|令|技|準|則) +(?=\d+条)/g, '$1')
    .split(' ')
    .filter(Boolean);
}

/** Returns the name that differs from `word` by one character, as written. */
function findNearName(word: string, { names, displayNames }: SearchIndex): string | undefined {
  if (word.length < MIN_CORRECTED_LENGTH) return undefined;
  // One edit leaves one half of the word intact.
  const middle = word.length >> 1;
  const candidates = [word.slice(0, middle), word.slice(middle)].flatMap((half) => {
    const lineStarts: number[] = [];
    for (
      let position = names.text.indexOf(half);
      position >= 0;
      position = names.text.indexOf(half, position + 1)
    )
      lineStarts.push(names.text.lastIndexOf('\n', position) + 1);
    return lineStarts.map((start) => ({
      start,
      name: names.text.slice(start, names.text.indexOf('\n', start)),
    }));
  });
  const near = candidates.filter(
    ({ name }) => Math.abs(name.length - word.length) <= 1 && distance(name, word) === 1,
  );
  const best =
    near.find(({ name }) => name.length === word.length) ??
    near.find(({ name }) => name.length > MIN_CORRECTED_LENGTH);
  return (
    best &&
    displayNames[findDocumentAt(names, best.start)].split('\n').find((name) => foldText(name) === best.name)
  );
}

/** Splits a compound into the longest parts that occur in names. */
function splitCompound(compound: string, index: SearchIndex): string[] {
  for (let length = compound.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length--) {
    const [head, rest] = [compound.slice(0, length), compound.slice(length)];
    if (mayContain(index.trigrams, head) && findSpelling(index.names.text, head) >= 0)
      return [head, ...(containsSpelling(index, rest) ? [rest] : splitCompound(rest, index))];
  }
  return [compound];
}

function splitPhrase(phrase: string, index: SearchIndex, lexicon: Lexicon): string[][] {
  return (phrase.match(WORD_OF_ONE_SCRIPT) ?? [phrase]).flatMap((word) => {
    const spellings = word === phrase ? [] : listSpellings(word, index, lexicon);
    return spellings.length > 0
      ? [spellings]
      : splitCompound(word, index).map((part) => listSpellings(part, index, lexicon));
  });
}

function parseWord(word: string, index: SearchIndex, lexicon: Lexicon): ParsedQuery {
  const unfinishedCount = /^[ぁ-ゖー]{3,}$/.test(word.slice(-3))
    ? Math.min(MAX_UNFINISHED_KANA, word.length - 2)
    : 0;
  for (let droppedCount = 0; droppedCount <= unfinishedCount; droppedCount++) {
    const spellings = listSpellings(word.slice(0, word.length - droppedCount), index, lexicon);
    if (spellings.length > 0) return { words: [spellings] };
  }
  const correction = findNearName(word, index);
  if (correction) return { words: [listSpellings(foldText(correction), index, lexicon)], correction };
  return { words: splitPhrase(word, index, lexicon) };
}

/** Resolves each word to its spellings. A word that the bank lacks is corrected if it is a near miss, and split otherwise. */
export function parseQuery(query: string, index: SearchIndex, lexicon: Lexicon): ParsedQuery {
  const parsedWords = splitQuery(query).map((word) => parseWord(word, index, lexicon));
  return {
    words: uniqBy(
      parsedWords.flatMap(({ words }) => words),
      String,
    ),
    correction: parsedWords.find(({ correction }) => correction)?.correction,
  };
}
