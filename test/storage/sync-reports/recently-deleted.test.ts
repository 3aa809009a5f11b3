import { DAY_MS } from '@/domain/dates';
import { listStoredRecords } from '@/storage/records/find';
import { deleteRecords } from '@/storage/records/write';
import { purgeExpiredTombstones } from '@/storage/replica/purge-tombstones';
import { syncOps } from '@/storage/schema/sync';
import { listRecentDeletions } from '@/storage/sync-reports/recently-deleted';
import { createFakeClock } from '../../fakes/clock';
import { buildClient, buildHorse, buildVisit } from '../../support/factories';
import { openTestStore } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);

let clock, store;

const listDeletions = () => store.read((db) => listRecentDeletions(db, store.clock.now()));
const listStoredClients = () => store.read((db) => listStoredRecords(db, 'client', [client.id]));

beforeEach(async () => {
  clock = createFakeClock();
  store = await openTestStore(
    { client: [client], horse: [horse], visit: [buildVisit(horse.id), buildVisit(horse.id)] },
    { clock },
  );
  await store.write((transaction) => deleteRecords(transaction, 'client', [client.id]));
});

test('lists a deletion once, by its root, with what it took', async () => {
  expect(await listDeletions()).toMatchObject([
    {
      entityId: client.id,
      descendantCounts: [
        { entity: 'horse', recordCount: 1 },
        { entity: 'visit', recordCount: 2 },
      ],
    },
  ]);
});

test.each([
  [30 * DAY_MS, 1],
  [30 * DAY_MS + 1, 0],
])('after %d ms lists %d deletions', async (elapsedMs, expectedCount) => {
  clock.advanceTime(elapsedMs);

  expect(await listDeletions()).toHaveLength(expectedCount);
});

test('the purge removes an expired tombstone', async () => {
  clock.advanceTime(31 * DAY_MS);
  await store.write(({ db }) => db.delete(syncOps));

  await store.write(purgeExpiredTombstones);

  expect(await listStoredClients()).toEqual([]);
});

test('the purge keeps an expired tombstone while ops are queued', async () => {
  clock.advanceTime(31 * DAY_MS);

  await store.write(purgeExpiredTombstones);

  expect(await listStoredClients()).toHaveLength(1);
});
