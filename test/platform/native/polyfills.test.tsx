import { toWallClock } from '@/domain/time-zones';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

beforeAll(() => {
  for (const member of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(member)) Reflect.deleteProperty(Intl, member);
  }
  // Hermes on iOS lacks this method.
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  jest.requireActual('@/platform/native/polyfills');
});

test('the polyfill replaces Intl.DateTimeFormat', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
});

test.each([
  ['Europe/London', '2027-03-28T00:59:00.000Z', '00:59'],
  ['Europe/London', '2027-03-28T01:00:00.000Z', '02:00'],
  ['America/St_Johns', '2027-01-11T12:00:00.000Z', '08:30'],
  ['Australia/Adelaide', '2027-01-11T12:00:00.000Z', '22:30'],
  ['Europe/Isle_of_Man', '2027-07-01T12:00:00.000Z', '13:00'],
  ['UTC', '2027-07-01T12:00:00.000Z', '12:00'],
])("with only Hermes's Intl, the time in %s at %s is %s", (timeZone, instant, expectedTime) => {
  expect(toWallClock(instant, timeZone).time).toBe(expectedTime);
});
