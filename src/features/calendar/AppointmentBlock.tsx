import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Block } from '@/domain/appointments/calendar-layout';
import { useFormatter } from '@/shared/format';
import { useTheme } from '@/shared/theme';
import { Touchable } from '@/shared/ui';
import { BLOCK_RADIUS } from './block-appearance';
import { describeBlock } from './block-text';
import { BlockFace } from './BlockFace';
import type { DragStore } from './drag-store';
import { getBlockFrame, insetFrame, type Frame, type GridMetrics } from './grid-geometry';

interface AppointmentBlockProps {
  block: Block;
  /** Contains the block's own frame. */
  touchFrame: Frame;
  isPending: boolean;
  metrics: GridMetrics;
  dragStore: DragStore;
  onPress(): void;
}

/** A block on the grid. While it is dragged, a dashed outline marks where it was. */
export function AppointmentBlock({
  block,
  touchFrame,
  isPending,
  metrics,
  dragStore,
  onPress,
}: AppointmentBlockProps): ReactElement {
  const formatter = useFormatter();
  const { colours } = useTheme();
  const { id, start } = block.stop.appointment;
  const isLifted = useStore(dragStore, (state) => {
    const lifted = state.block?.stop.appointment;
    return lifted?.id === id && lifted.start === start;
  });
  const frame = insetFrame(getBlockFrame(block, metrics), metrics);
  const faceFrame = { ...frame, left: frame.left - touchFrame.left, top: frame.top - touchFrame.top };

  return (
    <Touchable
      aria-label={describeBlock(block, isPending, formatter)}
      onPress={onPress}
      style={[styles.positioned, touchFrame]}
    >
      {/* The face stays mounted, because removing the view that a touch started on can cancel the touch. */}
      <View collapsable={false} style={[styles.positioned, faceFrame, isLifted && styles.hidden]}>
        <BlockFace
          stop={block.stop}
          width={frame.width}
          height={frame.height}
          fontScale={metrics.fontScale}
          isPending={isPending}
        />
      </View>
      {isLifted && <View style={[styles.positioned, faceFrame, styles.outline, { borderColor: colours.border }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  hidden: { opacity: 0 },
  outline: { borderRadius: BLOCK_RADIUS, borderWidth: 1.5, borderStyle: 'dashed' },
});
