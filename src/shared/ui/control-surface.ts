import { createContext, useContext } from 'react';
import { useTheme } from '@/shared/theme';

export const IsOnCardContext = createContext(false);

/** Returns the fill of a neutral control, which must differ from the card or screen behind it. */
export function useControlSurface(): string {
  const { colours } = useTheme();
  return useContext(IsOnCardContext) ? colours.background : colours.surface;
}
