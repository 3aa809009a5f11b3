import { createSearchMatcher, normalizeForSearch } from '@/domain/search';

test.each([
  ['zoe', 'Zoë Hart', true],
  ['ZOË', 'zoe hart', true],
  ['obrien', 'Siân O’Brien', true],
  ['soren', 'Søren', true],
  ['  upton  hart ', 'Zoë Hart Upton', true],
  ['', 'Zoë Hart', true],
  ['hart ledbury', 'Zoë Hart Upton', false],
  ['%', 'Zoë Hart', false],
])('the query %p against %p gives %p', (query, text, expected) => {
  expect(createSearchMatcher(query)(normalizeForSearch(text))).toBe(expected);
});
