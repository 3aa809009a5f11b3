import { and, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Stop, StopHorse } from '@/domain/appointments/stops';
import type { DateRange, Instant } from '@/domain/dates';
import { toInstantRange, type InstantRange } from '@/domain/time-zones';
import { isBookedAppointment, isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject, prerenderSql } from '@/storage/json-rows';
import { prepareQuery, type QueryParams } from '@/storage/prepared-query';
import { appointments, clients, horses, visits } from '@/storage/schema/records';

/** Matches a joined `horses` row unless it has dropped out of the joined `appointments` row. */
export const isHorseStillBooked: SQL = prerenderSql(
  sql`(${isLive(horses)} and ${horses.archived} = 0 and ${horses.clientId} = ${appointments.clientId})`,
);

// The unary plus keeps SQLite off the index by horse, which would read the horse's whole history.
const visitId = sql<string | null>`(
  select ${visits.id} from ${visits}
  where ${visits.appointmentId} = ${appointments.id} and +${visits.horseId} = ${horses.id} and ${isLive(visits)})`;

const horseObject = buildJsonObject({
  id: horses.id,
  name: horses.name,
  handlingWarning: horses.handlingWarning,
  visitId,
});

const stopObject: SQL<Stop> = buildJsonObject({
  appointment: buildJsonObject(getTableColumns(appointments)),
  client: buildJsonObject(getTableColumns(clients)),
  horses: sql<StopHorse[]>`json((
    select ${aggregateJsonArray(horseObject, sql`horseIds.key`)}
    from json_each(${appointments.horseIds}) as horseIds cross join ${horses} on ${horses.id} = horseIds.value
    where ${isHorseStillBooked} or (${isLive(horses)} and ${visitId} is not null)))`,
});

/** Returns a query for the live appointments that match `condition`, of every status, ordered by start. */
export function prepareStopsQuery(condition: SQL | undefined): (db: Database, params: QueryParams) => Promise<Stop[]> {
  const selectStops = prepareQuery((db) =>
    db
      .select({ stops: aggregateJsonArray(stopObject, appointments.start) })
      .from(appointments)
      .innerJoin(clients, eq(clients.id, appointments.clientId))
      .where(and(isLive(appointments), isLive(clients), condition)),
  );
  return async (db, params) => (await selectStops(db, params))[0]!.stops;
}

/** Its placeholders take an `InstantRange`. */
export const startsInRange: SQL | undefined = and(
  gte(appointments.start, sql.placeholder('start')),
  lt(appointments.start, sql.placeholder('end')),
);

const selectStopsInRange = prepareStopsQuery(startsInRange);
const selectStopsByIds = prepareStopsQuery(isOneOf(appointments.id, sql.placeholder('ids')));

export function listStopsStartingIn(db: Database, range: InstantRange): Promise<Stop[]> {
  return selectStopsInRange(db, range);
}

/** Lists the appointments that start on a date in `range`. */
export function listStops(db: Database, range: DateRange, timeZone: string): Promise<Stop[]> {
  return listStopsStartingIn(db, toInstantRange(range, timeZone));
}

export async function listStopsByIds(db: Database, ids: readonly string[]): Promise<Stop[]> {
  return ids.length === 0 ? [] : selectStopsByIds(db, { ids });
}

export async function findStop(db: Database, appointmentId: string): Promise<Stop | null> {
  const [stop] = await listStopsByIds(db, [appointmentId]);
  return stop ?? null;
}

const selectNextBookedId = prepareQuery((db) =>
  db
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(isBookedAppointment, gte(appointments.start, sql.placeholder('earliestStart'))))
    .orderBy(appointments.start)
    .limit(1),
);

/** Returns the first booked appointment that starts at or after `earliestStart`. */
export async function findNextBookedStop(db: Database, earliestStart: Instant): Promise<Stop | null> {
  const [row] = await selectNextBookedId(db, { earliestStart });
  return row ? findStop(db, row.id) : null;
}
