import { Linking, Platform } from 'react-native';
import { nativeLinks } from '@/platform/native/links';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test.each([
  ['ios', 'sms:+447700900123&body=Ace%20%26%20Pip%3F'],
  ['android', 'sms:+447700900123?body=Ace%20%26%20Pip%3F'],
] as const)('a text message on %s carries its body as text', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativeLinks.openTextMessage('+447700900123', 'Ace & Pip?');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'maps://?daddr=Yard%20%232%2C%20Ledbury'],
  ['android', 'geo:0,0?q=Yard%20%232%2C%20Ledbury'],
] as const)('directions on %s carry the address as text', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativeLinks.openDirections('Yard #2, Ledbury');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('an email address cannot add mailto parameters', async () => {
  await nativeLinks.openEmail('ada?cc=x@example.com');
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:ada%3Fcc%3Dx@example.com');
});
