import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFileSystem } from '@/platform/native/file-system';
import { nativePhotoLibrary } from '@/platform/native/photo-library';

jest.mock('react-native-fs', () => ({ mkdir: jest.fn(), downloadFile: jest.fn(), stopDownload: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('an upload sends the file by its URI and returns the body of a 4xx response', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append').mockReturnValue(undefined);
  const body = '{"code":"damaged_jpeg"}';
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status: 422 }));
  const options = { headers: { Authorization: 'Bearer token' }, signal: new AbortController().signal };

  const response = await nativeFileSystem.upload({ url: 'https://api.pritchel.test', path: '/a b.jpg', ...options });

  expect(response).toEqual({ status: 422, body });
  expect(appendPart).toHaveBeenCalledWith('file', { uri: 'file:///a%20b.jpg', name: 'photo.jpg', type: 'image/jpeg' });
  expect(fetchMock).toHaveBeenCalledWith('https://api.pritchel.test', {
    method: 'PUT',
    body: expect.any(FormData),
    ...options,
  });
});

test('an aborted download stops its job and rejects, although the job never settles', async () => {
  jest.mocked(RNFS.downloadFile).mockReturnValue({ jobId: 7, promise: new Promise(() => undefined) });
  const controller = new AbortController();
  const download = nativeFileSystem.download({
    url: 'https://api.pritchel.test',
    headers: {},
    path: '/a.jpg',
    signal: controller.signal,
  });

  controller.abort();

  await expect(download).rejects.toThrow('transfer job 7 was aborted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});

test('a picked photo has a plain path and its date taken in UTC', async () => {
  const assets = [{ uri: 'file:///tmp/left%20fore.jpg', timestamp: '2026-07-01T10:30:00.000+0100' }];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  expect(await nativePhotoLibrary.pickPhotos()).toEqual([
    { path: '/tmp/left fore.jpg', takenAt: '2026-07-01T09:30:00.000Z' },
  ]);
});

test.each([
  ['2026-07-01T3:30:00.000\u202fpm+0100', new Date(2026, 6, 1, 12).toISOString()],
  ['2026-07-01T10:30:00.000Z', '2026-07-01T10:30:00.000Z'],
  ['2026-07-01T10:30:00.000-0430', '2026-07-01T15:00:00.000Z'],
  ['0000-00-00T00:00:00.000+0000', null],
  ['٢٠٢٦-٠٧-٠١T١٥:٣٠:٠٠.٠٠٠+0100', null],
])('the timestamp %s gives %s', async (timestamp, takenAt) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg', timestamp }] });

  expect(await nativePhotoLibrary.pickPhotos()).toEqual([{ path: '/tmp/a.jpg', takenAt }]);
});

test.each([
  [{ didCancel: true }, []],
  [{ errorCode: 'permission' as const }, 'blocked'],
])('the picker response %j gives %j', async (response, expected) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await nativePhotoLibrary.pickPhotos()).toEqual(expected);
});
