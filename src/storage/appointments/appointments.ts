import { and, eq, ne } from 'drizzle-orm';
import { getSlotEnd, isOverlapping, MAX_DURATION_MIN, type TimeSlot } from '@/domain/appointments/appointments';
import type { Booking } from '@/domain/appointments/booking-suggestions';
import { proposeNextAppointment, type NextAppointment } from '@/domain/appointments/next-appointment';
import type { Stop } from '@/domain/appointments/stops';
import { indexById } from '@/domain/collections';
import { addMinutes, type DateRange, type Instant } from '@/domain/dates';
import { toInstantRange, type LocalDay } from '@/domain/time-zones';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { listDueHorses } from '@/storage/horses/due-horses';
import { saveRecords, updateRecords, type RecordChange, type RecordInput } from '@/storage/records/write';
import { appointments, clients } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { findStop, listStopsStartingIn, startsInRange } from './stops';

export type AppointmentInput = Omit<RecordInput<'appointment'>, 'remindedByHandFor'>;

/** Lists the appointments that overlap `slot`, other than cancelled ones and the one with `slot.id`. */
export async function listOverlappingStops(db: Database, slot: TimeSlot & { id?: string }): Promise<Stop[]> {
  const nearbyRange = { start: addMinutes(slot.start, -MAX_DURATION_MIN), end: getSlotEnd(slot) };
  return (await listStopsStartingIn(db, nearbyRange)).filter(
    ({ appointment }) =>
      appointment.id !== slot.id && appointment.status !== 'cancelled' && isOverlapping(appointment, slot),
  );
}

export function listBookings(db: Database, range: DateRange, timeZone: string): Promise<Booking[]> {
  return db
    .select({ start: appointments.start, durationMin: appointments.durationMin, town: clients.town })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(and(startsInRange, isLive(appointments), ne(appointments.status, 'cancelled')))
    .orderBy(appointments.start)
    .all(toInstantRange(range, timeZone));
}

/** Returns null until every horse is logged, and once the horses have their next bookings. */
export async function findNextAppointment(
  db: Database,
  day: LocalDay,
  appointmentId: string,
): Promise<NextAppointment | null> {
  const stop = await findStop(db, appointmentId);
  if (!stop) return null;
  const dueHorses = await listDueHorses(db, day, { clientId: stop.client.id });
  return proposeNextAppointment(stop, indexById(dueHorses), day);
}

export function createAppointment(transaction: Transaction, input: AppointmentInput): Promise<void> {
  return saveRecords(transaction, 'appointment', [{ ...input, remindedByHandFor: null }]);
}

export function updateAppointment(transaction: Transaction, change: RecordChange<'appointment'>): Promise<void> {
  return updateRecords(transaction, 'appointment', [change]);
}

/** Does not check for overlaps; see `listOverlappingStops`. */
export function rescheduleAppointment(
  transaction: Transaction,
  { id, start }: { id: string; start: Instant },
): Promise<void> {
  return updateAppointment(transaction, { id, start });
}
