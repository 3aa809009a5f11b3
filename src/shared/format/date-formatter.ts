import { countDaysBetween, getWeekdayIndex, type CalendarDate, type DateRange } from '@/domain/dates';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Within this many days of today, a date is unambiguous without its year. */
const NEARBY_DAY_COUNT = 120;

type NameLength = 'short' | 'long';

/**
 * A form with no year in its example adds the year when it is not the current one.
 * With a short month name, it does so only for a date more than `NEARBY_DAY_COUNT` days from today.
 */
export interface DateFormatter {
  /** "12 Jan" */
  formatShortDate(date: CalendarDate): string;
  /** "12 April" */
  formatLongDate(date: CalendarDate): string;
  /** "1 Sep 2026" */
  formatShortDateWithYear(date: CalendarDate): string;
  /** "1 December 2026" */
  formatLongDateWithYear(date: CalendarDate): string;
  /** "Tue 12 Jan" */
  formatShortWeekdayDate(date: CalendarDate): string;
  /** "Thursday 14 Jan" */
  formatMediumWeekdayDate(date: CalendarDate): string;
  /** "Tuesday 12 January" */
  formatLongWeekdayDate(date: CalendarDate): string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan" */
  formatRelativeDate(date: CalendarDate): string;
  /** "Today, 12 January" or "Friday 15 January" */
  formatRelativeLongDate(date: CalendarDate): string;
  /** "Tue", or "Tuesday" when `length` is long. Never adds the year. */
  formatWeekday(date: CalendarDate, length?: NameLength): string;
  /** "Fri 15". Never adds the year. */
  formatWeekdayAndDay(date: CalendarDate): string;
  /** "January", or "Jan" when `length` is short */
  formatMonth(date: CalendarDate, length?: NameLength): string;
  /** "18–24 January" or "25 Jan – 7 Feb" */
  formatRange(range: DateRange): string;
}

const getYear = (date: CalendarDate) => date.slice(0, 4);
const getDay = (date: CalendarDate) => Number(date.slice(8));

function getName(names: string[], index: number, length: NameLength): string {
  const name = names[index] ?? '';
  return length === 'short' ? name.slice(0, 3) : name;
}

function getMonthName(date: CalendarDate, length: NameLength): string {
  return getName(MONTH_NAMES, Number(date.slice(5, 7)) - 1, length);
}

function formatWeekday(date: CalendarDate, length: NameLength = 'short'): string {
  return getName(WEEKDAY_NAMES, getWeekdayIndex(date), length);
}

export function createDateFormatter(today: CalendarDate, isMonthFirst: boolean): DateFormatter {
  const separator = isMonthFirst ? ', ' : ' ';
  const isOtherYear = (date: CalendarDate) => getYear(date) !== getYear(today);
  const getRelativeName = (date: CalendarDate) => RELATIVE_DAY_NAMES[countDaysBetween(today, date)];

  function needsYear(date: CalendarDate, length: NameLength) {
    return isOtherYear(date) && (length === 'long' || Math.abs(countDaysBetween(today, date)) > NEARBY_DAY_COUNT);
  }

  function formatDate(
    date: CalendarDate,
    length: NameLength,
    hasYear = needsYear(date, length),
    day = `${getDay(date)}`,
  ) {
    const month = getMonthName(date, length);
    const dayAndMonth = isMonthFirst ? `${month} ${day}` : `${day} ${month}`;
    return hasYear ? `${dayAndMonth}${separator}${getYear(date)}` : dayAndMonth;
  }

  function formatWeekdayDate(date: CalendarDate, weekdayLength: NameLength, monthLength: NameLength) {
    return `${formatWeekday(date, weekdayLength)}${separator}${formatDate(date, monthLength)}`;
  }

  return {
    formatShortDate: (date) => formatDate(date, 'short'),
    formatLongDate: (date) => formatDate(date, 'long'),
    formatShortDateWithYear: (date) => formatDate(date, 'short', true),
    formatLongDateWithYear: (date) => formatDate(date, 'long', true),
    formatShortWeekdayDate: (date) => formatWeekdayDate(date, 'short', 'short'),
    formatMediumWeekdayDate: (date) => formatWeekdayDate(date, 'long', 'short'),
    formatLongWeekdayDate: (date) => formatWeekdayDate(date, 'long', 'long'),
    formatRelativeDate: (date) => getRelativeName(date) ?? formatWeekdayDate(date, 'short', 'short'),
    formatRelativeLongDate(date) {
      const relativeName = getRelativeName(date);
      return relativeName ? `${relativeName}, ${formatDate(date, 'long')}` : formatWeekdayDate(date, 'long', 'long');
    },
    formatWeekday,
    formatWeekdayAndDay: (date) => `${formatWeekday(date)} ${getDay(date)}`,
    formatMonth: (date, length = 'long') => getMonthName(date, length) + (isOtherYear(date) ? ` ${getYear(date)}` : ''),
    formatRange({ firstDate, lastDate }) {
      if (firstDate === lastDate) return formatDate(firstDate, 'long');
      if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
        return formatDate(firstDate, 'long', isOtherYear(firstDate), `${getDay(firstDate)}–${getDay(lastDate)}`);
      }
      const spansYears = getYear(firstDate) !== getYear(lastDate);
      return `${formatDate(firstDate, 'short', spansYears)} – ${formatDate(lastDate, 'short', spansYears || isOtherYear(lastDate))}`;
    },
  };
}
