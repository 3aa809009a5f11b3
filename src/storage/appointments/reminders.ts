import { addDays, getDayRange, type DateRange } from '@/domain/dates';
import { getReminderState, type Reminder } from '@/domain/reminders/reminders';
import type { LocalDay } from '@/domain/time-zones';
import type { Database } from '@/storage/database';
import { listPendingIds } from '@/storage/queue/read-queue';
import { listStoredRecords } from '@/storage/records/find';
import { listStops } from './stops';

/** Lists the reminders of the booked appointments in `range`, ordered by start. */
export async function listReminders(db: Database, range: DateRange, timeZone: string): Promise<Reminder[]> {
  const stops = await listStops(db, range, timeZone);
  return stops
    .filter(({ appointment }) => appointment.status === 'booked')
    .map((stop) => ({ ...stop, state: getReminderState(stop, timeZone) }));
}

export function listTomorrowsReminders(db: Database, { today, timeZone }: LocalDay): Promise<Reminder[]> {
  return listReminders(db, getDayRange(addDays(today, 1)), timeZone);
}

/** Filters out each appointment that has an edit, or whose client has one, that the server has not accepted. */
export async function listSyncedAppointmentIds(db: Database, appointmentIds: readonly string[]): Promise<string[]> {
  const pendingIds = new Set([...(await listPendingIds(db, 'appointment')), ...(await listPendingIds(db, 'client'))]);
  const appointments = await listStoredRecords(db, 'appointment', appointmentIds);
  return appointments
    .filter(({ id, clientId }) => !pendingIds.has(id) && !pendingIds.has(clientId))
    .map(({ id }) => id);
}
