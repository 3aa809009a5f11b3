import { getAgeYears } from '@/domain/horses/horse-age';

test.each([
  ['2026-03-09', 11],
  ['2027-03-09', 11],
  ['2027-03-10', 12],
  ['2030-01-01', 14],
])('a horse recorded as 11 on 2026-03-10 is, on %s, %d', (today, expected) => {
  expect(getAgeYears({ ageYears: 11, ageRecordedOn: '2026-03-10' }, today)).toBe(expected);
});

test('an unknown age stays null', () => {
  expect(getAgeYears({ ageYears: null, ageRecordedOn: null }, '2027-01-11')).toBeNull();
});
