import { addDays as addLocalDays, format, parseISO } from 'date-fns';
import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getRestOfWeekRange,
  getWeekRange,
  isInRange,
  listDates,
  toMinuteOfDay,
  toTimeOfDay,
} from '@/domain/dates';
import { getLoadoutRange } from '@/domain/loadout/loadout-ranges';
import { createTimeArbitrary, dateArbitrary, PROPERTY_OPTIONS } from './date-arbitraries';

const dayCountArbitrary = fc.integer({ min: -800, max: 800 });
const getWeekdayName = (date: string) => format(parseISO(date), 'EEEE');

test.each([
  ['2028-02-28', '2028-02-29'],
  ['2027-02-28', '2027-03-01'],
  ['2100-02-28', '2100-03-01'],
  ['2027-12-31', '2028-01-01'],
])('the day after %s is %s', (date, expectedDate) => {
  expect(addDays(date, 1)).toBe(expectedDate);
});

test('addDays agrees with date-fns', () => {
  const property = fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
    expect(addDays(date, dayCount)).toBe(format(addLocalDays(parseISO(date), dayCount), 'yyyy-MM-dd'));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('countDaysBetween inverts addDays', () => {
  const property = fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a week runs Monday to Sunday and contains its date', () => {
  const property = fc.property(dateArbitrary, (date) => {
    const range = getWeekRange(date);
    expect([getWeekdayName(range.firstDate), getWeekdayName(range.lastDate)]).toEqual(['Monday', 'Sunday']);
    expect(listDates(range)).toHaveLength(7);
    expect(isInRange(date, range)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the rest of the week runs from tomorrow to its only Sunday', () => {
  const property = fc.property(dateArbitrary, (today) => {
    const dates = listDates(getRestOfWeekRange(today));
    expect(dates[0]).toBe(addDays(today, 1));
    expect(dates.map(getWeekdayName).indexOf('Sunday')).toBe(dates.length - 1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("next week's loadout starts the day after this week ends", () => {
  const property = fc.property(dateArbitrary, (today) => {
    const { lastDate } = getWeekRange(today);
    expect(getLoadoutRange('nextWeek', today)).toEqual({
      firstDate: addDays(lastDate, 1),
      lastDate: addDays(lastDate, 7),
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('toTimeOfDay inverts toMinuteOfDay', () => {
  const property = fc.property(createTimeArbitrary(), (time) => {
    expect(toTimeOfDay(toMinuteOfDay(time))).toBe(time);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
