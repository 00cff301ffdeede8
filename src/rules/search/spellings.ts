import { uniq } from 'es-toolkit/array';
import { toHiragana, toKatakana } from './fold';
import { containsSpelling, type SearchIndex } from './search-index';
import { mayContain } from './trigram-filter';

/** Maps a folded reading, alias or abbreviation to the folded spellings that it stands for in the bank. */
export type Lexicon = Record<string, string[]>;

const MAX_LEXICON_KEY_LENGTH = 24;
/** Bounds the work for a long or repetitive word. */
const MAX_PREFIX_COUNT = 100;
const READING_ENDINGS = [...'ういんきくちつ'];
const OKURIGANA = [...'きみりしけえちいめれげ'];
const INNER_OKURIGANA = new RegExp(`^[一-龯][${OKURIGANA.join('')}][一-龯]$`);
const QUANTITY = /^([\d.]+)(k?)(v|w|va|wh|hz)$/;

/** `loose` adds and removes long vowels and okurigana. `unfinished` completes the reading of the last kanji. */
type Expansion = 'exact' | 'loose' | 'unfinished';

function lookUpSpellings(reading: string, lexicon: Lexicon): string[] {
  return Object.hasOwn(lexicon, reading) ? lexicon[reading] : [];
}

/** Returns the ways to write `word.slice(start, end)`. */
function listPartSpellings(
  word: string,
  start: number,
  end: number,
  lexicon: Lexicon,
  expansion: Expansion,
): string[] {
  const part = word.slice(start, end);
  if (expansion === 'unfinished' && end === word.length)
    return READING_ENDINGS.flatMap((ending) => lookUpSpellings(part + ending, lexicon));
  const listed = word.length > 1 ? lookUpSpellings(part, lexicon) : [];
  const katakana =
    word.length > 1 && /^[ぁ-ゖー]+$/.test(part) && (part.length > 1 || expansion === 'loose')
      ? [toKatakana(part)]
      : [];
  if (part.length > 1) return [...listed, ...katakana];
  const isOptional =
    INNER_OKURIGANA.test(word.slice(start - 1, end + 1)) ||
    (part === 'ー' && (expansion === 'loose' || /[ぁ-ゖ]/.test(word)));
  return [part, ...listed, ...katakana, ...(isOptional ? [''] : [])];
}

/** Returns the characters that a learner may have left out after `prefix`. */
function listOmissions(prefix: string): string[] {
  if (/[ァ-ヶ]$/.test(prefix)) return ['ー'];
  return /[一-龯]$/.test(prefix) ? OKURIGANA : [];
}

/** Writes a quantity such as 6600v with the other unit prefix. */
function convertUnitPrefix(word: string): string[] {
  const [, amount, kilo, unit] = QUANTITY.exec(word) ?? [];
  if (!amount) return [];
  return [kilo ? `${Math.round(Number(amount) * 1000)}${unit}` : `${Number(amount) / 1000}k${unit}`];
}

function expandWord(word: string, index: SearchIndex, lexicon: Lexicon, expansion: Expansion): string[] {
  const extendPrefix = (prefix: string, parts: string[]) =>
    parts
      .map((part) => prefix + part)
      .filter((extended) => mayContain(index.trigrams, extended, prefix.length));
  // prefixes[length] holds the spellings of the first `length` characters.
  const prefixes: string[][] = [[''], ...Array.from({ length: word.length }, () => [])];
  for (let start = 0; start < word.length; start++) {
    const heads = uniq(prefixes[start]).slice(0, MAX_PREFIX_COUNT);
    if (heads.length === 0) continue;
    if (expansion === 'loose')
      heads.push(...heads.flatMap((head) => extendPrefix(head, listOmissions(head))));
    for (let end = start + 1; end <= Math.min(word.length, start + MAX_LEXICON_KEY_LENGTH); end++) {
      const parts = listPartSpellings(word, start, end, lexicon, expansion);
      if (parts.length > 0) prefixes[end].push(...heads.flatMap((head) => extendPrefix(head, parts)));
    }
  }
  return uniq([word, ...convertUnitPrefix(word), ...prefixes[word.length]]).filter(
    (spelling) => spelling !== '' && containsSpelling(index, spelling),
  );
}

/**
 * Lists the spellings of the folded `word` that the bank has, the typed one first. Hiragana also stands for katakana
 * and kanji. Katakana stands for itself, and is read as hiragana, with or without long vowels, only if nothing has it.
 */
export function listSpellings(word: string, index: SearchIndex, lexicon: Lexicon): string[] {
  let spellings = expandWord(word, index, lexicon, 'exact');
  if (spellings.length === 0) spellings = expandWord(word, index, lexicon, 'unfinished');
  if (spellings.length === 0) spellings = expandWord(toHiragana(word), index, lexicon, 'loose');
  return spellings;
}
