import { listPhotoUploads } from '@/storage/photos/photo-uploads';
import type { PhotoTarget } from '@/storage/photos/photos';
import { createPhotoPaths } from '@/sync/photos/photo-paths';
import type { Account } from '../../dev/api-client';
import { writeTemporaryPhoto } from '../fakes/photo-devices';
import { openSyncDevice } from './sync-device';
import { waitUntil } from './wait-until';

/** Opens a started device with the app's real photo pipeline. */
export async function openPhotoDevice(serverAccount: Account) {
  const phone = await openSyncDevice(serverAccount);
  const { files } = phone.device;
  const getPaths = () => createPhotoPaths(files, serverAccount.farrierId);
  phone.start();

  return {
    ...phone,
    files,
    getPaths,
    takePhoto: async (target: PhotoTarget = {}) =>
      phone
        .getAccount()
        .photos.addPhoto({ path: await writeTemporaryPhoto(files), takenAt: '2027-01-11T09:00:00.000Z' }, target),
    listUploads: () => phone.getAccount().store.read(listPhotoUploads),
    listImageNames: async () => (await files.listFiles(getPaths().imageDirectory)).map(({ name }) => name).sort(),
    waitUntilSynced: () => waitUntil(async () => (await phone.getSummary()).pendingCount === 0),
    getSource: async (photoId: string, size: 'thumbnail' | 'original') =>
      phone.getAccount().photos.getSource((await phone.find('photo', photoId))!, size),
    /** Abandons the work in progress and starts again from the files and the database. */
    async relaunch() {
      phone.getAccount().photos.stop();
      await phone.restart();
      phone.start();
    },
  };
}

export type PhotoDevice = Awaited<ReturnType<typeof openPhotoDevice>>;
