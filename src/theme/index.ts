import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { PALETTES, type Colors } from './palette';

export * from './palette';
export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Separates a surface from the background: a soft shadow in light, a border in dark. */
  elevation: ViewStyle;
  /** For a control that floats over a map or a photo. */
  floatingShadow: ViewStyle;
}

const floatingShadow: ViewStyle = { boxShadow: '0 2px 8px #0F172A40' };

export const lightTheme: Theme = {
  isDark: false,
  colors: PALETTES.light,
  elevation: { boxShadow: '0 1px 2px #0F172A0F, 0 2px 8px #0F172A12' },
  floatingShadow,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: PALETTES.dark,
  elevation: { borderWidth: 1, borderColor: PALETTES.dark.border },
  floatingShadow,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
