import { and, between, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type CalendarDate, type DateRange } from '@/domain/dates';
import { groupDueHorses, selectUnbookedHorses, type Dated, type DueLists } from '@/domain/due-lists';
import { getDueState, getLastComingUpDate, type DueState } from '@/domain/due-dates';
import { toInstantRange, toLocalDate } from '@/domain/time-zones';
import { isBookedAppointment, isLive, isOneOf } from './conditions';
import type { Database } from './database';
import { unloggedHorses } from './schema/planning';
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

/** The SQL form of `getNextDueDate`, used only to leave out the horses that a list cannot contain. */
const nextDueDate: SQL<CalendarDate | null> = sql`date(${lastVisitDate}, (${horses.intervalWeeks} * 7) || ' days')`;

const isActive = eq(horses.archived, false);

type Booking = Pick<typeof appointments.$inferSelect, 'clientId' | 'horseIds' | 'start'>;

/** The first visit marks an appointment done, but its other horses are still booked for the rest of that day. */
async function listBookingsInProgress(db: Database, { today, timeZone }: LocalDay): Promise<Booking[]> {
  const { start, end } = toInstantRange(getDayRange(today), timeZone);
  const rows = await db
    .select({ clientId: appointments.clientId, horseId: unloggedHorses.horseId, start: appointments.start })
    .from(appointments)
    .innerJoin(unloggedHorses, eq(unloggedHorses.appointmentId, appointments.id))
    .where(and(eq(appointments.status, 'done'), gte(appointments.start, start), lt(appointments.start, end)));
  return rows.map(({ horseId, ...booking }) => ({ ...booking, horseIds: [horseId] }));
}

/** Keys include the client, because a horse that has moved drops out of its former client's appointments. */
async function getBookingDatesByHorse(db: Database, day: LocalDay): Promise<Map<string, CalendarDate[]>> {
  const bookings = await db
    .select({ clientId: appointments.clientId, horseIds: appointments.horseIds, start: appointments.start })
    .from(appointments)
    .where(isBookedAppointment);
  const datesByHorse = new Map<string, CalendarDate[]>();
  for (const { clientId, horseIds, start } of [...bookings, ...(await listBookingsInProgress(db, day))]) {
    const date = toLocalDate(start, day.timeZone);
    for (const horseId of horseIds) {
      const key = clientId + horseId;
      datesByHorse.set(key, [...(datesByHorse.get(key) ?? []), date].sort());
    }
  }
  return datesByHorse;
}

async function listDueHorsesWhere(db: Database, day: LocalDay, condition: SQL | undefined): Promise<DueHorse[]> {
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
    .where(and(isLive(horses), isLive(clients), condition))
    .orderBy(sql`${horses.name} collate nocase`);
  const bookingDatesByHorse = await getBookingDatesByHorse(db, day);
  return rows.map((row) => {
    const bookingDates = bookingDatesByHorse.get(row.clientId + row.id) ?? [];
    return { ...row, ...getDueState({ ...row, bookingDates }, day.today) };
  });
}

/** Lists live horses, archived ones included, with their due dates, ordered by name. */
export function listDueHorses(db: Database, day: LocalDay, filter: DueHorseFilter = {}): Promise<DueHorse[]> {
  const condition = and(
    filter.clientId === undefined ? undefined : eq(horses.clientId, filter.clientId),
    filter.horseIds === undefined ? undefined : isOneOf(horses.id, filter.horseIds),
  );
  return listDueHorsesWhere(db, day, condition);
}

/** Lists the horses whose due date is in `range` and that have no booking from today on, soonest due first. */
export async function listHorsesFallingDue(db: Database, day: LocalDay, range: DateRange): Promise<Dated<DueHorse>[]> {
  const condition = and(isActive, between(nextDueDate, range.firstDate, range.lastDate));
  return selectUnbookedHorses(await listDueHorsesWhere(db, day, condition), range);
}

/** Lists the horses that are overdue, coming up or never visited. Each list is in the order that Overdue shows. */
export async function getDueLists(db: Database, day: LocalDay): Promise<DueLists<DueHorse>> {
  const lastDate = getLastComingUpDate(day.today);
  const condition = and(isActive, sql`coalesce(${nextDueDate} <= ${lastDate}, true)`);
  return groupDueHorses(await listDueHorsesWhere(db, day, condition));
}
