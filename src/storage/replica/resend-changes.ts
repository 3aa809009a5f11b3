import { gte } from 'drizzle-orm';
import type { Entity, RecordMetadata } from '@/domain/records';
import { upsertRows } from '@/storage/bulk-insert';
import { requeueUploads } from '@/storage/photos/photo-uploads';
import { listPendingIds } from '@/storage/queue/read-queue';
import { ENTITIES, getEntityTable, listEditableFieldNames, pickFields } from '@/storage/records/entities';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import { getRetentionStart } from './purge-tombstones';

/** Returns the op that wrote `record`, under its original id, so that a server that still has it ignores it. */
function rebuildOp(entity: Entity, record: RecordMetadata): typeof syncOps.$inferInsert {
  const { id: entityId, versionId, updatedAt, deleted } = record;
  const fields = deleted ? {} : pickFields(record, listEditableFieldNames(entity));
  return {
    id: versionId,
    entity,
    entityId,
    op: deleted ? 'delete' : 'upsert',
    payload: { ...fields, updatedAt },
    baseVersionId: null,
    createdAt: updatedAt,
    changesDeletion: deleted,
    attempts: 0,
  };
}

/** Queues the last 30 days' changes and photo files again, for a server that was restored from a backup. */
export async function resendRecentChanges(transaction: Transaction): Promise<void> {
  const { db, now } = transaction;
  // Only the server creates conflict records.
  for (const entity of ENTITIES.filter((name) => name !== 'syncConflict')) {
    const table = getEntityTable(entity);
    const pendingIds = new Set(await listPendingIds(db, entity));
    const rows: unknown[] = await db
      .select()
      .from(table)
      .where(gte(table.updatedAt, getRetentionStart(now)));
    // A tombstone that a cascade made has no op of its own.
    const records = (rows as RecordMetadata[]).filter(
      ({ id, deleted, deletionId, versionId }) => !pendingIds.has(id) && (!deleted || deletionId === versionId),
    );
    const ops = records.map((record) => rebuildOp(entity, record));
    await upsertRows(transaction, syncOps, ops);
    if (entity === 'photo')
      await requeueUploads(
        transaction,
        records.map(({ id }) => id),
      );
  }
}
