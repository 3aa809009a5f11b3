import { getAllCountries, getAllTimezones, getCountry, getTimezone, type Timezone } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';
import { normalizeForSearch } from '@/domain/search';
import type { SheetOption } from '@/shared/ui';

export function getRegionName(regionCode: string): string {
  return getCountry(regionCode)?.name ?? regionCode;
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Sorts by label, with the options that `isPreferred` accepts first. */
function sortOptions(options: SheetOption<string>[], isPreferred: (value: string) => boolean): SheetOption<string>[] {
  return options
    .map((option) => ({ option, sortKey: `${isPreferred(option.value) ? 0 : 1}${normalizeForSearch(option.label)}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ option }) => option);
}

/** Lists the regions whose phone numbers the app can read, with `regionCode` first. */
export function listRegionOptions(regionCode: string): SheetOption<string>[] {
  const options = Object.values(getAllCountries())
    .filter(({ id }) => isSupportedCountry(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return sortOptions(options, (value) => value === regionCode);
}

/** IANA links zones with the same rules, such as Amsterdam to Brussels. A link is kept if it names another country. */
function isDistinctCity({ name, countries, aliasOf }: Timezone): boolean {
  if (!name.includes('/') || countries.length === 0) return false;
  return aliasOf === null || getTimezone(aliasOf)?.countries[0] !== countries[0];
}

/** Lists the zones by city, with those of `regionCode` first. `currentTimeZone` is always among them. */
export function listTimeZoneOptions(currentTimeZone: string, regionCode: string): SheetOption<string>[] {
  const zones = Object.values(getAllTimezones({ deprecated: true })).filter(
    (zone) => zone.name === currentTimeZone || isDistinctCity(zone),
  );
  const options = zones.map(({ name, countries: [zoneRegionCode] }) => ({
    value: name,
    label: getTimeZoneName(name),
    description: zoneRegionCode && getRegionName(zoneRegionCode),
  }));
  return sortOptions(options, (name) => name === currentTimeZone || getTimezone(name)?.countries[0] === regionCode);
}
