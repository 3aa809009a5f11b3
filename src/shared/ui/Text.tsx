import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts, MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, typography, useTheme, type Colours } from '@/shared/theme';

const TONE_TOKENS = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accent',
  onAccent: 'onAccent',
  warning: 'warning',
  danger: 'danger',
  onMedia: 'onMedia',
} as const satisfies Record<string, keyof Colours>;

export type TextVariant = keyof typeof typography;
export type TextTone = keyof typeof TONE_TOKENS;

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`. A nested Text inherits its parent's. */
  variant?: TextVariant;
  /** Defaults to `primary`. A nested Text inherits its parent's. */
  tone?: TextTone;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
}

/** Limits the system text scale for every Text below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

const IsNestedContext = createContext(false);

export function Text({ variant, tone, weight, align, isTabular, style, ...textProps }: TextProps): ReactElement {
  const { colours } = useTheme();
  const isNested = useContext(IsNestedContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'title' || variant === 'display';
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isTitle ? Math.min(maxFontScale, MAX_TITLE_FONT_SCALE) : maxFontScale}
        {...textProps}
        style={[
          (variant || !isNested) && typography[variant ?? 'body'],
          (tone || !isNested) && { color: colours[TONE_TOKENS[tone ?? 'primary']] },
          weight && { fontFamily: fonts[weight] },
          align && { textAlign: align },
          isTabular && styles.tabular,
          style,
        ]}
      />
    </IsNestedContext>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
