import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toDay, type Day } from '@/rules/day';
import type { SessionRequest } from '@/rules/session';

export type StorageProblem = 'saveFailed' | 'damaged';

/** State that is not stored. */
interface DeviceState {
  today: Day;
  isForeground: boolean;
  storageProblems: Record<StorageProblem, boolean>;
  toast: { message: string } | null;
  /** A session that starts once the learner agrees to give up the unfinished one. */
  deferredRequest: SessionRequest | null;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    today: toDay(Date.now()),
    isForeground: true,
    storageProblems: { saveFailed: false, damaged: false },
    toast: null,
    deferredRequest: null,
  }),
  reducers: {
    clockTicked(state, { payload: now }: PayloadAction<number>) {
      state.today = toDay(now);
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    storageProblemsChanged(state, { payload }: PayloadAction<Partial<DeviceState['storageProblems']>>) {
      Object.assign(state.storageProblems, payload);
    },
    toastShown(state, { payload: message }: PayloadAction<string>) {
      state.toast = { message };
    },
    toastDismissed(state) {
      state.toast = null;
    },
    requestDeferred(state, { payload }: PayloadAction<SessionRequest | null>) {
      state.deferredRequest = payload;
    },
  },
});

export const {
  clockTicked,
  foregroundChanged,
  storageProblemsChanged,
  toastShown,
  toastDismissed,
  requestDeferred,
} = deviceSlice.actions;
