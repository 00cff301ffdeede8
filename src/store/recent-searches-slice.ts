import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCHES = 10;

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [] as string[],
  reducers: {
    searchRecorded: (queries, { payload: query }: PayloadAction<string>) =>
      [...new Set([query, ...queries])].slice(0, MAX_RECENT_SEARCHES),
    recentSearchesCleared: () => [],
  },
});

export const { searchRecorded, recentSearchesCleared } = recentSearchesSlice.actions;
