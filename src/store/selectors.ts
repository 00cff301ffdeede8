import { createSelector } from '@reduxjs/toolkit';
import type { History } from '@/rules/history';
import { getUnlockedScopes } from '@/rules/products';
import { isPartlyDone } from '@/rules/session';
import { isUpcoming, listActiveSubjects } from '@/rules/settings';
import { EMPTY_DAY_RECORD } from '@/rules/statistics';
import type { ReviewContext } from '@/rules/review-queue';
import type { UserData } from '@/rules/user-data';
import type { RootState } from './create-store';

export const selectToday = (state: RootState) => state.device.today;
export const selectIsForeground = (state: RootState) => state.device.isForeground;
export const selectStoreOperation = (state: RootState) => state.device.storeOperation;
export const selectSettings = (state: RootState) => state.settings;
export const selectPurchases = (state: RootState) => state.purchases;
export const selectRecentSearches = (state: RootState) => state.recentSearches;
export const selectSessions = (state: RootState) => state.progress.sessions;
export const selectActiveSession = (state: RootState) => state.progress.activeSession;
export const selectKnowledgeStates = (state: RootState) => state.progress.knowledgeStates;
export const selectReviewStates = (state: RootState) => state.progress.statistics.states;
export const selectFirstAttempts = (state: RootState) => state.progress.statistics.firstAttempts;
export const selectDayRecords = (state: RootState) => state.progress.statistics.dayRecords;
export const selectGradedPaperIds = (state: RootState) => state.progress.statistics.gradedPaperIds;
export const selectTodayRecord = (state: RootState) =>
  selectDayRecords(state).get(selectToday(state)) ?? EMPTY_DAY_RECORD;
const selectEntitlements = (state: RootState) => state.purchases.entitlements;
const selectBookmarkList = (state: RootState) => state.progress.bookmarkedIds;

function selectUpcomingExamDay({ settings, device }: RootState) {
  return isUpcoming(settings.examDay, device.today) ? settings.examDay : null;
}

export function selectHasPartlyDoneSession({ progress: { activeSession } }: RootState): boolean {
  return activeSession !== null && isPartlyDone(activeSession);
}

export function selectIsGoalMet(state: RootState): boolean {
  const { attemptCounts, hasGradedPaper } = selectTodayRecord(state);
  return hasGradedPaper || attemptCounts.question >= state.settings.dailyGoal;
}

export const selectGoalProgress = createSelector(
  [selectTodayRecord, selectSettings, selectIsGoalMet],
  ({ attemptCounts: { question: answeredCount } }, { dailyGoal }, isGoalMet) => ({
    answeredCount,
    dailyGoal,
    isGoalMet,
    isMetByPaper: isGoalMet && answeredCount < dailyGoal,
    fraction: isGoalMet ? 1 : answeredCount / dailyGoal,
  }),
);

export const selectUserData = createSelector(
  [
    selectSessions,
    selectActiveSession,
    selectBookmarkList,
    selectKnowledgeStates,
    selectSettings,
    selectPurchases,
    selectRecentSearches,
  ],
  (
    sessions,
    activeSession,
    bookmarkedIds,
    knowledgeStates,
    settings,
    purchases,
    recentSearches,
  ): UserData => ({
    sessions,
    activeSession,
    bookmarkedIds,
    knowledgeStates,
    settings,
    purchases,
    recentSearches,
  }),
);

function selectAnsweredSession({ progress: { activeSession } }: RootState) {
  return activeSession?.attempts.length ? activeSession : null;
}

export const selectHistory = createSelector(
  [selectSessions, selectAnsweredSession],
  (sessions, active): History => (active ? [...sessions, active] : sessions),
);
export const selectBookmarkedIds = createSelector(
  [selectBookmarkList],
  (ids): ReadonlySet<string> => new Set(ids),
);
export const selectActiveSubjects = createSelector([selectSettings, selectToday], listActiveSubjects);
export const selectUnlockedScopes = createSelector([selectEntitlements], (entitlements) =>
  getUnlockedScopes(entitlements.map(({ productId }) => productId)),
);
export const selectReviewContext = createSelector(
  [selectReviewStates, selectToday, selectUpcomingExamDay],
  (states, today, examDay): ReviewContext => ({ states, today, examDay }),
);
