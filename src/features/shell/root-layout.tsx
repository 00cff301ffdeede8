import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { loadBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import { BannerFrame } from './banner-frame';
import { ReplaceSessionDialog } from './replace-session-dialog';
import { ScreenBoundary } from './screen-boundary';
import { Toast } from './toast';
import { useClock } from './use-clock';
import { usePurchaseSync } from './use-purchase-sync';
import { useReminderSync } from './use-reminder-sync';

/** A component of its own, so that its store subscriptions do not re-render the navigator. */
function BackgroundTasks() {
  useClock();
  usePurchaseSync();
  useReminderSync();
  // A failure surfaces on the first screen that needs the text.
  useEffect(() => void loadBankText().catch(() => undefined), []);
  return null;
}

export function RootLayout() {
  const { colors } = useTheme();
  return (
    <>
      <BannerFrame>
        <Stack
          screenLayout={({ route, navigation, children }) =>
            route.name === '(tabs)' ? (
              children
            ) : (
              <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
            )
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
            options={{ orientation: 'default', animation: 'fade', gestureEnabled: false }}
          />
        </Stack>
      </BannerFrame>
      <BackgroundTasks />
      <ReplaceSessionDialog />
      <Toast />
    </>
  );
}
