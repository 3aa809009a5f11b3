import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durationsMs, radius } from '@/shared/theme';
import { useControlSurface } from './control-surface';

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durationsMs.medium }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: useControlSurface() }]}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colours.accent },
}));
