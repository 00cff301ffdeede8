/** Maps a folded reading or abbreviation to the folded spellings that it stands for in the bank. */
export type Lexicon = ReadonlyMap<string, string[]>;

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the first occurrence of one query term in folded text. */
export type TermMatcher = (foldedText: string) => TextRange | null;

/** A way to write the part of a term that starts at some index and ends before `nextIndex`. */
interface Spelling {
  text: string;
  nextIndex: number;
}

function listSpellings(
  term: string,
  index: number,
  lexicon: Lexicon,
  allowPartialReading: boolean,
): Spelling[] {
  const spellings = [{ text: term[index], nextIndex: index + 1 }];
  for (let nextIndex = term.length; nextIndex > index; nextIndex--) {
    for (const text of lexicon.get(term.slice(index, nextIndex)) ?? []) spellings.push({ text, nextIndex });
  }
  if (allowPartialReading) {
    const remainder = term.slice(index);
    lexicon.forEach((texts, reading) => {
      if (reading.startsWith(remainder))
        spellings.push(...texts.map((text) => ({ text, nextIndex: term.length })));
    });
  }
  return spellings;
}

function groupByFirstCode(spellings: Spelling[]): Map<number, Spelling[]> {
  const groups = new Map<number, Spelling[]>();
  for (const spelling of spellings) {
    const code = spelling.text.charCodeAt(0);
    groups.set(code, [...(groups.get(code) ?? []), spelling]);
  }
  return groups;
}

function escapeCodeUnit(code: number): string {
  return `\\u${code.toString(16).padStart(4, '0')}`;
}

/**
 * Matches any mixture of the term's own characters and the lexicon's spellings, so that ゆうどうでんどうき
 * and 誘導でんどうき both find 誘導電動機. `allowPartialReading` lets the term stop inside its last reading.
 */
export function createTermMatcher(term: string, lexicon: Lexicon, allowPartialReading = false): TermMatcher {
  const spellingsByIndex = Array.from({ length: term.length }, (_, index) =>
    groupByFirstCode(listSpellings(term, index, lexicon, allowPartialReading)),
  );
  const firstCharacter = new RegExp(`[${[...spellingsByIndex[0].keys()].map(escapeCodeUnit).join('')}]`, 'g');

  function findMatchEnd(foldedText: string, textIndex: number, termIndex: number): number | null {
    if (termIndex === term.length) return textIndex;
    const spellings = spellingsByIndex[termIndex].get(foldedText.charCodeAt(textIndex));
    if (!spellings) return null;
    for (const { text, nextIndex } of spellings) {
      if (!foldedText.startsWith(text, textIndex)) continue;
      const end = findMatchEnd(foldedText, textIndex + text.length, nextIndex);
      if (end !== null) return end;
    }
    return null;
  }

  return (foldedText) => {
    firstCharacter.lastIndex = 0;
    while (firstCharacter.test(foldedText)) {
      const start = firstCharacter.lastIndex - 1;
      const end = findMatchEnd(foldedText, start, 0);
      if (end !== null) return { start, end };
    }
    return null;
  };
}
