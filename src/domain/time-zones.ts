import { tz } from 'moment-timezone';
import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  toInstant,
  type CalendarDate,
  type DateRange,
  type Instant,
  type TimeOfDay,
} from './dates';
import { memoize } from './memoize';

export interface WallClock {
  date: CalendarDate;
  time: TimeOfDay;
}

/** The account's current date and the time zone that it was taken in. */
export interface LocalDay {
  today: CalendarDate;
  timeZone: string;
}

/** `start` is included and `end` is not. */
export type InstantRange = { start: Instant; end: Instant };

/** Reads Moment Timezone's table. Hermes's Intl reports no offsets, and a polyfill for it is slow to initialise. */
const getZone = memoize((timeZone: string) => {
  const zone = tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone ${timeZone} is not in the time zone database`);
  return zone;
});

function getOffsetMs(epochMs: number, timeZone: string): number {
  // The table's offsets are in minutes west of UTC.
  return -getZone(timeZone).utcOffset(epochMs) * MINUTE_MS;
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const epochMs = Date.parse(instant);
  const localText = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: localText.slice(0, 10), time: localText.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toWallClock(instant, timeZone).date;
}

/** A time that a clock change repeats resolves to its first occurrence; one that it skips moves forward. */
export function fromWallClock({ date, time }: WallClock, timeZone: string): Instant {
  const localMs = Date.parse(`${date}T${time}:00.000Z`);
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return toInstant(localMs - (validOffsetMs ?? earlierOffsetMs));
}

export function toInstantRange(range: DateRange, timeZone: string): InstantRange {
  return {
    start: fromWallClock({ date: range.firstDate, time: '00:00' }, timeZone),
    end: fromWallClock({ date: addDays(range.lastDate, 1), time: '00:00' }, timeZone),
  };
}
