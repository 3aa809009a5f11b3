import { listDueHorses } from '@/storage/horses/due-horses';
import { assignPhotos, getHorseSuggestions, undoAssignment, type Assignment } from '@/storage/photos/photo-assignment';
import { createPhoto, listTrayPhotos } from '@/storage/photos/photos';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import type { Store } from '@/storage/store';
import { listVisitSummaries } from '@/storage/visits/visits';
import { buildAppointment, buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { openTestStore, type RecordInputs } from '../../support/store';

const DAY = { today: '2027-01-11', timeZone: 'Europe/London' };

const client = buildClient();
const [bramble, otto, tilly, pip] = ['Bramble', 'Otto', 'Tilly', 'Pip'].map((name) => buildHorse(client.id, { name }));
const photo = buildPhoto({ section: 'RF' });

function openPractice(records: RecordInputs = {}) {
  return openTestStore({ client: [client], horse: [bramble, otto, tilly, pip], photo: [photo], ...records });
}

function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    photoIds: [photo.id],
    horseId: bramble.id,
    visit: { kind: 'new', date: DAY.today },
    keepsDueDate: false,
    section: { hoof: 'LF', view: 'sole', keepsOwnHoof: false },
    ...overrides,
  };
}

const writeAssignment = (store: Store, overrides?: Partial<Assignment>) =>
  store.write((transaction) => assignPhotos(transaction, buildAssignment(overrides)));
const findPhoto = (store: Store) => store.read((db) => findRecord(db, 'photo', photo.id));
const listVisits = (store: Store, horseId: string) => store.read((db) => listVisitSummaries(db, horseId));

async function getDueDate(store: Store, horseId: string) {
  const [horse] = await store.read((db) => listDueHorses(db, DAY, { horseIds: [horseId] }));
  return horse.nextDueDate;
}

async function listSuggestedNames(store: Store, time: string) {
  const { suggestedHorses } = await store.read((db) => getHorseSuggestions(db, DAY, `2027-01-11T${time}:00.000Z`));
  return suggestedHorses.map(({ name }) => name);
}

describe('assignPhotos', () => {
  test('moves the photo out of the tray onto a new visit, which sets the due date', async () => {
    const store = await openPractice();

    const { createdVisitId } = await writeAssignment(store);

    expect(await findPhoto(store)).toMatchObject({
      horseId: bramble.id,
      visitId: createdVisitId,
      section: 'LF',
      hoofView: 'sole',
    });
    expect(await store.read(listTrayPhotos)).toEqual([]);
    expect(await getDueDate(store, bramble.id)).toBe('2027-02-22');
  });

  test('keeps the due date for a photos-only visit', async () => {
    const store = await openPractice({ visit: [buildVisit(bramble.id, { date: '2026-12-01' })] });

    await writeAssignment(store, { keepsDueDate: true });

    expect(await getDueDate(store, bramble.id)).toBe('2027-01-12');
  });

  test('leaves no visit behind when the transaction fails', async () => {
    const store = await openPractice();

    const write = store.write(async (transaction) => {
      await assignPhotos(transaction, buildAssignment());
      throw new Error('disk is full');
    });

    await expect(write).rejects.toThrow('disk is full');
    expect(await listVisits(store, bramble.id)).toEqual([]);
    expect(await store.read(listTrayPhotos)).toHaveLength(1);
  });

  test('does not bring back a photo that was deleted meanwhile', async () => {
    const store = await openPractice();
    await store.write((transaction) => deleteRecords(transaction, 'photo', [photo.id]));

    await writeAssignment(store);

    expect(await findPhoto(store)).toBeNull();
    expect(await listVisits(store, bramble.id)).toEqual([]);
  });

  test("moving a visit's last photo to another horse removes the visit that was made for it", async () => {
    const store = await openPractice();
    await writeAssignment(store);

    await writeAssignment(store, { horseId: otto.id });

    expect(await getDueDate(store, bramble.id)).toBeNull();
  });

  test.each([{ origin: 'logged' as const }, { notes: 'Toe crack' }])(
    'an emptied visit with %j is kept',
    async (change) => {
      const store = await openPractice();
      const { createdVisitId } = await writeAssignment(store);
      await store.write((transaction) => updateRecords(transaction, 'visit', [{ id: createdVisitId!, ...change }]));

      await writeAssignment(store, { horseId: otto.id });

      expect(await listVisits(store, bramble.id)).toHaveLength(1);
    },
  );
});

describe('undoAssignment', () => {
  test('returns the photo to the tray with its own hoof and removes the new visit', async () => {
    const store = await openPractice();
    const result = await writeAssignment(store);

    await store.write((transaction) => undoAssignment(transaction, result));

    expect(await store.read(listTrayPhotos)).toMatchObject([{ visitId: null, section: 'RF', hoofView: null }]);
    expect(await listVisits(store, bramble.id)).toEqual([]);
  });

  test('restores the visit that a reassignment emptied', async () => {
    const store = await openPractice();
    await writeAssignment(store);
    const result = await writeAssignment(store, { horseId: otto.id });

    await store.write((transaction) => undoAssignment(transaction, result));

    expect([await getDueDate(store, bramble.id), await getDueDate(store, otto.id)]).toEqual(['2027-02-22', null]);
  });
});

describe('getHorseSuggestions', () => {
  const nineOClock = buildAppointment(client.id, [pip.id], { start: '2027-01-11T09:00:00.000Z' });
  const tenThirty = buildAppointment(client.id, [tilly.id], { start: '2027-01-11T10:30:00.000Z' });
  const visit = [buildVisit(otto.id, { date: '2027-01-08' }), buildVisit(bramble.id, { date: '2027-01-05' })];

  test.each([
    ['09:30', 'during an appointment', 'Pip'],
    ['10:10', 'while an appointment overruns', 'Pip'],
    ['10:20', 'on arriving early', 'Tilly'],
    ['15:00', 'at no appointment', 'Otto'],
  ])('a photo taken at %s, %s, suggests %s first', async (time, _situation, expectedName) => {
    const store = await openPractice({ appointment: [nineOClock, tenThirty], visit });

    expect((await listSuggestedNames(store, time))[0]).toBe(expectedName);
  });

  test("recently visited horses follow the appointment's", async () => {
    const store = await openPractice({ appointment: [nineOClock], visit });

    expect(await listSuggestedNames(store, '09:30')).toEqual(['Pip', 'Otto', 'Bramble']);
  });

  test('a cancelled appointment is ignored', async () => {
    const store = await openPractice({ appointment: [{ ...nineOClock, status: 'cancelled' }], visit });

    expect((await listSuggestedNames(store, '09:30'))[0]).toBe('Otto');
  });

  test('the horse that was last given photos leads the recent horses', async () => {
    const store = await openPractice({ visit });
    await writeAssignment(store, { horseId: tilly.id, keepsDueDate: true });

    expect(await listSuggestedNames(store, '15:00')).toEqual(['Tilly', 'Otto', 'Bramble']);
  });
});

test('a photo taken for a visit that was deleted meanwhile goes to the tray', async () => {
  const visit = buildVisit(bramble.id);
  const store = await openPractice({ visit: [visit], photo: [] });
  await store.write((transaction) => deleteRecords(transaction, 'visit', [visit.id]));

  const newPhoto = { id: photo.id, takenAt: photo.takenAt, rawSize: { width: 4032, height: 3024 } };
  await store.write((transaction) => createPhoto(transaction, newPhoto, { visitId: visit.id }));

  expect(await store.read(listTrayPhotos)).toMatchObject([{ id: photo.id, width: 2048, height: 1536 }]);
});
