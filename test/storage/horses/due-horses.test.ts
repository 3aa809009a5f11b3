import fc from 'fast-check';
import { groupBy } from '@/domain/collections';
import { addDays, addMinutes } from '@/domain/dates';
import { getDueThisWeekRange, groupDueHorses, selectUnbookedHorses } from '@/domain/horses/due-lists';
import type { LocalDay } from '@/domain/time-zones';
import type { Database } from '@/storage/database';
import {
  countDueHorses,
  countHorsesFallingDue,
  getDueLists,
  listDueHorses,
  listHorsesFallingDue,
  listOverdueHorseClientIds,
  type DueHorse,
} from '@/storage/horses/due-horses';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { dateArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from '../../domain/date-arbitraries';
import { buildClient, buildVisit } from '../../support/factories';
import { openTestStore, type RecordInputs } from '../../support/store';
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

describe('a read that SQL narrows by due date equals the domain rule applied to every horse', () => {
  const yardArbitrary = fc.record({
    archived: fc.constantFrom(false, false, false, true),
    intervalWeeks: fc.integer({ min: 1, max: 20 }),
    dueDayOffset: fc.option(fc.integer({ min: -3, max: 9 })),
    bookingHourOffsets: fc.array(fc.integer({ min: -120, max: 120 }), { maxLength: 2 }),
  });
  const dayArbitrary = fc.record({ today: dateArbitrary, timeZone: timeZoneArbitrary });

  /** Asserts that `read` returns what `getExpected` derives from the unfiltered list, for random practices. */
  function assertEquivalent<Value>(
    read: (db: Database, day: LocalDay) => Promise<Value>,
    getExpected: (horses: DueHorse[], day: LocalDay) => Value,
  ): Promise<void> {
    const property = fc.asyncProperty(dayArbitrary, fc.array(yardArbitrary, { minLength: 8 }), async (day, yards) => {
      const records = buildYards(
        ...yards.map(({ archived, intervalWeeks, bookingHourOffsets }, yardIndex) => ({
          horses: [{ name: `Horse ${yardIndex}`, archived, intervalWeeks }],
          bookings: bookingHourOffsets.map((hourOffset) => ({ start: addMinutes(day.today, hourOffset * 60) })),
        })),
      );
      records.visit = yards.flatMap(({ dueDayOffset, intervalWeeks }, yardIndex) => {
        if (dueDayOffset === null) return [];
        const date = addDays(day.today, Math.min(dueDayOffset - intervalWeeks * 7, 0));
        return buildVisit(records.horse[yardIndex]!.id, { date });
      });
      await (
        await openTestStore(records)
      ).read(async (db) => {
        expect(await read(db, day)).toEqual(getExpected(await listDueHorses(db, day), day));
      });
    });
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  }

  const selectDueThisWeek = (horses: DueHorse[], { today }: LocalDay) =>
    selectUnbookedHorses(horses, getDueThisWeekRange(today));

  test('getDueLists', () => assertEquivalent(getDueLists, groupDueHorses));

  test('listHorsesFallingDue', () =>
    assertEquivalent((db, day) => listHorsesFallingDue(db, day, getDueThisWeekRange(day.today)), selectDueThisWeek));

  test('countHorsesFallingDue', () =>
    assertEquivalent(
      (db, day) => countHorsesFallingDue(db, day, getDueThisWeekRange(day.today)),
      (horses, day) => {
        const horsesByDate = groupBy(selectDueThisWeek(horses, day), ({ nextDueDate }) => nextDueDate);
        return new Map([...horsesByDate].map(([date, dueHorses]) => [date, dueHorses.length]));
      },
    ));

  test('countDueHorses', () =>
    assertEquivalent(countDueHorses, (horses, day) => ({
      overdueCount: groupDueHorses(horses).overdue.length,
      dueThisWeekCount: selectDueThisWeek(horses, day).length,
    })));

  test('listOverdueHorseClientIds', () =>
    assertEquivalent(
      async (db, day) => (await listOverdueHorseClientIds(db, day)).sort(),
      (horses) =>
        groupDueHorses(horses)
          .overdue.map(({ clientId }) => clientId)
          .sort(),
    ));
});
