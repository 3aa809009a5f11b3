import { eq } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import { isOneOf } from '@/storage/conditions';
import { reviveDeletionSet, tombstoneWithDescendants } from '@/storage/records/cascade';
import { getEntityTable } from '@/storage/records/entities';
import { listStoredRecords } from '@/storage/records/find';
import { provisionalDeletions, syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

async function revertProvisionalDeletions({ db }: Transaction): Promise<void> {
  const rows = await db.select().from(provisionalDeletions);
  if (rows.length === 0) return;
  for (const group of groupBy(rows, (row) => `${row.entity} ${row.deletionId} ${row.deletedAt}`).values()) {
    const { entity, deletionId, deletedAt } = group[0]!;
    const table = getEntityTable(entity);
    const ids = group.map(({ entityId }) => entityId);
    await db
      .update(table)
      .set({ deleted: deletionId !== null, deletionId, deletedAt })
      .where(isOneOf(table.id, ids));
  }
  await db.delete(provisionalDeletions);
}

async function replayQueuedDeletions(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  const ops = await db.select().from(syncOps).where(eq(syncOps.changesDeletion, true)).orderBy(syncOps.sequence);
  for (const { id, op, entity, entityId, createdAt } of ops) {
    if (op === 'delete') {
      await tombstoneWithDescendants(transaction, entity, entityId, { deletionId: id, deletedAt: createdAt });
    } else {
      const [record] = await listStoredRecords(db, entity, [entityId]);
      if (record?.deletionId) await reviveDeletionSet(transaction, record.deletionId);
    }
  }
}

/**
 * Reverts each local cascade that the server did not confirm, then repeats the deletes and restores that are still
 * queued, so that they also cover the rows that have arrived since.
 */
export async function rebaseDeletions(transaction: Transaction): Promise<void> {
  await revertProvisionalDeletions(transaction);
  await replayQueuedDeletions(transaction);
}
