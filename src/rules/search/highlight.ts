import { sortBy } from '../collections';
import { findSourceIndex, foldText } from './fold';
import type { SearchDocument } from './search-documents';
import type { TermMatcher } from './term-matcher';

const EXCERPT_LEAD_LENGTH = 10;
const EXCERPT_LENGTH = 56;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the first match of each term. */
export function highlightMatches(text: string, matchers: TermMatcher[]): TextSegment[] {
  const foldedText = foldText(text);
  const ranges = sortBy(
    matchers.flatMap((matchTerm) => matchTerm(foldedText) ?? []),
    ({ start }) => start,
  );
  const segments: TextSegment[] = [];
  let cursor = 0;
  for (const range of ranges) {
    const start = Math.max(cursor, findSourceIndex(text, range.start));
    const end = Math.max(cursor, findSourceIndex(text, range.end - 1) + 1);
    segments.push(
      { text: text.slice(cursor, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    cursor = end;
  }
  return [...segments, { text: text.slice(cursor), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Returns the part of a document's text around its first match, or its opening. */
export function getExcerpt({ text, foldedText }: SearchDocument, matchers: TermMatcher[]): string {
  const [match] = matchers.flatMap((matchTerm) => matchTerm(foldedText) ?? []);
  const start = match ? Math.max(0, findSourceIndex(text, match.start) - EXCERPT_LEAD_LENGTH) : 0;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}
