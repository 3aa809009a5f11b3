import { and, between, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type CalendarDate, type DateRange, type Instant } from '@/domain/dates';
import { getDueState, getLastComingUpDate, type DueFacts, type DueState } from '@/domain/horses/due-dates';
import {
  getDueThisWeekRange,
  groupDueHorses,
  selectUnbookedHorses,
  type Dated,
  type DueLists,
} from '@/domain/horses/due-lists';
import { memoize } from '@/domain/memoize';
import { toInstantRange, toLocalDate, type LocalDay } from '@/domain/time-zones';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject, prerenderSql } from '@/storage/json-rows';
import { unloggedHorses } from '@/storage/schema/planning';
import { appointments, clients, horses, visits } from '@/storage/schema/records';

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

const lastVisitDate = sql<CalendarDate | null>`(
  select ${visits.date} from ${visits}
  where ${visits.horseId} = ${horses.id} and ${isLive(visits)} and ${visits.keepsDueDate} = 0
  order by ${visits.date} desc limit 1)`;

/** The SQL form of `getNextDueDate`, null for an archived horse. It only narrows the rows that a list reads. */
const nextDueDate = prerenderSql(
  sql`iif(${horses.archived}, null, date(${lastVisitDate}, (${horses.intervalWeeks} * 7) || ' days'))`,
);

/** An appointment that the horse has no visit at. One that is not booked is done. */
type OpenBooking = [start: Instant, isBooked: 0 | 1];

const fromOpenBookings = prerenderSql(sql`
  from ${unloggedHorses} cross join ${appointments} on ${appointments.id} = ${unloggedHorses.appointmentId}
  where ${unloggedHorses.horseId} = ${horses.id} and ${appointments.clientId} = ${horses.clientId}`);

const bookings = sql<OpenBooking[]>`json((
  select json_group_array(json_array(${appointments.start}, ${appointments.status} = 'booked')) ${fromOpenBookings}))`;

const factFields = { archived: horses.archived, intervalWeeks: horses.intervalWeeks, lastVisitDate };

const factsRow = buildJsonObject({ horse: buildJsonObject(factFields), bookings });

const horseRow = buildJsonObject({
  horse: buildJsonObject({
    ...factFields,
    id: horses.id,
    name: horses.name,
    addedOn: horses.addedOn,
    clientId: horses.clientId,
    clientName: clients.name,
    town: clients.town,
  }),
  bookings,
});

async function selectWithDueState<Horse extends Omit<DueFacts, 'bookingDates'>>(
  db: Database,
  { today, timeZone }: LocalDay,
  rows: SQL<{ horse: Horse; bookings: OpenBooking[] }[]>,
  condition: SQL | undefined,
): Promise<(Horse & DueState)[]> {
  const [result] = await db
    .select({ rows })
    .from(horses)
    .innerJoin(clients, eq(clients.id, horses.clientId))
    .where(and(isLive(horses), isLive(clients), condition));

  const getDate = memoize((start: Instant) => toLocalDate(start, timeZone));
  return result!.rows.map(({ horse, bookings }) => {
    // The first visit marks an appointment done, but its other horses stay booked until its day has passed.
    const bookingDates = bookings
      .filter(([start, isBooked]) => isBooked || getDate(start) >= today)
      .map(([start]) => getDate(start))
      .sort();
    const { archived, intervalWeeks, lastVisitDate } = horse;
    return Object.assign(horse, getDueState({ archived, intervalWeeks, lastVisitDate, bookingDates }, today));
  });
}

function listDueHorsesWhere(db: Database, day: LocalDay, condition: SQL | undefined): Promise<DueHorse[]> {
  return selectWithDueState(db, day, aggregateJsonArray(horseRow, sql`${horses.name} collate nocase`), condition);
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
  const condition = between(nextDueDate, range.firstDate, range.lastDate);
  return selectUnbookedHorses(await listDueHorsesWhere(db, day, condition), range);
}

/** Lists the horses that are overdue, coming up or never visited. Each list is in the order that Overdue shows. */
export async function getDueLists(db: Database, day: LocalDay): Promise<DueLists<DueHorse>> {
  const lastDate = getLastComingUpDate(day.today);
  const condition = and(eq(horses.archived, false), sql`coalesce(${nextDueDate} <= ${lastDate}, true)`);
  return groupDueHorses(await listDueHorsesWhere(db, day, condition));
}

/** Returns the client's id for each overdue horse. */
export async function listOverdueHorseClientIds(db: Database, day: LocalDay): Promise<string[]> {
  const pastDueHorses = await listDueHorsesWhere(db, day, lt(nextDueDate, day.today));
  return pastDueHorses.filter(({ status }) => status === 'overdue').map(({ clientId }) => clientId);
}

export interface DueCounts {
  overdueCount: number;
  /** Horses that fall due from today to the end of the week and have no booking. */
  dueThisWeekCount: number;
}

export async function countDueHorses(db: Database, day: LocalDay): Promise<DueCounts> {
  const range = getDueThisWeekRange(day.today);
  const states = await selectWithDueState(db, day, aggregateJsonArray(factsRow), lte(nextDueDate, range.lastDate));
  return {
    overdueCount: states.filter(({ status }) => status === 'overdue').length,
    dueThisWeekCount: selectUnbookedHorses(states, range).length,
  };
}

/** Counts the horses of `listHorsesFallingDue` by due date, reading only the columns that the rule needs. */
export async function countHorsesFallingDue(
  db: Database,
  day: LocalDay,
  range: DateRange,
): Promise<Map<CalendarDate, number>> {
  // No visit is dated after today, so a later booking always counts. This only narrows the rows that are read.
  const tomorrowStart = toInstantRange(getDayRange(day.today), day.timeZone).end;
  const hasNoLaterBooking = sql`not exists (select 1 ${fromOpenBookings} and ${appointments.start} >= ${tomorrowStart})`;
  const condition = and(hasNoLaterBooking, between(nextDueDate, range.firstDate, range.lastDate));
  const states = await selectWithDueState(db, day, aggregateJsonArray(factsRow), condition);
  const counts = new Map<CalendarDate, number>();
  for (const { nextDueDate: date } of selectUnbookedHorses(states, range))
    counts.set(date, (counts.get(date) ?? 0) + 1);
  return counts;
}
