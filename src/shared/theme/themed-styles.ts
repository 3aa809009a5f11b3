import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, useTheme, type Theme } from './ThemeProvider';

/** Builds one style sheet per theme, and returns a hook that selects the current one. Call it at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
