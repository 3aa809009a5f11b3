import { getTableColumns, sql } from 'drizzle-orm';
import { memoize } from '@/domain/memoize';
import type { Entity, RecordByEntity } from '@/domain/records';
import { isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import { getEntityTable } from './entities';

const getRecordsQuery = memoize((entity: Entity) => {
  const table = getEntityTable(entity);
  const records = aggregateJsonArray<unknown>(buildJsonObject(getTableColumns(table)));
  return prepareQuery((db) =>
    db
      .select({ records })
      .from(table)
      .where(isOneOf(table.id, sql.placeholder('ids'))),
  );
});

/** Returns the stored records among `ids`, tombstones included, in no particular order. */
export async function listStoredRecords<E extends Entity>(
  db: Database,
  entity: E,
  ids: readonly string[],
): Promise<RecordByEntity[E][]> {
  if (ids.length === 0) return [];
  const [result] = await getRecordsQuery(entity)(db, { ids });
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
