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

async function pullPages(store: Store, api: Api, onProgress: ProgressListener): Promise<void> {
  const { cursor } = await store.read(getPullState);
  let response = await fetchPage(store, api, cursor);
  while (response.hasMore) {
    onProgress(response.progress);
    // The next page downloads while this one is stored.
    [response] = await Promise.all([fetchPage(store, api, response.cursor), storePage(store, response)]);
  }
  await storePage(store, response);
  onProgress(response.progress);
}

/** Stores every change after the saved cursor, starting again from the first page if the cursor has expired. */
export async function pullChanges(store: Store, api: Api, onProgress: ProgressListener): Promise<void> {
  try {
    await pullPages(store, api, onProgress);
  } catch (error) {
    const wasRestored = hasErrorCode(error, 'database_restored');
    if (!wasRestored && !hasErrorCode(error, 'cursor_expired')) throw error;
    await store.write(async (transaction) => {
      if (wasRestored) await resendRecentChanges(transaction);
      await beginFullResync(transaction);
    });
    await pullPages(store, api, onProgress);
  }
}
