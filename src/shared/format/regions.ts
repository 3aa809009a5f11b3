const US_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const MONTH_FIRST_REGIONS = new Set([...US_REGIONS, 'CA', 'PH']);
const TWELVE_HOUR_REGIONS = new Set([
  ...MONTH_FIRST_REGIONS,
  ...[
    'AE',
    'AU',
    'BB',
    'BD',
    'BH',
    'BM',
    'CO',
    'EG',
    'HK',
    'IN',
    'JM',
    'JO',
    'KW',
    'MX',
    'MY',
    'NZ',
    'OM',
    'PK',
    'QA',
    'SA',
    'SG',
    'TT',
  ],
]);

// These are tables because Intl on Hermes is slow and incomplete.
export function isMonthFirstRegion(regionCode: string): boolean {
  return MONTH_FIRST_REGIONS.has(regionCode);
}

export function is24HourRegion(regionCode: string): boolean {
  return !TWELVE_HOUR_REGIONS.has(regionCode);
}
