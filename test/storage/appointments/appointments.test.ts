import { findAppointmentDraft } from '@/storage/appointments/appointment-draft';
import { findNextAppointment, listOverlappingStops } from '@/storage/appointments/appointments';
import { openTestStore } from '../../support/store';
import { buildYards } from '../../support/yards';

const TIME_ZONE = 'Europe/London';

describe('listOverlappingStops', () => {
  const slot = { start: '2027-01-12T10:00:00.000Z', durationMin: 60 };

  test.each([
    ['starts inside the slot', { start: '2027-01-12T10:59:00.000Z' }, 1],
    ['started 7 hours earlier and still runs', { start: '2027-01-12T03:00:00.000Z', durationMin: 480 }, 1],
    ['ends as the slot starts', { start: '2027-01-12T09:00:00.000Z' }, 0],
    ['starts as the slot ends', { start: '2027-01-12T11:00:00.000Z' }, 0],
    ['is cancelled', { ...slot, status: 'cancelled' }, 0],
    ['is the one being moved', { ...slot, id: 'moved' }, 0],
  ])('for an appointment that %s', async (_name, booking, expectedCount) => {
    const store = await openTestStore(buildYards({ bookings: [booking] }));

    expect(await store.read((db) => listOverlappingStops(db, { ...slot, id: 'moved' }))).toHaveLength(expectedCount);
  });
});

describe('findNextAppointment', () => {
  const logged = { start: '2027-03-01T09:00:00.000Z', durationMin: 90, loggedCount: 2 };

  async function findOffer(horses, ...bookings) {
    const records = buildYards({ horses, bookings });
    const store = await openTestStore(records);
    const day = { today: '2027-03-01', timeZone: TIME_ZONE };
    return store.read((db) => findNextAppointment(db, day, records.appointment[0].id));
  }

  test('09:00 on 1 March in London, six weeks on, is 09:00 on 12 April, after the clock change', async () => {
    expect(await findOffer([{}, {}], logged)).toMatchObject({ start: '2027-04-12T08:00:00.000Z', durationMin: 90 });
  });

  test('leaves out a horse that falls due more than a week later', async () => {
    const offer = await findOffer([{ name: 'Ace', intervalWeeks: 8 }, { name: 'Pip' }], logged);

    expect(offer).toMatchObject({ start: '2027-04-12T08:00:00.000Z', durationMin: 60, horses: [{ name: 'Pip' }] });
  });

  test('offers nothing until the last horse is logged', async () => {
    expect(await findOffer([{}, {}], { ...logged, loggedCount: 1 })).toBeNull();
  });

  test('offers nothing when the horses are already booked', async () => {
    expect(await findOffer([{}, {}], logged, { start: '2027-04-14T08:00:00.000Z' })).toBeNull();
  });
});

describe('findAppointmentDraft', () => {
  const horses = [
    { id: 'ace', name: 'Ace', dueDate: '2027-01-01' },
    { id: 'blue', name: 'Blue', dueDate: '2027-01-19' },
    { id: 'cob', name: 'Cob', dueDate: '2027-02-10' },
    { id: 'dot', name: 'Dot', dueDate: '2027-01-01', archived: true },
  ];

  async function findValues(request, ...yards) {
    const store = await openTestStore(buildYards({ id: 'client', horses }, ...yards));
    const day = { today: '2027-01-11', timeZone: TIME_ZONE };
    return (await store.read((db) => findAppointmentDraft(db, day, '2027-01-11T09:00:00.000Z', request)))?.values;
  }

  test("adds the client's other due horses to an overdue one, in tomorrow's first free slot", async () => {
    const values = await findValues({ horseIds: ['ace'] }, { bookings: [{ start: '2027-01-12T08:00:00.000Z' }] });

    expect(values).toMatchObject({
      clientId: 'client',
      horseIds: ['ace', 'blue'],
      date: '2027-01-12',
      time: '09:15',
      durationMin: 105,
    });
  });

  test('starts on the due date of a horse that is not yet due', async () => {
    expect(await findValues({ horseIds: ['cob'] })).toMatchObject({ date: '2027-02-10', time: '08:00' });
  });

  test('keeps a requested date and time, even on a Sunday night', async () => {
    const request = { date: '2027-01-17', time: '21:30' };

    expect(await findValues(request)).toMatchObject({ ...request, clientId: null, horseIds: [] });
  });

  test('finds nothing for an appointment that does not exist', async () => {
    expect(await findValues({ appointmentId: 'unknown' })).toBeUndefined();
  });
});
