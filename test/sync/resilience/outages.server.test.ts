import { createAccount } from '../../../dev/api-client';
import { prepareDatabase } from '../../../dev/scripts/prerequisites';
import { spawnApiProcess } from '../../support/api-server';
import { buildClient } from '../../support/factories';
import { openSyncDevice } from '../../support/sync-device';
import { waitUntil } from '../../support/wait-until';
import { startPostgresInstance } from './postgres-instance';

const TIMEOUT_MS = 180_000;
const RECOVERY_TIMEOUT_MS = 120_000;

let postgres, writerApi, readerApi;

beforeAll(async () => {
  postgres = await startPostgresInstance();
  prepareDatabase(postgres.databaseUrl, { shouldReset: false });
  [writerApi, readerApi] = await Promise.all([
    spawnApiProcess(postgres.databaseUrl),
    spawnApiProcess(postgres.databaseUrl),
  ]);
}, TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([writerApi.stop(), readerApi.stop()]);
  await postgres.remove();
}, TIMEOUT_MS);

async function restartApiProcesses() {
  await Promise.all([writerApi.stop('SIGKILL'), readerApi.stop('SIGKILL')]);
  [writerApi, readerApi] = await Promise.all(
    [writerApi, readerApi].map(({ port }) => spawnApiProcess(postgres.databaseUrl, { port })),
  );
}

async function restartPostgres() {
  await postgres.crash();
  await postgres.start();
}

test.each([
  ['killing the API processes', restartApiProcesses],
  ['a crash of PostgreSQL', restartPostgres],
])(
  '%s in the middle of pushes loses no op, and live updates resume',
  async (_, causeOutage) => {
    const account = await createAccount(writerApi.apiUrl);
    const writer = await openSyncDevice(account);
    const reader = await openSyncDevice({ ...account, apiUrl: readerApi.apiUrl });
    const waitForReader = (clientCount: number) =>
      waitUntil(async () => (await reader.listRows('client')).length >= clientCount, RECOVERY_TIMEOUT_MS);
    reader.start();

    // The first batch is acknowledged and leaves the queue; the outage begins while the second is in flight.
    let outage: Promise<void>;
    await writer.save({ client: Array.from({ length: 1_500 }, () => buildClient()) });
    writer.network.interceptNext('/sync/push', (forward) => forward());
    writer.network.interceptNext('/sync/push', (forward) => {
      const response = forward();
      outage = causeOutage();
      return response;
    });
    writer.start();
    await waitUntil(() => outage !== undefined);
    await outage;
    await waitForReader(1_500);
    await reader.sync();

    // The reader is idle and has no retry pending, so only its WebSocket can tell it about this write.
    await writer.save({ client: [buildClient()] });
    await waitForReader(1_501);

    expect(await reader.listRows('client')).toHaveLength(1_501);
  },
  TIMEOUT_MS,
);
