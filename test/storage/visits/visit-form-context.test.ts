import { NO_WORK } from '@/domain/visits/visit-work';
import { listTrayPhotos } from '@/storage/photos/photos';
import { updateRecords } from '@/storage/records/write';
import { addDraftPhotos, attachTrayPhotos, deleteDraft, listDraftPhotos } from '@/storage/visits/visit-drafts';
import { findVisitFormContext, findVisitTarget } from '@/storage/visits/visit-form-context';
import { buildAppointment, buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { buildWork } from '../../support/shoe-factories';
import { openTestStore } from '../../support/store';

const DAY = { today: '2027-01-11', timeZone: 'Europe/London' };
const client = buildClient();
const horse = buildHorse(client.id);
const otherHorse = buildHorse(client.id, { name: 'Otto' });
const openStore = (records) => openTestStore({ client: [client], horse: [horse, otherHorse], ...records });

describe('findVisitTarget', () => {
  const appointment = buildAppointment(client.id, [horse.id, otherHorse.id]);
  const visit = buildVisit(horse.id, { appointmentId: appointment.id });

  test("opens on an appointment's first unlogged horse", async () => {
    const store = await openStore({ appointment: [appointment], visit: [visit] });
    const target = await store.read((db) => findVisitTarget(db, { appointmentId: appointment.id }));
    expect(target).toEqual({ horseId: otherHorse.id, appointmentId: appointment.id, editedVisitId: null });
  });

  test('edits the visit of a horse that is already logged at the appointment', async () => {
    const store = await openStore({ appointment: [appointment], visit: [visit] });
    const target = await store.read((db) => findVisitTarget(db, { appointmentId: appointment.id, horseId: horse.id }));
    expect(target.editedVisitId).toBe(visit.id);
  });
});

describe('findVisitFormContext', () => {
  async function readInitialValues(records, appointmentId = null) {
    const store = await openStore(records);
    const target = { horseId: horse.id, appointmentId, editedVisitId: null };
    return (await store.read((db) => findVisitFormContext(db, target, DAY))).initialValues;
  }

  test('repeats the last routine visit, skipping a lost shoe and a photo visit', async () => {
    const visit = [
      buildVisit(horse.id, { date: '2026-12-01', workPerHoof: buildWork('reset') }),
      buildVisit(horse.id, { date: '2026-12-10', workPerHoof: { ...NO_WORK, LF: 'newShoe' }, keepsDueDate: true }),
      buildVisit(horse.id, { date: '2026-12-20', workPerHoof: NO_WORK, origin: 'photos' }),
    ];
    expect((await readInitialValues({ visit })).workPerHoof).toEqual(buildWork('reset'));
  });

  test.each([
    ['the local date of a past appointment', '2026-06-30T23:30:00.000Z', '2026-07-01'],
    ['today for a future appointment', '2027-01-14T09:00:00.000Z', '2027-01-11'],
  ])('uses %s', async (_name, start, expectedDate) => {
    const appointment = buildAppointment(client.id, [horse.id], { start });
    expect((await readInitialValues({ appointment: [appointment] }, appointment.id)).date).toBe(expectedDate);
  });
});

describe('draft photos', () => {
  const draftKey = 'draft';
  const photo = buildPhoto({ section: 'sole' });

  test('stay in the tray when the draft is discarded', async () => {
    const store = await openStore({ photo: [photo] });
    await store.write((transaction) => addDraftPhotos(transaction, draftKey, [photo.id]));
    await store.write((transaction) => deleteDraft(transaction, draftKey));
    expect(await store.read((db) => listDraftPhotos(db, draftKey))).toEqual([]);
    expect(await store.read(listTrayPhotos)).toMatchObject([{ id: photo.id }]);
  });

  test('leave the draft once they are assigned elsewhere', async () => {
    const visit = buildVisit(otherHorse.id);
    const store = await openStore({ photo: [photo], visit: [visit] });
    await store.write(async (transaction) => {
      await addDraftPhotos(transaction, draftKey, [photo.id]);
      await updateRecords(transaction, 'photo', [{ id: photo.id, horseId: otherHorse.id, visitId: visit.id }]);
    });
    expect(await store.read((db) => listDraftPhotos(db, draftKey))).toEqual([]);
  });

  test('keep their view when attached to a hoof', async () => {
    const store = await openStore({ photo: [photo] });
    await store.write((transaction) =>
      attachTrayPhotos(transaction, { draftKey, photoIds: [photo.id], section: 'RH' }),
    );
    expect(await store.read((db) => listDraftPhotos(db, draftKey))).toMatchObject([
      { section: 'RH', hoofView: 'sole' },
    ]);
  });
});
