import { Linking, Platform } from 'react-native';
import type { Links } from '@/platform/links';

function buildTextMessageUrl(phone: string | null, body?: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phone ?? ''}${body ? `${separator}body=${encodeURIComponent(body)}` : ''}`;
}

function buildDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export const nativeLinks: Links = {
  openDialer: (phone) => Linking.openURL(`tel:${phone}`),
  openTextMessage: (phone, body) => Linking.openURL(buildTextMessageUrl(phone, body)),
  openEmail: (address) => Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`),
  openDirections: (address) => Linking.openURL(buildDirectionsUrl(address)),
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
