import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';
import { fonts } from './tokens';

const navigationFonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colours } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: navigationFonts,
      colors: {
        primary: colours.accent,
        background: colours.background,
        card: colours.background,
        text: colours.textPrimary,
        border: colours.divider,
        notification: colours.danger,
      },
    }),
    [isDark, colours],
  );
}
