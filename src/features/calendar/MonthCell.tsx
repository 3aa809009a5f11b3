import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toMinuteOfDay, type CalendarDate } from '@/domain/dates';
import { useSettings } from '@/queries/account-context';
import { formatCount, formatDuration, useFormatter } from '@/shared/format';
import { createThemedStyles, getClientColour, radius, spacing, useTheme } from '@/shared/theme';
import { Horseshoe, Text, Touchable } from '@/shared/ui';
import type { BookedSlot } from '@/storage/calendar';
import { DayNumber } from './DayNumber';
import { MAX_COLUMN_FONT_SCALE } from './use-grid-metrics';

interface MonthCellProps {
  date: CalendarDate;
  slots: readonly BookedSlot[];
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
  const freeMin = toMinuteOfDay(workingHours.end) - toMinuteOfDay(workingHours.start) - bookedMin;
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
      {slots.length > 0 && (
        <View style={styles.bar}>
          {slots.map(({ id, clientId, durationMin }) => (
            <View key={id} style={{ flexGrow: durationMin, backgroundColor: getClientColour(clientId) }} />
          ))}
          {freeMin > 0 && <View style={{ flexGrow: freeMin }} />}
        </View>
      )}
      {dueCount > 0 && (
        <View style={styles.due}>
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
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xxs, paddingTop: spacing.xxs },
  bar: {
    width: '76%',
    height: 5,
    flexDirection: 'row',
    gap: 1,
    borderRadius: radius.round,
    backgroundColor: colours.divider,
    overflow: 'hidden',
  },
  due: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  dueCount: { fontSize: 12, lineHeight: 13 },
}));
