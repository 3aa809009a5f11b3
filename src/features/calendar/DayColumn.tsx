import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/appointments/calendar-layout';
import { toTimeOfDay, type TimeOfDay } from '@/domain/dates';
import { createThemedStyles, sizes, useTheme } from '@/shared/theme';
import { BLOCK_RADIUS } from './block-appearance';
import { toGridMinute, toGridY, type GridMetrics } from './grid-geometry';

const SLOT_DURATION_MIN = 30;
/** Keeps the highlight from flashing at the start of a scroll or a swipe. */
const HIGHLIGHT_DELAY_MS = 100;

interface DayColumnProps {
  dayIndex: number;
  metrics: GridMetrics;
  onPressSlot(time: TimeOfDay): void;
}

/** A day's empty slots. Screen readers skip it, and book through the header's button. */
export function DayColumn({ dayIndex, metrics, onPressSlot }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const slotMinute = useRef(0);
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);

  function pressSlot({ nativeEvent }: GestureResponderEvent): void {
    const slotIndex = Math.floor(toGridMinute(nativeEvent.locationY, metrics) / SLOT_DURATION_MIN);
    slotMinute.current = Math.min(slotIndex * SLOT_DURATION_MIN, MINUTES_PER_DAY - SLOT_DURATION_MIN);
    setHighlightedMinute(slotMinute.current);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      onPressIn={pressSlot}
      onPressOut={() => setHighlightedMinute(null)}
      onPress={() => onPressSlot(toTimeOfDay(slotMinute.current))}
      style={[styles.column, { left: dayIndex * metrics.dayWidth, width: metrics.dayWidth }]}
    >
      {highlightedMinute !== null && (
        <View
          style={[
            styles.highlight,
            { top: toGridY(highlightedMinute, metrics), height: (metrics.hourHeight * SLOT_DURATION_MIN) / 60 },
          ]}
        >
          <Plus size={sizes.smallIcon} color={colours.accent} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  column: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderLeftColor: colours.divider },
  highlight: {
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colours.accentSurface,
  },
}));
