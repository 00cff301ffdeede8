import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toDay, type Day } from '@/rules/day';
import type { SessionRequest } from '@/rules/session';
import type { DataLoss } from './persistence/load-data';

export type StoreOperation = { kind: 'purchase'; productId: string } | { kind: 'restore' };

/** State that is not stored. */
interface DeviceState {
  today: Day;
  isForeground: boolean;
  hasSaveFailed: boolean;
  dataLoss: DataLoss | null;
  /** True after a mock exam or paper was discarded because some of its problems became unavailable. */
  wasExamDiscarded: boolean;
  toast: { message: string } | null;
  /** A session that starts once the learner agrees to give up the unfinished one. */
  deferredRequest: SessionRequest | null;
  /** The payment or restore that is running. */
  storeOperation: StoreOperation | null;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    today: toDay(Date.now()),
    isForeground: true,
    hasSaveFailed: false,
    dataLoss: null,
    wasExamDiscarded: false,
    toast: null,
    deferredRequest: null,
    storeOperation: null,
  }),
  reducers: {
    clockTicked(state, { payload: now }: PayloadAction<number>) {
      state.today = toDay(now);
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    saveFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasSaveFailed = payload;
    },
    dataLossReported(state, { payload }: PayloadAction<DataLoss | null>) {
      state.dataLoss = payload;
    },
    examDiscardReported(state, { payload }: PayloadAction<boolean>) {
      state.wasExamDiscarded = payload;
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
    storeOperationChanged(state, { payload }: PayloadAction<StoreOperation | null>) {
      state.storeOperation = payload;
    },
  },
});

export const {
  clockTicked,
  foregroundChanged,
  saveFailureChanged,
  dataLossReported,
  examDiscardReported,
  toastShown,
  toastDismissed,
  requestDeferred,
  storeOperationChanged,
} = deviceSlice.actions;
