import { and, between, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import { getDayRange, type CalendarDate, type DateRange, type Instant } from '@/domain/dates';
import { getDueState, getLastComingUpDate, type DueState } from '@/domain/horses/due-dates';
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
import { aggregateJsonArray, buildJsonObject } from '@/storage/json-rows';
import { prepareQuery, type QueryParams } from '@/storage/prepared-query';
import { unloggedHorses } from '@/storage/schema/planning';
import { appointments, clients, horses } from '@/storage/schema/records';
import { movesDueDate, selectNewestVisitDate } from '@/storage/visits/visits';

interface DueSchedule extends DueState {
  archived: boolean;
  intervalWeeks: number;
  lastVisitDate: CalendarDate | null;
}

export interface DueHorse extends DueSchedule {
  id: string;
  name: string;
  addedOn: CalendarDate;
  clientId: string;
  clientName: string;
  town: string;
}

export type DueHorseFilter = { clientId: string } | { horseIds: readonly string[] };

const lastVisitDate = selectNewestVisitDate(movesDueDate);

/**
 * The SQL form of `getNextDueDate`, as a Julian day, and null for an archived horse. It only narrows the rows that a
 * list decodes; each date and status comes from `getDueState`. Property tests check that the two agree.
 */
const dueDay = sql`iif(${horses.archived}, null, julianday(${lastVisitDate}) + ${horses.intervalWeeks} * 7)`;

function bindJulianDay(placeholderName: string): SQL {
  return sql`julianday(${sql.placeholder(placeholderName)})`;
}

const fromOpenBookings = sql`
  from ${unloggedHorses} cross join ${appointments} on ${appointments.id} = ${unloggedHorses.appointmentId}
  where ${unloggedHorses.horseId} = ${horses.id} and ${appointments.clientId} = ${horses.clientId}`;

/** An appointment that the horse has no visit at. One that is not booked is done. */
type OpenBooking = [start: Instant, isBooked: 0 | 1];

type StoredFacts = [archived: 0 | 1, intervalWeeks: number, lastVisitDate: CalendarDate | null, OpenBooking[]];

/** `StoredFacts` as JSON text. The concatenation makes an enclosing JSON value hold it as a string. */
const factsText = sql<string>`json_array(${horses.archived}, ${horses.intervalWeeks}, ${lastVisitDate}, json((
  select json_group_array(json_array(${appointments.start}, ${appointments.status} = 'booked')) ${fromOpenBookings}
))) || ''`;

function parseDueSchedule(text: string, { today, timeZone }: LocalDay): DueSchedule {
  const [archived, intervalWeeks, lastVisitDate, bookings]: StoredFacts = JSON.parse(text);
  // The first visit marks an appointment done, but its other horses stay booked until its day has passed.
  const bookingDates = bookings
    .map(([start, isBooked]) => ({ date: toLocalDate(start, timeZone), isBooked }))
    .filter(({ date, isBooked }) => isBooked || date >= today)
    .map(({ date }) => date)
    .sort();
  const facts = { archived: archived === 1, intervalWeeks, lastVisitDate };
  return Object.assign(facts, getDueState({ ...facts, bookingDates }, today));
}

type DueQuery<Horse> = (db: Database, day: LocalDay, params: QueryParams) => Promise<(Horse & DueSchedule)[]>;

/** Returns a query for the live horses that match `condition`, each as `horseObject` with its due schedule. */
function prepareDueQuery<Horse extends object>(
  horseObject: SQL<Horse>,
  condition: SQL | undefined,
  order?: SQL,
): DueQuery<Horse> {
  const selectRows = prepareQuery((db) =>
    db
      .select({ rows: aggregateJsonArray(sql<[Horse, string]>`json_array(${horseObject}, ${factsText})`, order) })
      .from(horses)
      .innerJoin(clients, eq(clients.id, horses.clientId))
      .where(and(isLive(horses), isLive(clients), condition)),
  );
  return async (db, day, params) => {
    const [result] = await selectRows(db, params);
    // Horses that are shod together have the same facts, so most rows repeat an earlier one's schedule.
    const getSchedule = memoize((text: string) => parseDueSchedule(text, day));
    return result!.rows.map(([horse, text]) => Object.assign(horse, getSchedule(text)));
  };
}

const dueHorseObject = buildJsonObject({
  id: horses.id,
  name: horses.name,
  addedOn: horses.addedOn,
  clientId: horses.clientId,
  clientName: clients.name,
  town: clients.town,
});

function prepareDueHorsesQuery(condition: SQL | undefined): DueQuery<Omit<DueHorse, keyof DueSchedule>> {
  return prepareDueQuery(dueHorseObject, condition, sql`${horses.name} collate nocase`);
}

const selectAllHorses = prepareDueHorsesQuery(undefined);
const selectHorsesOfClient = prepareDueHorsesQuery(eq(horses.clientId, sql.placeholder('clientId')));
const selectHorsesByIds = prepareDueHorsesQuery(isOneOf(horses.id, sql.placeholder('horseIds')));

/** Lists live horses, archived ones included, with their due dates, ordered by name. */
export function listDueHorses(db: Database, day: LocalDay, filter?: DueHorseFilter): Promise<DueHorse[]> {
  if (!filter) return selectAllHorses(db, day, {});
  return 'clientId' in filter ? selectHorsesOfClient(db, day, filter) : selectHorsesByIds(db, day, filter);
}

// No visit is dated after today, so a later booking always counts. This only narrows the rows that are read.
const mayFallDueUnbooked = and(
  between(dueDay, bindJulianDay('firstDate'), bindJulianDay('lastDate')),
  sql`not exists (select 1 ${fromOpenBookings} and ${appointments.start} >= ${sql.placeholder('tomorrowStart')})`,
);

async function listFallingDue<Horse>(
  selectHorses: DueQuery<Horse>,
  db: Database,
  day: LocalDay,
  range: DateRange,
): Promise<Dated<Horse & DueSchedule>[]> {
  const tomorrowStart = toInstantRange(getDayRange(day.today), day.timeZone).end;
  return selectUnbookedHorses(await selectHorses(db, day, { ...range, tomorrowStart }), range);
}

const selectHorsesFallingDue = prepareDueHorsesQuery(mayFallDueUnbooked);
const selectSchedulesFallingDue = prepareDueQuery(buildJsonObject({}), mayFallDueUnbooked);

/** Lists the horses whose due date is in `range` and that have no booking from today on, soonest due first. */
export function listHorsesFallingDue(db: Database, day: LocalDay, range: DateRange): Promise<Dated<DueHorse>[]> {
  return listFallingDue(selectHorsesFallingDue, db, day, range);
}

/** Counts the horses of `listHorsesFallingDue` by due date, reading only the columns that the rule needs. */
export async function countHorsesFallingDue(
  db: Database,
  day: LocalDay,
  range: DateRange,
): Promise<Map<CalendarDate, number>> {
  const counts = new Map<CalendarDate, number>();
  for (const { nextDueDate: date } of await listFallingDue(selectSchedulesFallingDue, db, day, range)) {
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

const isDueByLastDate = lte(dueDay, bindJulianDay('lastDate'));

const selectDueOrNeverVisited = prepareDueHorsesQuery(
  and(eq(horses.archived, false), sql`coalesce(${isDueByLastDate}, true)`),
);

/** Lists the horses that are overdue, coming up or never visited. Each list is in the order that Overdue shows. */
export async function getDueLists(db: Database, day: LocalDay): Promise<DueLists<DueHorse>> {
  return groupDueHorses(await selectDueOrNeverVisited(db, day, { lastDate: getLastComingUpDate(day.today) }));
}

const selectClientIdsPastDue = prepareDueQuery(
  buildJsonObject({ clientId: horses.clientId }),
  lt(dueDay, bindJulianDay('today')),
);

/** Returns the client's id for each overdue horse. */
export async function listOverdueHorseClientIds(db: Database, day: LocalDay): Promise<string[]> {
  const pastDueHorses = await selectClientIdsPastDue(db, day, { today: day.today });
  return pastDueHorses.filter(({ status }) => status === 'overdue').map(({ clientId }) => clientId);
}

export interface DueCounts {
  overdueCount: number;
  /** Horses that fall due from today to the end of the week and have no booking. */
  dueThisWeekCount: number;
}

const selectSchedulesDueBy = prepareDueQuery(buildJsonObject({}), isDueByLastDate);

export async function countDueHorses(db: Database, day: LocalDay): Promise<DueCounts> {
  const range = getDueThisWeekRange(day.today);
  const schedules = await selectSchedulesDueBy(db, day, { lastDate: range.lastDate });
  return {
    overdueCount: schedules.filter(({ status }) => status === 'overdue').length,
    dueThisWeekCount: selectUnbookedHorses(schedules, range).length,
  };
}
