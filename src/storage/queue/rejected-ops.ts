import { and, desc, eq, exists, isNotNull, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import type { RecordKey } from '@/storage/records/entities';
import { applyServerRecords, removeRecords } from '@/storage/replica/apply-records';
import { rebaseDeletions } from '@/storage/replica/rebase-deletions';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import type { QueuedOp } from './queue-ops';
import { SUBSCRIPTION_REQUIRED_CODE } from './read-queue';

function isOpFor({ entity, entityId }: RecordKey): SQL | undefined {
  return and(eq(syncOps.entity, entity), eq(syncOps.entityId, entityId));
}

export const listRejectedOps: (db: Database) => Promise<QueuedOp[]> = prepareQuery((db) =>
  db.select().from(syncOps).where(isNotNull(syncOps.rejectionCode)).orderBy(syncOps.sequence),
);

/** Lists the rejected ops that a later upsert of the same record has made obsolete, newest first. */
export function listOvertakenOps(db: Database): Promise<QueuedOp[]> {
  const successor = alias(syncOps, 'successor');
  const successors = db
    .select({ id: successor.id })
    .from(successor)
    .where(
      and(
        eq(successor.entity, syncOps.entity),
        eq(successor.entityId, syncOps.entityId),
        eq(successor.baseVersionId, syncOps.id),
        eq(successor.op, 'upsert'),
      ),
    );
  return db
    .select()
    .from(syncOps)
    .where(and(ne(syncOps.rejectionCode, SUBSCRIPTION_REQUIRED_CODE), exists(successors)))
    .orderBy(desc(syncOps.sequence));
}

/** Drops each overtaken op and rebases its successor, which would otherwise name a version that the server lacks. */
export async function dropOvertakenOps({ db }: Transaction): Promise<void> {
  for (const rejectedOp of await listOvertakenOps(db)) {
    await db.delete(syncOps).where(eq(syncOps.id, rejectedOp.id));
    await db
      .update(syncOps)
      .set({ baseVersionId: rejectedOp.baseVersionId, rejectionCode: null })
      .where(and(isOpFor(rejectedOp), eq(syncOps.baseVersionId, rejectedOp.id)));
  }
}

/** Makes the next push send the record's rejected ops again. */
export async function retryRejectedOps({ db }: Transaction, key: RecordKey): Promise<void> {
  await db.update(syncOps).set({ rejectionCode: null }).where(isOpFor(key));
}

/** Drops every queued op of a record that has a rejected op, and returns the record to the server's version. */
export async function discardRejectedOps(transaction: Transaction, key: RecordKey): Promise<void> {
  const rejectedOp = await transaction.db
    .select()
    .from(syncOps)
    .where(and(isOpFor(key), isNotNull(syncOps.rejectionCode)))
    .orderBy(desc(syncOps.sequence))
    .get();
  if (!rejectedOp) return;

  await transaction.db.delete(syncOps).where(isOpFor(key));
  if (rejectedOp.serverRecord) await applyServerRecords(transaction, key.entity, [rejectedOp.serverRecord]);
  else await removeRecords(transaction, key.entity, [key.entityId]);
  await rebaseDeletions(transaction);
}
