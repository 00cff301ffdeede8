import { catalog, findKnowledgeItem, findProblem, listTopicProblems } from '@/content/catalog';
import { getSourceId } from '@/rules/content';
import { isUsable, type Scope } from '@/rules/products';
import { createSession, hasDeferredFeedback, reconcileSession, type SessionRequest } from '@/rules/session';
import type { AppThunk } from './create-store';
import { examDiscardReported, saveFailureChanged } from './device-slice';
import {
  progressReplaced,
  sessionClosed,
  sessionReplanned,
  sessionStarted,
  type ProgressReplacement,
} from './progress-slice';
import { selectActiveSession, selectReviewStates, selectUnlockedScopes, selectUserData } from './selectors';

export function startSession(request: SessionRequest): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const states = selectReviewStates(getState());
    dispatch(
      sessionStarted(
        createSession(request, { id: createUuid(), now: Date.now(), states, random: Math.random }),
      ),
    );
  };
}

/** Finds a question to stand in for the retired `questionId`, from its topic if possible. */
function findSubstituteId(
  questionId: string,
  usedIds: ReadonlySet<string>,
  scopes: ReadonlySet<Scope>,
): string | undefined {
  const topic = findKnowledgeItem(getSourceId(questionId));
  return [...listTopicProblems(getSourceId(questionId)), ...catalog.questions].find(
    (problem) =>
      problem.kind === 'question' &&
      problem.subjectId === topic?.subjectId &&
      !usedIds.has(problem.id) &&
      isUsable(problem, scopes),
  )?.id;
}

/** Adapts the active session to the problems that an update retired or a refund locked. */
export function reconcileActiveSession(): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    const scopes = selectUnlockedScopes(getState());
    const isExam = hasDeferredFeedback(session);
    const usedIds = new Set(session.plan.problemIds);
    const reconciled = reconcileSession(session, (id) => {
      const problem = findProblem(id);
      if (problem) return isUsable(problem, scopes) ? id : null;
      const substituteId = isExam ? findSubstituteId(id, usedIds, scopes) : undefined;
      if (substituteId) usedIds.add(substituteId);
      return substituteId ?? null;
    });
    if (reconciled === session) return;
    if (reconciled)
      return void dispatch(
        sessionReplanned({ plan: reconciled.plan, currentIndex: reconciled.currentIndex }),
      );
    dispatch(sessionClosed());
    if (isExam) dispatch(examDiscardReported(true));
  };
}

/** Each save holds whatever differs from the last committed one, so a successful one also recovers every failed one before it. */
export function saveUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    let hasFailed = false;
    try {
      await repository.saveData(selectUserData(getState()));
    } catch (error) {
      console.warn('Could not save user data', error);
      hasFailed = true;
    }
    if (hasFailed !== getState().device.hasSaveFailed) dispatch(saveFailureChanged(hasFailed));
  };
}

/** Resets or imports. Storage is written first, so a rejection leaves storage and state unchanged. */
export function replaceProgress({ progress, settings }: ProgressReplacement): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const data = selectUserData(getState());
    await repository.saveData({
      ...data,
      ...progress,
      activeSession: null,
      settings: { ...data.settings, ...settings },
    });
    dispatch(progressReplaced({ progress, settings }));
  };
}
