import { getTimeZoneName, listRegionOptions, listTimeZoneOptions } from '@/features/settings/region-options';

test("the account's country comes first, and the rest are alphabetical", () => {
  const labels = listRegionOptions('IE').map(({ label }) => label);

  expect(labels.slice(0, 4)).toEqual(['Ireland', 'Afghanistan', 'Åland Islands', 'Albania']);
});

test("the zones of the account's country come first", () => {
  const labels = listTimeZoneOptions('Pacific/Auckland', 'NZ').map(({ label }) => label);

  expect(labels.slice(0, 3)).toEqual(['Auckland', 'Chatham', 'Abidjan']);
});

test("a country whose zone is linked to another country's has its own city", () => {
  expect(listTimeZoneOptions('Europe/London', 'GB')).toContainEqual({
    value: 'Europe/Amsterdam',
    label: 'Amsterdam',
    description: 'Netherlands',
  });
});

test("a renamed zone is listed only while it is the account's own", () => {
  const listZones = (timeZone: string) => listTimeZoneOptions(timeZone, 'IN').map(({ value }) => value);

  expect(listZones('Asia/Kolkata')).not.toContain('Asia/Calcutta');
  expect(listZones('Asia/Calcutta')).toContain('Asia/Calcutta');
});

test('a zone is named after its city', () => {
  expect(getTimeZoneName('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
