import { getToneColours, useTheme, type ColourPair } from '@/shared/theme';
import { useControlSurface } from './control-surface';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text' | 'dangerText';

export function useButtonColours(variant: ButtonVariant): ColourPair {
  const { colours } = useTheme();
  const controlSurface = useControlSurface();
  switch (variant) {
    case 'primary':
      return { foreground: colours.onAccent, background: colours.accent };
    case 'secondary':
      return getToneColours(colours, 'accent');
    case 'neutral':
      return { foreground: colours.textPrimary, background: controlSurface };
    case 'danger':
      return { foreground: colours.onDanger, background: colours.danger };
    case 'text':
      return { foreground: colours.accent, background: 'transparent' };
    case 'dangerText':
      return { foreground: colours.danger, background: 'transparent' };
  }
}
