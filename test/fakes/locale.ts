import type { DeviceLocale } from '@/platform/locale';

export function createFakeLocale(timeZone = 'Europe/London', regionCode = 'GB'): DeviceLocale {
  return { getTimeZone: () => timeZone, getRegionCode: () => regionCode };
}
