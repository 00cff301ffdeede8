import { catalog, findKnowledgeItem, findQuestion } from '@/content/catalog';
import { getBankText } from '@/content/bank-loader';
import { useScreenSelector } from '@/hooks/use-store';
import type { KnowledgeItem, Question } from '@/rules/content';
import { matchesFilters, type SearchFilters } from '@/rules/search/filters';
import { searchDocuments, splitQuery, type SearchDocument } from '@/rules/search/search-documents';
import type { TermMatcher } from '@/rules/search/term-matcher';
import { selectBookmarkedIds, selectQuestionStates } from '@/store/selectors';

export interface SearchResult {
  entry: Question | KnowledgeItem;
  /** Present when the query has terms. */
  match?: { document: SearchDocument; matchers: TermMatcher[] };
}

function findMatches(query: string): SearchResult[] {
  const terms = splitQuery(query);
  if (terms.length === 0) return [...catalog.knowledge, ...catalog.questions].map((entry) => ({ entry }));
  const { getSearchDocuments, lexicon } = getBankText();
  const { documents, matchers } = searchDocuments(getSearchDocuments(), terms, lexicon);
  return documents.flatMap((document) => {
    const entry = findQuestion(document.id) ?? findKnowledgeItem(document.id);
    return entry ? [{ entry, match: { document, matchers } }] : [];
  });
}

export function useSearchResults(query: string, filters: SearchFilters): SearchResult[] {
  const states = useScreenSelector(selectQuestionStates);
  const bookmarkedIds = useScreenSelector(selectBookmarkedIds);
  return findMatches(query).filter(({ entry }) => matchesFilters(entry, filters, states, bookmarkedIds));
}
