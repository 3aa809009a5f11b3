import { createApi, type Api } from '@/api/client';
import type { Settings } from '@/domain/records';
import type { Credentials } from '@/platform/credentials';
import type { Device } from '@/platform/device';
import { applyServerRecords } from '@/storage/replica/apply-records';
import { openStore, type Store } from '@/storage/store';
import { createSyncEngine, type SyncEngine } from './engine';
import { createEntitlementSync, type EntitlementSync } from './entitlement';
import { getPhotoDirectory } from './photos/photo-paths';
import { createPhotoService, type PhotoService } from './photos/photo-service';
import { getShareDirectory } from './share-directory';

/** Everything that belongs to the signed-in farrier on this device. */
export interface Account {
  farrierId: string;
  store: Store;
  api: Api;
  sync: SyncEngine;
  photos: PhotoService;
  entitlement: EntitlementSync;
  /** Starts the background work. */
  start(): void;
  /** Catches up after the app returns to the foreground. */
  resume(): void;
  /** Stops the background work and closes the database, keeping its contents. */
  close(): Promise<void>;
}

export function getDatabaseName(farrierId: string): string {
  return `account-${farrierId}.sqlite`;
}

export async function openAccount(
  device: Device,
  { farrierId, token }: Credentials,
  onSessionExpired: () => void,
): Promise<Account> {
  const store = await openStore(await device.sql.open(getDatabaseName(farrierId)), device.clock);
  const api = createApi(device.network, { token, onExpired: onSessionExpired });
  const sync = createSyncEngine({ device, store, api, token });
  const photos = createPhotoService({ device, store, api, farrierId });
  const entitlement = createEntitlementSync({ device, store, api, sync, farrierId });
  return {
    farrierId,
    store,
    api,
    sync,
    photos,
    entitlement,
    start() {
      sync.start();
      photos.start();
      entitlement.start();
    },
    resume() {
      sync.resume();
      photos.resume();
      entitlement.resume();
    },
    async close() {
      sync.stop();
      photos.stop();
      entitlement.stop();
      await store.close();
    },
  };
}

/** Deletes the database, photo files and shared copies of an account that is closed. */
export async function eraseAccountFiles({ files, sql }: Device, farrierId: string): Promise<void> {
  await Promise.all([
    sql.delete(getDatabaseName(farrierId)),
    files.remove(getPhotoDirectory(files, farrierId)),
    files.remove(getShareDirectory(files, farrierId)),
  ]);
}

/** Stores the `farrier` of a sign-in response, so that screens have their settings before the first pull. */
export function saveSignedInFarrier({ store }: Account, farrier: Settings): Promise<void> {
  return store.write((transaction) => applyServerRecords(transaction, 'settings', [farrier]));
}
