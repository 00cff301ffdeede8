import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, RootState } from '@/store/create-store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

const skipSubscription = () => () => undefined;

/** Subscribes only while the screen is focused, so that an answer does not re-render the screens beneath the quiz. */
export function useScreenSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () =>
    selectValue(store.getState()),
  );
}
