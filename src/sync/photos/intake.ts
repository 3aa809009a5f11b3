import { toInstant, type Instant } from '@/domain/dates';
import { createId } from '@/domain/ids';
import { listPhotoUploads } from '@/storage/photos/photo-uploads';
import { createPhoto, type PhotoTarget } from '@/storage/photos/photos';
import { listStoredRecords } from '@/storage/records/find';
import type { PhotoContext } from './photo-context';
import { getPhotoIdOfFile } from './photo-paths';

export class UnsupportedImageError extends Error {}

export interface PhotoIntake {
  /** Moves the temporary file at `path` into the account, saves its record and returns its id. */
  addPhoto(file: { path: string; takenAt: Instant }, target: PhotoTarget): Promise<string>;
  /** Gives a tray record to each raw file that a crash left without one, and removes those already compressed. */
  recoverRawFiles(): Promise<void>;
}

export function createPhotoIntake({ files, imageCodec, paths, store }: PhotoContext): PhotoIntake {
  const savingIds = new Set<string>();

  /** The size comes from the file's header, so the record is complete and compression never has to edit it. */
  async function saveRecord(id: string, takenAt: Instant, target: PhotoTarget): Promise<void> {
    const rawPath = paths.getRawPath(id);
    const rawSize = await imageCodec.measure(rawPath);
    if (!rawSize) {
      await files.remove(rawPath);
      throw new UnsupportedImageError(`file ${rawPath} is not a supported image`);
    }
    await store.write((transaction) => createPhoto(transaction, { id, takenAt, rawSize }, target));
  }

  return {
    async addPhoto({ path, takenAt }, target) {
      const id = createId();
      savingIds.add(id);
      try {
        await files.move(path, paths.getRawPath(id));
        await saveRecord(id, takenAt, target);
        return id;
      } finally {
        savingIds.delete(id);
      }
    },
    async recoverRawFiles() {
      const rawFiles = (await files.listFiles(paths.rawDirectory))
        .map(({ name, modifiedAtMs }) => ({ id: getPhotoIdOfFile(name), takenAt: toInstant(modifiedAtMs) }))
        .filter(({ id }) => !savingIds.has(id));
      const uploads = await store.read(listPhotoUploads);
      const uncompressedIds = new Set(
        uploads.filter(({ isCompressed }) => !isCompressed).map(({ photoId }) => photoId),
      );

      for (const { id, takenAt } of rawFiles.filter((file) => !uncompressedIds.has(file.id))) {
        const [record] = await store.read((db) => listStoredRecords(db, 'photo', [id]));
        if (record) await files.remove(paths.getRawPath(id));
        else await saveRecord(id, takenAt, {});
      }
    },
  };
}
