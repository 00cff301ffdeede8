import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { MessageScreen } from '@/components/ui/message-screen';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { ServicesContext } from '@/hooks/use-services';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/create-store';
import { NewerVersionError } from '@/store/persistence/head';
import { FONTS } from './fonts';
import { StoredThemeProvider, ThemeProvider } from './theme-provider';

function LoadFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { title, message, newerVersion } = SHELL_TEXT.loadFailed;
  return (
    <SafeAreaProvider>
      <ThemeProvider settings={DEFAULT_SETTINGS}>
        <MessageScreen
          icon="alert-circle"
          title={title}
          message={error instanceof NewerVersionError ? newerVersion : message}
          actionLabel={COMMON_TEXT.retry}
          onAction={onRetry}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

export interface AppProvidersProps {
  services: Services;
  children?: ReactNode;
}

/** Holds the splash screen until the fonts and user data are loaded. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ store?: AppStore; error?: unknown }>();
  const isReady = result !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    createAppStore(services).then(
      (store) => setResult({ store }),
      (error: unknown) => setResult({ error }),
    );
  }, [services, retryCount]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  const retryLoad = () => {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  };

  if (!isReady) return null;
  if (!result.store) return <LoadFailureScreen error={result.error} onRetry={retryLoad} />;
  return (
    <Provider store={result.store}>
      <ServicesContext value={services}>
        <StoredThemeProvider>{children}</StoredThemeProvider>
      </ServicesContext>
    </Provider>
  );
}
