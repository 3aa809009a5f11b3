import { addMinutes } from '@/domain/dates';
import { createPhotoCache } from '@/sync/photos/cache';
import { createAccount, pushRecords, uploadPhoto, type Account } from '../../../dev/api-client';
import { getDevTime } from '../../../dev/clock';
import { SAMPLE_JPEG } from '../../fakes/photo-devices';
import { getSharedApiServer } from '../../support/api-server';
import { buildAppointment, buildClient, buildHorse, buildPhoto } from '../../support/factories';
import { openPhotoDevice, type PhotoDevice } from '../../support/photo-device';
import { waitUntil } from '../../support/wait-until';

let account: Account;

beforeEach(async () => {
  account = await createAccount(getSharedApiServer().apiUrl);
});

async function createUploadedPhoto(overrides = {}) {
  const photo = buildPhoto(overrides);
  await pushRecords(account, { photo: [photo] });
  await uploadPhoto(account, photo.id, SAMPLE_JPEG);
  return photo.id;
}

function evictFiles(tablet: PhotoDevice, maxByteCount: number) {
  const { store, api } = tablet.getAccount();
  const context = { ...tablet.device, store, api, paths: tablet.getPaths(), closeSignal: new AbortController().signal };
  return createPhotoCache(context, () => undefined).evictFiles(maxByteCount);
}

test('a thumbnail that was shown stays available offline, and its original needs a connection', async () => {
  const photoId = await createUploadedPhoto();
  const tablet = await openPhotoDevice(account);
  await tablet.getSource(photoId, 'thumbnail');

  tablet.device.connectivity.setOnline(false);

  expect(await tablet.getSource(photoId, 'thumbnail')).toMatchObject({ status: 'ready' });
  expect(await tablet.getSource(photoId, 'original')).toEqual({ status: 'needsConnection' });
});

test('a photo whose file is still on the other device is reported as not uploaded', async () => {
  const photo = buildPhoto();
  await pushRecords(account, { photo: [photo] });
  const tablet = await openPhotoDevice(account);

  expect(await tablet.getSource(photo.id, 'thumbnail')).toEqual({ status: 'notUploaded' });
});

test("a captive portal's page is not cached as the photo", async () => {
  const photoId = await createUploadedPhoto();
  const tablet = await openPhotoDevice(account);
  tablet.network.interceptNext(`/photos/${photoId}`, async () => new Response('<html>Sign in to Wi-Fi</html>'));

  expect(await tablet.getSource(photoId, 'original')).toEqual({ status: 'needsConnection' });
  expect(await tablet.listImageNames()).toEqual([]);
});

test("another account's photo id cannot be loaded", async () => {
  const id = await createUploadedPhoto();
  const otherAccountDevice = await openPhotoDevice(await createAccount(account.apiUrl));

  const source = await otherAccountDevice
    .getAccount()
    .photos.getSource({ id, remotePath: `/photos/${id}` }, 'original');

  expect(source).toEqual({ status: 'failed' });
});

test('eviction removes the least recently used file', async () => {
  const [firstId, secondId] = [await createUploadedPhoto(), await createUploadedPhoto()];
  const tablet = await openPhotoDevice(account);
  await tablet.getSource(firstId, 'original');
  await tablet.getSource(secondId, 'original');
  tablet.clock.skewMs = 60_000;
  await tablet.getSource(firstId, 'original');

  await evictFiles(tablet, SAMPLE_JPEG.length);

  expect(await tablet.listImageNames()).toEqual([`${firstId}.original.jpg`]);
});

test('eviction never removes a photo that has not been uploaded', async () => {
  const phone = await openPhotoDevice(account);
  phone.device.connectivity.setOnline(false);
  const photoId = await phone.takePhoto();
  await waitUntil(async () => (await phone.listUploads())[0].isCompressed);

  await evictFiles(phone, 0);

  expect(await phone.listImageNames()).toEqual([`${photoId}.original.jpg`, `${photoId}.thumbnail.jpg`]);
});

test('photos are fetched ahead only for horses booked in the next 7 days', async () => {
  const client = buildClient();
  const [soonHorse, laterHorse] = [buildHorse(client.id), buildHorse(client.id)];
  const bookHorse = (horseId: string, dayCount: number) =>
    buildAppointment(client.id, [horseId], { start: addMinutes(getDevTime(), dayCount * 24 * 60) });
  const appointment = [bookHorse(soonHorse.id, 6), bookHorse(laterHorse.id, 8)];
  await pushRecords(account, { client: [client], horse: [soonHorse, laterHorse], appointment });
  const photoId = await createUploadedPhoto({ horseId: soonHorse.id });
  await createUploadedPhoto({ horseId: laterHorse.id });

  const tablet = await openPhotoDevice(account);
  await waitUntil(() => tablet.files.exists(tablet.getPaths().getImagePath(photoId, 'original')));

  expect(await tablet.listImageNames()).toEqual([`${photoId}.original.jpg`, `${photoId}.thumbnail.jpg`]);
});
