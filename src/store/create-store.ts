import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { createRestoreCode } from '@/rules/settings';
import type { UserData } from '@/rules/user-data';
import type { Services } from '@/services/services';
import { dataLossReported, deviceSlice } from './device-slice';
import { Repository } from './persistence/repository';
import { progressSlice } from './progress-slice';
import { createProgressState } from './progress-state';
import { reconcileActiveSession, saveUserData } from './progress-thunks';
import { purchasesSlice } from './purchases-slice';
import { recentSearchesSlice } from './recent-searches-slice';
import { selectUserData } from './selectors';
import { settingsChanged, settingsSlice } from './settings-slice';

const rootReducer = combineSlices(
  progressSlice,
  settingsSlice,
  purchasesSlice,
  recentSearchesSlice,
  deviceSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services & { repository: Repository },
  UnknownAction
>;

function restoreState(data: UserData): Partial<RootState> {
  return {
    progress: createProgressState(data, data.activeSession),
    settings: data.settings,
    purchases: data.purchases,
    recentSearches: data.recentSearches,
  };
}

/** Loads user data into a store that saves every change. If the load rejects, no store exists to overwrite it. */
export async function createAppStore(services: Services) {
  const repository = new Repository(services);
  const { data, loss } = await repository.loadData();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: data ? restoreState(data) : undefined,
    // The development checks walk the whole attempt history on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, repository } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let savedData = selectUserData(store.getState());
  store.subscribe(() => {
    const currentData = selectUserData(store.getState());
    if (currentData === savedData) return;
    savedData = currentData;
    void store.dispatch(saveUserData());
  });

  if (loss) store.dispatch(dataLossReported(loss));
  if (!data?.settings.restoreCode)
    store.dispatch(settingsChanged({ restoreCode: createRestoreCode(services.createUuid()) }));
  else if (repository.needsSave()) void store.dispatch(saveUserData());
  store.dispatch(reconcileActiveSession());
  return store;
}
