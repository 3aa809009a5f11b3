import { setImmediate as flushPendingTasks } from 'node:timers/promises';
import { createAccount, pushRecords, requestJson, type Account } from '../../dev/api-client';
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

/** Opens a started device that has received its WebSocket's first signal, and counts that socket's signals. */
async function openSignalledDevice(account: Account) {
  const network = createServerNetwork(account.apiUrl);
  let signalCount = 0;
  function openWebSocket(url: string) {
    const socket = network.openWebSocket(url);
    socket.addEventListener('message', () => (signalCount += 1));
    return socket;
  }
  const device = await openSyncDevice(account, { baseNetwork: { ...network, openWebSocket } });

  async function waitForSignals(expectedCount: number) {
    await waitUntil(() => signalCount === expectedCount);
    await flushPendingTasks();
  }

  device.start();
  await waitForSignals(1);
  await device.sync();
  return { device, waitForSignals };
}

test("the signal of a device's own push causes no second pull", async () => {
  const { device, waitForSignals } = await openSignalledDevice(await createAccount(getSharedApiServer().apiUrl));
  device.network.requestedPaths.length = 0;

  await device.save({ client: [buildClient()] });
  await waitForSignals(2);
  await waitUntil(() => !device.getAccount().sync.activity.getState().isRunning);

  expect(device.network.requestedPaths).toEqual(['/sync/push', '/sync/pull']);
});

test('a signal that arrives while an older page is downloading causes another pull', async () => {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const { device, waitForSignals } = await openSignalledDevice(account);
  device.network.interceptNext('/sync/pull', async (forward) => {
    const response = await forward();
    await pushRecords(account, { client: [buildClient()] });
    await waitForSignals(2);
    return response;
  });

  await device.sync();

  await waitForClient(device);
  expect(await device.listRows('client')).toHaveLength(1);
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

test('a device whose push registration fails still syncs', async () => {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const device = await openSyncDevice(account);
  device.device.pushGateway.register = () => Promise.reject(new Error('push service is unavailable'));
  await pushRecords(account, { client: [buildClient()] });

  device.start();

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
