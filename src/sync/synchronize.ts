import type { Api } from '@/api/client';
import type { Store } from '@/storage/store';
import { pullChanges } from './pull';
import { pushQueue } from './push';

/**
 * Pushes, then pulls, and returns the change sequence that the pull reached.
 * The pull runs even when the push fails; either failure is thrown afterwards.
 */
export async function synchronize(store: Store, api: Api, onPullProgress: (progress: number) => void): Promise<number> {
  let changeSequence: number;
  try {
    await pushQueue(store, api);
  } finally {
    changeSequence = await pullChanges(store, api, onPullProgress);
  }
  return changeSequence;
}
