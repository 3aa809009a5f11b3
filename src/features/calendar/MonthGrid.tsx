import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  addDays,
  countDaysBetween,
  getWeekRange,
  isInRange,
  listDates,
  type CalendarDate,
  type DateRange,
} from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { calendarQueries } from '@/queries/calendar';
import { useStoreQuery } from '@/queries/store-query';
import { createThemedStyles, spacing } from '@/shared/theme';
import { MonthCell } from './MonthCell';

interface MonthGridProps {
  range: DateRange;
  selectedDate: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

function listWeeks({ firstDate, lastDate }: DateRange): DateRange[] {
  const firstMonday = getWeekRange(firstDate).firstDate;
  const weekCount = Math.floor(countDaysBetween(firstMonday, lastDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => getWeekRange(addDays(firstMonday, weekIndex * 7)));
}

export function MonthGrid({ range, selectedDate, onSelectDate }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const { data: load } = useStoreQuery(calendarQueries.monthLoad(useLocalDay(), range));

  return (
    <>
      {listWeeks(range).map((week) => (
        <View key={week.firstDate} style={styles.week}>
          {listDates(week).map((date) => (
            <View key={date} style={styles.day}>
              {isInRange(date, range) && (
                <MonthCell
                  date={date}
                  slots={load?.slotsByDate.get(date) ?? []}
                  dueCount={load?.dueCountsByDate.get(date) ?? 0}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  week: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  day: { flex: 1 },
}));
