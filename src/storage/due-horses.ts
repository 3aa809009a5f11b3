import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import { getDueState, type DueState } from '@/domain/due-dates';
import { toLocalDate } from '@/domain/time-zones';
import { isBookedAppointment, isLive, isOneOf } from './conditions';
import type { Database } from './database';
import { appointments, clients, horses, visits } from './schema/records';

/** The account's current date and the time zone that it was taken in. */
export interface LocalDay {
  today: CalendarDate;
  timeZone: string;
}

export interface DueHorse extends DueState {
  id: string;
  name: string;
  archived: boolean;
  intervalWeeks: number;
  addedOn: CalendarDate;
  lastVisitDate: CalendarDate | null;
  clientId: string;
  clientName: string;
  town: string;
}

export interface DueHorseFilter {
  clientId?: string;
  horseIds?: readonly string[];
}

const lastVisitDate: SQL<CalendarDate | null> = sql`(
  select ${visits.date} from ${visits}
  where ${visits.horseId} = ${horses.id} and ${isLive(visits)} and ${visits.keepsDueDate} = 0
  order by ${visits.date} desc limit 1)`;

/** Keys include the client, because a horse that has moved drops out of its former client's appointments. */
async function getBookingDatesByHorse(db: Database, timeZone: string): Promise<Map<string, CalendarDate[]>> {
  const bookings = await db
    .select({ clientId: appointments.clientId, horseIds: appointments.horseIds, start: appointments.start })
    .from(appointments)
    .where(isBookedAppointment)
    .orderBy(appointments.start);
  const datesByHorse = new Map<string, CalendarDate[]>();
  for (const { clientId, horseIds, start } of bookings) {
    const date = toLocalDate(start, timeZone);
    for (const horseId of horseIds) {
      const key = clientId + horseId;
      datesByHorse.set(key, [...(datesByHorse.get(key) ?? []), date]);
    }
  }
  return datesByHorse;
}

/** Lists live horses, archived ones included, with their due dates, in no particular order. */
export async function listDueHorses(db: Database, day: LocalDay, filter: DueHorseFilter = {}): Promise<DueHorse[]> {
  const rows = await db
    .select({
      id: horses.id,
      name: horses.name,
      archived: horses.archived,
      intervalWeeks: horses.intervalWeeks,
      addedOn: horses.addedOn,
      lastVisitDate,
      clientId: horses.clientId,
      clientName: clients.name,
      town: clients.town,
    })
    .from(horses)
    .innerJoin(clients, eq(clients.id, horses.clientId))
    .where(
      and(
        isLive(horses),
        isLive(clients),
        filter.clientId === undefined ? undefined : eq(horses.clientId, filter.clientId),
        filter.horseIds === undefined ? undefined : isOneOf(horses.id, filter.horseIds),
      ),
    );
  const bookingDatesByHorse = await getBookingDatesByHorse(db, day.timeZone);
  return rows.map((row) => {
    const bookingDates = bookingDatesByHorse.get(row.clientId + row.id) ?? [];
    return { ...row, ...getDueState({ ...row, bookingDates }, day.today) };
  });
}
