import { getClientShortName } from '@/domain/clients/client-short-name';

test.each([
  ['Hannah Price', 'Price'],
  ['Mrs Jo Shaw (Ledbury)', 'Shaw'],
  ['Moor Farm Livery', 'Moor'],
  ['The Grange Stud', 'Grange'],
  ['Sam Farmer', 'Farmer'],
  ['(unknown)', '(unknown)'],
])('%s is shortened to %s', (name, expected) => {
  expect(getClientShortName(name)).toBe(expected);
});
