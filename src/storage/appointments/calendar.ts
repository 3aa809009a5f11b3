import { and, inArray } from 'drizzle-orm';
import { MAX_DURATION_MIN, type TimeSlot } from '@/domain/appointments/appointments';
import { layOutBlocks, type Block } from '@/domain/appointments/calendar-layout';
import type { Stop } from '@/domain/appointments/stops';
import { groupBy } from '@/domain/collections';
import { addMinutes, getDayRange, type CalendarDate, type DateRange } from '@/domain/dates';
import { toInstantRange, toLocalDate, type LocalDay } from '@/domain/time-zones';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { countHorsesFallingDue, listHorsesFallingDue, type DueHorse } from '@/storage/horses/due-horses';
import { aggregateJsonArray, buildJsonObject } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import { appointments } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { listOverlappingStops, rescheduleAppointment } from './appointments';
import { listStops, listStopsStartingIn, startsInRange } from './stops';

export interface MonthLoad {
  /** Booked and done appointments by their start date. */
  slotsByDate: Map<CalendarDate, TimeSlot[]>;
  /** Horses that have no booking, by their due date. */
  dueCountsByDate: Map<CalendarDate, number>;
}

export interface DayAgenda {
  date: CalendarDate;
  stops: Stop[];
  dueHorses: DueHorse[];
}

export interface AppointmentMove extends TimeSlot {
  id: string;
  isOverlapAllowed: boolean;
}

const slotObject = buildJsonObject({ start: appointments.start, durationMin: appointments.durationMin });

const selectActiveSlots = prepareQuery((db) =>
  db
    .select({ slots: aggregateJsonArray(slotObject) })
    .from(appointments)
    .where(and(startsInRange, isLive(appointments), inArray(appointments.status, ['booked', 'done']))),
);

/** Includes the end of an appointment that started the evening before `range`. */
export async function listBlocks(db: Database, range: DateRange, timeZone: string): Promise<Block[]> {
  const { start, end } = toInstantRange(range, timeZone);
  const stops = await listStopsStartingIn(db, { start: addMinutes(start, -MAX_DURATION_MIN), end });
  return layOutBlocks(stops, range, timeZone);
}

export async function getMonthLoad(db: Database, day: LocalDay, range: DateRange): Promise<MonthLoad> {
  const [result] = await selectActiveSlots(db, toInstantRange(range, day.timeZone));
  return {
    slotsByDate: groupBy(result!.slots, ({ start }) => toLocalDate(start, day.timeZone)),
    dueCountsByDate: await countHorsesFallingDue(db, day, range),
  };
}

export async function getDayAgenda(db: Database, day: LocalDay, date: CalendarDate): Promise<DayAgenda> {
  const range = getDayRange(date);
  return {
    date,
    stops: await listStops(db, range, day.timeZone),
    dueHorses: await listHorsesFallingDue(db, day, range),
  };
}

/** Returns the appointments that prevented the move, or an empty list once it is saved. */
export async function moveAppointment(transaction: Transaction, move: AppointmentMove): Promise<Stop[]> {
  const overlappingStops = move.isOverlapAllowed ? [] : await listOverlappingStops(transaction.db, move);
  if (overlappingStops.length === 0) await rescheduleAppointment(transaction, move);
  return overlappingStops;
}
