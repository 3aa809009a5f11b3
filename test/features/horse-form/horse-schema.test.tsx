import { previewDueDate, toHorseEdit } from '@/features/horse-form/horse-edit';
import { createHorseSchema, getNewHorseValues } from '@/features/horse-form/horse-schema';

const TODAY = '2027-01-11';
const validateHorse = (overrides: object) =>
  createHorseSchema(TODAY).validate({ ...getNewHorseValues('client', 6), name: 'Otto', ...overrides });

test.each([
  ['', null],
  [' ', null],
  ['0', 0],
  [' 12 ', 12],
])('the age %p is converted to %p', (ageYears, expected) => {
  expect(validateHorse({ ageYears })).toEqual({ value: expect.objectContaining({ ageYears: expected }) });
});

test.each(['61', '-1', '4.5', 'ten'])('the age %p is rejected', (ageYears) => {
  expect(validateHorse({ ageYears }).error?.message).toBe('Enter whole years, from 0 to 60.');
});

test('a last-shod date in the future is rejected', () => {
  expect(validateHorse({ lastShodDate: '2027-01-12' }).error?.message).toBe('Choose today or an earlier date.');
});

test('a changed age is recorded as of today', () => {
  expect(toHorseEdit('otto', { ageYears: 9 }, TODAY).change).toEqual({ id: 'otto', ageYears: 9, ageRecordedOn: TODAY });
});

test('an unchanged age keeps its recorded date', () => {
  expect(toHorseEdit('otto', { name: 'Otto' }, TODAY).change).toEqual({ id: 'otto', name: 'Otto' });
});

test('the due date counts from a logged visit, not from an earlier last-shod date', () => {
  const values = { archived: false, intervalWeeks: 6, lastShodDate: '2027-01-01' };
  expect(previewDueDate(values, { id: 'visit', date: '2027-03-01', origin: 'logged' })).toBe('2027-04-12');
});

test('an archived horse has no due date', () => {
  expect(previewDueDate({ archived: true, intervalWeeks: 6, lastShodDate: '2027-01-01' }, null)).toBeNull();
});
