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

function rankDocuments(
  documents: SearchDocument[],
  terms: string[],
  matchers: TermMatcher[],
): SearchDocument[] {
  const hits = documents
    .filter(({ foldedTitle, foldedText }) =>
      matchers.every((matchTerm) => matchTerm(foldedTitle) ?? matchTerm(foldedText)),
    )
    .map((document) => ({
      document,
      textMatchers: matchers.filter((matchTerm) => !matchTerm(document.foldedTitle)),
    }));
  return sortBy(
    hits,
    ({ textMatchers }) => textMatchers.length,
    ({ document }) =>
      terms.filter((term) => !document.foldedTitle.includes(term) && !document.foldedText.includes(term))
        .length,
    ({ document, textMatchers }) => textMatchers[0]?.(document.foldedText)?.start ?? 0,
  ).map(({ document }) => document);
}

/** Returns the documents that match every term: title matches first, then exact spellings, then early matches. */
export function searchDocuments(documents: SearchDocument[], terms: string[], lexicon: Lexicon) {
  const runSearch = (allowPartialReading: boolean) => {
    const matchers = terms.map((term) => createTermMatcher(term, lexicon, allowPartialReading));
    return { documents: rankDocuments(documents, terms, matchers), matchers };
  };
  const result = runSearch(false);
  return result.documents.length > 0 ? result : runSearch(true);
}
