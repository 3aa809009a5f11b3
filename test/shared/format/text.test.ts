import { formatCount, formatDuration, getInitials, joinCountsToNouns, joinDetails } from '@/shared/format';

test.each([
  [0, '0 horses'],
  [1, '1 horse'],
  [1200, '1,200 horses'],
])('formats a count of %d as %p', (count, expected) => {
  expect(formatCount(count, 'horse')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [65, '1 h 05'],
  [150, '2 h 30'],
])('formats %d minutes as %p', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  ['Hannah Price', 'HP'],
  ['émile', 'É'],
  ['Jo & Sam (Upton)', 'JU'],
  ['🐴', ''],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails(['Malvern', '', null, false, '3 horses'])).toBe('Malvern · 3 horses');
});

test('joins a number to the noun or fraction after it', () => {
  expect(joinCountsToNouns('Steel 5 1/4", 2 clips')).toBe('Steel 5\u00a01/4", 2\u00a0clips');
});
