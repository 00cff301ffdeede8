import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { findQuestion } from '@/content/catalog';
import { toggleItem } from '@/rules/collections';
import { appendSession, createAttempt, findAttempt, getElapsedMs } from '@/rules/session';
import { addAttempts, EMPTY_STATISTICS, type Statistics } from '@/rules/statistics';
import {
  EMPTY_PROGRESS,
  type ActiveSession,
  type Mastery,
  type Progress,
  type Settings,
} from '@/rules/user-data';

export interface ProgressState extends Progress {
  activeSession: ActiveSession | null;
  /** When the session timer last resumed, or null while it is paused. It is not stored. */
  runningSince: number | null;
  statistics: Statistics;
}

export interface ProgressReplacement {
  progress: Progress;
  settings?: Partial<Settings>;
}

type TimedAction<Payload = unknown> = PayloadAction<Payload & { now: number }>;

export function createProgressState(
  { sessions, bookmarkedIds, knowledgeStates }: Progress,
  activeSession: ActiveSession | null = null,
): ProgressState {
  const attempts = (activeSession ? [...sessions, activeSession] : sessions).flatMap(
    (session) => session.attempts,
  );
  const statistics = addAttempts(EMPTY_STATISTICS, attempts, findQuestion);
  return { sessions, bookmarkedIds, knowledgeStates, activeSession, runningSince: null, statistics };
}

function checkpointTimer(state: ProgressState, now: number): void {
  if (!state.activeSession || state.runningSince === null) return;
  state.activeSession.elapsedMs = getElapsedMs(state.activeSession.elapsedMs, state.runningSince, now);
  state.runningSince = now;
}

/** Records at most one attempt per question and session, so that repeated taps count once. */
function recordAttempts(
  state: ProgressState,
  choices: [questionId: string, chosenIndex: number | null][],
  now: number,
): void {
  const session = state.activeSession;
  if (!session) return;
  const attempts = choices.flatMap(([questionId, chosenIndex]) => {
    const question = findQuestion(questionId);
    return question && !findAttempt(session, questionId) ? [createAttempt(question, chosenIndex, now)] : [];
  });
  session.attempts.push(...attempts);
  state.statistics = addAttempts(current(state.statistics), attempts, findQuestion);
}

function closeSession(state: ProgressState, now: number): void {
  if (!state.activeSession) return;
  checkpointTimer(state, now);
  // Reading the history through its draft would create a proxy for every session.
  state.sessions = appendSession(current(state.sessions), current(state.activeSession), now);
  state.activeSession = null;
  state.runningSince = null;
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: () => createProgressState(EMPTY_PROGRESS),
  reducers: {
    sessionStarted(state, { payload: session }: PayloadAction<ActiveSession>) {
      closeSession(state, session.startedAt);
      state.activeSession = session;
    },
    timerToggled(state, { payload }: TimedAction<{ isRunning: boolean }>) {
      checkpointTimer(state, payload.now);
      state.runningSince = payload.isRunning ? payload.now : null;
    },
    choiceSelected(
      state,
      {
        payload: { questionId, chosenIndex, now },
      }: TimedAction<{ questionId: string; chosenIndex: number | null }>,
    ) {
      const session = state.activeSession;
      checkpointTimer(state, now);
      if (session?.mode !== 'mock') recordAttempts(state, [[questionId, chosenIndex]], now);
      else if (chosenIndex === null) delete session.draftChoices[questionId];
      else session.draftChoices[questionId] = chosenIndex;
    },
    questionOpened(state, { payload }: TimedAction<{ questionId: string }>) {
      const session = state.activeSession;
      checkpointTimer(state, payload.now);
      if (session) session.currentIndex = Math.max(0, session.questionIds.indexOf(payload.questionId));
    },
    flagToggled({ activeSession }, { payload: questionId }: PayloadAction<string>) {
      if (activeSession) activeSession.flaggedIds = toggleItem(activeSession.flaggedIds, questionId);
    },
    /** Records the whole mock exam in one state change, and therefore in one write. */
    mockMarked(state, { payload: { questionIds, now } }: TimedAction<{ questionIds: string[] }>) {
      const session = state.activeSession;
      if (session?.mode !== 'mock') return;
      recordAttempts(
        state,
        questionIds.map((id) => [id, session.draftChoices[id] ?? null]),
        now,
      );
      closeSession(state, now);
    },
    /** Ends a practice session, or discards a mock exam, which has no attempts yet. */
    sessionClosed(state, { payload }: TimedAction) {
      closeSession(state, payload.now);
    },
    bookmarkToggled(state, { payload: questionId }: PayloadAction<string>) {
      state.bookmarkedIds = toggleItem(state.bookmarkedIds, questionId);
    },
    masteryChanged(
      state,
      { payload: { itemId, mastery, now } }: TimedAction<{ itemId: string; mastery: Mastery }>,
    ) {
      state.knowledgeStates[itemId] = { mastery, updatedAt: now };
    },
    progressReplaced: (_state, { payload }: PayloadAction<ProgressReplacement>) =>
      createProgressState(payload.progress),
  },
});

export const {
  sessionStarted,
  timerToggled,
  choiceSelected,
  questionOpened,
  flagToggled,
  mockMarked,
  sessionClosed,
  bookmarkToggled,
  masteryChanged,
  progressReplaced,
} = progressSlice.actions;
