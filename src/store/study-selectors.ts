import { createSelector } from '@reduxjs/toolkit';
import {
  catalog,
  findPaperOf,
  findProblem,
  listInIntroductionOrder,
  PROBLEMS_BY_KIND,
  problemsById,
} from '@/content/catalog';
import type { Problem, ProblemKind } from '@/rules/content';
import { getDailyTarget, PART_KINDS, planPart } from '@/rules/daily-plan';
import { calculatePace } from '@/rules/pace';
import type { PoolContext } from '@/rules/practice-pools';
import { isUsable } from '@/rules/products';
import { measureReadiness } from '@/rules/readiness';
import { getPolicy, scoreSession } from '@/rules/session';
import { getSubjectScores } from '@/rules/statistics';
import { getStreak } from '@/rules/streak';
import { findWeakTags } from '@/rules/weak-tags';
import type { RootState } from './create-store';
import {
  selectActiveSubjects,
  selectBookmarkedIds,
  selectDayRecords,
  selectFirstAttempts,
  selectGradedPaperIds,
  selectHistory,
  selectIsGoalMet,
  selectReviewContext,
  selectReviewStates,
  selectSessions,
  selectSettings,
  selectToday,
  selectTodayRecord,
  selectUnlockedScopes,
} from './selectors';

const selectKind = (_state: RootState, kind: ProblemKind) => kind;

export const selectStreak = createSelector([selectDayRecords, selectToday], getStreak);
export const selectSubjectScores = createSelector([selectDayRecords, selectToday], getSubjectScores);
export const selectReadiness = createSelector([selectFirstAttempts], (firstAttempts) =>
  measureReadiness(firstAttempts, problemsById),
);

/** The passages of the sealed papers that have not been graded. They appear nowhere but in their paper. */
export const selectSealedIds = createSelector(
  [selectGradedPaperIds],
  (gradedIds): ReadonlySet<string> =>
    new Set(
      catalog.papers
        .filter(({ id, sealed }) => sealed && !gradedIds.has(id))
        .flatMap(({ passageIds }) => passageIds),
    ),
);

/** Returns a test for whether a problem can be practised: it is neither locked nor sealed. */
export const selectAvailabilityTest = createSelector(
  [selectUnlockedScopes, selectSealedIds],
  (scopes, sealedIds) => (problem: Problem) => isUsable(problem, scopes) && !sealedIds.has(problem.id),
);

/** The problems of one kind that can be practised, in syllabus order. */
export const selectAvailableProblems = createSelector(
  [selectAvailabilityTest, selectKind],
  (isAvailable, kind) => PROBLEMS_BY_KIND[kind].filter(isAvailable),
);

/** The available questions of the subjects that are not exempt. */
export const selectStudiedQuestions = createSelector(
  [selectAvailabilityTest, selectActiveSubjects],
  (isAvailable, subjectIds) =>
    catalog.questions.filter((question) => subjectIds.includes(question.subjectId) && isAvailable(question)),
);

export const selectWeakTags = createSelector(
  [selectStudiedQuestions, selectReviewStates, selectHistory],
  findWeakTags,
);

export const selectPoolContext = createSelector(
  [selectReviewContext, selectWeakTags, selectBookmarkedIds],
  (context, weakTags, bookmarkedIds): PoolContext => ({
    ...context,
    weakTags: weakTags.map(({ tag }) => tag),
    bookmarkedIds,
  }),
);

/** The problems of one kind that today's study draws on, in order of introduction. */
export const selectPlannedProblems = createSelector(
  [selectAvailabilityTest, selectActiveSubjects, selectKind],
  (isAvailable, subjectIds, kind) =>
    listInIntroductionOrder(kind).filter(
      (problem) => subjectIds.includes(problem.subjectId) && isAvailable(problem),
    ),
);

export const selectPlanPart = createSelector(
  [selectKind, selectPlannedProblems, selectReviewContext, selectSettings, selectTodayRecord],
  (kind, problems, context, { dailyGoal, paperless }, { attemptCounts }) =>
    planPart({ ...context, kind, problems, dailyGoal, paperless, answeredCount: attemptCounts[kind] }),
);

export const selectPace = createSelector(
  [selectStudiedQuestions, selectReviewContext, selectSettings],
  (questions, { states, today, examDay }, { dailyGoal }) =>
    examDay === null
      ? null
      : calculatePace(questions.filter(({ id }) => !states.has(id)).length, today, examDay, dailyGoal),
);

export function selectIsPartDone(state: RootState, kind: ProblemKind): boolean {
  if (kind === 'question') return selectIsGoalMet(state);
  return selectTodayRecord(state).attemptCounts[kind] >= getDailyTarget(kind, state.settings.dailyGoal);
}

/** Returns the first part of today's study that still has work. */
export function selectNextPartKind(state: RootState): ProblemKind | undefined {
  return PART_KINDS.find(
    (kind) => !selectIsPartDone(state, kind) && Object.values(selectPlanPart(state, kind)).flat().length > 0,
  );
}

/** Every graded paper, oldest first. */
export const selectPaperResults = createSelector([selectSessions], (sessions) =>
  sessions
    .filter((session) => getPolicy(session).followsExamRules)
    .flatMap((session) => {
      const paper = session.attempts
        .map(({ problemId }) => findPaperOf(findProblem(problemId)))
        .find(Boolean);
      return paper ? { session, paper, score: scoreSession(session, findProblem) } : [];
    }),
);

/** The first locked subject whose free questions are all answered and whose summary has not been dismissed. */
export const selectFinishedTrialSubject = createSelector(
  [selectActiveSubjects, selectStudiedQuestions, selectReviewStates, selectUnlockedScopes, selectSettings],
  (subjectIds, questions, states, scopes, { dismissedTrialSummaries }) =>
    subjectIds.find(
      (subjectId) =>
        !scopes.has(`questions.${subjectId}`) &&
        !dismissedTrialSummaries.includes(subjectId) &&
        questions.every((question) => question.subjectId !== subjectId || states.has(question.id)),
    ),
);
