import { getCountry, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '@/platform/locale';

export const nativeLocale: DeviceLocale = { getTimeZone, getRegionCode: getCountry };
