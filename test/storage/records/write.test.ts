import { listNextBatch } from '@/storage/queue/read-queue';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, restoreRecords, updateRecords } from '@/storage/records/write';
import { buildAppointment, buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { openTestStore, saveAllRecords } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);
const visit = buildVisit(horse.id);
const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });
const appointment = buildAppointment(client.id, [horse.id]);

let store;

const listOps = () => store.read((db) => listNextBatch(db, 0));
const isLive = async (entity, { id }) => (await store.read((db) => findRecord(db, entity, id))) !== null;
const updateRecord = (entity, change) => store.write((transaction) => updateRecords(transaction, entity, [change]));
const deleteRecord = (entity, { id }) => store.write((transaction) => deleteRecords(transaction, entity, [id]));
const restoreRecord = (entity, { id }) => store.write((transaction) => restoreRecords(transaction, entity, [id]));

beforeEach(async () => {
  store = await openTestStore({
    client: [client],
    horse: [horse],
    appointment: [appointment],
    visit: [visit],
    photo: [photo],
  });
});

test('an edit queues the whole record, based on the version that it replaces', async () => {
  const [creation] = await listOps();

  await updateRecord('client', { id: client.id, town: 'Upton' });

  expect((await listOps()).at(-1)).toMatchObject({
    baseVersionId: creation.id,
    payload: { name: 'Hannah Price', town: 'Upton' },
  });
});

test('an edit in the same millisecond is still later than the version that it replaces', async () => {
  await updateRecord('client', { id: client.id, town: 'Upton' });

  expect((await listOps()).at(-1).payload.updatedAt).toBe('2027-01-11T09:00:00.001Z');
});

test('a payload has no server fields', async () => {
  const { payload } = (await listOps()).find((op) => op.entity === 'appointment');

  expect(payload).not.toHaveProperty('reminderStatus');
});

test('an edit that changes nothing queues no op', async () => {
  await updateRecord('client', { id: client.id, town: 'Malvern' });

  expect(await listOps()).toHaveLength(5);
});

test('updating a record that is not stored fails', async () => {
  await expect(updateRecord('client', { id: 'unknown', town: 'Upton' })).rejects.toThrow('has no value for field name');
});

test('deleting a client takes its appointments, horses, visits and photos with one op', async () => {
  await deleteRecord('client', client);

  expect([await isLive('appointment', appointment), await isLive('photo', photo)]).toEqual([false, false]);
  expect((await listOps()).slice(5)).toMatchObject([{ entity: 'client', op: 'delete' }]);
});

test('restoring a client leaves out a visit that was deleted separately', async () => {
  await deleteRecord('visit', visit);
  await deleteRecord('client', client);

  await restoreRecord('client', client);

  expect([await isLive('horse', horse), await isLive('visit', visit)]).toEqual([true, false]);
});

test('restoring a visit restores its deleted ancestors first', async () => {
  await deleteRecord('visit', visit);
  await deleteRecord('client', client);

  await restoreRecord('visit', visit);

  expect((await listOps()).slice(7).map((op) => op.entity)).toEqual(['client', 'horse', 'visit']);
});

test('saving a visit for a horse that was deleted meanwhile restores the horse', async () => {
  await deleteRecord('horse', horse);

  await saveAllRecords(store, { visit: [buildVisit(horse.id)] });

  expect(await isLive('horse', horse)).toBe(true);
});

test('a batch is cut by its size in bytes', async () => {
  await saveAllRecords(store, { client: Array.from({ length: 40 }, () => buildClient({ notes: 'é'.repeat(10_000) })) });

  expect(await listOps()).toHaveLength(5 + 12);
});
