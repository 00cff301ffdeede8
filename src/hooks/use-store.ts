import { createContext, use, useSyncExternalStore } from 'react';
import { useDispatch, useStore } from 'react-redux';
import type { AppStore, RootState } from '@/store/create-store';

export type StateSource = Pick<AppStore, 'getState' | 'subscribe'>;

/** A screen's view of the store, which stands still while the screen is covered. */
export const ScreenStateContext = createContext<StateSource | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Inside a screen it follows the store only while that screen is focused, so that an answer costs the screens beneath nothing. */
export function useAppSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const store = useAppStore();
  const { subscribe, getState } = use(ScreenStateContext) ?? store;
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
