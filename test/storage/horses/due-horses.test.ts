import fc from 'fast-check';
import { addDays, getDayRange } from '@/domain/dates';
import { countDueHorses, getDueLists, listDueHorses, listHorsesFallingDue } from '@/storage/horses/due-horses';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { dateArbitrary, PROPERTY_OPTIONS } from '../../domain/date-arbitraries';
import { buildClient, buildVisit } from '../../support/factories';
import { openTestStore, saveAllRecords, type RecordInputs } from '../../support/store';
import { buildYards } from '../../support/yards';

/** A Tuesday. */
const DAY = { today: '2027-01-12', timeZone: 'Europe/London' };

const listNames = (horses: { name: string }[]) => horses.map(({ name }) => name);

async function readHorses(records: RecordInputs, day = DAY) {
  return (await openTestStore(records)).read((db) => listDueHorses(db, day));
}

test('a visit that keeps the due date does not move it', async () => {
  const records = buildYards({ horses: [{ dueDate: '2027-01-20' }] });
  records.visit.push(buildVisit(records.horse[0]!.id, { date: '2027-01-10', keepsDueDate: true }));

  expect(await readHorses(records)).toMatchObject([{ lastVisitDate: '2026-12-09', nextDueDate: '2027-01-20' }]);
});

test('deleting the last visit falls back to the one before', async () => {
  const records = buildYards({ horses: [{ dueDate: '2027-01-20' }] });
  const lastVisit = buildVisit(records.horse[0]!.id, { date: '2027-01-10' });
  const store = await openTestStore({ ...records, visit: [...records.visit, lastVisit] });

  await store.write((transaction) => deleteRecords(transaction, 'visit', [lastVisit.id]));

  expect(await store.read((db) => listDueHorses(db, DAY))).toMatchObject([{ lastVisitDate: '2026-12-09' }]);
});

test("a booking's date is taken in the account's time zone", async () => {
  const records = buildYards({ horses: [{}], bookings: [{ start: '2027-01-14T20:00:00.000Z' }] });

  expect(await readHorses(records, { ...DAY, timeZone: 'Pacific/Auckland' })).toMatchObject([
    { nextBookingDate: '2027-01-15' },
  ]);
});

test.each(['cancelled', 'noShow'] as const)('a %s appointment is not a booking', async (status) => {
  const records = buildYards({ horses: [{}], bookings: [{ start: '2027-01-14T09:00:00.000Z', status }] });

  expect(await readHorses(records)).toMatchObject([{ nextBookingDate: null }]);
});

test("a horse that moves loses its former client's bookings", async () => {
  const records = buildYards({ horses: [{}], bookings: [{ start: '2027-01-14T09:00:00.000Z' }] });
  const buyer = buildClient();
  const store = await openTestStore({ ...records, client: [...records.client, buyer] });

  await store.write((transaction) =>
    updateRecords(transaction, 'horse', [{ id: records.horse[0]!.id, clientId: buyer.id }]),
  );

  expect(await store.read((db) => listDueHorses(db, DAY))).toMatchObject([{ nextBookingDate: null }]);
});

describe('the unlogged horse of a partly logged appointment', () => {
  const records = buildYards({
    horses: [{ name: 'Ace' }, { name: 'Pip', dueDate: '2027-01-12' }],
    bookings: [{ start: '2027-01-12T09:00:00.000Z', loggedCount: 1 }],
  });

  test('stays booked that day', async () => {
    expect((await readHorses(records))[1]).toMatchObject({ name: 'Pip', nextBookingDate: '2027-01-12' });
  });

  test('is overdue the next day', async () => {
    expect((await readHorses(records, { ...DAY, today: '2027-01-13' }))[1]).toMatchObject({ status: 'overdue' });
  });
});

describe('a practice with horses in every state', () => {
  const records = buildYards(
    {
      horses: [
        { name: 'Mouse', dueDate: '2027-01-11' },
        { name: 'Captain', dueDate: '2026-12-19' },
        { name: 'Today', dueDate: '2027-01-12' },
        { name: 'Sunday', dueDate: '2027-01-17' },
        { name: 'Tuesday', dueDate: '2027-01-19' },
        { name: 'Later', dueDate: '2027-01-20' },
        { name: 'Pepper' },
        { name: 'Sold', dueDate: '2026-06-01', archived: true },
        { name: 'Retired', archived: true },
      ],
    },
    {
      horses: [
        { name: 'Booked late', dueDate: '2027-01-09' },
        { name: 'Booked', dueDate: '2027-01-16' },
      ],
      bookings: [{ start: '2027-01-15T09:00:00.000Z' }],
    },
  );

  test('is grouped and ordered as Overdue shows it', async () => {
    const lists = await (await openTestStore(records)).read((db) => getDueLists(db, DAY));

    expect(listNames(lists.overdue)).toEqual(['Captain', 'Booked late', 'Mouse']);
    expect(listNames(lists.comingUp)).toEqual(['Today', 'Booked', 'Sunday', 'Tuesday']);
    expect(listNames(lists.neverVisited)).toEqual(['Pepper']);
  });

  test('lists only unbooked horses as falling due', async () => {
    const range = { firstDate: '2027-01-12', lastDate: '2027-01-17' };

    expect(listNames(await (await openTestStore(records)).read((db) => listHorsesFallingDue(db, DAY, range)))).toEqual([
      'Today',
      'Sunday',
    ]);
  });

  test('has counts equal to those lists', async () => {
    expect(await (await openTestStore(records)).read((db) => countDueHorses(db, DAY))).toEqual({
      overdueCount: 3,
      dueThisWeekCount: 2,
    });
  });
});

test('the SQL due date agrees with the domain rule', async () => {
  const store = await openTestStore();
  const property = fc.asyncProperty(dateArbitrary, fc.integer({ min: 1, max: 20 }), async (date, intervalWeeks) => {
    const records = buildYards({ horses: [{ intervalWeeks }] });
    const horseId = records.horse[0]!.id;
    await saveAllRecords(store, { ...records, visit: [buildVisit(horseId, { date })] });
    const horses = await store.read((db) =>
      listHorsesFallingDue(db, DAY, getDayRange(addDays(date, intervalWeeks * 7))),
    );
    expect(horses.map(({ id }) => id)).toContain(horseId);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});
