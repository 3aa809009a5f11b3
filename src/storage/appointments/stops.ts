import { and, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Stop, StopHorse } from '@/domain/appointments/stops';
import type { DateRange, Instant } from '@/domain/dates';
import { toInstantRange } from '@/domain/time-zones';
import { isBookedAppointment, isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject, prerenderSql } from '@/storage/json-rows';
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

/** Lists the live appointments that match `condition`, of every status, ordered by start. */
export async function listStopsWhere(db: Database, condition: SQL | undefined): Promise<Stop[]> {
  const [result] = await db
    .select({ stops: aggregateJsonArray(stopObject, appointments.start) })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(and(isLive(appointments), isLive(clients), condition));
  return result!.stops;
}

/** Matches the appointments that start on a date in `range`. */
export function startsInRange(range: DateRange, timeZone: string): SQL | undefined {
  const { start, end } = toInstantRange(range, timeZone);
  return and(gte(appointments.start, start), lt(appointments.start, end));
}

export function listStops(db: Database, range: DateRange, timeZone: string): Promise<Stop[]> {
  return listStopsWhere(db, startsInRange(range, timeZone));
}

export async function findStop(db: Database, appointmentId: string): Promise<Stop | null> {
  const [stop] = await listStopsWhere(db, eq(appointments.id, appointmentId));
  return stop ?? null;
}

/** Returns the first booked appointment that starts at or after `earliestStart`. */
export async function findNextBookedStop(db: Database, earliestStart: Instant): Promise<Stop | null> {
  const row = await db
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(isBookedAppointment, gte(appointments.start, earliestStart)))
    .orderBy(appointments.start)
    .limit(1)
    .get();
  return row ? findStop(db, row.id) : null;
}
