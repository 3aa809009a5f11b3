import { groupBy } from '@/domain/collections';
import {
  addDays,
  addMinutes,
  getWeekdayIndex,
  MINUTE_MS,
  toInstant,
  type CalendarDate,
  type Instant,
} from '@/domain/dates';
import type { DueState } from '@/domain/horses/due-dates';
import type { SettingsFields } from '@/domain/records';
import { fromWallClock, toLocalDate } from '@/domain/time-zones';
import { getSlotEnd, isOverlapping, SLOT_STEP_MIN, type TimeSlot } from './appointments';

/** How many days are searched for a free slot, and for days in the same town. */
export const SUGGESTION_DAY_COUNT = 14;
const MAX_TOWN_DAY_COUNT = 3;
/** A horse that falls due this soon after a visit is worth doing on the same trip. */
const DUE_MARGIN_DAY_COUNT = 7;
const TRAVEL_DURATION_MIN = 15;
const SATURDAY_INDEX = 5;

/** An appointment that is not cancelled. */
export interface Booking extends TimeSlot {
  town: string;
}

export interface Schedule extends Pick<SettingsFields, 'timeZone' | 'workingHours'> {
  /** Ordered by start. */
  bookings: Booking[];
  now: Instant;
}

export interface TownDay {
  date: CalendarDate;
  /** A free start, after that day's last stop in the town when there is room. */
  start: Instant;
}

/** Reports whether a visit on `date` should include the horse: it is due by then, or new, and has no booking. */
export function isDueForBooking(horse: DueState, date: CalendarDate): boolean {
  if (horse.nextBookingDate !== null) return false;
  if (horse.nextDueDate === null) return horse.status === 'neverVisited';
  return horse.nextDueDate <= addDays(date, DUE_MARGIN_DAY_COUNT);
}

/** Returns `requestedIds` and the client's other due horses. An only horse is selected even when it is not due. */
export function selectHorsesToBook(
  horses: readonly (DueState & { id: string; archived: boolean })[],
  date: CalendarDate,
  requestedIds: readonly string[] = [],
): string[] {
  const activeHorses = horses.filter(({ archived }) => !archived);
  return activeHorses
    .filter((horse) => activeHorses.length === 1 || requestedIds.includes(horse.id) || isDueForBooking(horse, date))
    .map(({ id }) => id);
}

function roundUpToStep(instant: Instant): Instant {
  const stepMs = SLOT_STEP_MIN * MINUTE_MS;
  return toInstant(Math.ceil(Date.parse(instant) / stepMs) * stepMs);
}

/** Returns the first start in `date`'s working hours that leaves travel time around every booking. */
export function findFreeStart(
  { bookings, timeZone, workingHours, now }: Schedule,
  date: CalendarDate,
  durationMin: number,
  earliestStart: Instant = now,
): Instant | null {
  const dayStart = fromWallClock({ date, time: workingHours.start }, timeZone);
  const dayEnd = fromWallClock({ date, time: workingHours.end }, timeZone);
  let start = earliestStart > dayStart ? roundUpToStep(earliestStart) : dayStart;
  for (const booking of bookings) {
    const paddedBooking = {
      start: addMinutes(booking.start, -TRAVEL_DURATION_MIN),
      durationMin: booking.durationMin + 2 * TRAVEL_DURATION_MIN,
    };
    if (isOverlapping({ start, durationMin }, paddedBooking)) start = roundUpToStep(getSlotEnd(paddedBooking));
  }
  return getSlotEnd({ start, durationMin }) <= dayEnd ? start : null;
}

/** Returns the first free start on a weekday from `firstDate`, or null when the search period has none. */
export function findFirstFreeStart(schedule: Schedule, firstDate: CalendarDate, durationMin: number): Instant | null {
  for (let dayIndex = 0; dayIndex < SUGGESTION_DAY_COUNT; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const start = getWeekdayIndex(date) < SATURDAY_INDEX ? findFreeStart(schedule, date, durationMin) : null;
    if (start !== null) return start;
  }
  return null;
}

/** Lists the first days on which the farrier is still to be in `town` and has room for `durationMin`. */
export function listTownDays(schedule: Schedule, town: string, durationMin: number): TownDay[] {
  const townKey = town.trim().toLowerCase();
  if (townKey === '') return [];
  const townBookings = schedule.bookings.filter(
    (booking) => booking.town.trim().toLowerCase() === townKey && getSlotEnd(booking) > schedule.now,
  );
  const bookingsByDate = groupBy(townBookings, ({ start }) => toLocalDate(start, schedule.timeZone));
  return [...bookingsByDate]
    .flatMap(([date, dayBookings]) => {
      const lastEnd = dayBookings.map(getSlotEnd).sort().at(-1);
      const start = findFreeStart(schedule, date, durationMin, lastEnd) ?? findFreeStart(schedule, date, durationMin);
      return start === null ? [] : [{ date, start }];
    })
    .slice(0, MAX_TOWN_DAY_COUNT);
}
