import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { MessageScreen, type MessageScreenProps } from '@/components/ui/message-screen';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { ServicesContext } from '@/hooks/use-services';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/create-store';
import { NewerVersionError } from '@/store/persistence/heads';
import { FONTS } from './fonts';
import { StoredThemeProvider, ThemeProvider } from './theme-provider';

function StartupMessage(props: MessageScreenProps) {
  return (
    <SafeAreaProvider>
      <ThemeProvider settings={DEFAULT_SETTINGS}>
        <MessageScreen {...props} />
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
  const [result, setResult] = useState<{ store?: AppStore; error?: unknown; isOpenElsewhere?: boolean }>();
  const [storageLock] = useState(() =>
    services.acquireStorageLock(() => setResult({ isOpenElsewhere: true })),
  );
  const isReady = result !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    storageLock
      .then(() => createAppStore(services))
      .then(
        (store) => setResult({ store }),
        (error: unknown) => {
          console.warn('Could not load user data', error);
          setResult({ error });
        },
      );
  }, [services, storageLock, retryCount]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  const retryLoad = () => {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  };

  if (!isReady) return null;
  if (result.isOpenElsewhere) return <StartupMessage icon="copy" {...SHELL_TEXT.openElsewhere} />;
  if (!result.store) {
    const { title, message, newerVersion } = SHELL_TEXT.loadFailed;
    return (
      <StartupMessage
        icon="alert-circle"
        title={title}
        message={result.error instanceof NewerVersionError ? newerVersion : message}
        actionLabel={COMMON_TEXT.retry}
        onAction={retryLoad}
      />
    );
  }
  return (
    <Provider store={result.store}>
      <ServicesContext value={services}>
        <StoredThemeProvider>{children}</StoredThemeProvider>
      </ServicesContext>
    </Provider>
  );
}
