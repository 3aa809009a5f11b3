import type { ImportedClient } from '@/domain/imports/import-matching';
import { isLive } from '@/storage/conditions';
import { saveImport, undoImport } from '@/storage/imports';
import { deleteRecords } from '@/storage/records/write';
import { clients, horses, visits } from '@/storage/schema/records';
import { syncOps } from '@/storage/schema/sync';
import type { Store } from '@/storage/store';
import { buildClient, buildHorse, buildVisit } from '../support/factories';
import { buildImportedClient, buildImportedHorse } from '../support/import-factories';
import { openTestStore } from '../support/store';

const MOBILE = '+447700900001';
const OTHER_MOBILE = '+447700900002';
const ace = buildImportedHorse('Ace', { lastShodDate: '2026-12-01' });

function importClients(store: Store, importedClients: ImportedClient[], remindersOptIn = false) {
  return store.write((transaction) => saveImport(transaction, { clients: importedClients, remindersOptIn }));
}

function readLiveRecords(store: Store) {
  return store.read(async (db) => ({
    clients: await db.select().from(clients).where(isLive(clients)).orderBy(clients.id),
    horses: await db.select().from(horses).where(isLive(horses)).orderBy(horses.id),
    visits: await db.select().from(visits).where(isLive(visits)),
  }));
}

test('a last-shod date becomes the first visit of a new horse', async () => {
  const store = await openTestStore();
  await importClients(store, [buildImportedClient('Jo', { horses: [ace] })]);
  const records = await readLiveRecords(store);
  expect(records.visits).toMatchObject([{ horseId: records.horses[0]?.id, date: '2026-12-01', origin: 'lastShod' }]);
});

test('a second import of namesakes and same-named horses queues nothing', async () => {
  const store = await openTestStore();
  const file = [
    buildImportedClient('Jo', { horses: [ace, buildImportedHorse('Ace')] }),
    buildImportedClient('Jo', { horses: [buildImportedHorse('Pip')] }),
    buildImportedClient('Jo', { phone: MOBILE }),
    buildImportedClient('Jo'),
  ];
  await importClients(store, file);
  const expectedOps = await store.read((db) => db.select().from(syncOps));
  await importClients(store, [...file].reverse());
  expect(await store.read((db) => db.select().from(syncOps))).toEqual(expectedOps);
});

test.each([
  ['the name in another case, without accents', buildImportedClient('ZOE  ONEILL'), 1],
  [
    'the name and a horse, with a new number',
    buildImportedClient('Zoë O’Neill', { phone: OTHER_MOBILE, horses: [ace] }),
    1,
  ],
  [
    'the number and a horse, under another name',
    buildImportedClient('Mrs O’Neill', { phone: MOBILE, horses: [ace] }),
    1,
  ],
  ['only the name, with another number', buildImportedClient('Zoë O’Neill', { phone: OTHER_MOBILE }), 0],
  ['only the number', buildImportedClient('Sam O’Neill', { phone: MOBILE }), 0],
])('matching a client who is not pushed yet by %s', async (_, importedClient, expectedMatchCount) => {
  const client = buildClient({ name: "Zoë O'Neill", phone: MOBILE });
  const store = await openTestStore({ client: [client], horse: [buildHorse(client.id, { name: 'ace' })] });
  const { counts } = await importClients(store, [importedClient]);
  expect(counts.matchedClientCount).toBe(expectedMatchCount);
});

test('a deleted client is not matched or restored', async () => {
  const client = buildClient({ name: 'Jo' });
  const store = await openTestStore({ client: [client] });
  await store.write((transaction) => deleteRecords(transaction, 'client', [client.id]));
  const { clientIds } = await importClients(store, [buildImportedClient('Jo')]);
  expect((await readLiveRecords(store)).clients.map(({ id }) => id)).toEqual(clientIds);
  expect(clientIds).not.toContain(client.id);
});

test('an existing client gains missing details and keeps the rest', async () => {
  const store = await openTestStore({
    client: [buildClient({ name: 'Jo', phone: null, town: 'Upton', remindersOptIn: false })],
  });
  await importClients(store, [buildImportedClient('Jo', { phone: MOBILE, town: 'Ledbury' })], true);
  expect((await readLiveRecords(store)).clients).toMatchObject([
    { phone: MOBILE, town: 'Upton', remindersOptIn: false },
  ]);
});

test('an existing horse takes the last-shod date only if it has no visit', async () => {
  const client = buildClient({ name: 'Jo' });
  const [visitedHorse, newHorse] = [buildHorse(client.id, { name: 'Ace' }), buildHorse(client.id, { name: 'Pip' })];
  const store = await openTestStore({
    client: [client],
    horse: [visitedHorse, newHorse],
    visit: [buildVisit(visitedHorse.id, { date: '2026-10-01' })],
  });
  await importClients(store, [buildImportedClient('Jo', { horses: [ace, { ...ace, name: 'Pip' }] })]);
  const dates = (await readLiveRecords(store)).visits.map(({ horseId, date }) => [horseId, date]);
  expect(Object.fromEntries(dates)).toEqual({ [visitedHorse.id]: '2026-10-01', [newHorse.id]: '2026-12-01' });
  expect(dates).toHaveLength(2);
});

test("the farrier's reminder choice does not override the file's", async () => {
  const store = await openTestStore();
  await importClients(
    store,
    [buildImportedClient('Jo'), buildImportedClient('Sam', { hasReminderChoice: true })],
    true,
  );
  expect((await readLiveRecords(store)).clients.map(({ remindersOptIn }) => remindersOptIn)).toEqual([true, false]);
});

test('Undo returns existing records to how they were', async () => {
  const client = buildClient({ name: 'Jo', phone: null });
  const store = await openTestStore({ client: [client], horse: [buildHorse(client.id, { name: 'Ace' })] });
  const receipt = await importClients(store, [
    buildImportedClient('Jo', { phone: MOBILE, horses: [ace, buildImportedHorse('Pip')] }),
    buildImportedClient('Sam', { horses: [ace] }),
  ]);
  await store.write((transaction) => undoImport(transaction, receipt));
  expect(await readLiveRecords(store)).toMatchObject({ clients: [client], horses: [{ name: 'Ace' }], visits: [] });
});
