import { addDays, getDayRange, type DateRange } from '@/domain/dates';
import { getReminderState, type Reminder } from '@/domain/reminders';
import type { Database } from './database';
import type { LocalDay } from './due-horses';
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
