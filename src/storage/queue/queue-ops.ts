import { getPlan, SubscriptionRequiredError } from '@/domain/entitlement';
import { getSettings } from '@/storage/account/settings';
import { upsertRows } from '@/storage/bulk-insert';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

export type QueuedOp = typeof syncOps.$inferSelect;

export type NewOp = Omit<QueuedOp, 'sequence' | 'createdAt' | 'attempts' | 'rejectionCode' | 'serverRecord'>;

/** Every change to a synced record passes through here, so this is the app's one entitlement guard. */
export async function queueOps(transaction: Transaction, ops: NewOp[]): Promise<void> {
  if (getPlan(await getSettings(transaction.db), transaction.now) === 'lapsed') throw new SubscriptionRequiredError();
  const rows = ops.map((op) => ({ ...op, createdAt: transaction.now, attempts: 0 }));
  await upsertRows(transaction, syncOps, rows);
}
