import { sortBy } from '../collections';
import { foldText } from './fold';
import { createTermMatcher, type Lexicon, type TermMatcher } from './term-matcher';

export const MAX_QUERY_LENGTH = 200;

/** The plain text of a question or knowledge item. The build folds it, so that a keystroke only scans. */
export interface SearchDocument {
  id: string;
  text: string;
  foldedText: string;
  /** Empty for a question. */
  foldedTitle: string;
}

export function splitQuery(query: string): string[] {
  return query.split(/\s+/).map(foldText).filter(Boolean);
}

/** Returns the documents that match every term: title matches first, then exact spellings, then early matches. */
export function searchDocuments(documents: SearchDocument[], terms: string[], lexicon: Lexicon) {
  function runSearch(matchers: TermMatcher[]) {
    const hits = documents.flatMap((document) => {
      const { foldedTitle, foldedText } = document;
      const textMatches = matchers
        .filter((matchTerm) => !matchTerm(foldedTitle))
        .map((matchTerm) => matchTerm(foldedText));
      if (textMatches.includes(null)) return [];
      const isExact = terms.every((term) => foldedTitle.includes(term) || foldedText.includes(term));
      return [{ document, textMatches, isExact }];
    });
    const ranked = sortBy(
      hits,
      (hit) => hit.textMatches.length,
      (hit) => (hit.isExact ? 0 : 1),
      (hit) => hit.textMatches[0]?.start ?? 0,
    );
    return { documents: ranked.map(({ document }) => document), matchers };
  }

  const result = runSearch(terms.map((term) => createTermMatcher(term, lexicon)));
  return result.documents.length > 0
    ? result
    : runSearch(terms.map((term) => createTermMatcher(term, lexicon, true)));
}
