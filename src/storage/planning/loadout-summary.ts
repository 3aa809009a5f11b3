import { and, count, sql } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import { listLineTotals, type LineTotal } from '@/domain/loadout/loadout-lines';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray } from '@/storage/json-rows';
import { horses, shoeConfigs } from '@/storage/schema/records';
import { aggregateBookedHorses } from './loadout';

export interface LoadoutSummary {
  horseCount: number;
  lines: LineTotal[];
}

/** Returns the totals of `getLoadout`'s booked horses. SQLite counts the hooves, so no horse or shoe is decoded. */
export async function getLoadoutSummary(db: Database, range: DateRange, timeZone: string): Promise<LoadoutSummary> {
  const horseIds = await aggregateBookedHorses(
    db,
    range,
    timeZone,
    aggregateJsonArray(sql<string>`distinct ${horses.id}`),
  );
  const { type, size, pads, studs } = shoeConfigs;
  const tallies = await db
    .select({
      type,
      size,
      hoofCount: count(),
      padCount: sql<number>`sum(${pads})`,
      studCount: sql<number>`sum(${studs})`,
    })
    .from(shoeConfigs)
    .where(and(isOneOf(shoeConfigs.horseId, horseIds), isLive(shoeConfigs)))
    .groupBy(type, size);
  return { horseCount: horseIds.length, lines: listLineTotals(tallies) };
}
