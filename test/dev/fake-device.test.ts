import { createFakeDevice } from '../fakes/device';
import { createFakeNetwork } from '../fakes/network';

async function openDatabaseWithOneRow(sql) {
  const connection = await sql.open('practice');
  await connection.execute('CREATE TABLE horses (name TEXT)', []);
  await connection.execute('INSERT INTO horses VALUES (?)', ['Ace']);
  return connection;
}

describe('the fake SQL driver', () => {
  test('keeps committed rows across close and open', async () => {
    const { sql } = createFakeDevice();
    await (await openDatabaseWithOneRow(sql)).close();

    const connection = await sql.open('practice');

    expect(await connection.execute('SELECT name FROM horses', [])).toEqual([['Ace']]);
  });

  test('rolls back the open transaction of a connection that was never closed', async () => {
    const { sql } = createFakeDevice();
    const abandonedConnection = await openDatabaseWithOneRow(sql);
    await abandonedConnection.execute('BEGIN', []);
    await abandonedConnection.execute('DELETE FROM horses', []);

    const connection = await sql.open('practice');

    expect(await connection.execute('SELECT name FROM horses', [])).toEqual([['Ace']]);
  });
});

describe('the fake network', () => {
  test('rejects a request that is in flight when the device goes offline', async () => {
    const device = createFakeDevice({ network: createFakeNetwork(() => new Promise(() => undefined)) });
    const response = device.network.fetch(new Request(device.network.apiUrl));

    device.connectivity.setOnline(false);

    await expect(response).rejects.toThrow('Network request failed');
  });

  test('closes a WebSocket that is opened while the device is offline', async () => {
    const device = createFakeDevice();
    device.connectivity.setOnline(false);

    const socket = device.network.openWebSocket('wss://api.pritchel.test/sync/live');

    expect(await new Promise((resolve) => (socket.onclose = resolve))).toMatchObject({ code: 1006 });
  });
});
