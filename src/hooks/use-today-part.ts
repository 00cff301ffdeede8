import { COMMON_TEXT } from '@/constants/strings/common';
import type { ProblemKind } from '@/rules/content';
import { estimateMinutes } from '@/rules/daily-plan';
import { selectIsPartDone, selectPlanPart } from '@/store/study-selectors';
import { useStartSession } from './use-start-session';
import { useAppSelector } from './use-store';

/** Returns one part of today's study, with its size and duration as text. */
export function useTodayPart(kind: ProblemKind) {
  const startSession = useStartSession();
  const { reviews, newProblems } = useAppSelector((state) => selectPlanPart(state, kind));
  const isDone = useAppSelector((state) => selectIsPartDone(state, kind));
  const problems = [...reviews, ...newProblems];
  return {
    isDone,
    isEmpty: problems.length === 0,
    reviewCount: reviews.length,
    newCount: newProblems.length,
    size: COMMON_TEXT.formatProblemCount(kind, problems.length),
    duration: COMMON_TEXT.formatEstimate(estimateMinutes(problems)),
    startPart: () => startSession({ mode: 'practice', source: 'today', problems }),
  };
}
