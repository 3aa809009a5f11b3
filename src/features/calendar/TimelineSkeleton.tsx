import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/shared/ui';
import { BLOCK_RADIUS } from './block-appearance';
import { insetFrame, type GridMetrics } from './grid-geometry';

/** Hours count from the top of the viewport. */
const PLACEHOLDERS = [
  { dayIndex: 0, offsetHours: 0.5, durationHours: 1.5 },
  { dayIndex: 0, offsetHours: 2.5, durationHours: 2 },
  { dayIndex: 1, offsetHours: 1, durationHours: 2 },
  { dayIndex: 2, offsetHours: 0.5, durationHours: 1 },
  { dayIndex: 2, offsetHours: 3, durationHours: 1.5 },
  { dayIndex: 3, offsetHours: 1.5, durationHours: 2.5 },
  { dayIndex: 4, offsetHours: 1, durationHours: 1.5 },
];

/** Overlays the grid until its first read resolves, so that it does not look like an empty diary. */
export function TimelineSkeleton({ metrics }: { metrics: GridMetrics }): ReactElement {
  const { gutterWidth, dayWidth, dayCount, hourHeight } = metrics;
  const frames = PLACEHOLDERS.filter(({ dayIndex }) => dayIndex < dayCount).map(
    ({ dayIndex, offsetHours, durationHours }) =>
      insetFrame(
        {
          left: gutterWidth + dayIndex * dayWidth,
          top: offsetHours * hourHeight,
          width: dayWidth,
          height: durationHours * hourHeight,
        },
        metrics,
      ),
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Skeleton>
        <View style={{ height: Math.max(...frames.map(({ top, height }) => top + height)) }}>
          {frames.map((frame, index) => (
            <View key={index} style={[styles.block, frame]}>
              <SkeletonBlock height={frame.height} borderRadius={BLOCK_RADIUS} />
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  block: { position: 'absolute' },
});
