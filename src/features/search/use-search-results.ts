import { partition } from 'es-toolkit/array';
import { useBankText } from '@/content/bank-loader';
import { useAppSelector } from '@/hooks/use-store';
import { isUsable } from '@/rules/products';
import { createEntryFilter, type SearchFilters } from '@/rules/search/filters';
import { selectBookmarkedIds, selectReviewStates, selectUnlockedScopes } from '@/store/selectors';
import { selectSealedIds } from '@/store/study-selectors';
import { findResults, type SearchOutcome } from './find-results';

const NO_OUTCOME: SearchOutcome = { words: [], results: [], answers: [] };

/** Searches while `isSearching`. Usable results come before locked ones. */
export function useSearchResults(query: string, filters: SearchFilters, isSearching: boolean) {
  const bankText = useBankText();
  const scopes = useAppSelector(selectUnlockedScopes);
  const sealedIds = useAppSelector(selectSealedIds);
  const matchesFilters = createEntryFilter(
    filters,
    useAppSelector(selectReviewStates),
    useAppSelector(selectBookmarkedIds),
  );
  const outcome = isSearching
    ? findResults(query, (entry) => matchesFilters(entry) && !sealedIds.has(entry.id), bankText)
    : NO_OUTCOME;
  const [usable, locked] = partition(outcome.results, ({ entry }) => isUsable(entry, scopes));
  return {
    ...outcome,
    results: [...usable, ...locked],
    lockedCount: locked.length,
    usableQuestions: usable.map(({ entry }) => entry).filter((entry) => entry.kind === 'question'),
  };
}
