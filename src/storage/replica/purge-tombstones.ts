import { and, isNotNull, lt } from 'drizzle-orm';
import { DAY_MS, toInstant, type Instant } from '@/domain/dates';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { getLatestOpSequence } from '@/storage/queue/read-queue';
import { ENTITIES, getEntityTable } from '@/storage/records/entities';
import type { Transaction } from '@/storage/store';

/** Returns the earliest `deletedAt` that can still be restored. */
export function getRetentionStart(now: Instant): Instant {
  return toInstant(Date.parse(now) - TOMBSTONE_RETENTION_DAYS * DAY_MS);
}

/** Removes expired tombstones. Call it after a complete pull; it does nothing while an op could still need one. */
export async function purgeExpiredTombstones({ db, now }: Transaction): Promise<void> {
  if ((await getLatestOpSequence(db)) > 0) return;
  for (const entity of ENTITIES) {
    const table = getEntityTable(entity);
    const isExpired = and(isNotNull(table.deletionId), lt(table.deletedAt, getRetentionStart(now)));
    const hasExpired = await db.select({ id: table.id }).from(table).where(isExpired).limit(1).get();
    if (hasExpired) await db.delete(table).where(isExpired);
  }
}
