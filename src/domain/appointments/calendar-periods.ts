import {
  addDays,
  countDaysBetween,
  getDayRange,
  getWeekRange,
  isInRange,
  toInstant,
  type CalendarDate,
  type DateRange,
} from '@/domain/dates';

export type CalendarView = 'day' | 'week' | 'month';

/** A Monday and the first of a month, so that period 0 of every view starts on it. */
const EPOCH_YEAR = 2001;
const EPOCH_DATE = `${EPOCH_YEAR}-01-01`;

/** Consecutive periods of a view have consecutive indexes. */
export function getPeriodIndex(view: CalendarView, date: CalendarDate): number {
  if (view === 'month') return (Number(date.slice(0, 4)) - EPOCH_YEAR) * 12 + Number(date.slice(5, 7)) - 1;
  const dayCount = countDaysBetween(EPOCH_DATE, date);
  return view === 'week' ? Math.floor(dayCount / 7) : dayCount;
}

function getMonthStart(periodIndex: number): CalendarDate {
  return toInstant(Date.UTC(EPOCH_YEAR, periodIndex)).slice(0, 10);
}

export function getPeriodRange(view: CalendarView, periodIndex: number): DateRange {
  switch (view) {
    case 'day':
      return getDayRange(addDays(EPOCH_DATE, periodIndex));
    case 'week':
      return getWeekRange(addDays(EPOCH_DATE, periodIndex * 7));
    case 'month':
      return { firstDate: getMonthStart(periodIndex), lastDate: addDays(getMonthStart(periodIndex + 1), -1) };
  }
}

/** Returns the date to select on paging to a period: today when the period contains it, otherwise its first date. */
export function getDefaultDate(range: DateRange, today: CalendarDate): CalendarDate {
  return isInRange(today, range) ? today : range.firstDate;
}
