import fc from 'fast-check';
import { addDays, addMinutes, getDayRange } from '@/domain/dates';
import { fromWallClock, toInstantRange, toLocalDate, toWallClock } from '@/domain/time-zones';
import {
  createTimeArbitrary,
  dateArbitrary,
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from './date-arbitraries';

/** The Swedish locale formats as `YYYY-MM-DD HH:mm:ss`. */
function readIntlWallClock(instant: string, timeZone: string) {
  const text = new Date(instant).toLocaleString('sv-SE', { timeZone });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

test('09:00 on 1 March 2027 in London is 09:00 on 12 April six weeks on', () => {
  const { date, time } = toWallClock('2027-03-01T09:00:00.000Z', 'Europe/London');

  expect(fromWallClock({ date: addDays(date, 42), time }, 'Europe/London')).toBe('2027-04-12T08:00:00.000Z');
});

test('a skipped time moves forward', () => {
  expect(fromWallClock({ date: '2027-03-28', time: '01:30' }, 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
});

test('a repeated time resolves to its first occurrence', () => {
  expect(fromWallClock({ date: '2027-10-31', time: '01:30' }, 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(toInstantRange(getDayRange('2024-03-10'), 'America/Havana')).toEqual({
    start: '2024-03-10T05:00:00.000Z',
    end: '2024-03-11T04:00:00.000Z',
  });
});

test('toWallClock agrees with Intl', () => {
  const property = fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
    expect(toWallClock(instant, timeZone)).toEqual(readIntlWallClock(instant, timeZone));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('fromWallClock returns the earliest instant with that wall clock', () => {
  const property = fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
    const wallClock = readIntlWallClock(instant, timeZone);
    const resolvedInstant = fromWallClock(wallClock, timeZone);
    expect(readIntlWallClock(resolvedInstant, timeZone)).toEqual(wallClock);
    expect(resolvedInstant <= instant).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a daytime appointment repeated weeks later keeps its time', () => {
  const property = fc.property(
    dateArbitrary,
    createTimeArbitrary(5, 22),
    fc.integer({ min: 1, max: 20 }),
    timeZoneArbitrary,
    (date, time, weekCount, timeZone) => {
      const wallClock = toWallClock(fromWallClock({ date, time }, timeZone), timeZone);
      const laterDate = addDays(wallClock.date, weekCount * 7);
      const laterStart = fromWallClock({ date: laterDate, time: wallClock.time }, timeZone);
      expect(readIntlWallClock(laterStart, timeZone)).toEqual({ date: addDays(date, weekCount * 7), time });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a day's instant range holds exactly the instants of that local date", () => {
  const property = fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
    const { start, end } = toInstantRange(getDayRange(date), timeZone);
    const boundaryInstants = [addMinutes(start, -1), start, addMinutes(end, -1), end];
    expect(boundaryInstants.map((instant) => toLocalDate(instant, timeZone))).toEqual([
      addDays(date, -1),
      date,
      date,
      addDays(date, 1),
    ]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['America/St_Johns', '2027-01-11T12:00:00.000Z', '08:30'],
  ['Australia/Adelaide', '2027-01-11T12:00:00.000Z', '22:30'],
  ['Europe/Isle_of_Man', '2027-07-01T12:00:00.000Z', '13:00'],
  ['UTC', '2027-07-01T12:00:00.000Z', '12:00'],
])('the time in %s at %s is %s', (timeZone, instant, expectedTime) => {
  expect(toWallClock(instant, timeZone).time).toBe(expectedTime);
});

test('an unknown time zone throws an error that names it', () => {
  expect(() => toWallClock('2027-01-11T12:00:00.000Z', 'Europe/Atlantis')).toThrow('timeZone Europe/Atlantis');
});
