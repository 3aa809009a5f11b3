import { getDefaultDurationMin } from '@/domain/appointments/appointments';
import { findFirstFreeStart, findFreeStart, listTownDays } from '@/domain/appointments/booking-suggestions';

const toStart = (day, time) => `2027-01-${day}T${time}:00.000Z`;
const buildBooking = (day, time, durationMin = 60, town = 'Malvern') => ({
  start: toStart(day, time),
  durationMin,
  town,
});

function buildSchedule(...bookings) {
  return {
    bookings,
    timeZone: 'Europe/London',
    workingHours: { start: '08:00', end: '18:00' },
    now: toStart(11, '09:05'),
  };
}

test.each([
  [0, 60],
  [1, 60],
  [3, 150],
  [20, 480],
])('%i horses take %i minutes', (horseCount, expected) => {
  expect(getDefaultDurationMin(horseCount)).toBe(expected);
});

describe('findFreeStart', () => {
  test('skips a gap that leaves no time to travel', () => {
    const schedule = buildSchedule(buildBooking(12, '09:00'), buildBooking(12, '11:15'));

    expect(findFreeStart(schedule, '2027-01-12', 60)).toBe(toStart(12, '12:30'));
  });

  test('starts today at the next quarter hour', () => {
    expect(findFreeStart(buildSchedule(), '2027-01-11', 60)).toBe(toStart(11, '09:15'));
  });

  test('finds nothing when the appointment would end after working hours', () => {
    expect(findFreeStart(buildSchedule(buildBooking(12, '09:00', 480)), '2027-01-12', 60)).toBeNull();
  });
});

test('findFirstFreeStart skips a full Friday and the weekend', () => {
  expect(findFirstFreeStart(buildSchedule(buildBooking(15, '09:00', 480)), '2027-01-15', 60)).toBe(
    toStart(18, '08:00'),
  );
});

describe('listTownDays', () => {
  test("offers the slot after each day's last stop in the town, ignoring case", () => {
    const schedule = buildSchedule(
      buildBooking(12, '10:00', 60, 'Ledbury'),
      buildBooking(13, '09:00'),
      buildBooking(13, '13:00', 60, ' malvern'),
    );

    expect(listTownDays(schedule, 'Malvern', 60)).toEqual([{ date: '2027-01-13', start: toStart(13, '14:15') }]);
  });

  test('offers an earlier slot when the stop ends the day', () => {
    expect(listTownDays(buildSchedule(buildBooking(13, '17:00')), 'Malvern', 60)[0].start).toBe(toStart(13, '08:00'));
  });

  test('leaves out a stop that has ended and a day that is full', () => {
    expect(
      listTownDays(buildSchedule(buildBooking(11, '08:00'), buildBooking(12, '09:00', 480)), 'Malvern', 60),
    ).toEqual([]);
  });

  test('does not match two clients that have no town', () => {
    expect(listTownDays(buildSchedule(buildBooking(13, '09:00', 60, '')), '', 60)).toEqual([]);
  });
});
