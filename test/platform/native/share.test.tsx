import { nativeShare } from '@/platform/native/share';

const mockOpen = jest.fn();

// Replaces only the native module, so that the library's own handling of options and results runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const shareModule = { getConstants: () => ({}), open: (options: object) => mockOpen(options) };
  return {
    ...registry,
    getEnforcing: (name: string) => (name === 'RNShare' ? shareModule : registry.getEnforcing(name)),
  };
});

beforeEach(() => mockOpen.mockResolvedValue({ success: true, message: '' }));

test('text is shared with its title as the subject', async () => {
  await nativeShare.shareText({ title: 'Loadout', text: 'Steel 2 × 8' });
  expect(mockOpen).toHaveBeenLastCalledWith(expect.objectContaining({ subject: 'Loadout', message: 'Steel 2 × 8' }));
});

test('a file name is escaped in its URL', async () => {
  await nativeShare.shareFile({ path: '/cache/Blue #2.jpg', mimeType: 'image/jpeg' });
  expect(mockOpen).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: ['file:///cache/Blue%20%232.jpg'], type: 'image/jpeg' }),
  );
});

test('cancelling the sheet is not an error', async () => {
  mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(nativeShare.shareText({ title: 'Loadout', text: 'Pads × 2' })).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  mockOpen.mockRejectedValue(new Error('activityError'));
  await expect(nativeShare.shareText({ title: 'Loadout', text: 'Pads × 2' })).rejects.toThrow('activityError');
});
