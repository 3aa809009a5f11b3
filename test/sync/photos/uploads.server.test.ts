import { once } from 'node:events';
import { setUploadRejection } from '@/storage/photos/photo-uploads';
import { UnsupportedImageError } from '@/sync/photos/intake';
import { createAccount, pullRecords, type Account } from '../../../dev/api-client';
import { SAMPLE_JPEG, writeTemporaryPhoto } from '../../fakes/photo-devices';
import { getSharedApiServer } from '../../support/api-server';
import { buildClient } from '../../support/factories';
import { openPhotoDevice, type PhotoDevice } from '../../support/photo-device';
import { closeSyncDevices, dropRequest, dropResponse } from '../../support/sync-device';
import { waitUntil } from '../../support/wait-until';

let account: Account;
let phone: PhotoDevice;

beforeEach(async () => {
  account = await createAccount(getSharedApiServer().apiUrl);
  phone = await openPhotoDevice(account);
});

const neverSettle = () => new Promise<never>(() => undefined);
const getUploadRoute = (photoId: string) => `/photos/${photoId}/original`;

/** Returns whether the server's file equals the camera's, for each photo record on the server. */
async function checkServerOriginals() {
  const { photos } = await pullRecords(account);
  const headers = { Authorization: `Bearer ${account.token}` };
  const responses = await Promise.all(photos.map(({ id }) => fetch(`${account.apiUrl}/photos/${id}`, { headers })));
  return Promise.all(responses.map(async (response) => Buffer.from(await response.arrayBuffer()).equals(SAMPLE_JPEG)));
}

test('20 rapid shots are all saved before any is compressed, and all upload', async () => {
  const encodeJpeg = jest.spyOn(phone.device.imageCodec, 'encodeJpeg');

  await Promise.all(Array.from({ length: 20 }, () => phone.takePhoto()));

  expect(await phone.listRows('photo')).toHaveLength(20);
  expect(encodeJpeg).not.toHaveBeenCalled();
  await phone.waitUntilSynced();
  expect(await checkServerOriginals()).toEqual(Array(20).fill(true));
});

describe('a restart loses and doubles nothing', () => {
  /** Resolves when the app calls `methodName` with a matching path. That call never returns, as if the app was killed. */
  function killAt(target: object, methodName: string, pathPattern: RegExp, { isAfterCall = false } = {}) {
    const method = target[methodName];
    return new Promise<void>((resolve) => {
      target[methodName] = async (firstArgument, ...otherArguments) => {
        if (!pathPattern.test(firstArgument.path ?? firstArgument)) return method(firstArgument, ...otherArguments);
        target[methodName] = method;
        if (isAfterCall) await method(firstArgument, ...otherArguments);
        resolve();
        return neverSettle();
      };
    });
  }

  test.each<[string, () => Promise<void>]>([
    ['before the record is saved', () => killAt(phone.device.imageCodec, 'measure', /raw/)],
    ['during compression', () => killAt(phone.device.imageCodec, 'encodeJpeg', /raw/)],
    ['while the original is written', () => killAt(phone.files, 'move', /original.jpg.partial/)],
    ['before the thumbnail is written', () => killAt(phone.files, 'writeBase64', /thumbnail/)],
    ['before the raw file is removed', () => killAt(phone.files, 'remove', /raw/)],
    ['during the upload', () => killAt(phone.files, 'upload', /original/)],
    ['after the server stored the file', () => killAt(phone.files, 'upload', /original/, { isAfterCall: true })],
  ])('%s', async (_stage, waitUntilKilled) => {
    const killed = waitUntilKilled();
    void phone.takePhoto();
    await killed;

    await phone.relaunch();
    await waitUntil(async () => (await phone.listRows('photo')).length > 0);
    await phone.waitUntilSynced();

    const [{ id }] = await phone.listRows('photo');
    expect(await checkServerOriginals()).toEqual([true]);
    expect(await phone.listImageNames()).toEqual([`${id}.original.jpg`, `${id}.thumbnail.jpg`]);
    expect(await phone.files.listFiles(phone.getPaths().rawDirectory)).toEqual([]);
  });
});

test('a waiting photo is shown and uploaded after the documents directory moves', async () => {
  phone.device.connectivity.setOnline(false);
  const photoId = await phone.takePhoto();
  for (const [path, file] of [...phone.files.disk]) {
    phone.files.disk.delete(path);
    phone.files.disk.set(path.replace('/documents/', '/moved/documents/'), file);
  }
  phone.files.documentsDirectory = '/moved/documents';

  await phone.relaunch();
  phone.device.connectivity.setOnline(true);
  await phone.waitUntilSynced();

  phone.device.connectivity.setOnline(false);
  expect(await phone.getSource(photoId, 'original')).toMatchObject({ status: 'ready' });
  expect(await checkServerOriginals()).toEqual([true]);
});

test.each([
  ['a connection cut before the server', dropRequest],
  ['a connection cut before the response', dropResponse],
  ['a 503', async () => Response.json({ code: 'database_unavailable', message: '' }, { status: 503 })],
  ["a proxy's 413", async () => new Response('<html>Request Entity Too Large</html>', { status: 413 })],
  ["a captive portal's 200", async () => new Response('<html>Sign in to Wi-Fi</html>')],
])('an upload that gets %s is retried by itself', async (_failure, interceptor) => {
  const photoId = await phone.takePhoto();
  phone.network.interceptNext(getUploadRoute(photoId), interceptor);

  await phone.waitUntilSynced();

  expect(await checkServerOriginals()).toEqual([true]);
});

test('a stalled upload keeps the chip pending and does not hold up record sync', async () => {
  const photoId = await phone.takePhoto();
  phone.network.interceptNext(getUploadRoute(photoId), (_forward, { signal }) =>
    once(signal, 'abort').then(() => Response.error()),
  );
  await waitUntil(() => phone.getAccount().photos.activity.getState().uploadingPhotoId === photoId);

  await phone.save({ client: [buildClient()] });
  await phone.sync();

  expect((await pullRecords(account)).clients).toHaveLength(1);
  expect(await phone.getSummary()).toMatchObject({ pendingCount: 1 });
});

test('a file that keeps failing does not block the others', async () => {
  const [failingId] = [await phone.takePhoto(), await phone.takePhoto()];
  for (let attempt = 0; attempt < 10; attempt++) phone.network.interceptNext(getUploadRoute(failingId), dropRequest);

  await waitUntil(async () => (await phone.listUploads()).length === 1);

  expect(await phone.listUploads()).toMatchObject([{ photoId: failingId }]);
});

describe('a file that the server rejects', () => {
  const truncatedBase64 = Buffer.from(SAMPLE_JPEG.subarray(0, SAMPLE_JPEG.length / 2)).toString('base64');
  let photoId: string;
  const getOriginalPath = () => phone.getPaths().getImagePath(photoId, 'original');

  beforeEach(async () => {
    phone.device.connectivity.setOnline(false);
    photoId = await phone.takePhoto();
    await waitUntil(async () => (await phone.listUploads())[0].isCompressed);
    await phone.files.writeBase64(getOriginalPath(), truncatedBase64);
    phone.device.connectivity.setOnline(true);
    await waitUntil(async () => (await phone.getSummary()).attentionCount === 1);
  });

  test('is not sent again, even after a restart', async () => {
    const upload = jest.spyOn(phone.files, 'upload');
    await phone.relaunch();

    await phone.takePhoto();
    await waitUntil(async () => (await phone.listUploads()).length === 1);

    expect(upload).toHaveBeenCalledTimes(1);
    expect(await phone.listUploads()).toMatchObject([{ photoId, rejectionCode: expect.stringMatching(/jpeg/) }]);
  });

  test('can be copied out unchanged', async () => {
    const path = await phone.getAccount().photos.copyOriginal(photoId);

    expect(await phone.files.readBase64(path)).toBe(truncatedBase64);
  });

  test('leaves no shared copy after its account is erased', async () => {
    const path = await phone.getAccount().photos.copyOriginal(photoId);

    await closeSyncDevices();

    expect(await phone.files.exists(path)).toBe(false);
  });

  test('uploads on a retry that the server accepts', async () => {
    await phone.files.writeBase64(getOriginalPath(), Buffer.from(SAMPLE_JPEG).toString('base64'));

    await phone.getAccount().store.write((transaction) => setUploadRejection(transaction, photoId, null));
    phone.getAccount().photos.resume();
    await phone.waitUntilSynced();

    expect(await checkServerOriginals()).toEqual([true]);
  });

  test('stops counting when its photo is deleted, and stays on the device for a restore', async () => {
    await phone.delete('photo', photoId);
    await phone.sync();

    expect(await phone.getSummary()).toMatchObject({ pendingCount: 0, attentionCount: 0 });
    expect(await phone.listUploads()).toMatchObject([{ photoId }]);
  });
});

test('a photo deleted before it uploads stays deleted, and its file still reaches the server', async () => {
  const photoId = await phone.takePhoto();
  await phone.delete('photo', photoId);

  await phone.waitUntilSynced();

  expect((await pullRecords(account)).photos).toMatchObject([{ deleted: true, remotePath: `/photos/${photoId}` }]);
});

test('a full disk keeps the raw photo, and compression resumes when there is space', async () => {
  const photoId = await phone.takePhoto();
  const writeBase64 = jest.spyOn(phone.files, 'writeBase64');
  phone.files.setDiskFull(true);
  await waitUntil(() => writeBase64.mock.calls.length > 0);
  expect(await phone.getSource(photoId, 'thumbnail')).toMatchObject({ status: 'ready' });

  phone.files.setDiskFull(false);
  await phone.waitUntilSynced();

  expect(await checkServerOriginals()).toEqual([true]);
});

test('a file that is not an image is refused and leaves nothing behind', async () => {
  const path = await writeTemporaryPhoto(phone.files, new TextEncoder().encode('not an image'));

  const added = phone.getAccount().photos.addPhoto({ path, takenAt: '2027-01-11T09:00:00.000Z' }, {});

  await expect(added).rejects.toThrow(UnsupportedImageError);
  expect(await phone.listRows('photo')).toEqual([]);
  expect(phone.files.disk.size).toBe(0);
});
