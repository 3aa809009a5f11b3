import { toInstant } from '@/domain/dates';
import type { Entity } from '@/domain/records';
import type { Network } from '@/platform/network';
import { listDueHorses } from '@/storage/horses/due-horses';
import { getEntityTable } from '@/storage/records/entities';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, restoreRecords, updateRecords, type RecordChange } from '@/storage/records/write';
import { getSyncReport } from '@/storage/sync-reports/sync-report';
import { getSyncSummary } from '@/storage/sync-reports/sync-summary';
import { eraseAccountFiles, openAccount, type Account } from '@/sync/account';
import type { Account as ServerAccount } from '../../dev/api-client';
import { devClock } from '../../dev/clock';
import { createFakeDevice } from '../fakes/device';
import { createServerNetwork } from './server-network';
import { saveAllRecords, type RecordInputs } from './store';

/** Handles one request in place of the network. `forward` sends it to the server. */
export type Interceptor = (forward: () => Promise<Response>, request: Request) => Promise<Response>;

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Network request failed'));
export const dropResponse: Interceptor = (forward, request) => forward().then(() => dropRequest(forward, request));

const cleanups: (() => Promise<void>)[] = [];

/** Closes every open device and frees its database. */
export async function closeSyncDevices() {
  await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
}

afterEach(closeSyncDevices);

function createInterceptableNetwork(network: Network) {
  const interceptors: { path: string; intercept: Interceptor }[] = [];
  const requestedPaths: string[] = [];
  return {
    ...network,
    requestedPaths,
    interceptNext: (path: string, intercept: Interceptor) => void interceptors.push({ path, intercept }),
    clearInterceptors: () => void interceptors.splice(0),
    fetch(request: Request) {
      const { pathname } = new URL(request.url);
      requestedPaths.push(pathname);
      const interceptorIndex = interceptors.findIndex(({ path }) => path === pathname);
      const forward = () => network.fetch(request);
      return interceptorIndex < 0 ? forward() : interceptors.splice(interceptorIndex, 1)[0].intercept(forward, request);
    },
  };
}

/** Opens the app's real store and sync engine, and syncs once. It syncs again only when told to, until `start`. */
export async function openSyncDevice(
  serverAccount: Pick<ServerAccount, 'apiUrl' | 'farrierId' | 'token'>,
  { clockSkewMs = 0, baseNetwork = createServerNetwork(serverAccount.apiUrl) } = {},
) {
  const network = createInterceptableNetwork(baseNetwork);
  const clock = { skewMs: clockSkewMs, now: () => devClock.now() + clock.skewMs };
  const device = createFakeDevice({ network, clock });
  let account: Account;

  async function launchApp() {
    account = await openAccount(device, serverAccount, () => undefined);
  }

  await launchApp();
  cleanups.push(() => account.close().then(() => eraseAccountFiles(device, account.farrierId)));
  await account.sync.syncNow();

  return {
    device,
    network,
    clock,
    getAccount: () => account,
    start: () => account.start(),
    sync: () => account.sync.syncNow(),
    /** Reopens the database without closing it first, as after the app was killed. */
    restart() {
      account.sync.stop();
      return launchApp();
    },
    /** Dates the next edits `hourCount` hours back, until a sync corrects the clock. */
    backdateEdits: (hourCount: number) =>
      account.store.clock.setServerTime(toInstant(devClock.now() - hourCount * 3_600_000)),
    save: (records: RecordInputs) => saveAllRecords(account.store, records),
    update: <E extends Entity>(entity: E, change: RecordChange<E>) =>
      account.store.write((transaction) => updateRecords(transaction, entity, [change])),
    delete: (entity: Entity, id: string) =>
      account.store.write((transaction) => deleteRecords(transaction, entity, [id])),
    restore: (entity: Entity, id: string) =>
      account.store.write((transaction) => restoreRecords(transaction, entity, [id])),
    find: <E extends Entity>(entity: E, id: string) => account.store.read((db) => findRecord(db, entity, id)),
    /** Returns every row, tombstones included, ordered by id. */
    listRows: (entity: Entity) =>
      account.store.read((db) => db.select().from(getEntityTable(entity)).orderBy(getEntityTable(entity).id)),
    listDueHorses: () =>
      account.store.read((db) => listDueHorses(db, { today: '2027-01-11', timeZone: 'Europe/London' })),
    getReport: () => account.store.read(getSyncReport),
    getSummary: () => account.store.read(getSyncSummary),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.sync();
}
