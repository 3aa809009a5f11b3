import { NO_TIMELINE_FILTER } from '@/domain/visits/visit-timeline';
import { NO_WORK } from '@/domain/visits/visit-work';
import { getLatestPhotoIds, listHoofHistory } from '@/storage/photos/hoof-history';
import { deleteVisit } from '@/storage/visits/visit-deletion';
import { findVisitDetails } from '@/storage/visits/visit-details';
import { getTimeline } from '@/storage/visits/visit-timeline';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { buildShoeSet } from '../../support/shoe-factories';
import { openTestStore } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);
const otherHorse = buildHorse(client.id);
const september = buildVisit(horse.id, {
  date: '2026-09-01',
  shoesUsed: buildShoeSet({ size: '1' }),
  notes: 'Zoë: 50% better',
});
const october = buildVisit(horse.id, { date: '2026-10-20', workPerHoof: NO_WORK, origin: 'photos' });
const november = buildVisit(horse.id, {
  date: '2026-11-03',
  workPerHoof: { ...NO_WORK, RH: 'newShoe' },
  chargeNote: 'Cash',
});
const december = buildVisit(horse.id, { date: '2026-12-01', shoesUsed: buildShoeSet() });

const buildVisitPhoto = (visit, overrides) =>
  buildPhoto({ horseId: horse.id, visitId: visit.id, takenAt: `${visit.date}T10:00:00.000Z`, ...overrides });
const octoberHind = buildVisitPhoto(october, { section: 'RH', tags: ['flare'] });
const octoberFront = buildVisitPhoto(october, { section: 'LF', hoofView: 'dorsal', tags: ['crack'] });
const decemberFront = buildVisitPhoto(december, { section: 'LF', hoofView: 'sole' });

const openStore = () =>
  openTestStore({
    client: [client],
    horse: [horse, otherHorse],
    visit: [december, september, november, october, buildVisit(otherHorse.id, { date: '2026-11-20' })],
    photo: [decemberFront, octoberHind, octoberFront],
  });

const readTimeline = (store, filter = {}, entryCount = 10) =>
  store.read((db) => getTimeline(db, horse.id, { ...NO_TIMELINE_FILTER, ...filter }, entryCount));

describe('getTimeline', () => {
  test('returns the newest visits and reports that there are more', async () => {
    const { entries, hasMore } = await readTimeline(await openStore(), {}, 2);
    expect(entries.map(({ visit }) => visit.date)).toEqual(['2026-12-01', '2026-11-03']);
    expect(hasMore).toBe(true);
  });

  test('reports no more when the count is exact', async () => {
    expect((await readTimeline(await openStore(), {}, 4)).hasMore).toBe(false);
  });

  test("takes each previous date from the same horse's visits", async () => {
    const { entries } = await readTimeline(await openStore());
    expect(entries.map((entry) => entry.previousVisitDate)).toEqual(['2026-11-03', '2026-10-20', '2026-09-01', null]);
  });

  test('takes the previous shoes from the last visit that recorded any, beyond the page', async () => {
    const { entries } = await readTimeline(await openStore(), {}, 1);
    expect(entries[0].previousShoes).toEqual(buildShoeSet({ size: '1' }));
  });

  test('looks for no previous shoes for a visit that recorded none', async () => {
    const { entries } = await readTimeline(await openStore());
    expect(entries[1]).toMatchObject({ visit: { id: november.id, shoesUsed: [] }, previousShoes: [] });
  });

  test('skips a deleted visit', async () => {
    const store = await openStore();
    await store.write((transaction) => deleteVisit(transaction, november.id));
    const { entries } = await readTimeline(store);
    expect(entries.map((entry) => entry.previousVisitDate)).toEqual(['2026-10-20', '2026-09-01', null]);
  });

  test.each([
    ['a hoof, by work or photo', { hoof: 'LF' }, ['2026-12-01', '2026-10-20', '2026-09-01']],
    ['a tag', { tag: 'crack' }, ['2026-10-20']],
    ['a tag on another hoof', { hoof: 'RH', tag: 'crack' }, []],
    ['notes, ignoring case and accents', { searchText: 'ZOE' }, ['2026-09-01']],
    ['a charge note', { searchText: 'cash' }, ['2026-11-03']],
    ['a percent sign as text', { searchText: '%' }, ['2026-09-01']],
  ])('filters by %s', async (_name, filter, expectedDates) => {
    const { entries } = await readTimeline(await openStore(), filter);
    expect(entries.map(({ visit }) => visit.date)).toEqual(expectedDates);
  });

  test('returns only the photos that match the filter', async () => {
    const { entries } = await readTimeline(await openStore(), { tag: 'flare' });
    expect(entries[0].photos.map(({ id }) => id)).toEqual([octoberHind.id]);
  });
});

describe('findVisitDetails', () => {
  test('links to the visits before and after', async () => {
    const details = await (await openStore()).read((db) => findVisitDetails(db, october.id));
    expect([details.earlierVisit.id, details.laterVisit.id]).toEqual([september.id, november.id]);
  });

  test('orders photos by hoof', async () => {
    const details = await (await openStore()).read((db) => findVisitDetails(db, october.id));
    expect(details.photos.map(({ section }) => section)).toEqual(['LF', 'RH']);
  });
});

describe('hoof history', () => {
  test.each([
    [null, ['2026-12-01', '2026-10-20']],
    ['dorsal', ['2026-10-20']],
  ])('lists the visits with a photo of the hoof in view %s', async (hoofView, expectedDates) => {
    const entries = await (await openStore()).read((db) => listHoofHistory(db, horse.id, 'LF', hoofView));
    expect(entries.map(({ visit }) => visit.date)).toEqual(expectedDates);
  });

  test('finds the newest photo of each hoof', async () => {
    const photoIds = await (await openStore()).read((db) => getLatestPhotoIds(db, horse.id));
    expect(photoIds).toEqual({ LF: decemberFront.id, RH: octoberHind.id });
  });
});
