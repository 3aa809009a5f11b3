import { sql } from 'drizzle-orm';
import { isOneOf } from '@/storage/conditions';
import { prepareQuery } from '@/storage/prepared-query';
import { clients } from '@/storage/schema/records';
import { buildClient } from '../support/factories';
import { openTestStore, saveAllRecords } from '../support/store';

const selectNames = prepareQuery((db) =>
  db
    .select({ name: clients.name })
    .from(clients)
    .where(isOneOf(clients.id, sql.placeholder('ids'))),
);

const client = buildClient({ name: 'Hannah Price' });
const params = { ids: [client.id] };

test('each run reads the current rows', async () => {
  const store = await openTestStore({ client: [client] });
  await store.read((db) => selectNames(db, params));

  await saveAllRecords(store, { client: [{ ...client, name: 'Hannah Reed' }] });

  expect(await store.read((db) => selectNames(db, params))).toEqual([{ name: 'Hannah Reed' }]);
});

test('a query that ran on one store reads only the store that it is given', async () => {
  await (await openTestStore({ client: [client] })).read((db) => selectNames(db, params));

  expect(await (await openTestStore()).read((db) => selectNames(db, params))).toEqual([]);
});

test('a repeated run still reports its tables', async () => {
  const store = await openTestStore();
  await store.read((db) => selectNames(db, params));

  const { tableNames } = await store.readTracked((db) => selectNames(db, params));

  expect([...tableNames]).toEqual(['clients']);
});
