/** A day with no time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type CalendarDate = string;
/** A moment in UTC, as `YYYY-MM-DDTHH:mm:ss.sssZ`. Sorts chronologically as text. */
export type Instant = string;
/** A wall-clock time, as 24-hour `HH:mm`. */
export type TimeOfDay = string;

/** Both ends are included. */
export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return toInstant(Date.parse(instant) + minuteCount * MINUTE_MS);
}

// Date.parse reads a CalendarDate as midnight UTC, where every day has 24 hours, so this arithmetic is exact.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: CalendarDate): DateRange {
  const firstDate = addDays(date, -getWeekdayIndex(date));
  return { firstDate, lastDate: addDays(firstDate, 6) };
}

/** Returns tomorrow to the first Sunday on or after tomorrow. */
export function getRestOfWeekRange(today: CalendarDate): DateRange {
  const tomorrow = addDays(today, 1);
  return { firstDate: tomorrow, lastDate: getWeekRange(tomorrow).lastDate };
}

export function getDayRange(date: CalendarDate): DateRange {
  return { firstDate: date, lastDate: date };
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.firstDate && date <= range.lastDate;
}

export function listDates(range: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(range.firstDate, range.lastDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(range.firstDate, dayIndex));
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return toInstant(minuteOfDay * MINUTE_MS).slice(11, 16);
}
