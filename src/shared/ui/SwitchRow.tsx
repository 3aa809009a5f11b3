import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durationsMs, radius, sizes, spacing } from '@/shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it can be hit with a gloved thumb. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.lines}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1 },
  track: { width: 52, padding: spacing.xxs, borderRadius: radius.round, backgroundColor: colours.border },
  trackOn: { backgroundColor: colours.accent },
  thumb: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colours.switchThumb },
}));
