import type { Instant } from '@/domain/dates';
import type { Database } from './database';
import { countUploadsWithoutOp } from './photo-uploads';
import { countPendingRecords } from './queue/read-queue';
import { listReplacedEdits } from './replaced-edits';
import { getPullState } from './replica/pull-state';
import { listNotices, listRejectedChanges } from './sync-report';

export interface SyncSummary {
  /** Records with something still to upload. */
  pendingCount: number;
  /** Refused changes, replaced edits and notices. */
  attentionCount: number;
  /** Null until the first sync on this device completes. */
  lastSyncedAt: Instant | null;
}

export async function getSyncSummary(db: Database): Promise<SyncSummary> {
  const attentionItems = [await listRejectedChanges(db), await listReplacedEdits(db), await listNotices(db)];
  const { lastSyncedAt } = await getPullState(db);
  const pendingCount = (await countPendingRecords(db)) + (await countUploadsWithoutOp(db));
  return { pendingCount, attentionCount: attentionItems.flat().length, lastSyncedAt };
}
