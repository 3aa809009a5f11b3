import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Entity } from '@/domain/records';
import { getSyncStatus, type SyncStatus } from '@/domain/sync-status';
import { listPendingIds } from '@/storage/queue/read-queue';
import { getPullState } from '@/storage/replica/pull-state';
import { getSyncSummary, type SyncSummary } from '@/storage/sync-reports/sync-summary';
import { useAccount } from './account-context';
import { useIsOnline } from './device-context';
import { useStoreQuery, type StoreQuery } from './store-query';

export const syncQueries = {
  summary: (): StoreQuery<SyncSummary> => ({ key: ['sync', 'summary'], read: getSyncSummary }),
  hasCompletedFirstSync: (): StoreQuery<boolean> => ({
    key: ['sync', 'hasCompletedFirstSync'],
    read: async (db) => (await getPullState(db)).lastSyncedAt !== null,
  }),
  pendingIds: (entity: Entity): StoreQuery<string[]> => ({
    key: ['sync', 'pendingIds', entity],
    read: (db) => listPendingIds(db, entity),
  }),
};

/** Returns the ids of the records that show "Pending". */
export function usePendingIds(entity: Entity): ReadonlySet<string> {
  const { data: ids } = useStoreQuery(syncQueries.pendingIds(entity));
  return useMemo(() => new Set(ids), [ids]);
}

/** Returns null while the summary loads. */
export function useSyncStatus(): (SyncSummary & { status: SyncStatus }) | null {
  const outcome = useStore(useAccount().sync.activity, (activity) => activity.outcome);
  const isOnline = useIsOnline();
  const { data: summary } = useStoreQuery(syncQueries.summary());
  return summary ? { ...summary, status: getSyncStatus({ ...summary, isOnline, outcome }) } : null;
}
