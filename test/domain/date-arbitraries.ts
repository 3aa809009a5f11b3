import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 500 };

/** Covers both hemispheres, fractional offsets, a 30-minute change, changes at midnight, and both date-line sides. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/London',
  'Europe/Dublin',
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'Atlantic/Azores',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

function toUtcDate(year: number, month: number, day: number): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** The first day of each fortnight that holds a leap day, a year end or a season's clock changes. */
const FORTNIGHT_STARTS = [
  [2, 22],
  [3, 7],
  [3, 25],
  [9, 1],
  [9, 24],
  [10, 25],
  [12, 25],
] as const;

const yearArbitrary = fc.integer({ min: 2020, max: 2036 });

export const dateArbitrary = fc.oneof(
  fc.tuple(yearArbitrary, fc.integer({ min: 1, max: 366 })).map(([year, day]) => toUtcDate(year, 1, day)),
  {
    weight: 3,
    arbitrary: fc
      .tuple(yearArbitrary, fc.constantFrom(...FORTNIGHT_STARTS), fc.nat(13))
      .map(([year, [month, day], dayOffset]) => toUtcDate(year, month, day + dayOffset)),
  },
);

export function createTimeArbitrary(firstHour = 0, lastHour = 23) {
  return fc
    .tuple(fc.integer({ min: firstHour, max: lastHour }), fc.constantFrom('00', '15', '30', '59'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
}

export const instantArbitrary = fc
  .tuple(dateArbitrary, createTimeArbitrary())
  .map(([date, time]) => `${date}T${time}:00.000Z`);
