import { getDayRange } from '@/domain/dates';
import { findNextBookedStop, findStop, listStops } from '@/storage/appointments/stops';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { openTestStore } from '../../support/store';
import { buildYards } from '../../support/yards';

const START = '2027-01-12T09:00:00.000Z';

async function openYard(loggedCount = 0) {
  const records = buildYards({
    notes: '{"gate": "code"}\n\\ é',
    horses: [{ name: 'Pip' }, { name: 'Ace' }],
    bookings: [{ start: START, loggedCount }],
  });
  const store = await openTestStore(records);
  const readStop = () => store.read((db) => findStop(db, records.appointment[0]!.id));
  return { records, store, readStop, firstHorseId: records.horse[0]!.id };
}

test('a stop holds the stored appointment and client unchanged', async () => {
  const { records, store, readStop } = await openYard();

  const stop = await readStop();

  expect(stop?.appointment).toEqual(
    await store.read((db) => findRecord(db, 'appointment', records.appointment[0]!.id)),
  );
  expect(stop?.client).toEqual(await store.read((db) => findRecord(db, 'client', records.client[0]!.id)));
});

test('horses are in booking order, each with its visit', async () => {
  const { records, readStop } = await openYard(1);

  expect((await readStop())?.horses).toMatchObject([
    { name: 'Pip', visitId: records.visit[0]!.id },
    { name: 'Ace', visitId: null },
  ]);
});

test.each([
  [0, ['Ace']],
  [1, ['Pip', 'Ace']],
])('archiving the first horse with %i logged leaves %j', async (loggedCount, expectedNames) => {
  const { store, readStop, firstHorseId } = await openYard(loggedCount);

  await store.write((transaction) => updateRecords(transaction, 'horse', [{ id: firstHorseId, archived: true }]));

  expect((await readStop())?.horses.map(({ name }) => name)).toEqual(expectedNames);
});

test('a deleted horse drops out', async () => {
  const { store, readStop, firstHorseId } = await openYard(1);

  await store.write((transaction) => deleteRecords(transaction, 'horse', [firstHorseId]));

  expect((await readStop())?.horses).toMatchObject([{ name: 'Ace' }]);
});

test("a day's stops are those that start on that local date, in order", async () => {
  const starts = [
    '2027-06-10T22:59:00.000Z',
    '2027-06-09T22:59:00.000Z',
    '2027-06-09T23:00:00.000Z',
    '2027-06-10T23:00:00.000Z',
  ];
  const store = await openTestStore(buildYards({ bookings: starts.map((start) => ({ start })) }));

  const stops = await store.read((db) => listStops(db, getDayRange('2027-06-10'), 'Europe/London'));

  expect(stops.map(({ appointment }) => appointment.start)).toEqual([
    '2027-06-09T23:00:00.000Z',
    '2027-06-10T22:59:00.000Z',
  ]);
});

test('the next booked stop skips a cancelled one', async () => {
  const store = await openTestStore(
    buildYards({ bookings: [{ start: START, status: 'cancelled' }, { start: '2027-02-01T09:00:00.000Z' }] }),
  );

  expect((await store.read((db) => findNextBookedStop(db, START)))?.appointment.start).toBe('2027-02-01T09:00:00.000Z');
});
