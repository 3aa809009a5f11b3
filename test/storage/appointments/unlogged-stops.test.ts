import fc from 'fast-check';
import { listUnloggedStops } from '@/storage/appointments/unlogged-stops';
import { upsertRows } from '@/storage/bulk-insert';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { unloggedHorses } from '@/storage/schema/planning';
import { appointments, visits } from '@/storage/schema/records';
import type { Store, Transaction } from '@/storage/store';
import { buildAppointment, buildVisit } from '../../support/factories';
import { openTestStore } from '../../support/store';
import { buildYards, type YardBooking } from '../../support/yards';

const CUTOFF = '2027-01-12T00:00:00.000Z';
const PAST_START = '2027-01-11T09:00:00.000Z';

async function openYard(...bookings: Partial<YardBooking>[]) {
  const records = buildYards({
    horses: [{}, {}],
    bookings: bookings.map((booking) => ({ start: PAST_START, ...booking })),
  });
  return { records, store: await openTestStore(records) };
}

async function countUnloggedStops(store: Store): Promise<number> {
  return (await store.read((db) => listUnloggedStops(db, CUTOFF, 3))).totalCount;
}

test.each<[string, Partial<YardBooking>, number]>([
  ['still booked', {}, 1],
  ['partly logged', { loggedCount: 1 }, 1],
  ['fully logged', { loggedCount: 2 }, 0],
  ['cancelled', { status: 'cancelled' }, 0],
  ['a no-show', { status: 'noShow' }, 0],
  ['not past', { start: CUTOFF }, 0],
])('an appointment that is %s', async (_, booking, expectedCount) => {
  expect(await countUnloggedStops((await openYard(booking)).store)).toBe(expectedCount);
});

test('deleting a visit brings its appointment back', async () => {
  const { records, store } = await openYard({ loggedCount: 2 });

  await store.write((transaction) => deleteRecords(transaction, 'visit', [records.visit[0]!.id]));

  expect(await countUnloggedStops(store)).toBe(1);
});

test('archiving the only unlogged horse clears its appointment', async () => {
  const { records, store } = await openYard({ loggedCount: 1 });

  await store.write((transaction) =>
    updateRecords(transaction, 'horse', [{ id: records.horse[1]!.id, archived: true }]),
  );

  expect(await countUnloggedStops(store)).toBe(0);
});

test('the limit keeps the newest and the total counts all', async () => {
  const { store } = await openYard(...['05', '07', '06'].map((day) => ({ start: `2027-01-${day}T09:00:00.000Z` })));

  const { stops, totalCount } = await store.read((db) => listUnloggedStops(db, CUTOFF, 2));

  expect(stops.map(({ appointment }) => appointment.start.slice(0, 10))).toEqual(['2027-01-07', '2027-01-06']);
  expect(totalCount).toBe(3);
});

test('an empty result still depends on the visits table', async () => {
  const { store } = await openYard({ loggedCount: 2 });

  expect((await store.readTracked((db) => listUnloggedStops(db, CUTOFF, 3))).tableNames).toContain('visits');
});

test('the triggers keep the table exact under any order of upserts and purges', async () => {
  const metadata = { updatedAt: CUTOFF, versionId: 'version', reminderStatus: 'none' };
  const id = fc.constantFrom('a', 'b', 'c');
  const status = fc.constantFrom('booked', 'done', 'cancelled');
  const writeArbitrary = fc.oneof(
    fc
      .record({ id, horseIds: fc.array(id, { maxLength: 3 }), status, deleted: fc.boolean() })
      .map(
        (fields) => (transaction: Transaction) =>
          upsertRows(transaction, appointments, [{ ...buildAppointment('client', []), ...metadata, ...fields }]),
      ),
    fc
      .record({ id, horseId: id, appointmentId: fc.option(id), deleted: fc.boolean() })
      .map(
        (fields) => (transaction: Transaction) =>
          upsertRows(transaction, visits, [{ ...buildVisit('horse'), ...metadata, ...fields }]),
      ),
    fc.tuple(fc.constantFrom('appointments', 'visits'), id).map(
      ([tableName, rowId]) =>
        (transaction: Transaction) =>
          transaction.execute(`delete from ${tableName} where id = ?`, [rowId]),
    ),
  );
  const store = await openTestStore();

  const property = fc.asyncProperty(writeArbitrary, (write) =>
    store.write(async (transaction) => {
      await write(transaction);
      const rows = await transaction.db
        .select()
        .from(unloggedHorses)
        .orderBy(unloggedHorses.appointmentId, unloggedHorses.horseId)
        .values();
      expect(rows).toEqual(
        await transaction.execute('select distinct * from expectedUnloggedHorses order by 1, 2', []),
      );
    }),
  );
  // The runs share one store, so they form one long random history.
  await fc.assert(property, { seed: 20270301, numRuns: 1500, endOnFailure: true });
});
