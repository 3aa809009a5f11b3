import { and, max, ne, sql } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import { normalizeShoes } from '@/domain/horses/shoes';
import { getShoeConfigId } from '@/domain/ids';
import type { Shoe } from '@/domain/records';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { restoreRecords, saveRecords } from '@/storage/records/write';
import { shoeConfigs } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';

const RECENT_SIZE_COUNT = 6;

const selectShoes = prepareQuery((db) => {
  const { horseId, hoof, type, size, pads, studs, clips, notes } = shoeConfigs;
  return db
    .select({ horseId, hoof, type, size, pads, studs, clips, notes })
    .from(shoeConfigs)
    .where(and(isOneOf(horseId, sql.placeholder('horseIds')), isLive(shoeConfigs)));
});

/** Maps each horse id to its shoes in the order of `HOOVES`. A horse with no configuration has no entry. */
export async function getShoesByHorse(db: Database, horseIds: readonly string[]): Promise<Map<string, Shoe[]>> {
  const rows = await selectShoes(db, { horseIds });
  return new Map([...groupBy(rows, (row) => row.horseId)].map(([id, shoes]) => [id, normalizeShoes(shoes)]));
}

export async function listHorseShoes(db: Database, horseId: string): Promise<Shoe[]> {
  return (await getShoesByHorse(db, [horseId])).get(horseId) ?? [];
}

/** Lists the distinct sizes that were saved most recently for any horse, newest first. */
export async function listRecentShoeSizes(db: Database): Promise<string[]> {
  const rows = await db
    .select({ size: shoeConfigs.size })
    .from(shoeConfigs)
    .where(and(isLive(shoeConfigs), ne(shoeConfigs.size, '')))
    .groupBy(sql`lower(${shoeConfigs.size})`)
    .orderBy(sql`${max(shoeConfigs.updatedAt)} desc`)
    .limit(RECENT_SIZE_COUNT);
  return rows.map(({ size }) => size);
}

export function saveHorseShoes(transaction: Transaction, horseId: string, shoes: readonly Shoe[]): Promise<void> {
  const configs = normalizeShoes(shoes).map((shoe) => ({ id: getShoeConfigId(horseId, shoe.hoof), horseId, ...shoe }));
  return saveRecords(transaction, 'shoeConfig', configs);
}

/** Restores a horse that was deleted during the edit, even when `changedShoes` is empty. */
export async function saveShoeEdit(
  transaction: Transaction,
  { horseId, changedShoes }: { horseId: string; changedShoes: readonly Shoe[] },
): Promise<void> {
  await restoreRecords(transaction, 'horse', [horseId]);
  await saveHorseShoes(transaction, horseId, changedShoes);
}
