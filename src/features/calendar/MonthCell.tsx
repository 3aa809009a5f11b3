import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeSlot } from '@/domain/appointments/appointments';
import { toMinuteOfDay, type CalendarDate } from '@/domain/dates';
import { useSettings } from '@/queries/account-context';
import { formatCount, formatDuration, useFormatter } from '@/shared/format';
import { createThemedStyles, radius, spacing, useTheme } from '@/shared/theme';
import { Horseshoe, Text, Touchable } from '@/shared/ui';
import { DayNumber } from './DayNumber';
import { MAX_COLUMN_FONT_SCALE } from './use-grid-metrics';

const BAR_HEIGHT = 5;

interface MonthCellProps {
  date: CalendarDate;
  slots: readonly TimeSlot[];
  dueCount: number;
  isSelected: boolean;
  onPress(): void;
}

/** A date, with a bar whose full width is the working day, and the count of horses that fall due. */
export function MonthCell({ date, slots, dueCount, isSelected, onPress }: MonthCellProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { workingHours } = useSettings();
  const { formatRelativeLongDate } = useFormatter();
  const bookedMin = slots.reduce((total, { durationMin }) => total + durationMin, 0);
  const workingMin = toMinuteOfDay(workingHours.end) - toMinuteOfDay(workingHours.start);
  const label = [
    formatRelativeLongDate(date),
    slots.length > 0 && `${formatCount(slots.length, 'stop')}, ${formatDuration(bookedMin)}`,
    dueCount > 0 && `${formatCount(dueCount, 'horse')} due`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={label} onPress={onPress} style={styles.cell}>
      <DayNumber date={date} isSelected={isSelected} />
      <View style={[styles.bar, slots.length > 0 && styles.track]}>
        {slots.length > 0 && <View style={[styles.fill, { width: `${Math.min(bookedMin / workingMin, 1) * 100}%` }]} />}
      </View>
      <View style={styles.due}>
        {dueCount > 0 && (
          <>
            <Horseshoe size={11} color={colours.warning} />
            <Text
              weight="semibold"
              tone="warning"
              isTabular
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.dueCount}
            >
              {dueCount}
            </Text>
          </>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  bar: { width: '70%', height: BAR_HEIGHT, marginTop: 1, flexDirection: 'row', borderRadius: radius.round },
  track: { backgroundColor: colours.divider },
  fill: { minWidth: BAR_HEIGHT, borderRadius: radius.round, backgroundColor: colours.accent },
  due: { minHeight: 13, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  dueCount: { fontSize: 12, lineHeight: 13 },
}));
