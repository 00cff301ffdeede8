import { openLesson, openStore } from '@/components/ui/navigation';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useBankText } from '@/content/bank-loader';
import { getFieldName, getTopicTitle, listTopicProblems } from '@/content/catalog';
import type { KnowledgeItem, Problem } from '@/rules/content';
import { getMastery } from '@/rules/mastery';
import { getScope, isUsable } from '@/rules/products';
import { getStatus } from '@/rules/review';
import type { SessionSource } from '@/rules/user-data';
import {
  selectBookmarkedIds,
  selectKnowledgeStates,
  selectReviewStates,
  selectUnlockedScopes,
} from '@/store/selectors';
import { useStartSession } from './use-start-session';
import { useAppSelector } from './use-store';

/** Returns a function that tells whether a lesson is locked, and opens it or else the Store. */
export function useLessonLinks() {
  const scopes = useAppSelector(selectUnlockedScopes);
  return (item: KnowledgeItem) => {
    const isLocked = !isUsable(item, scopes);
    return { isLocked, onPress: () => (isLocked ? openStore(getScope(item)) : openLesson(item.id)) };
  };
}

/** Returns a function that gives a knowledge item's `EntryRow` props. */
export function useKnowledgeRows() {
  const getLessonLink = useLessonLinks();
  const knowledgeStates = useAppSelector(selectKnowledgeStates);
  const states = useAppSelector(selectReviewStates);
  return (item: KnowledgeItem) => ({
    subjectId: item.subjectId,
    title: item.title,
    hasBoldTitle: true,
    caption: COMMON_TEXT.joinFacts(getFieldName(item.fieldId), COMMON_TEXT.knowledgeKinds[item.kind]),
    state: getMastery(knowledgeStates[item.id], listTopicProblems(item.id), states),
    ...getLessonLink(item),
  });
}

/** Returns a function that gives a problem's `EntryRow` props. A usable row starts a one-problem session. */
export function useProblemRows(source: SessionSource) {
  const bankText = useBankText();
  const scopes = useAppSelector(selectUnlockedScopes);
  const states = useAppSelector(selectReviewStates);
  const bookmarkedIds = useAppSelector(selectBookmarkedIds);
  const startSession = useStartSession();
  return (problem: Problem) => {
    const isLocked = !isUsable(problem, scopes);
    const level =
      problem.kind === 'question'
        ? COMMON_TEXT.difficulties[problem.difficulty]
        : COMMON_TEXT.problemKinds[problem.kind];
    return {
      subjectId: problem.subjectId,
      title: problem.kind === 'passage' ? problem.title : bankText.getRowTitle(problem),
      hasBoldTitle: problem.kind !== 'question',
      caption: COMMON_TEXT.joinFacts(getTopicTitle(problem), level),
      state: getStatus(states.get(problem.id)),
      isLocked,
      isBookmarked: bookmarkedIds.has(problem.id),
      onPress: () =>
        isLocked
          ? openStore(getScope(problem))
          : startSession({ mode: 'practice', source, problems: [problem] }),
    };
  };
}
