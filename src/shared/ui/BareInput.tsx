import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, durationsMs, MAX_FONT_SCALE, sizes, typography, useTheme } from '@/shared/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame. Its parent shows the focus. */
export function BareInput({ ref, autoFocus = false, style, ...inputProps }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // TextInput's own autoFocus runs before a sheet's window has the focus, and Android then shows no keyboard.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <TextInput
      ref={inputRef}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colours.textSecondary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colours.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
