import type { Entity, RecordByEntity } from '@/domain/records';
import { isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { getEntityTable } from './entities';

/** Returns the stored records among `ids`, tombstones included, in no particular order. */
export async function listStoredRecords<E extends Entity>(
  db: Database,
  entity: E,
  ids: readonly string[],
): Promise<RecordByEntity[E][]> {
  const table = getEntityTable(entity);
  const rows: unknown[] = await db.select().from(table).where(isOneOf(table.id, ids));
  return rows as RecordByEntity[E][];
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
