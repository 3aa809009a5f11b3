import {
  addDays,
  getDayRange,
  getRestOfWeekRange,
  getWeekRange,
  type CalendarDate,
  type DateRange,
} from '@/domain/dates';

export type LoadoutRangeName = 'tomorrow' | 'restOfWeek' | 'nextWeek';

export function getLoadoutRange(rangeName: LoadoutRangeName, today: CalendarDate): DateRange {
  switch (rangeName) {
    case 'tomorrow':
      return getDayRange(addDays(today, 1));
    case 'restOfWeek':
      return getRestOfWeekRange(today);
    case 'nextWeek':
      return getWeekRange(addDays(today, 7));
  }
}

/** Two range names that cover the same dates share their ticks. */
export function getRangeKey({ firstDate, lastDate }: DateRange): string {
  return `${firstDate}/${lastDate}`;
}
