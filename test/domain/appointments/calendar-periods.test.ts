import fc from 'fast-check';
import { getDefaultDate, getPeriodIndex, getPeriodRange } from '@/domain/appointments/calendar-periods';
import { addDays, isInRange } from '@/domain/dates';
import { dateArbitrary, PROPERTY_OPTIONS } from '../date-arbitraries';

test.each([
  ['day', '2028-02-29', '2028-02-29', '2028-02-29'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
] as const)('the %s of %s runs from %s to %s', (view, date, firstDate, lastDate) => {
  expect(getPeriodRange(view, getPeriodIndex(view, date))).toEqual({ firstDate, lastDate });
});

test('a period contains its date, and the next one starts the day after it ends', () => {
  fc.assert(
    fc.property(fc.constantFrom('day', 'week', 'month'), dateArbitrary, (view, date) => {
      const periodIndex = getPeriodIndex(view, date);
      const range = getPeriodRange(view, periodIndex);
      expect(isInRange(date, range)).toBe(true);
      expect(getPeriodRange(view, periodIndex + 1).firstDate).toBe(addDays(range.lastDate, 1));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2027-02-17', '2027-02-17'],
  ['2027-01-12', '2027-02-01'],
])('paging to February on %s selects %s', (today, expected) => {
  expect(getDefaultDate({ firstDate: '2027-02-01', lastDate: '2027-02-28' }, today)).toBe(expected);
});
