import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColours, lightColours, type Colours } from './colours';

export interface Theme {
  isDark: boolean;
  colours: Colours;
}

export type Appearance = 'system' | 'light' | 'dark';

export const lightTheme: Theme = { isDark: false, colours: lightColours };
export const darkTheme: Theme = { isDark: true, colours: darkColours };

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Providers nest: the nearest one decides the theme of its subtree. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
