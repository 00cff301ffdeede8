import { createSession, type SessionRequest } from '@/rules/session';
import type { AppThunk } from './create-store';
import { storageProblemsChanged } from './device-slice';
import { progressReplaced, sessionStarted, type ProgressReplacement } from './progress-slice';
import { selectQuestionStates, selectUserData } from './selectors';

export function startSession(request: SessionRequest): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const states = selectQuestionStates(getState());
    dispatch(
      sessionStarted(
        createSession(request, { id: createUuid(), now: Date.now(), states, random: Math.random }),
      ),
    );
  };
}

/** Each save holds the whole state, so a successful one also recovers every failed one before it. */
export function saveUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const saveFailed = await repository.saveData(selectUserData(getState())).then(
      () => false,
      () => true,
    );
    if (saveFailed !== getState().device.storageProblems.saveFailed)
      dispatch(storageProblemsChanged({ saveFailed }));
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
