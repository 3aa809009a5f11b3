import { createAccount, pushRecords, requestJson } from '../../dev/api-client';
import { createFailedWebSocket } from '../../dev/stand-ins/failed-web-socket';
import { getSharedApiServer } from '../support/api-server';
import { buildClient } from '../support/factories';
import { createServerNetwork } from '../support/server-network';
import { openSyncDevice, type SyncDevice } from '../support/sync-device';
import { waitUntil } from '../support/wait-until';

const waitForClient = (device: SyncDevice) => waitUntil(async () => (await device.listRows('client')).length > 0);

test('a write on one online device reaches another with no manual sync', async () => {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const [deviceA, deviceB] = [await openSyncDevice(account), await openSyncDevice(account)];
  deviceA.start();
  deviceB.start();
  await Promise.all([deviceA.sync(), deviceB.sync()]);

  await deviceA.save({ client: [buildClient()] });

  await waitForClient(deviceB);
  expect(await deviceB.listRows('client')).toMatchObject([{ name: 'Hannah Price' }]);
});

test('the push gateway triggers a pull when the WebSocket cannot connect', async () => {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const baseNetwork = { ...createServerNetwork(account.apiUrl), openWebSocket: createFailedWebSocket };
  const device = await openSyncDevice(account, { baseNetwork });
  device.start();
  await device.sync();
  await pushRecords(account, { client: [buildClient()] });

  device.device.pushGateway.deliverSignal();

  await waitForClient(device);
  expect(await device.listRows('client')).toHaveLength(1);
});

test('an idle device learns that its session was revoked', async () => {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const device = await openSyncDevice(account);
  const { activity } = device.getAccount().sync;
  device.start();
  await device.sync();

  await requestJson(account, 'POST', '/auth/logout');

  await waitUntil(() => activity.getState().outcome !== 'succeeded');
  expect(activity.getState().outcome).toBe('failed');
});
