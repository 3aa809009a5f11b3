import { getPlan, SubscriptionRequiredError } from '@/domain/entitlement';
import type { Entity } from '@/domain/records';
import { getSettings } from '@/storage/account/settings';
import { upsertRows } from '@/storage/bulk-insert';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

export type QueuedOp = typeof syncOps.$inferSelect;

export type NewOp = Omit<QueuedOp, 'sequence' | 'entity' | 'createdAt' | 'attempts' | 'rejectionCode' | 'serverRecord'>;

/** Every change to a synced record passes through here, so this is the app's one entitlement guard. */
export async function queueOps(transaction: Transaction, entity: Entity, ops: NewOp[]): Promise<void> {
  if (getPlan(await getSettings(transaction.db), transaction.now) === 'lapsed') throw new SubscriptionRequiredError();
  const rows = ops.map((op) => Object.assign({ entity, createdAt: transaction.now, attempts: 0 }, op));
  await transaction.db.runInPartition(entity, () => upsertRows(transaction, syncOps, rows));
}
