import { addMinutes, type CalendarDate, type Instant, type TimeOfDay } from '@/domain/dates';
import { toLocalDate, toWallClock } from '@/domain/time-zones';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { is24HourRegion, isMonthFirstRegion } from './regions';

export interface FormatterOptions {
  timeZone: string;
  regionCode: string;
  today: CalendarDate;
}

export interface Formatter extends DateFormatter, FormatterOptions {
  is24Hour: boolean;
  /** "09:00" or "9:00 am" */
  formatTimeOfDay(time: TimeOfDay): string;
  /** The wall-clock time in the account's time zone: "09:00" or "9:00 am" */
  formatTime(instant: Instant): string;
  /** "10:30–13:00" */
  formatTimeRange(start: Instant, durationMin: number): string;
  /** A calendar grid label for an hour from 0 to 24: "13" or "1 pm" */
  formatHour(hour: number): string;
  /** "Today, 10:42" or "Tue 12 Jan, 10:42" */
  formatDateTime(instant: Instant): string;
}

const toTwelveHour = (hour: number) => hour % 12 || 12;
const getDayPeriod = (hour: number) => (hour % 24 < 12 ? 'am' : 'pm');

export function createFormatter({ timeZone, regionCode, today }: FormatterOptions): Formatter {
  const dateFormatter = createDateFormatter(today, isMonthFirstRegion(regionCode));
  const is24Hour = is24HourRegion(regionCode);

  function formatTimeOfDay(time: TimeOfDay): string {
    const hour = Number(time.slice(0, 2));
    return is24Hour ? time : `${toTwelveHour(hour)}${time.slice(2)} ${getDayPeriod(hour)}`;
  }

  function formatTime(instant: Instant): string {
    return formatTimeOfDay(toWallClock(instant, timeZone).time);
  }

  return {
    ...dateFormatter,
    timeZone,
    regionCode,
    today,
    is24Hour,
    formatTimeOfDay,
    formatTime,
    formatTimeRange: (start, durationMin) => `${formatTime(start)}–${formatTime(addMinutes(start, durationMin))}`,
    formatHour: (hour) => (is24Hour ? `${hour}` : `${toTwelveHour(hour)} ${getDayPeriod(hour)}`),
    formatDateTime: (instant) =>
      `${dateFormatter.formatRelativeDate(toLocalDate(instant, timeZone))}, ${formatTime(instant)}`,
  };
}
