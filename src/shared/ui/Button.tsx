import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from '@/shared/theme';
import type { Action } from './action';
import { useButtonColours, type ButtonVariant } from './button-colours';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: Icon;
  /** For a button inside a row or a header. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon: LeadingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { foreground, background } = useButtonColours(variant);
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: background },
        isCompact && styles.compact,
        isCompact && isTextOnly && styles.compactText,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && LeadingIcon && (
        <View>
          <LeadingIcon size={20} color={foreground} />
        </View>
      )}
      <Text variant="bodyStrong" align="center" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  compactText: { paddingHorizontal: 0, justifyContent: 'flex-end' },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
