import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Block } from '@/domain/appointments/calendar-layout';
import type { CalendarDate, Instant } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, floatingShadow, radius, spacing } from '@/shared/theme';
import { LiveText } from '@/shared/ui';
import { BLOCK_RADIUS } from './block-appearance';
import { BlockFace } from './BlockFace';
import { getDropStart, type DragStore } from './drag-store';
import { getBlockFrame, insetFrame, toGridY, type DropTarget, type GridMetrics } from './grid-geometry';

const SNAP_TIMING = { duration: 80 };

interface DragProps {
  store: DragStore;
  /** The first date of the period on screen. */
  firstDate: CalendarDate;
}

interface PositionProps {
  target: SharedValue<DropTarget | null>;
  metrics: GridMetrics;
}

interface PendingDrop {
  block: Block;
  start: Instant;
}

function usePendingDrop({ store, firstDate }: DragProps): PendingDrop | null {
  const { timeZone } = useFormatter();
  const { block, target } = useStore(store);
  return block && target && { block, start: getDropStart(block, target, firstDate, timeZone) };
}

/** The lifted block. The UI thread positions it; only its text renders when the target changes. */
export function DraggedBlock({ target, metrics, ...dragProps }: DragProps & PositionProps): ReactElement | null {
  const drop = usePendingDrop(dragProps);
  return drop && <LiftedBlock {...drop} target={target} metrics={metrics} />;
}

function LiftedBlock({ block, start, target, metrics }: PendingDrop & PositionProps): ReactElement {
  const styles = useStyles();
  const stop = { ...block.stop, appointment: { ...block.stop.appointment, start } };
  const fullWidthBlock = { ...block, dayIndex: 0, laneIndex: 0, laneSpan: 1, laneCount: 1 };
  const { left, width, height } = insetFrame(getBlockFrame(fullWidthBlock, metrics), metrics);
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming((target.get()?.dayIndex ?? 0) * metrics.dayWidth, SNAP_TIMING) },
      { translateY: withTiming(toGridY(target.get()?.startMinute ?? 0, metrics), SNAP_TIMING) },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.block, { left: metrics.gutterWidth + left }, translation]}>
      <BlockFace stop={stop} width={width} height={height} fontScale={metrics.fontScale} hasStartTime />
    </Animated.View>
  );
}

/** States the drop's day and time at the top of the viewport, since a finger covers a short block. */
export function DropTimeLabel(props: DragProps): ReactElement | null {
  const styles = useStyles();
  const { timeZone, formatTime, formatWeekdayAndDay } = useFormatter();
  const drop = usePendingDrop(props);
  if (!drop) return null;
  return (
    <View style={styles.label}>
      <LiveText variant="secondaryStrong" isTabular style={styles.labelText}>
        {`${formatWeekdayAndDay(toLocalDate(drop.start, timeZone))}, ${formatTime(drop.start)}`}
      </LiveText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  block: { position: 'absolute', top: 0, borderRadius: BLOCK_RADIUS, boxShadow: floatingShadow, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colours.textPrimary,
    pointerEvents: 'none',
  },
  labelText: { color: colours.background },
}));
