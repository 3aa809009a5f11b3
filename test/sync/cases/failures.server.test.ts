import { discardRejectedOps } from '@/storage/queue/rejected-ops';
import { createSession } from '@/sync/session';
import {
  createAccount,
  expireEntitlement,
  pullRecords,
  pushRecords,
  requestJson,
  setEntitlement,
} from '../../../dev/api-client';
import { createFakeDevice } from '../../fakes/device';
import { getSharedApiServer } from '../../support/api-server';
import { buildClient, buildPhoto, buildVisit } from '../../support/factories';
import { createServerNetwork } from '../../support/server-network';
import { saveAllRecords } from '../../support/store';
import { dropResponse, syncInOrder, type Interceptor } from '../../support/sync-device';
import { waitUntil } from '../../support/wait-until';
import { openSharedPractice } from './shared-practice';

const forwardRequest: Interceptor = (forward) => forward();

test('case 3: retrying a push whose response was lost creates no duplicate and no conflict', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  await deviceA.save({ visit: [buildVisit(horse.id)] });
  await deviceA.update('horse', { id: horse.id, notes: 'First' });
  await deviceA.update('horse', { id: horse.id, notes: 'Second' });
  deviceA.network.interceptNext('/sync/push', dropResponse);
  await expect(deviceA.sync()).rejects.toThrow();

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRows('visit')).toHaveLength(2);
  expect(await deviceB.listRows('syncConflict')).toEqual([]);
});

test('case 4: after one 503 the queue empties with no further trigger', async () => {
  const { deviceA, horse } = await openSharedPractice();
  await deviceA.update('horse', { id: horse.id, notes: 'Thin soles' });
  const errorBody = { code: 'database_unavailable', message: '' };
  deviceA.network.interceptNext('/sync/push', async () => Response.json(errorBody, { status: 503 }));
  await expect(deviceA.sync()).rejects.toThrow();

  await waitUntil(() => deviceA.getAccount().sync.activity.getState().outcome === 'succeeded');

  expect(await deviceA.getSummary()).toMatchObject({ pendingCount: 0 });
});

test('case 11: one invalid op among 500 is refused alone', async () => {
  const { deviceA, deviceB } = await openSharedPractice();
  const clients = Array.from({ length: 500 }, (_, index) =>
    buildClient({ name: index === 250 ? '' : `Client ${index}` }),
  );
  await deviceA.save({ client: clients });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRows('client')).toHaveLength(1 + 499);
  expect((await deviceA.getReport()).rejectedChanges).toMatchObject([
    { entityId: clients[250].id, code: 'invalid_payload' },
  ]);
});

test('case 12: a kill in the middle of a push loses and doubles nothing', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  await deviceA.save({ visit: [buildVisit(horse.id)] });
  deviceA.network.interceptNext('/sync/push', (forward) => forward().finally(deviceA.restart));
  await expect(deviceA.sync()).rejects.toThrow();

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRows('visit')).toHaveLength(2);
  expect(await deviceA.getSummary()).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});

test('case 12: a kill in the middle of a pull resumes from the last stored page', async () => {
  const { account, deviceA } = await openSharedPractice();
  await pushRecords(account, { photo: Array.from({ length: 4_500 }, () => buildPhoto()) });
  deviceA.network.interceptNext('/sync/pull', forwardRequest);
  deviceA.network.interceptNext('/sync/pull', (forward) => forward().finally(deviceA.restart));
  await expect(deviceA.sync()).rejects.toThrow();
  expect(await deviceA.listRows('photo')).toHaveLength(1 + 2_000);

  await deviceA.sync();

  expect(await deviceA.listRows('photo')).toHaveLength(1 + 4_500);
});

test('case 13: ops queued when a session ends upload for the same farrier, and not for another', async () => {
  const { apiUrl } = getSharedApiServer();
  const [owner, otherAccount] = [await createAccount(apiUrl), await createAccount(apiUrl)];
  const device = createFakeDevice({ network: createServerNetwork(apiUrl) });
  const session = createSession(device);
  async function signIn({ email, password }) {
    await session.signIn(await requestJson({ apiUrl }, 'POST', '/auth/login', { email, password }));
    const { account } = session.state.getState();
    await account.sync.syncNow();
    return account;
  }
  const { store } = await signIn(owner);
  device.connectivity.setOnline(false);
  await saveAllRecords(store, { client: [buildClient()] });
  await requestJson({ apiUrl, ...(await device.credentials.read()) }, 'POST', '/auth/logout');
  device.connectivity.setOnline(true);
  await waitUntil(() => session.state.getState().status === 'signedOut');

  await signIn(otherAccount);
  await session.signOut();
  await signIn(owner);
  await session.close();

  expect((await pullRecords(otherAccount)).clients).toEqual([]);
  expect((await pullRecords(owner)).clients).toMatchObject([{ name: 'Hannah Price' }]);
});

test('case 14: a device that pulls during two concurrent pushes misses neither', async () => {
  const { account, deviceA, deviceB } = await openSharedPractice();

  for (let round = 0; round < 20; round += 1) {
    await deviceA.save({ client: [buildClient()] });
    await Promise.all([deviceA.sync(), pushRecords(account, { client: [buildClient()] }), deviceB.sync()]);
  }
  await deviceB.sync();

  expect(await deviceB.listRows('client')).toHaveLength(1 + 40);
});

test("case 16: a captive portal's 200 leaves the queue intact, and sync retries", async () => {
  const { deviceA, horse } = await openSharedPractice();
  await deviceA.update('horse', { id: horse.id, notes: 'Thin soles' });
  deviceA.network.interceptNext('/sync/push', async () => new Response('<html>Accept our terms</html>'));
  await expect(deviceA.sync()).rejects.toThrow();
  expect(await deviceA.getSummary()).toMatchObject({ pendingCount: 1 });

  await waitUntil(async () => (await deviceA.getSummary()).pendingCount === 0);

  expect(await deviceA.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles' });
});

test('case 16: a request that hangs times out, and the queue uploads afterwards', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  await deviceA.update('horse', { id: horse.id, notes: 'Thin soles' });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  deviceA.network.interceptNext('/sync/push', (_forward, { signal }) => {
    setImmediate(() => jest.advanceTimersByTime(30_000));
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  });
  await expect(deviceA.sync().finally(jest.useRealTimers)).rejects.toThrow();

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles' });
});

test('a sync with no changes makes one request', async () => {
  const { deviceA } = await openSharedPractice();
  deviceA.network.requestedPaths.length = 0;

  await deviceA.sync();

  expect(deviceA.network.requestedPaths).toEqual(['/sync/pull']);
});

test('correcting a refused record uploads it', async () => {
  const { deviceA, deviceB } = await openSharedPractice();
  const client = buildClient({ name: '' });
  await deviceA.save({ client: [client] });
  await deviceA.update('client', { id: client.id, name: 'Tom Aldous' });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.find('client', client.id)).toMatchObject({ name: 'Tom Aldous' });
});

test("discarding a refused edit returns to the server's latest version", async () => {
  const { deviceA, deviceB, client } = await openSharedPractice();
  await deviceA.update('client', { id: client.id, name: '' });
  await deviceA.sync();
  await deviceB.update('client', { id: client.id, name: 'Hannah Webb' });
  await syncInOrder(deviceB, deviceA);

  const key = { entity: 'client', entityId: client.id } as const;
  await deviceA.getAccount().store.write((transaction) => discardRejectedOps(transaction, key));

  expect(await deviceA.find('client', client.id)).toMatchObject({ name: 'Hannah Webb' });
});

test('work refused for a lapsed plan uploads by itself after subscribing', async () => {
  const { account, deviceA, deviceB, horse } = await openSharedPractice();
  await deviceA.update('horse', { id: horse.id, notes: 'Thin soles' });
  await expireEntitlement(account);
  await deviceA.sync();
  expect((await deviceA.getReport()).rejectedChanges).toMatchObject([{ code: 'subscription_required' }]);

  await setEntitlement(account, {
    trialEndsAt: '2020-01-01T00:00:00.000Z',
    entitlementExpiresAt: '2099-01-01T00:00:00.000Z',
  });
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles' });
});
