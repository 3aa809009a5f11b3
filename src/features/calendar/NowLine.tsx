import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toMinuteOfDay } from '@/domain/dates';
import { toWallClock } from '@/domain/time-zones';
import { useNow } from '@/queries/use-now';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, radius } from '@/shared/theme';
import { toGridY, type GridMetrics } from './grid-geometry';

const DOT_SIZE = 10;

export function NowLine({ dayIndex, metrics }: { dayIndex: number; metrics: GridMetrics }): ReactElement | null {
  const styles = useStyles();
  const { timeZone, formatTimeOfDay } = useFormatter();
  const { time } = toWallClock(useNow(), timeZone);
  const minute = toMinuteOfDay(time);
  if (minute < metrics.startHour * 60 || minute > metrics.endHour * 60) return null;

  const frame = {
    left: dayIndex * metrics.dayWidth,
    top: toGridY(minute, metrics) - DOT_SIZE / 2,
    width: metrics.dayWidth,
  };
  return (
    <View accessible role="img" aria-label={`Now, ${formatTimeOfDay(time)}`} style={[styles.marker, frame]}>
      <View style={styles.line} />
      <View style={styles.dot} />
    </View>
  );
}

// The outline in the background colour separates the marker from a block of any colour.
const useStyles = createThemedStyles(({ colours }) => ({
  marker: { position: 'absolute', height: DOT_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  line: {
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.background,
    backgroundColor: colours.danger,
  },
  dot: {
    position: 'absolute',
    left: -1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.background,
    backgroundColor: colours.danger,
  },
}));
