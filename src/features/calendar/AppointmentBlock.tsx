import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Block } from '@/domain/appointments/calendar-layout';
import { useFormatter } from '@/shared/format';
import { sizes, useTheme } from '@/shared/theme';
import { Touchable } from '@/shared/ui';
import { BLOCK_RADIUS } from './block-appearance';
import { describeBlock } from './block-text';
import { BlockFace } from './BlockFace';
import type { DragStore } from './drag-store';
import { BLOCK_HIT_SLOP, getBlockFrame, insetFrame, type GridMetrics } from './grid-geometry';

interface AppointmentBlockProps {
  block: Block;
  metrics: GridMetrics;
  dragStore: DragStore;
  onPress(): void;
}

/** A block on the grid. While it is dragged, a dashed outline marks where it was. */
export function AppointmentBlock({ block, metrics, dragStore, onPress }: AppointmentBlockProps): ReactElement {
  const formatter = useFormatter();
  const { colours } = useTheme();
  const { id, start } = block.stop.appointment;
  const isLifted = useStore(dragStore, (state) => {
    const lifted = state.block?.stop.appointment;
    return lifted?.id === id && lifted.start === start;
  });
  const frame = insetFrame(getBlockFrame(block, metrics), metrics);

  return (
    <Touchable
      aria-label={describeBlock(block, formatter)}
      hitSlop={frame.height < sizes.touchTarget ? { top: BLOCK_HIT_SLOP, bottom: BLOCK_HIT_SLOP } : undefined}
      onPress={onPress}
      style={[styles.block, frame]}
    >
      {/* The face stays mounted, because removing the view that a touch started on can cancel the touch. */}
      <View collapsable={false} style={isLifted && styles.hidden}>
        <BlockFace stop={block.stop} width={frame.width} height={frame.height} fontScale={metrics.fontScale} />
      </View>
      {isLifted && <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colours.border }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  hidden: { opacity: 0 },
  outline: { borderRadius: BLOCK_RADIUS, borderWidth: 1.5, borderStyle: 'dashed' },
});
