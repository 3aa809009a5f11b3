export type SyncStatus = 'offline' | 'needsAttention' | 'pending' | 'syncing' | 'failed' | 'synced';

/** How the latest sync ended. `unreachable` means that the server gave no answer. */
export type SyncOutcome = 'succeeded' | 'unreachable' | 'failed';

interface SyncFacts {
  isOnline: boolean;
  outcome: SyncOutcome | null;
  pendingCount: number;
  attentionCount: number;
}

export function getSyncStatus({ isOnline, outcome, pendingCount, attentionCount }: SyncFacts): SyncStatus {
  if (!isOnline || outcome === 'unreachable') return 'offline';
  if (attentionCount > 0) return 'needsAttention';
  if (pendingCount > 0) return 'pending';
  if (outcome === null) return 'syncing';
  return outcome === 'failed' ? 'failed' : 'synced';
}
