import type { Api, Schemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { applyPulledPage, beginFullResync, getPullState, type PulledPage } from '@/storage/replica/pull-state';
import { resendRecentChanges } from '@/storage/replica/resend-changes';
import type { Store } from '@/storage/store';

type PullResponse = Schemas['PullResponse'];

/** `progress` runs from 0 to 1. */
type ProgressListener = (progress: number) => void;

function toPulledPage({ changes, cursor, hasMore }: PullResponse): PulledPage {
  const records = {
    client: changes.clients,
    horse: changes.horses,
    shoeConfig: changes.shoeConfigs,
    appointment: changes.appointments,
    visit: changes.visits,
    photo: changes.photos,
    loadoutItem: changes.loadoutItems,
    settings: changes.settings,
    syncConflict: changes.syncConflicts,
  };
  return { records, cursor, hasMore };
}

async function fetchPage(store: Store, api: Api, cursor: string | null): Promise<PullResponse> {
  const query = { since: cursor ?? undefined };
  const response = await api.request((client) => client.GET('/sync/pull', { params: { query } }));
  store.clock.setServerTime(response.serverTime);
  return response;
}

export function storePage(store: Store, response: PullResponse): Promise<void> {
  return store.write((transaction) => applyPulledPage(transaction, toPulledPage(response)));
}

async function pullPages(store: Store, api: Api, onProgress: ProgressListener): Promise<number> {
  const { cursor } = await store.read(getPullState);
  let response = await fetchPage(store, api, cursor);
  while (response.hasMore) {
    onProgress(response.progress);
    // The next page downloads while this one is stored.
    [response] = await Promise.all([fetchPage(store, api, response.cursor), storePage(store, response)]);
  }
  await storePage(store, response);
  onProgress(response.progress);
  return response.changeSequence;
}

/**
 * Stores every change after the saved cursor, starting again from the first page if the cursor has expired.
 * Returns the server's change sequence that the store has reached.
 */
export async function pullChanges(store: Store, api: Api, onProgress: ProgressListener): Promise<number> {
  try {
    return await pullPages(store, api, onProgress);
  } catch (error) {
    const wasRestored = hasErrorCode(error, 'database_restored');
    if (!wasRestored && !hasErrorCode(error, 'cursor_expired')) throw error;
    await store.write(async (transaction) => {
      if (wasRestored) await resendRecentChanges(transaction);
      await beginFullResync(transaction);
    });
    return pullPages(store, api, onProgress);
  }
}
