import { NO_WORK } from '@/domain/visits/visit-work';
import { listDueHorses } from '@/storage/horses/due-horses';
import { listHorseShoes, saveHorseShoes } from '@/storage/horses/shoe-configs';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { deleteVisit, restoreVisit } from '@/storage/visits/visit-deletion';
import { addDraftPhotos, findDraftValues, getVisitDraftKey, saveDraftValues } from '@/storage/visits/visit-drafts';
import { findVisitFormContext } from '@/storage/visits/visit-form-context';
import { saveVisit } from '@/storage/visits/visit-log';
import { listVisitsOnDate } from '@/storage/visits/visits';
import {
  buildAppointment,
  buildClient,
  buildHorse,
  buildPhoto,
  buildShoeConfig,
  buildVisit,
} from '../../support/factories';
import { buildShoeSet, buildWork } from '../../support/shoe-factories';
import { openTestStore } from '../../support/store';

const DAY = { today: '2027-01-11', timeZone: 'Europe/London' };
const client = buildClient();
const horse = buildHorse(client.id);
const otherHorse = buildHorse(client.id, { name: 'Otto' });
const appointment = buildAppointment(client.id, [horse.id, otherHorse.id], { start: '2027-01-11T09:00:00.000Z' });
const draftKey = getVisitDraftKey(horse.id, null);

const openStore = (records = {}) =>
  openTestStore({
    client: [client],
    horse: [horse, otherHorse],
    shoeConfig: buildShoeSet().map((shoe) => buildShoeConfig(horse.id, shoe)),
    ...records,
  });

async function prepareInput(store, changes = {}, targetOverrides = {}) {
  const target = { horseId: horse.id, appointmentId: null, editedVisitId: null, ...targetOverrides };
  const { initialValues } = await store.read((db) => findVisitFormContext(db, target, DAY));
  return { ...target, initialValues, values: { ...initialValues, ...changes } };
}

const saveInput = (store, input) => store.write((transaction) => saveVisit(transaction, input));
const logVisit = async (store, changes?, target?) => saveInput(store, await prepareInput(store, changes, target));
const readRecord = (store, entity, id) => store.read((db) => findRecord(db, entity, id));
const readStatus = async (store) => (await readRecord(store, 'appointment', appointment.id)).status;
const listTodaysVisits = (store) => store.read((db) => listVisitsOnDate(db, horse.id, DAY.today));
const readUsualSize = async (store) => (await store.read((db) => listHorseShoes(db, horse.id)))[0].size;
const readDueDate = async (store) =>
  (await store.read((db) => listDueHorses(db, DAY, { horseIds: [horse.id] })))[0].nextDueDate;

describe('due date', () => {
  test('is the interval after the visit', async () => {
    const store = await openStore();
    const { nextDueDate } = await logVisit(store, { date: '2026-03-01' });
    expect([nextDueDate, await readDueDate(store)]).toEqual(['2026-04-12', '2026-04-12']);
  });

  test('does not move for a lost shoe', async () => {
    const store = await openStore({ visit: [buildVisit(horse.id, { date: '2026-12-20' })] });
    await logVisit(store, { keepsDueDate: true });
    expect(await readDueDate(store)).toBe('2027-01-31');
  });

  test('follows an edit that backdates the last visit behind another', async () => {
    const visits = [buildVisit(horse.id, { date: '2026-12-01' }), buildVisit(horse.id, { date: '2027-01-10' })];
    const store = await openStore({ visit: visits });
    const { nextDueDate } = await logVisit(store, { date: '2026-11-01' }, { editedVisitId: visits[1].id });
    expect([nextDueDate, await readDueDate(store)]).toEqual(['2027-01-12', '2027-01-12']);
  });

  test('returns to the earlier visit after a deletion', async () => {
    const store = await openStore({ visit: [buildVisit(horse.id, { date: '2026-12-01' })] });
    const { visitId } = await logVisit(store);
    await store.write((transaction) => deleteVisit(transaction, visitId));
    expect(await readDueDate(store)).toBe('2027-01-12');
  });
});

describe('saveVisit', () => {
  test('makes one visit when the same input is saved twice', async () => {
    const store = await openStore();
    const input = await prepareInput(store, { notes: 'Full set ' });
    await Promise.all([saveInput(store, input), saveInput(store, input)]);
    expect(await listTodaysVisits(store)).toHaveLength(1);
  });

  test('keeps a different visit of the same date', async () => {
    const store = await openStore();
    await logVisit(store);
    await logVisit(store, { notes: 'Pulled it straight off again', keepsDueDate: true });
    expect(await listTodaysVisits(store)).toHaveLength(2);
  });

  test('keeps the notes of a last-shod visit of the same date', async () => {
    const fields = { date: DAY.today, origin: 'lastShod', workPerHoof: NO_WORK, notes: 'Shod by the last farrier' };
    const lastShodVisit = buildVisit(horse.id, fields);
    const store = await openStore({ visit: [lastShodVisit] });
    await logVisit(store);
    expect(await readRecord(store, 'visit', lastShodVisit.id)).toMatchObject({ notes: 'Shod by the last farrier' });
  });

  test('completes the visit that a photo assignment made that day', async () => {
    const photoVisit = buildVisit(horse.id, {
      date: DAY.today,
      origin: 'photos',
      workPerHoof: NO_WORK,
      keepsDueDate: true,
    });
    const store = await openStore({ visit: [photoVisit], appointment: [appointment] });
    await logVisit(store);
    expect(await listTodaysVisits(store)).toMatchObject([
      { id: photoVisit.id, origin: 'logged', keepsDueDate: false, appointmentId: appointment.id },
    ]);
  });

  test("assigns the draft's photos and deletes the draft", async () => {
    const photo = buildPhoto({ section: 'LF' });
    const store = await openStore({ photo: [photo] });
    const input = await prepareInput(store);
    await store.write(async (transaction) => {
      await saveDraftValues(transaction, draftKey, input.values);
      await addDraftPhotos(transaction, draftKey, [photo.id]);
    });
    const { visitId } = await saveInput(store, input);
    expect(await readRecord(store, 'photo', photo.id)).toMatchObject({ horseId: horse.id, visitId, section: 'LF' });
    expect(await store.read((db) => findDraftValues(db, draftKey))).toBeNull();
  });

  test('keeps a change that another device made to a field that the edit left alone', async () => {
    const visit = buildVisit(horse.id);
    const store = await openStore({ visit: [visit] });
    const input = await prepareInput(store, { notes: 'Sound' }, { editedVisitId: visit.id });
    await store.write((transaction) => updateRecords(transaction, 'visit', [{ id: visit.id, chargeNote: 'Paid' }]));
    await saveInput(store, input);
    expect(await readRecord(store, 'visit', visit.id)).toMatchObject({ notes: 'Sound', chargeNote: 'Paid' });
  });

  test('restores a horse that was deleted while the form was open', async () => {
    const store = await openStore();
    const input = await prepareInput(store);
    await store.write((transaction) => deleteRecords(transaction, 'horse', [horse.id]));
    await saveInput(store, input);
    expect(await readDueDate(store)).toBe('2027-02-22');
  });

  test('leaves a last-shod visit as one when only its date is corrected', async () => {
    const visit = buildVisit(horse.id, { origin: 'lastShod', workPerHoof: NO_WORK });
    const store = await openStore({ visit: [visit] });
    await logVisit(store, { date: '2026-11-24' }, { editedVisitId: visit.id });
    expect(await readRecord(store, 'visit', visit.id)).toMatchObject({ date: '2026-11-24', origin: 'lastShod' });
  });
});

describe('shoe configuration', () => {
  const shoesUsed = buildShoeSet({ size: '3' });

  test('takes the shoes of the newest visit', async () => {
    const store = await openStore();
    await logVisit(store, { shoesUsed });
    expect(await readUsualSize(store)).toBe('3');
  });

  test('stays when the farrier declines', async () => {
    const store = await openStore();
    await logVisit(store, { shoesUsed, updatesUsualShoes: false });
    expect(await readUsualSize(store)).toBe('2');
  });

  test('stays when an old visit is edited', async () => {
    const visit = buildVisit(horse.id, { shoesUsed, workPerHoof: buildWork('reset') });
    const store = await openStore({ visit: [visit] });
    await logVisit(store, { notes: 'Sound' }, { editedVisitId: visit.id });
    expect(await readUsualSize(store)).toBe('2');
  });

  test("does not rewrite a visit's shoes when it changes later", async () => {
    const store = await openStore();
    const { visitId } = await logVisit(store);
    await store.write((transaction) => saveHorseShoes(transaction, horse.id, shoesUsed));
    expect((await readRecord(store, 'visit', visitId)).shoesUsed).toEqual(buildShoeSet());
  });
});

describe('appointment status', () => {
  test('is done after the first visit, even one logged from the horse', async () => {
    const store = await openStore({ appointment: [appointment] });
    const { stop, visitId } = await logVisit(store);
    expect(stop.appointment.status).toBe('done');
    expect(stop.horses.map((stopHorse) => stopHorse.visitId)).toEqual([visitId, null]);
  });

  test('stays booked when the visit is of another date', async () => {
    const store = await openStore({ appointment: [appointment] });
    await logVisit(store, { date: '2027-01-04' });
    expect(await readStatus(store)).toBe('booked');
  });

  test('stays cancelled when a visit is logged from the horse', async () => {
    const store = await openStore({ appointment: [{ ...appointment, status: 'cancelled' }] });
    await logVisit(store);
    expect(await readStatus(store)).toBe('cancelled');
  });

  test('returns to booked when its only visit is deleted', async () => {
    const store = await openStore({ appointment: [appointment] });
    const { visitId } = await logVisit(store);
    await store.write((transaction) => deleteVisit(transaction, visitId));
    expect(await readStatus(store)).toBe('booked');
  });

  test('stays done while another visit remains', async () => {
    const store = await openStore({ appointment: [appointment] });
    const { visitId } = await logVisit(store);
    await logVisit(store, {}, { horseId: otherHorse.id });
    await store.write((transaction) => deleteVisit(transaction, visitId));
    expect(await readStatus(store)).toBe('done');
  });

  test('is done again when the visit is restored', async () => {
    const store = await openStore({ appointment: [appointment] });
    const { visitId } = await logVisit(store);
    await store.write((transaction) => deleteVisit(transaction, visitId));
    await store.write((transaction) => restoreVisit(transaction, visitId));
    expect(await readStatus(store)).toBe('done');
  });
});
