import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const THEMES = {
  light: { colors: LIGHT_COLORS, isDark: false },
  dark: { colors: DARK_COLORS, isDark: true },
};

const ThemeContext = createContext(THEMES.light);

/** `preference` is 'system', 'light' or 'dark'. Nest a provider to fix the theme of one screen. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Creates a hook that returns the style sheet of `getStyles(colors)`, built once per theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  };
}
