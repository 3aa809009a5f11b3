import { and, count, sql } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import { listLineTotals, type LineTotal } from '@/domain/loadout/loadout-lines';
import { toInstantRange } from '@/domain/time-zones';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import { horses, shoeConfigs } from '@/storage/schema/records';
import { prepareBookedHorsesQuery } from './loadout';

export interface LoadoutSummary {
  horseCount: number;
  lines: LineTotal[];
}

const selectBookedHorseIds = prepareBookedHorsesQuery(aggregateJsonArray(sql<string>`distinct ${horses.id}`));

const selectShoeTallies = prepareQuery((db) => {
  const { type, size, pads, studs } = shoeConfigs;
  return db
    .select({
      type,
      size,
      hoofCount: count(),
      padCount: sql<number>`sum(${pads})`,
      studCount: sql<number>`sum(${studs})`,
    })
    .from(shoeConfigs)
    .where(and(isOneOf(shoeConfigs.horseId, sql.placeholder('horseIds')), isLive(shoeConfigs)))
    .groupBy(type, size);
});

/** Returns the totals of `getLoadout`'s booked horses. SQLite counts the hooves, so no horse or shoe is decoded. */
export async function getLoadoutSummary(db: Database, range: DateRange, timeZone: string): Promise<LoadoutSummary> {
  const horseIds = await selectBookedHorseIds(db, toInstantRange(range, timeZone));
  return { horseCount: horseIds.length, lines: listLineTotals(await selectShoeTallies(db, { horseIds })) };
}
