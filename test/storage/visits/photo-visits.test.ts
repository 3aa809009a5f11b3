import { suggestVisit } from '@/domain/visits/visit-form';
import { listRecentDeletions, restoreDeletion } from '@/storage/sync-reports/recently-deleted';
import { deletePhotos } from '@/storage/visits/photo-visits';
import { getVisitDraftKey, saveDraftValues } from '@/storage/visits/visit-drafts';
import { findLastVisitDate, listVisitPhotos } from '@/storage/visits/visits';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { openTestStore } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);
const earlierVisit = buildVisit(horse.id, { date: '2026-12-01' });
const visit = buildVisit(horse.id, { date: '2027-01-08', origin: 'photos', notes: '', chargeNote: '' });
const photos = [1, 2].map(() => buildPhoto({ horseId: horse.id, visitId: visit.id }));
const photoIds = photos.map(({ id }) => id);

const openPractice = (overrides = {}) =>
  openTestStore({ client: [client], horse: [horse], visit: [earlierVisit, { ...visit, ...overrides }], photo: photos });
const runDeletion = (store, ids: string[]) => store.write((transaction) => deletePhotos(transaction, ids));
const getLastVisitDate = (store) => store.read((db) => findLastVisitDate(db, horse.id, null));

test("deleting a photo-only visit's last photo deletes the visit", async () => {
  const store = await openPractice();

  expect(await runDeletion(store, photoIds)).toEqual({ deletedVisitCount: 1 });
  expect(await getLastVisitDate(store)).toBe(earlierVisit.date);
});

test('a visit with another photo is kept', async () => {
  const store = await openPractice();

  await runDeletion(store, [photoIds[0]]);

  expect(await getLastVisitDate(store)).toBe(visit.date);
});

test.each([{ origin: 'logged' }, { notes: 'Toe crack' }])('an emptied visit with %j is kept', async (overrides) => {
  const store = await openPractice(overrides);

  await runDeletion(store, photoIds);

  expect(await getLastVisitDate(store)).toBe(visit.date);
});

test('an emptied visit with a draft is kept', async () => {
  const store = await openPractice();
  const draft = { ...suggestVisit(visit.date, { usualShoes: [], lastRoutineVisit: null }), notes: 'Toe crack' };
  await store.write((transaction) => saveDraftValues(transaction, getVisitDraftKey(horse.id, visit.id), draft));

  await runDeletion(store, photoIds);

  expect(await getLastVisitDate(store)).toBe(visit.date);
});

test('Recently deleted lists the photos but not the emptied visit', async () => {
  const store = await openPractice();

  await runDeletion(store, photoIds);

  const deletions = await store.read((db) => listRecentDeletions(db, store.clock.now()));
  expect(deletions.map(({ entity }) => entity)).toEqual(['photo', 'photo']);
});

test('restoring a photo restores its visit and no other photo', async () => {
  const store = await openPractice();
  await runDeletion(store, photoIds);

  await store.write((transaction) => restoreDeletion(transaction, { entity: 'photo', entityId: photoIds[0] }));

  expect(await getLastVisitDate(store)).toBe(visit.date);
  expect(await store.read((db) => listVisitPhotos(db, [visit.id]))).toMatchObject([{ id: photoIds[0] }]);
});
