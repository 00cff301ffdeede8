import { sortBy } from 'es-toolkit/array';
import { findSourceIndex, foldText } from './fold';
import { findSpelling, type SearchIndex } from './search-index';

const EXCERPT_LEAD_LENGTH = 12;
const EXCERPT_LENGTH = 56;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns where `text` has the first of the folded `spellings` that it contains. */
export function findWord(text: string, spellings: string[]): { start: number; end: number } | undefined {
  for (const spelling of spellings) {
    const start = findSpelling(text, spelling);
    if (start >= 0) return { start, end: start + spelling.length };
  }
  const foldedText = foldText(text);
  for (const spelling of spellings) {
    const start = findSpelling(foldedText, spelling);
    if (start >= 0)
      return {
        start: findSourceIndex(text, start),
        end: findSourceIndex(text, start + spelling.length - 1) + 1,
      };
  }
  return undefined;
}

/** Splits `text` around the first match of each word. */
export function highlightMatches(text: string, words: string[][]): TextSegment[] {
  const segments: TextSegment[] = [];
  let cursor = 0;
  for (const range of sortBy(
    words.flatMap((spellings) => findWord(text, spellings) ?? []),
    ['start'],
  )) {
    const start = Math.max(cursor, range.start);
    const end = Math.max(start, range.end);
    segments.push(
      { text: text.slice(cursor, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    cursor = end;
  }
  return [...segments, { text: text.slice(cursor), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Returns the part of a document's text around `spellings`, or undefined if they are only in text that is never quoted. */
export function getExcerpt(
  { bodies, excerptTexts }: SearchIndex,
  documentIndex: number,
  spellings: string[],
): string | undefined {
  const body = bodies.text.slice(bodies.starts[documentIndex] + 1, bodies.starts[documentIndex + 1]);
  const position = Math.min(
    ...spellings.map((spelling) => findSpelling(body, spelling)).filter((found) => found >= 0),
  );
  // Folding keeps line breaks, so the match is on the same line of the text as written.
  const lineIndex = body.slice(0, position).split('\n').length - 1;
  const sentence = excerptTexts[documentIndex].split('\n', lineIndex + 1)[lineIndex];
  if (!sentence) return undefined;
  const start = Math.max(
    0,
    Math.min(
      (findWord(sentence, spellings)?.start ?? 0) - EXCERPT_LEAD_LENGTH,
      sentence.length - EXCERPT_LENGTH,
    ),
  );
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${sentence.slice(start, end)}${end < sentence.length ? '…' : ''}`;
}
