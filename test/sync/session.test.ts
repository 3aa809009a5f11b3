import { createSession } from '@/sync/session';
import { createFakeDevice } from '../fakes/device';
import { buildFarrier } from '../support/factories';

const signInResponse = { token: 'test-token', farrier: buildFarrier() };
const rejectCall = () => Promise.reject(new Error('native call failed'));

test('a sign-in that cannot store its token closes the database', async () => {
  const device = createFakeDevice();
  const connection = await device.sql.open('test');
  const closeConnection = jest.spyOn(connection, 'close');
  device.sql.open = async () => connection;
  device.credentials.write = rejectCall;

  await expect(createSession(device).signIn(signInResponse)).rejects.toThrow('native call failed');

  expect(closeConnection).toHaveBeenCalledTimes(1);
});

test('deleting the account erases its database even when the alerts cannot be cancelled', async () => {
  const device = createFakeDevice();
  device.network.fetch = async ({ url }) => new Response(null, { status: url.endsWith('/account/delete') ? 204 : 503 });
  device.localAlerts.replaceScheduled = rejectCall;
  const deleteDatabase = jest.spyOn(device.sql, 'delete');
  const session = createSession(device);
  await session.signIn(signInResponse);

  await session.deleteAccount('anvil-and-rasp');

  expect(deleteDatabase).toHaveBeenCalledTimes(1);
});
