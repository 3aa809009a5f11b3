import { saveHorse } from '@/storage/horses/horse-editing';
import { visits } from '@/storage/schema/records';
import type { Store } from '@/storage/store';
import { buildClient, buildHorse, buildVisit } from '../../support/factories';
import { openTestStore } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);

function listVisits(store: Store) {
  return store.read((db) => db.select({ date: visits.date, origin: visits.origin }).from(visits).orderBy(visits.date));
}

test('a last-shod date is stored as a first visit', async () => {
  const store = await openTestStore({ client: [client] });

  await store.write((transaction) => saveHorse(transaction, { change: horse, lastShodDate: '2026-12-01' }));

  expect(await listVisits(store)).toEqual([{ date: '2026-12-01', origin: 'lastShod' }]);
});

test('correcting the last-shod date moves that visit', async () => {
  const store = await openTestStore({
    client: [client],
    horse: [horse],
    visit: [buildVisit(horse.id, { origin: 'lastShod' })],
  });

  await store.write((transaction) => saveHorse(transaction, { change: { id: horse.id }, lastShodDate: '2026-11-20' }));

  expect(await listVisits(store)).toEqual([{ date: '2026-11-20', origin: 'lastShod' }]);
});

test('a last-shod date leaves a visit logged in the meantime unchanged', async () => {
  const store = await openTestStore({
    client: [client],
    horse: [horse],
    visit: [buildVisit(horse.id, { date: '2027-01-05' })],
  });

  await store.write((transaction) => saveHorse(transaction, { change: { id: horse.id }, lastShodDate: '2026-11-20' }));

  expect(await listVisits(store)).toEqual([
    { date: '2026-11-20', origin: 'lastShod' },
    { date: '2027-01-05', origin: 'logged' },
  ]);
});
