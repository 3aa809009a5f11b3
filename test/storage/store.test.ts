import { listDueHorses } from '@/storage/horses/due-horses';
import { countPendingRecords } from '@/storage/queue/read-queue';
import { findRecord } from '@/storage/records/find';
import { saveRecords } from '@/storage/records/write';
import { buildClient } from '../support/factories';
import { openTestStore, saveAllRecords } from '../support/store';

test('a failed write rolls back its record together with its op', async () => {
  const store = await openTestStore();
  const client = buildClient();

  const write = store.write(async (transaction) => {
    await saveRecords(transaction, 'client', [client]);
    throw new Error('disk is full');
  });

  await expect(write).rejects.toThrow('disk is full');
  expect(await store.read((db) => findRecord(db, 'client', client.id))).toBeNull();
  expect(await store.read(countPendingRecords)).toBe(0);
});

test('a tracked read reports the tables of its joins and subqueries', async () => {
  const store = await openTestStore();

  const { tableNames } = await store.readTracked((db) => listDueHorses(db, { today: '2027-01-11', timeZone: 'UTC' }));

  expect([...tableNames]).toEqual(expect.arrayContaining(['horses', 'clients', 'visits']));
});

test('a commit reports only the tables that it wrote', async () => {
  const store = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await saveAllRecords(store, { client: [buildClient()] });

  expect(listener).toHaveBeenCalledWith(new Set(['clients', 'syncOps']), new Map([['syncOps', new Set(['client'])]]));
});

test('stores text that looks like SQL as text', async () => {
  const client = buildClient({ name: `O'Brien"); drop table clients; --` });
  const store = await openTestStore({ client: [client] });

  expect(await store.read((db) => findRecord(db, 'client', client.id))).toMatchObject({ name: client.name });
});
