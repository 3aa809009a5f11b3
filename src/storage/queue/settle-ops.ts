import { eq, sql } from 'drizzle-orm';
import { groupBy, indexById } from '@/domain/collections';
import type { RecordMetadata } from '@/domain/records';
import { upsertRows } from '@/storage/bulk-insert';
import { isOneOf } from '@/storage/conditions';
import { applyServerRecords, removeRecords } from '@/storage/replica/apply-records';
import { syncNotices, syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import type { QueuedOp } from './queue-ops';

export interface OpResult {
  id: string;
  status: 'applied' | 'superseded' | 'rejected';
  code: string | null;
  /** The server's current version of the op's record; null when it has none. */
  record: RecordMetadata | null;
}

type SettledOp = QueuedOp & { result: OpResult };

export async function recordFailedAttempt({ db }: Transaction, ops: QueuedOp[]): Promise<void> {
  const opIds = ops.map(({ id }) => id);
  await db
    .update(syncOps)
    .set({ attempts: sql`${syncOps.attempts} + 1` })
    .where(isOneOf(syncOps.id, opIds));
}

/** An accepted op carries the record's whole state, so earlier rejected ops for that record are obsolete too. */
async function removeAcceptedOps({ db }: Transaction, ops: SettledOp[]): Promise<void> {
  const opIds = ops.map(({ id }) => id);
  await db.delete(syncOps).where(
    sql`${syncOps.sequence} in (
      select earlier.sequence from ${syncOps} join ${syncOps} as earlier using (entity, entityId)
      where ${isOneOf(syncOps.id, opIds)} and earlier.sequence <= ${syncOps.sequence})`,
  );
}

async function saveNotices(transaction: Transaction, ops: SettledOp[]): Promise<void> {
  const notices = ops
    .filter(({ result }) => result.status === 'applied' && result.code !== null)
    .map(({ entity, entityId, result }) => ({ entity, entityId, code: result.code, createdAt: transaction.now }));
  await upsertRows(transaction, syncNotices, notices);
}

/** Applies a push response. An op that `results` does not name stays queued. */
export async function settleOps(transaction: Transaction, ops: QueuedOp[], results: OpResult[]): Promise<void> {
  const resultsById = indexById(results);
  const settledOps = ops.flatMap((op) => {
    const result = resultsById.get(op.id);
    return result ? [{ ...op, result }] : [];
  });

  for (const { id, attempts, result } of settledOps.filter((op) => op.result.status === 'rejected')) {
    await transaction.db
      .update(syncOps)
      .set({ attempts: attempts + 1, rejectionCode: result.code, serverRecord: result.record })
      .where(eq(syncOps.id, id));
  }

  const acceptedOps = settledOps.filter(({ result }) => result.status !== 'rejected');
  await removeAcceptedOps(transaction, acceptedOps);
  await saveNotices(transaction, acceptedOps);
  for (const [entity, entityOps] of groupBy(acceptedOps, (op) => op.entity)) {
    const records = entityOps.flatMap(({ result }) => result.record ?? []);
    const unknownIds = entityOps.filter(({ result }) => result.record === null).map(({ entityId }) => entityId);
    await applyServerRecords(transaction, entity, records);
    await removeRecords(transaction, entity, unknownIds);
  }
}
