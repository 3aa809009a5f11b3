import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getMovedStart, type Block } from '@/domain/calendar-layout';
import { addDays, type CalendarDate } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, floatingShadow, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { BLOCK_RADIUS } from './block-appearance';
import { BlockFace } from './BlockFace';
import type { DragStore } from './drag-store';
import { getBlockFrame, insetFrame, toGridY, type DropTarget, type GridMetrics } from './grid-geometry';

const SNAP_TIMING = { duration: 80 };
const LABEL_TRACK_WIDTH = 240;

interface DraggedBlockProps {
  store: DragStore;
  target: SharedValue<DropTarget | null>;
  /** The first date of the period on screen. */
  firstDate: CalendarDate;
  metrics: GridMetrics;
}

/** The lifted block. The UI thread positions it; only its text renders when the target changes. */
export function DraggedBlock({ store, ...props }: DraggedBlockProps): ReactElement | null {
  const { block, target } = useStore(store);
  return block && target && <LiftedBlock {...props} block={block} reportedTarget={target} />;
}

interface LiftedBlockProps extends Omit<DraggedBlockProps, 'store'> {
  block: Block;
  /** The JS thread's copy of `target`. */
  reportedTarget: DropTarget;
}

function LiftedBlock({ block, target, reportedTarget, firstDate, metrics }: LiftedBlockProps): ReactElement {
  const styles = useStyles();
  const { timeZone, formatTime, formatWeekdayAndDay } = useFormatter();
  const { dayIndex, startMinute } = reportedTarget;
  const start = getMovedStart(block, { date: addDays(firstDate, dayIndex), startMinute }, timeZone);
  const stop = { ...block.stop, appointment: { ...block.stop.appointment, start } };
  const fullWidthBlock = { ...block, dayIndex: 0, laneIndex: 0, laneSpan: 1, laneCount: 1 };
  const { left, width, height } = insetFrame(getBlockFrame(fullWidthBlock, metrics), metrics);

  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming((target.get()?.dayIndex ?? 0) * metrics.dayWidth, SNAP_TIMING) },
      { translateY: withTiming(toGridY(target.get()?.startMinute ?? 0, metrics), SNAP_TIMING) },
    ],
  }));

  // The label sits clear of the finger, and extends towards the middle of the screen.
  const isRightHalf = dayIndex > metrics.dayCount / 2;
  const isAtTop = startMinute < metrics.startHour * 60 + 30;
  return (
    <Animated.View style={[styles.block, { left: metrics.gutterWidth + left }, translation]}>
      <BlockFace stop={stop} width={width} height={height} fontScale={metrics.fontScale} />
      <View
        style={[
          styles.labelTrack,
          isRightHalf ? styles.rightTrack : styles.leftTrack,
          isAtTop ? { top: height } : { bottom: height },
        ]}
      >
        <View style={styles.label}>
          <Text
            variant="captionStrong"
            isTabular
            aria-live="polite"
            maxFontSizeMultiplier={metrics.fontScale}
            style={styles.labelText}
          >
            {`${formatWeekdayAndDay(toLocalDate(start, timeZone))}, ${formatTime(start)}`}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  block: { position: 'absolute', top: 0, borderRadius: BLOCK_RADIUS, boxShadow: floatingShadow, pointerEvents: 'none' },
  labelTrack: { position: 'absolute', width: LABEL_TRACK_WIDTH, paddingVertical: spacing.xs },
  leftTrack: { left: 0, alignItems: 'flex-start' },
  rightTrack: { right: 0, alignItems: 'flex-end' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colours.textPrimary,
  },
  labelText: { color: colours.background },
}));
