import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { createTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(createTheme(false, 1, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
) {
  const sheetsByTheme = new WeakMap<Theme, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const sheet = sheetsByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    sheetsByTheme.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): Styles {
    return getStyleSheet(useTheme());
  };
}
