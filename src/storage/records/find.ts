import { getTableColumns } from 'drizzle-orm';
import { memoize } from '@/domain/memoize';
import type { Entity, RecordByEntity } from '@/domain/records';
import { isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject } from '@/storage/json-rows';
import { getEntityTable } from './entities';

const getRecordsField = memoize((entity: Entity) =>
  aggregateJsonArray<unknown>(buildJsonObject(getTableColumns(getEntityTable(entity)))),
);

/** Returns the stored records among `ids`, tombstones included, in no particular order. */
export async function listStoredRecords<E extends Entity>(
  db: Database,
  entity: E,
  ids: readonly string[],
): Promise<RecordByEntity[E][]> {
  if (ids.length === 0) return [];
  const table = getEntityTable(entity);
  const [result] = await db
    .select({ records: getRecordsField(entity) })
    .from(table)
    .where(isOneOf(table.id, ids));
  return result!.records as RecordByEntity[E][];
}

/** Returns null when the record does not exist or is deleted. */
export async function findRecord<E extends Entity>(
  db: Database,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const [record] = await listStoredRecords(db, entity, [id]);
  return record && !record.deleted ? record : null;
}
