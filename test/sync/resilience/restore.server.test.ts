import { execFileSync } from 'node:child_process';
import { createAccount, pullRecords } from '../../../dev/api-client';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../../dev/scripts/paths';
import { spawnApiProcess, startApiServer } from '../../support/api-server';
import { buildClient, buildHorse } from '../../support/factories';
import { openPhotoDevice } from '../../support/photo-device';
import { openSyncDevice, syncInOrder } from '../../support/sync-device';

const TIMEOUT_MS = 120_000;

let server;

beforeAll(async () => {
  server = await startApiServer('restore');
}, TIMEOUT_MS);

afterAll(() => server.stop());

function createBackup() {
  return execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
}

async function restoreBackup(backup: Buffer) {
  const { databaseUrl, port } = server;
  await server.stop();
  execFileSync('pg_restore', ['--clean', '--dbname', databaseUrl], { input: backup });
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  execFileSync(PYTHON_PATH, ['-m', 'pritchel', 'expire-cursors'], { cwd: SERVER_DIRECTORY, env });
  server = await spawnApiProcess(databaseUrl, { port });
}

test(
  'devices send back the creations, edits and deletes that a restored backup lacks, once each',
  async () => {
    const account = await createAccount(server.apiUrl);
    const [deviceA, deviceB] = [await openSyncDevice(account), await openSyncDevice(account)];
    const [editedClient, deletedClient] = [buildClient({ name: 'Edited' }), buildClient({ name: 'Deleted' })];
    await deviceA.save({ client: [editedClient, deletedClient] });
    await deviceA.sync();
    const backup = createBackup();
    await deviceA.save({ horse: [buildHorse(editedClient.id)] });
    await deviceA.update('client', { id: editedClient.id, town: 'Upton' });
    await deviceA.delete('client', deletedClient.id);
    await syncInOrder(deviceA, deviceB);

    await restoreBackup(backup);
    await syncInOrder(deviceA, deviceB, deviceA, deviceB);

    const newDevice = await openSyncDevice(account);
    expect(await newDevice.listRows('horse')).toMatchObject([{ name: 'Bramble' }]);
    expect(await newDevice.listRows('client')).toMatchObject([{ town: 'Upton' }, { deleted: true }]);
  },
  TIMEOUT_MS,
);

test(
  'a device uploads a photo again that a restored backup lacks',
  async () => {
    const account = await createAccount(server.apiUrl);
    const phone = await openPhotoDevice(account);
    const backup = createBackup();
    await phone.takePhoto();
    await phone.waitUntilSynced();

    await restoreBackup(backup);
    await phone.sync();
    await phone.waitUntilSynced();

    expect((await pullRecords(account)).photos).toMatchObject([{ remotePath: expect.any(String) }]);
  },
  TIMEOUT_MS,
);
