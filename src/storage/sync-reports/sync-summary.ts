import type { Instant } from '@/domain/dates';
import type { Database } from '@/storage/database';
import { countUploadsWithoutOp, listRejectedUploads } from '@/storage/photos/photo-uploads';
import { countPendingRecords } from '@/storage/queue/read-queue';
import { getPullState } from '@/storage/replica/pull-state';
import { listReplacedEdits } from './replaced-edits';
import { listNotices, listRejectedChanges } from './sync-report';

export interface SyncSummary {
  /** Records with something still to upload. */
  pendingCount: number;
  /** Refused changes and photo files, replaced edits and notices. */
  attentionCount: number;
  /** Null until the first sync on this device completes. */
  lastSyncedAt: Instant | null;
}

export async function getSyncSummary(db: Database): Promise<SyncSummary> {
  const attentionItems = [
    await listRejectedChanges(db),
    await listRejectedUploads(db),
    await listReplacedEdits(db),
    await listNotices(db),
  ];
  const { lastSyncedAt } = await getPullState(db);
  const pendingCount = (await countPendingRecords(db)) + (await countUploadsWithoutOp(db));
  return { pendingCount, attentionCount: attentionItems.flat().length, lastSyncedAt };
}
