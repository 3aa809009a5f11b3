import { and, countDistinct, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import type { Entity } from '@/domain/records';
import type { Database } from '@/storage/database';
import { aggregateJsonArray } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import { syncOps } from '@/storage/schema/sync';
import type { QueuedOp } from './queue-ops';

/** An op rejected with this code is sent again with every push, so it uploads as soon as the farrier subscribes. */
export const SUBSCRIPTION_REQUIRED_CODE = 'subscription_required';

const MAX_BATCH_OP_COUNT = 500;
/** Far below the server's 5 MB limit, so that a batch finishes within the request timeout on a weak signal. */
const MAX_BATCH_BYTE_COUNT = 256 * 1024;

/** Returns the next ops to push after `afterSequence`. An op larger than the byte limit is a batch of its own. */
export async function listNextBatch(db: Database, afterSequence: number): Promise<QueuedOp[]> {
  const isSendable = or(isNull(syncOps.rejectionCode), eq(syncOps.rejectionCode, SUBSCRIPTION_REQUIRED_CODE));
  const rows = await db
    .select({ op: syncOps, byteCount: sql<number>`length(cast(${syncOps.payload} as blob))` })
    .from(syncOps)
    .where(and(gt(syncOps.sequence, afterSequence), isSendable))
    .orderBy(syncOps.sequence)
    .limit(MAX_BATCH_OP_COUNT);

  const batch: QueuedOp[] = [];
  let batchByteCount = 0;
  for (const { op, byteCount } of rows) {
    batchByteCount += byteCount;
    if (batch.length > 0 && batchByteCount > MAX_BATCH_BYTE_COUNT) break;
    batch.push(op);
  }
  return batch;
}

/** Returns 0 when the queue is empty. */
export async function getLatestOpSequence(db: Database): Promise<number> {
  const row = await db
    .select({ sequence: max(syncOps.sequence) })
    .from(syncOps)
    .get();
  return row?.sequence ?? 0;
}

const selectPendingIds = prepareQuery((db) =>
  db
    .select({ ids: aggregateJsonArray(sql<string>`distinct ${syncOps.entityId}`) })
    .from(syncOps)
    .where(eq(syncOps.entity, sql.placeholder('entity'))),
);

export async function listPendingIds(db: Database, entity: Entity): Promise<string[]> {
  const [result] = await db.runInPartition(entity, () => selectPendingIds(db, { entity }));
  return result!.ids;
}

const selectPendingCount = prepareQuery((db) =>
  db.select({ recordCount: countDistinct(syncOps.entityId) }).from(syncOps),
);

export async function countPendingRecords(db: Database): Promise<number> {
  const [result] = await selectPendingCount(db);
  return result!.recordCount;
}
