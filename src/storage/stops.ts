import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import { indexById } from '@/domain/collections';
import type { DateRange, Instant } from '@/domain/dates';
import type { Stop, StopHorse } from '@/domain/stops';
import { toInstantRange } from '@/domain/time-zones';
import { isBookedAppointment, isLive, isOneOf } from './conditions';
import type { Database } from './database';
import { listStoredRecords } from './records/find';
import { appointments, horses, visits } from './schema/records';

/** Lists the live appointments that match `condition`, of every status, ordered by start. */
export async function listStopsWhere(db: Database, condition: SQL | undefined): Promise<Stop[]> {
  const appointmentRows = await db
    .select()
    .from(appointments)
    .where(and(isLive(appointments), condition))
    .orderBy(appointments.start);

  const appointmentIds = appointmentRows.map(({ id }) => id);
  const clientIds = appointmentRows.map(({ clientId }) => clientId);
  const horseIds = appointmentRows.flatMap((appointment) => appointment.horseIds);
  const { id, name, handlingWarning, clientId, archived } = horses;
  const clientsById = indexById(await listStoredRecords(db, 'client', clientIds));
  const horsesById = indexById(
    await db
      .select({ id, name, handlingWarning, clientId, archived })
      .from(horses)
      .where(and(isOneOf(horses.id, horseIds), isLive(horses))),
  );
  const visitRows = await db
    .select({ id: visits.id, appointmentId: visits.appointmentId, horseId: visits.horseId })
    .from(visits)
    .where(and(isOneOf(visits.appointmentId, appointmentIds), isLive(visits)));
  const visitIds = new Map(visitRows.map((visit) => [visit.appointmentId + visit.horseId, visit.id]));

  return appointmentRows.flatMap((appointment) => {
    const client = clientsById.get(appointment.clientId);
    if (!client || client.deleted) return [];
    const stopHorses = appointment.horseIds.flatMap((horseId): StopHorse[] => {
      const horse = horsesById.get(horseId);
      const visitId = visitIds.get(appointment.id + horseId) ?? null;
      if (!horse || (visitId === null && (horse.archived || horse.clientId !== client.id))) return [];
      return [{ id: horseId, name: horse.name, handlingWarning: horse.handlingWarning, visitId }];
    });
    return [{ appointment, client, horses: stopHorses }];
  });
}

/** Lists the appointments that start on a date in `range`. */
export function listStops(db: Database, range: DateRange, timeZone: string): Promise<Stop[]> {
  const { start, end } = toInstantRange(range, timeZone);
  return listStopsWhere(db, and(gte(appointments.start, start), lt(appointments.start, end)));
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
