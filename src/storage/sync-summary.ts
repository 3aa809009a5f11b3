import { count } from 'drizzle-orm';
import type { Instant } from '@/domain/dates';
import { isLive } from './conditions';
import type { Database } from './database';
import { countQueue } from './queue/read-queue';
import { getPullState } from './replica/pull-state';
import { syncConflicts } from './schema/records';
import { syncNotices } from './schema/sync';

export interface SyncSummary {
  /** Records with something still to upload. */
  pendingCount: number;
  /** Refused changes, replaced edits and notices. */
  attentionCount: number;
  /** Null until the first sync on this device completes. */
  lastSyncedAt: Instant | null;
}

export async function getSyncSummary(db: Database): Promise<SyncSummary> {
  const { pendingRecordCount, rejectedOpCount } = await countQueue(db);
  const conflicts = await db.select({ count: count() }).from(syncConflicts).where(isLive(syncConflicts)).get();
  const notices = await db.select({ count: count() }).from(syncNotices).get();
  const { lastSyncedAt } = await getPullState(db);
  return {
    pendingCount: pendingRecordCount,
    attentionCount: rejectedOpCount + (conflicts?.count ?? 0) + (notices?.count ?? 0),
    lastSyncedAt,
  };
}
