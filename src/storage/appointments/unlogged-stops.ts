import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Stop } from '@/domain/appointments/stops';
import type { Instant } from '@/domain/dates';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { unloggedHorses } from '@/storage/schema/planning';
import { appointments, horses } from '@/storage/schema/records';
import { isHorseStillBooked, listStopsByIds } from './stops';

export interface UnloggedStops {
  /** The most recent, newest first. */
  stops: Stop[];
  totalCount: number;
}

// CROSS JOIN fixes the join order, so that SQLite starts from the small table and not from every past appointment.
const selectUnloggedIds = prepareQuery((db) =>
  db
    .select({ id: appointments.id })
    .from(unloggedHorses)
    .crossJoin(appointments)
    .crossJoin(horses)
    .where(
      and(
        eq(appointments.id, unloggedHorses.appointmentId),
        eq(horses.id, unloggedHorses.horseId),
        lt(appointments.start, sql.placeholder('cutoff')),
        isHorseStillBooked,
      ),
    )
    .groupBy(unloggedHorses.appointmentId)
    .orderBy(desc(appointments.start)),
);

/** Lists up to `limit` of the appointments that started before `cutoff` and have a horse with no visit logged. */
export async function listUnloggedStops(db: Database, cutoff: Instant, limit: number): Promise<UnloggedStops> {
  const ids = (await selectUnloggedIds(db, { cutoff })).map(({ id }) => id);
  const stops = await listStopsByIds(db, ids.slice(0, limit));
  return { stops: stops.reverse(), totalCount: ids.length };
}
