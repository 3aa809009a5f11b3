import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import { ConnectionError } from '@/api/errors';
import type { SyncOutcome } from '@/domain/sync-status';
import type { Device } from '@/platform/device';
import { getLatestOpSequence } from '@/storage/queue/read-queue';
import { purgeExpiredTombstones } from '@/storage/replica/purge-tombstones';
import { syncOps } from '@/storage/schema/sync';
import type { Store } from '@/storage/store';
import { createLiveUpdates, type Signal } from './live-updates';
import { synchronize } from './synchronize';
import { createTaskRunner } from './task-runner';

export interface SyncActivity {
  isRunning: boolean;
  /** How the latest sync ended; null until one has ended since launch or since the network returned. */
  outcome: SyncOutcome | null;
  /** From 0 to 1. */
  pullProgress: number;
}

export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Syncs now, and again after each write, reconnection and signal from the server. */
  start(): void;
  /** Syncs and reopens the live connection, for when the app returns to the foreground. */
  resume(): void;
  /** Resolves once everything queued before this call is pushed and a pull has finished. Rejects if either fails. */
  syncNow(): Promise<void>;
  /** Starts a sync without waiting for it. */
  scheduleSync(): void;
  stop(): void;
}

interface SyncEngineDependencies {
  device: Pick<Device, 'connectivity' | 'network' | 'pushGateway'>;
  store: Store;
  api: Api;
  token: string;
}

export function createSyncEngine({ device, store, api, token }: SyncEngineDependencies): SyncEngine {
  const activity = createStore<SyncActivity>(() => ({ isRunning: false, outcome: null, pullProgress: 0 }));
  const runner = createTaskRunner(runSync);
  const liveUpdates = createLiveUpdates(device.network, token, (signal) => void handleSignal(signal));
  let unsubscribers: (() => void)[] = [];
  let latestOpSequence = 0;
  let pulledChangeSequence: number | undefined;
  let hasPurgedTombstones = false;

  async function runSync(): Promise<void> {
    activity.setState({ isRunning: true });
    try {
      if (!device.connectivity.isOnline()) throw new ConnectionError('device is offline');
      pulledChangeSequence = await synchronize(store, api, (pullProgress) => activity.setState({ pullProgress }));
      if (!hasPurgedTombstones) await store.write(purgeExpiredTombstones);
      hasPurgedTombstones = true;
      activity.setState({ isRunning: false, outcome: 'succeeded' });
    } catch (error) {
      activity.setState({ isRunning: false, outcome: error instanceof ConnectionError ? 'unreachable' : 'failed' });
      throw error;
    }
  }

  /** Sync itself also writes to the queue, so only a new op starts another run. */
  async function syncNewOps(): Promise<void> {
    const opSequence = await store.read(getLatestOpSequence);
    if (opSequence <= latestOpSequence) return;
    latestOpSequence = opSequence;
    await runner.run();
  }

  /** The server also signals this device's own pushes, which the run that made them has already pulled. */
  async function handleSignal({ changeSequence }: Signal): Promise<void> {
    await runner.waitForRuns();
    if (changeSequence !== pulledChangeSequence) runner.schedule();
  }

  function handleCommit(tableNames: ReadonlySet<string>): void {
    if (tableNames.has(getTableName(syncOps))) syncNewOps().catch(() => undefined);
  }

  function resume(): void {
    if (device.connectivity.isOnline()) liveUpdates.reconnect();
    else liveUpdates.disconnect();
    runner.schedule();
  }

  function handleConnectivityChange(): void {
    activity.setState({ outcome: null });
    resume();
  }

  return {
    activity,
    start() {
      unsubscribers = [store.subscribe(handleCommit), device.connectivity.subscribe(handleConnectivityChange)];
      if (device.pushGateway) {
        unsubscribers.push(device.pushGateway.receive(runner.schedule));
        // The WebSocket carries the same signal, so a failed registration loses nothing.
        device.pushGateway.register().catch(() => undefined);
      }
      resume();
    },
    resume,
    syncNow: runner.run,
    scheduleSync: runner.schedule,
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      liveUpdates.disconnect();
      runner.stop();
    },
  };
}
