import { createFormatter } from '@/shared/format';

const british = createFormatter({ timeZone: 'Europe/London', regionCode: 'GB', today: '2027-01-12' });
const american = createFormatter({ timeZone: 'America/New_York', regionCode: 'US', today: '2027-01-12' });

test.each([
  ['formatShortDate', '2027-01-02', '2 Jan', 'Jan 2'],
  ['formatShortDate', '2026-12-19', '19 Dec', 'Dec 19'],
  ['formatShortDate', '2026-08-19', '19 Aug 2026', 'Aug 19, 2026'],
  ['formatLongDate', '2027-04-12', '12 April', 'April 12'],
  ['formatShortDateWithYear', '2027-09-01', '1 Sep 2027', 'Sep 1, 2027'],
  ['formatLongDateWithYear', '2026-12-01', '1 December 2026', 'December 1, 2026'],
  ['formatShortWeekdayDate', '2027-01-12', 'Tue 12 Jan', 'Tue, Jan 12'],
  ['formatMediumWeekdayDate', '2027-01-14', 'Thursday 14 Jan', 'Thursday, Jan 14'],
  ['formatLongWeekdayDate', '2027-01-12', 'Tuesday 12 January', 'Tuesday, January 12'],
  ['formatRelativeDate', '2027-01-11', 'Yesterday', 'Yesterday'],
  ['formatRelativeDate', '2027-01-13', 'Tomorrow', 'Tomorrow'],
  ['formatRelativeDate', '2027-01-17', 'Sun 17 Jan', 'Sun, Jan 17'],
  ['formatRelativeLongDate', '2027-01-12', 'Today, 12 January', 'Today, January 12'],
  ['formatWeekdayAndDay', '2027-01-15', 'Fri 15', 'Fri 15'],
  ['formatMonth', '2027-01-15', 'January', 'January'],
  ['formatMonth', '2026-12-15', 'December 2026', 'December 2026'],
  ['formatTimeOfDay', '00:05', '00:05', '12:05 am'],
  ['formatTimeOfDay', '12:30', '12:30', '12:30 pm'],
  ['formatTime', '2027-07-01T08:00:00.000Z', '09:00', '4:00 am'],
  ['formatDateTime', '2027-01-13T01:00:00.000Z', 'Tomorrow, 01:00', 'Today, 8:00 pm'],
] as const)('%s formats %s as %p in GB and %p in the US', (method, input, expectedBritish, expectedAmerican) => {
  expect([british[method](input), american[method](input)]).toEqual([expectedBritish, expectedAmerican]);
});

test.each([
  ['2027-01-13', '2027-01-13', '13 January', 'January 13'],
  ['2027-01-18', '2027-01-24', '18–24 January', 'January 18–24'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb', 'Jan 25 – Feb 7'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027', 'Dec 28, 2026 – Jan 3, 2027'],
])('formats the range %s to %s', (firstDate, lastDate, expectedBritish, expectedAmerican) => {
  const range = { firstDate, lastDate };
  expect([british.formatRange(range), american.formatRange(range)]).toEqual([expectedBritish, expectedAmerican]);
});

test('a time range that spans a clock change ends at the new wall-clock time', () => {
  expect(british.formatTimeRange('2027-03-28T00:30:00.000Z', 60)).toBe('00:30–02:30');
});

test('hour 24 is midnight on a 12-hour clock', () => {
  expect(american.formatHour(24)).toBe('12 am');
});
