import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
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

/** Returns a hook for one style, which is created once per theme and combination of `options`. */
export function createStyleVariants<
  Options extends (string | number | boolean | undefined)[],
  const Style extends TextStyle,
>(defineStyle: (theme: Theme, ...options: Options) => Style) {
  const stylesByTheme = new WeakMap<Theme, Record<string, Style>>();
  function getStyle(theme: Theme, options: Options): Style {
    const styles = stylesByTheme.get(theme) ?? {};
    stylesByTheme.set(theme, styles);
    return (styles[options.join()] ??= StyleSheet.create({ style: defineStyle(theme, ...options) }).style);
  }
  return function useStyle(...options: Options): Style {
    return getStyle(useTheme(), options);
  };
}
