import { and, desc, eq, lt } from 'drizzle-orm';
import type { Stop } from '@/domain/appointments/stops';
import type { Instant } from '@/domain/dates';
import { isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { unloggedHorses } from '@/storage/schema/planning';
import { appointments, horses } from '@/storage/schema/records';
import { isHorseStillBooked, listStopsWhere } from './stops';

export interface UnloggedStops {
  /** The most recent, newest first. */
  stops: Stop[];
  totalCount: number;
}

/** Lists up to `limit` of the appointments that started before `cutoff` and have a horse with no visit logged. */
export async function listUnloggedStops(db: Database, cutoff: Instant, limit: number): Promise<UnloggedStops> {
  // CROSS JOIN fixes the join order, so that SQLite starts from the small table and not from every past appointment.
  const rows = await db
    .select({ id: appointments.id })
    .from(unloggedHorses)
    .crossJoin(appointments)
    .crossJoin(horses)
    .where(
      and(
        eq(appointments.id, unloggedHorses.appointmentId),
        eq(horses.id, unloggedHorses.horseId),
        lt(appointments.start, cutoff),
        isHorseStillBooked,
      ),
    )
    .groupBy(unloggedHorses.appointmentId)
    .orderBy(desc(appointments.start));
  const ids = rows.slice(0, limit).map(({ id }) => id);
  // Runs even for no ids: its read of `visits` makes a live query refetch when a trigger changes `unloggedHorses`.
  const stops = await listStopsWhere(db, isOneOf(appointments.id, ids));
  return { stops: stops.reverse(), totalCount: rows.length };
}
