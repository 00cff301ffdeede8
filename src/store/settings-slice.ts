import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Settings } from '@/rules/user-data';
import { progressReplaced } from './progress-slice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(progressReplaced, (state, { payload }) => ({ ...state, ...payload.settings })),
});

export const { settingsChanged } = settingsSlice.actions;
