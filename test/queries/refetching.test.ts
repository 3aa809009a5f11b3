import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { appearanceQuery } from '@/queries/appearance';
import { calendarQueries } from '@/queries/calendar';
import { planningQueries } from '@/queries/planning';
import { recordQueries } from '@/queries/records';
import { createStoreQueryOptions, refreshQueriesOnCommit, type StoreQuery } from '@/queries/store-query';
import { syncQueries } from '@/queries/sync';
import { visitQueries } from '@/queries/visits';
import { findDeviceValue, saveDeviceValue } from '@/storage/device-values';
import { deleteRecords, saveRecords } from '@/storage/records/write';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import { addDraftPhotos, findDraftHorseId, getVisitDraftKey, saveDraftValues } from '@/storage/visits/visit-drafts';
import { buildClient, buildHorse, buildVisit } from '../support/factories';
import { openTestStore } from '../support/store';

const DAY = { today: '2027-01-11', timeZone: 'Europe/London' };
const client = buildClient();
const horse = buildHorse(client.id);
const draftKey = getVisitDraftKey(horse.id, null);

/** Observes each of `queriesByName`, commits `write`, and returns the names of the queries that it refetches. */
async function listRefetchedNames(
  queriesByName: Record<string, StoreQuery<unknown>>,
  write: (transaction: Transaction) => PromiseLike<unknown>,
): Promise<string[]> {
  const store = await openTestStore({ client: [client], horse: [horse] });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const observers = Object.values(queriesByName).map(
    (query) => new QueryObserver(queryClient, createStoreQueryOptions(store, query)),
  );
  observers.forEach((observer) => observer.subscribe(() => undefined));
  await Promise.all(observers.map((observer) => observer.refetch()));
  refreshQueriesOnCommit(queryClient, store);

  await store.write(write);
  await Promise.all(observers.map((observer) => observer.getCurrentQuery().promise));
  return Object.keys(queriesByName).filter((_, index) => observers[index]!.getCurrentQuery().state.dataUpdateCount > 1);
}

describe('a device value', () => {
  test('of a visit draft refetches only the query of that draft', async () => {
    const queries = {
      draft: recordQueries.deviceValue(draftKey),
      otherDraft: recordQueries.deviceValue(getVisitDraftKey('other-horse', null)),
      draftPhotos: visitQueries.draftPhotos(draftKey),
      appearance: appearanceQuery,
      calendarView: calendarQueries.view(),
      syncSummary: syncQueries.summary(),
      hub: planningQueries.hub(DAY, 3),
    };

    expect(
      await listRefetchedNames(queries, (transaction) => saveDraftValues(transaction, draftKey, { notes: 'Toe' })),
    ).toEqual(['draft']);
  });

  test('refetches a query that scans every key', async () => {
    const scan = { key: ['scan'], read: (db) => findDraftHorseId(db, 'photo') };

    expect(
      await listRefetchedNames({ scan }, (transaction) => addDraftPhotos(transaction, draftKey, ['photo'])),
    ).toEqual(['scan']);
  });

  test.each(['first', 'second'])('with the key %s refetches a query that reads two keys concurrently', async (key) => {
    const pair = {
      key: ['pair'],
      read: (db) => Promise.all([findDeviceValue(db, 'first'), findDeviceValue(db, 'second')]),
    };

    expect(await listRefetchedNames({ pair }, (transaction) => saveDeviceValue(transaction, key, 1))).toEqual(['pair']);
  });
});

describe('the pending ids', () => {
  const queries = {
    client: syncQueries.pendingIds('client'),
    horse: syncQueries.pendingIds('horse'),
    visit: syncQueries.pendingIds('visit'),
  };
  const saveVisit = (transaction: Transaction) => saveRecords(transaction, 'visit', [buildVisit(horse.id)]);
  const clearQueue = ({ db }: Transaction) => db.delete(syncOps);

  test('refetch only for the entities that a commit queued', async () => {
    const names = await listRefetchedNames(queries, async (transaction) => {
      await saveVisit(transaction);
      await deleteRecords(transaction, 'horse', [horse.id]);
    });

    expect(names).toEqual(['horse', 'visit']);
  });

  test.each([
    ['before', [clearQueue, saveVisit]],
    ['after', [saveVisit, clearQueue]],
  ])('all refetch when the whole queue is written %s one partition', async (_order, writes) => {
    const names = await listRefetchedNames(queries, async (transaction) => {
      for (const write of writes) await write(transaction);
    });

    expect(names).toEqual(['client', 'horse', 'visit']);
  });
});
