import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '@/shared/theme';
import { BareInput, type BareInputProps } from './BareInput';
import { FIELD_LABEL_OVERLAP, FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'style' | 'secureTextEntry'> {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  style,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      <BareInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
        {...(inputProps.multiline && { scrollEnabled: false })}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {isPassword && (
        <IconButton
          label={isRevealed ? 'Hide password' : 'Show password'}
          icon={isRevealed ? EyeOff : Eye}
          tone="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: FIELD_LABEL_OVERLAP + spacing.xs, paddingBottom: 10 },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md, paddingTop: 6 },
});
