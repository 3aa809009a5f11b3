import { getTableName } from 'drizzle-orm';
import type { Api } from '@/api/client';
import { getPlanStatus } from '@/domain/entitlement';
import type { Receipt } from '@/platform/billing';
import type { Device } from '@/platform/device';
import { hasConfirmedExpiry, saveConfirmedExpiry, saveEntitlement } from '@/storage/account/entitlement';
import { findSettings } from '@/storage/account/settings';
import { syncState } from '@/storage/schema/sync';
import type { Store } from '@/storage/store';
import type { SyncEngine } from './engine';

/** Keeps the cached entitlement in step with the server and the app store. */
export interface EntitlementSync {
  start(): void;
  /** Reports a purchase that the server missed, as when the signal dropped after paying. */
  resume(): void;
  /** Has the server verify `receipt`, then uploads the work that it refused while the farrier was lapsed. */
  redeemReceipt(receipt: Receipt): Promise<void>;
  stop(): void;
}

interface EntitlementSyncDependencies {
  device: Pick<Device, 'billing' | 'connectivity'>;
  farrierId: string;
  store: Store;
  api: Api;
  sync: Pick<SyncEngine, 'scheduleSync'>;
}

export function createEntitlementSync(dependencies: EntitlementSyncDependencies): EntitlementSync {
  const { device, farrierId, store, api, sync } = dependencies;
  let unsubscribers: (() => void)[] = [];

  async function redeemReceipt({ store: storeName, token }: Receipt): Promise<void> {
    const farrier = await api.request((client) =>
      client.POST('/billing/verify', { body: { store: storeName, token } }),
    );
    await store.write((transaction) => saveEntitlement(transaction, farrier));
    sync.scheduleSync();
  }

  async function redeemMissedPurchase(): Promise<void> {
    const settings = await store.read(findSettings);
    if (!settings || getPlanStatus(settings, store.clock.now()).stage === 'active') return;
    if (!device.billing || !device.connectivity.isOnline()) return;
    const { receipt } = await device.billing.getStatus();
    // A subscription that was bought for another account is claimed only by an explicit restore.
    if (receipt?.farrierId === farrierId) await redeemReceipt(receipt);
  }

  async function applyConfirmedExpiry(): Promise<void> {
    if (!(await store.read(hasConfirmedExpiry))) return;
    await store.write(saveConfirmedExpiry);
    await redeemMissedPurchase();
  }

  // Nothing waits for these background checks, and the next pull, reconnection or foreground repeats a failed one.
  function resume(): void {
    redeemMissedPurchase().catch(() => undefined);
  }

  function handleCommit(tableNames: ReadonlySet<string>): void {
    if (tableNames.has(getTableName(syncState))) applyConfirmedExpiry().catch(() => undefined);
  }

  return {
    start() {
      unsubscribers = [store.subscribe(handleCommit), device.connectivity.subscribe(resume)];
      resume();
    },
    resume,
    redeemReceipt,
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
