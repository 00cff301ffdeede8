import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { loadBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import { BankTextBoundary } from './bank-text-boundary';
import { Notifications } from './notifications';
import { ReplaceSessionDialog } from './replace-session-dialog';
import { useClock } from './use-clock';
import { usePurchaseSync } from './use-purchase-sync';
import { useReminderSync } from './use-reminder-sync';

/** A component of its own, so that its store subscriptions do not re-render the navigator. */
function BackgroundTasks() {
  useClock();
  usePurchaseSync();
  useReminderSync();
  // A failure surfaces in the `BankTextBoundary` of the first screen that needs the text.
  useEffect(() => void loadBankText().catch(() => undefined), []);
  return null;
}

export function RootLayout() {
  const { colors } = useTheme();
  return (
    <>
      <Stack
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <BankTextBoundary>{children}</BankTextBoundary>
        }
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          contentStyle: { backgroundColor: colors.canvas },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(study)/quiz" options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="(study)/diagram"
          options={{ orientation: 'all', animation: 'fade', gestureEnabled: false }}
        />
      </Stack>
      <BackgroundTasks />
      <ReplaceSessionDialog />
      <Notifications />
    </>
  );
}
