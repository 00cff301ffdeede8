import { Suspense, useLayoutEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { ScreenStateContext, useAppStore, type StateSource } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';

interface ScreenNavigation {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

/** Returns a copy of `store` that catches up whenever `synchronize` is called. */
function createStateCopy(store: StateSource): StateSource & { synchronize(): void } {
  const listeners = new Set<() => void>();
  let state = store.getState();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    synchronize() {
      if (state === store.getState()) return;
      state = store.getState();
      listeners.forEach((listener) => listener());
    },
  };
}

/** Gives a screen its view of the store, and shows a spinner while the screen waits for the bank's text. */
export function ScreenBoundary({
  navigation,
  children,
}: {
  navigation: ScreenNavigation;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const store = useAppStore();
  const [screenState] = useState(() => createStateCopy(store));

  useLayoutEffect(() => {
    const unsubscribers = [
      store.subscribe(() => navigation.isFocused() && screenState.synchronize()),
      navigation.addListener('focus', screenState.synchronize),
    ];
    screenState.synchronize();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, screenState, store]);

  const spinner = (
    <ActivityIndicator
      aria-label={SHELL_TEXT.loading}
      color={colors.accent}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvas }]}
    />
  );
  return (
    <ScreenStateContext value={screenState}>
      <Suspense fallback={spinner}>{children}</Suspense>
    </ScreenStateContext>
  );
}
