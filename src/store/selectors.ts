import { createSelector } from '@reduxjs/toolkit';
import { catalog, findQuestion } from '@/content/catalog';
import { calculatePace, planToday, type PlanInput } from '@/rules/daily-plan';
import { buildPools, type StudyContext } from '@/rules/practice-pools';
import { getUnlockedScopes, isUsable } from '@/rules/products';
import { forecastReviews } from '@/rules/review';
import { restrictSession } from '@/rules/session';
import { listActiveSubjects } from '@/rules/settings';
import { getSubjectScores } from '@/rules/statistics';
import { getStreak } from '@/rules/streak';
import type { UserData } from '@/rules/user-data';
import { findWeakTags } from '@/rules/weak-tags';
import type { RootState } from './create-store';

export const selectToday = (state: RootState) => state.device.today;
export const selectIsForeground = (state: RootState) => state.device.isForeground;
export const selectSettings = (state: RootState) => state.settings;
export const selectSessions = (state: RootState) => state.progress.sessions;
export const selectKnowledgeStates = (state: RootState) => state.progress.knowledgeStates;
export const selectEntitlements = (state: RootState) => state.purchases.entitlements;
export const selectRecentSearches = (state: RootState) => state.recentSearches;
export const selectQuestionStates = (state: RootState) => state.progress.statistics.questionStates;
export const selectAnswerCounts = (state: RootState) => state.progress.statistics.answerCounts;
export const selectAnsweredTodayCount = (state: RootState) =>
  selectAnswerCounts(state)[selectToday(state)] ?? 0;
export const selectIsGoalMet = (state: RootState) =>
  selectAnsweredTodayCount(state) >= state.settings.dailyGoal;
const selectStatistics = (state: RootState) => state.progress.statistics;
const selectStoredSession = (state: RootState) => state.progress.activeSession;
const selectBookmarkList = (state: RootState) => state.progress.bookmarkedIds;

export const selectUserData = createSelector(
  [
    selectSessions,
    selectStoredSession,
    selectBookmarkList,
    selectKnowledgeStates,
    selectSettings,
    selectEntitlements,
    selectRecentSearches,
  ],
  (
    sessions,
    activeSession,
    bookmarkedIds,
    knowledgeStates,
    settings,
    entitlements,
    recentSearches,
  ): UserData => ({
    sessions,
    activeSession,
    bookmarkedIds,
    knowledgeStates,
    settings,
    entitlements,
    recentSearches,
  }),
);

export const selectBookmarkedIds = createSelector(
  [selectBookmarkList],
  (ids): ReadonlySet<string> => new Set(ids),
);
export const selectActiveSubjects = createSelector([selectSettings, selectToday], listActiveSubjects);
export const selectStreak = createSelector([selectAnswerCounts, selectToday], getStreak);
export const selectSubjectScores = createSelector([selectStatistics, selectToday], getSubjectScores);
export const selectWeakTags = createSelector([selectStatistics], ({ tagHistories }) =>
  findWeakTags(tagHistories),
);

export const selectUnlockedScopes = createSelector([selectEntitlements], (entitlements) =>
  getUnlockedScopes(entitlements.map(({ productId }) => productId)),
);

/** The session in progress, limited to its usable questions, or null if none is left. */
export const selectActiveSession = createSelector(
  [selectStoredSession, selectUnlockedScopes],
  (session, scopes) => {
    if (!session) return null;
    const restricted = restrictSession(session, (questionId) => {
      const question = findQuestion(questionId);
      return question !== undefined && isUsable(question, scopes);
    });
    return restricted.questionIds.length > 0 ? restricted : null;
  },
);

const selectUsableQuestions = createSelector([selectUnlockedScopes], (scopes) =>
  catalog.questions.filter((question) => isUsable(question, scopes)),
);

export const selectStudyContext = createSelector(
  [selectUsableQuestions, selectQuestionStates, selectToday],
  (questions, states, today): StudyContext => ({ questions, states, today }),
);

export const selectPools = createSelector(
  [selectStudyContext, selectWeakTags, selectBookmarkedIds],
  (context, weakTags, bookmarkedIds) =>
    buildPools(
      context,
      weakTags.map(({ tag }) => tag),
      bookmarkedIds,
    ),
);

const selectPlanInput = createSelector(
  [selectStudyContext, selectActiveSubjects, selectSettings, selectAnsweredTodayCount],
  (context, subjectIds, { examDay, dailyGoal }, answeredTodayCount): PlanInput => ({
    ...context,
    questions: context.questions.filter(({ subjectId }) => subjectIds.includes(subjectId)),
    knowledge: catalog.knowledge,
    examDay,
    dailyGoal,
    answeredTodayCount,
  }),
);

export const selectDailyPlan = createSelector([selectPlanInput], planToday);
export const selectPace = createSelector([selectPlanInput], calculatePace);
export const selectReviewForecast = createSelector([selectPlanInput], ({ questions, states, today }) =>
  forecastReviews(
    questions.flatMap(({ id }) => states[id] ?? []),
    today,
  ),
);
