import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { Settings } from '@/domain/records';
import { applyServerRecords } from '@/storage/replica/apply-records';
import { syncOps, syncState } from '@/storage/schema/sync';
import { openStore } from '@/storage/store';
import { getDatabaseName } from '@/sync/account';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { buildFarrier } from './factories';
import { saveAllRecords, type RecordInputs } from './store';

interface RenderOptions {
  records?: RecordInputs;
  farrier?: Partial<Settings>;
  device?: FakeDevice;
}

/** Leaves `device` signed in, with `records` stored as if a sync had brought them. */
export async function prepareSignedInDevice({
  records = {},
  farrier,
  device = createFakeDevice(),
}: RenderOptions = {}) {
  const entitledFarrier = buildFarrier();
  const { id: farrierId } = { ...entitledFarrier, ...farrier };
  const store = await openStore(await device.sql.open(getDatabaseName(farrierId)), device.clock);
  await store.write((transaction) =>
    applyServerRecords(transaction, 'settings', [{ ...entitledFarrier, id: farrierId }]),
  );
  await saveAllRecords(store, records);
  await store.write(async (transaction) => {
    await transaction.db.delete(syncOps);
    await transaction.db.insert(syncState).values({ id: 1, lastSyncedAt: transaction.now });
    await applyServerRecords(transaction, 'settings', [{ ...entitledFarrier, ...farrier }]);
  });
  await store.close();
  await device.credentials.write({ farrierId, token: 'test-token' });
  return device;
}

/** Renders the whole app on the Hub. Its server is unreachable unless `device` has another network. */
export async function renderApp(options: RenderOptions = {}) {
  const device = await prepareSignedInDevice(options);
  render(<App device={device} />);
  await screen.findByRole('button', { name: /^Sync:/ }, { timeout: 10_000 });
  return device;
}
