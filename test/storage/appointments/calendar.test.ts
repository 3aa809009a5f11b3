import { getDayRange } from '@/domain/dates';
import { getDayAgenda, getMonthLoad, listBlocks, moveAppointment } from '@/storage/appointments/calendar';
import { findStop } from '@/storage/appointments/stops';
import { openTestStore } from '../../support/store';
import { buildYards } from '../../support/yards';

const day = { today: '2027-01-12', timeZone: 'Europe/London' };

test("a day's blocks include the end of the previous evening's appointment", async () => {
  const bookings = [{ start: '2027-01-11T20:00:00.000Z' }, { start: '2027-01-11T23:00:00.000Z', durationMin: 120 }];
  const store = await openTestStore(buildYards({ bookings }));

  const blocks = await store.read((db) => listBlocks(db, getDayRange('2027-01-12'), day.timeZone));

  expect(blocks).toMatchObject([{ startMinute: 0, endMinute: 60, isContinuation: true }]);
});

test("a month's load groups booked and done appointments by local date", async () => {
  const bookings = (['booked', 'done', 'cancelled', 'noShow'] as const).map((status) => ({
    status,
    start: '2027-06-30T23:30:00.000Z',
  }));
  const store = await openTestStore(buildYards({ bookings }));

  const { slotsByDate } = await store.read((db) =>
    getMonthLoad(db, day, { firstDate: '2027-07-01', lastDate: '2027-07-31' }),
  );

  expect([...slotsByDate].map(([date, slots]) => [date, slots.length])).toEqual([['2027-07-01', 2]]);
});

test("a month counts the unbooked horses that the day's list names", async () => {
  const dueDate = '2027-01-20';
  const store = await openTestStore(
    buildYards(
      {
        horses: [
          { name: 'Ace', dueDate },
          { name: 'Pip', dueDate },
          { name: 'Sold', dueDate, archived: true },
        ],
      },
      { horses: [{ name: 'Booked', dueDate }], bookings: [{ start: '2027-01-19T09:00:00.000Z' }] },
    ),
  );

  const load = await store.read((db) => getMonthLoad(db, day, { firstDate: '2027-01-01', lastDate: '2027-01-31' }));
  const agenda = await store.read((db) => getDayAgenda(db, day, dueDate));

  expect([...load.dueCountsByDate]).toEqual([[dueDate, 2]]);
  expect(agenda.dueHorses.map(({ name }) => name)).toEqual(['Ace', 'Pip']);
});

test.each([
  [false, 1, '2027-01-12T09:00:00.000Z'],
  [true, 0, '2027-01-12T14:30:00.000Z'],
])(
  'an overlapping move with isOverlapAllowed %s reports %d overlaps and starts at %s',
  async (isOverlapAllowed, overlapCount, expectedStart) => {
    const records = buildYards({
      bookings: [{ start: '2027-01-12T09:00:00.000Z' }, { start: '2027-01-12T14:00:00.000Z' }],
    });
    const store = await openTestStore(records);
    const { id } = records.appointment[0]!;

    const overlaps = await store.write((transaction) =>
      moveAppointment(transaction, { id, start: '2027-01-12T14:30:00.000Z', durationMin: 60, isOverlapAllowed }),
    );

    expect(overlaps).toHaveLength(overlapCount);
    expect((await store.read((db) => findStop(db, id)))?.appointment.start).toBe(expectedStart);
  },
);
