import { and, eq, isNotNull } from 'drizzle-orm';
import type { Entity, RecordMetadata } from '@/domain/records';
import { upsertRows } from '@/storage/bulk-insert';
import { isOneOf } from '@/storage/conditions';
import { listPendingIds } from '@/storage/queue/read-queue';
import { getEntityTable } from '@/storage/records/entities';
import { provisionalDeletions, staleRecords, syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

/** Deletes the entries for `ids` from a table of record keys, which is usually empty. */
async function deleteRecordKeys(
  { db }: Transaction,
  table: typeof provisionalDeletions | typeof staleRecords,
  entity: Entity,
  ids: string[],
): Promise<void> {
  const hasEntity = eq(table.entity, entity);
  const hasEntries = await db.select({ id: table.entityId }).from(table).where(hasEntity).limit(1).get();
  if (hasEntries) await db.delete(table).where(and(hasEntity, isOneOf(table.entityId, ids)));
}

/** Stores the server's version of each record, except where the device has a queued op for it. */
export async function applyServerRecords(
  transaction: Transaction,
  entity: Entity,
  records: RecordMetadata[],
): Promise<void> {
  if (records.length === 0) return;
  const pendingIds = new Set(await listPendingIds(transaction.db, entity));

  for (const record of records.filter(({ id }) => pendingIds.has(id))) {
    await transaction.db
      .update(syncOps)
      .set({ serverRecord: record })
      .where(and(eq(syncOps.entity, entity), eq(syncOps.entityId, record.id), isNotNull(syncOps.rejectionCode)));
  }

  const settledRecords = records.filter(({ id }) => !pendingIds.has(id));
  const settledIds = settledRecords.map(({ id }) => id);
  await upsertRows(transaction, getEntityTable(entity), settledRecords);
  await deleteRecordKeys(transaction, provisionalDeletions, entity, settledIds);
  await deleteRecordKeys(transaction, staleRecords, entity, settledIds);
}

/** Removes the rows of records that the server does not have, except where the device has a queued op for one. */
export async function removeRecords({ db }: Transaction, entity: Entity, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const pendingIds = new Set(await listPendingIds(db, entity));
  const settledIds = ids.filter((id) => !pendingIds.has(id));
  const table = getEntityTable(entity);
  await db.delete(table).where(isOneOf(table.id, settledIds));
}
