import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { ThemeContext } from '@/hooks/use-theme';
import { TEXT_SIZES, type Settings } from '@/rules/user-data';
import { selectSettings } from '@/store/selectors';
import { setNativeColorScheme } from './native-color-scheme';

export function ThemeProvider({ settings, children }: { settings: Settings; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const textSizeIndex = TEXT_SIZES.indexOf(settings.textSize);
  const theme = useMemo(
    () => createTheme(isDark, textSizeIndex, fontScale),
    [isDark, textSizeIndex, fontScale],
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.canvas);
  }, [theme]);
  useEffect(() => setNativeColorScheme(settings.theme), [settings.theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function StoredThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider settings={useAppSelector(selectSettings)}>{children}</ThemeProvider>;
}
