import { PROBLEMS_BY_KIND } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import type { Problem } from '@/rules/content';
import { filterPool, listPool, type PoolSource, type SessionSetup } from '@/rules/practice-pools';
import { getScope, type Scope } from '@/rules/products';
import { selectActiveSubjects } from '@/store/selectors';
import { selectAvailableProblems, selectPoolContext, selectSealedIds } from '@/store/study-selectors';

interface SetupPool {
  pool: Problem[];
  /** Why the pool is empty. A source stands for having nothing of its own. */
  emptyCause?: 'locked' | 'exempt' | 'needsPaper' | 'filteredOut' | PoolSource;
  lockedScope?: Scope;
}

export function useSetupPool(setup: SessionSetup, paperless: boolean): SetupPool {
  const context = useAppSelector(selectPoolContext);
  const sealedIds = useAppSelector(selectSealedIds);
  const activeSubjects = useAppSelector(selectActiveSubjects);
  const sourcePool = listPool(
    setup.source,
    useAppSelector((state) => selectAvailableProblems(state, setup.kind)),
    context,
  );
  const pool = filterPool(sourcePool, setup, paperless);
  if (pool.length > 0) return { pool };

  if (filterPool(sourcePool, setup, false).length > 0) return { pool, emptyCause: 'needsPaper' };
  const locked = filterPool(listPool(setup.source, PROBLEMS_BY_KIND[setup.kind], context), setup, false).find(
    ({ id }) => !sealedIds.has(id),
  );
  if (locked) return { pool, emptyCause: 'locked', lockedScope: getScope(locked) };
  if (sourcePool.length === 0) return { pool, emptyCause: setup.source };
  return {
    pool,
    emptyCause: sourcePool.some(({ subjectId }) => activeSubjects.includes(subjectId))
      ? 'filteredOut'
      : 'exempt',
  };
}
