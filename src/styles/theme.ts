import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS_BY_THEME, type Colors, type ThemeName } from './colors';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  /** The app's text size setting. The system's setting applies on top of it. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({
  name: 'light',
  colors: COLORS_BY_THEME.light,
  textScale: 1,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    return (stylesByTheme[name] ??= StyleSheet.create(buildStyles(colors)));
  };
}
