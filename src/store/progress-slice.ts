import { createSlice, current, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { toggleItem } from '@/rules/collections';
import {
  EMPTY_PROGRESS,
  type ActiveSession,
  type Mastery,
  type Progress,
  type Responses,
  type Settings,
} from '@/rules/user-data';
import {
  advanceTimer,
  changeResponses,
  closeSession,
  createProgressState,
  gradeSession,
  openProblem,
  submitDraft,
  toggleFlag,
  toggleUnsure,
  updateSession,
  type ActiveState,
  type ProgressState,
} from './progress-state';

export interface ProgressReplacement {
  progress: Progress;
  settings?: Partial<Settings>;
}

interface ClockReading {
  now: number;
  /** Durations use this clock, which changing the device's date does not move. */
  monotonicMs: number;
}

type TimedAction<Payload> = PayloadAction<Payload, string, ClockReading>;

interface MasteryChange {
  itemIds: string[];
  mastery: Mastery;
}

interface Answer {
  problemId: string;
  responses: Responses;
}

function attachClock<Payload>(payload: Payload): { payload: Payload; meta: ClockReading } {
  return { payload, meta: { now: Date.now(), monotonicMs: Math.round(performance.now()) } };
}

/** Defines an action on the active session. It reads the clocks when it is created, and brings the timer up to date first. */
function defineSessionAction<Payload = void>(
  reduce: (state: ActiveState, payload: Payload, clock: ClockReading) => ProgressState,
) {
  return {
    prepare: attachClock<Payload>,
    reducer(draft: Draft<ProgressState>, { payload, meta }: TimedAction<Payload>) {
      const state: ProgressState = current(draft);
      const { activeSession } = state;
      return activeSession
        ? reduce(advanceTimer({ ...state, activeSession }, meta.monotonicMs), payload, meta)
        : state;
    },
  };
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: () => createProgressState(EMPTY_PROGRESS),
  reducers: {
    sessionStarted: (state, { payload: activeSession }: PayloadAction<ActiveSession>) => ({
      ...closeSession(current(state), activeSession.startedAt),
      activeSession,
    }),
    sessionReplanned: defineSessionAction<Pick<ActiveSession, 'plan' | 'currentIndex'>>(updateSession),
    timerToggled: defineSessionAction((state, isRunning: boolean, { monotonicMs }) => ({
      ...state,
      timerCheckpointMs: isRunning ? monotonicMs : null,
    })),
    timerTicked: defineSessionAction<void>((state) => state),
    draftChanged: defineSessionAction((state, { problemId, responses }: Answer) =>
      changeResponses(state, problemId, responses),
    ),
    /** With deferred feedback, the answer stays a draft. */
    answerSubmitted: defineSessionAction((state, { problemId, responses }: Answer, { now }) =>
      submitDraft(changeResponses(state, problemId, responses), problemId, now),
    ),
    unsureToggled: defineSessionAction<void>(toggleUnsure),
    problemOpened: defineSessionAction(openProblem),
    flagToggled: defineSessionAction(toggleFlag),
    electiveChosen: defineSessionAction((state, electiveId: string) => updateSession(state, { electiveId })),
    sessionGraded: defineSessionAction((state, _payload: void, { now }) => gradeSession(state, now)),
    sessionClosed: defineSessionAction((state, _payload: void, { now }) => closeSession(state, now)),
    bookmarkToggled(state, { payload: problemId }: PayloadAction<string>) {
      state.bookmarkedIds = toggleItem(state.bookmarkedIds, problemId);
    },
    masteryChanged: {
      prepare: attachClock<MasteryChange>,
      reducer(state, { payload: { itemIds, mastery }, meta }: TimedAction<MasteryChange>) {
        for (const itemId of itemIds) state.knowledgeStates[itemId] = { mastery, updatedAt: meta.now };
      },
    },
    lessonOpened: {
      prepare: attachClock<string>,
      reducer(state, { payload: itemId, meta }: TimedAction<string>) {
        const mastery = state.knowledgeStates[itemId]?.mastery ?? 'new';
        if (mastery === 'new') state.knowledgeStates[itemId] = { mastery: 'learning', updatedAt: meta.now };
      },
    },
    progressReplaced: (_state, { payload }: PayloadAction<ProgressReplacement>) =>
      createProgressState(payload.progress),
  },
});

export const {
  sessionStarted,
  sessionReplanned,
  timerToggled,
  timerTicked,
  draftChanged,
  answerSubmitted,
  unsureToggled,
  problemOpened,
  flagToggled,
  electiveChosen,
  sessionGraded,
  sessionClosed,
  bookmarkToggled,
  masteryChanged,
  lessonOpened,
  progressReplaced,
} = progressSlice.actions;
