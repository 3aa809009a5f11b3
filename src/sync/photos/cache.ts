import { ConnectionError } from '@/api/errors';
import type { PhotoSize, PhotoSource } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { listPhotoUploads } from '@/storage/photos/photo-uploads';
import type { PhotoContext } from './photo-context';
import { getPhotoIdOfFile } from './photo-paths';
import { runTransfer } from './transfer';

/** A file's modification time records its last use, so showing a photo writes nothing to the database. */
export interface PhotoCache {
  /** Downloads the file if this device has none. Never rejects. */
  getSource(photo: Pick<Photo, 'id' | 'remotePath'>, size: PhotoSize): Promise<PhotoSource>;
  /** Marks the file as just used, or downloads it if it is missing. */
  cacheFile(photoId: string, size: PhotoSize): Promise<void>;
  /** Copies the local original, undecoded, to the directory that the share sheet can read. Returns the copy's path. */
  copyOriginal(photoId: string): Promise<string>;
  /** Removes the least recently used files over `maxByteCount`, but none of a photo that is waiting to upload. */
  evictFiles(maxByteCount: number): Promise<void>;
}

export function createPhotoCache(context: PhotoContext, onDownloaded: () => void): PhotoCache {
  const { clock, connectivity, files, imageCodec, paths, store } = context;
  const downloadsByPath = new Map<string, Promise<void>>();

  async function downloadFile(route: string, path: string): Promise<void> {
    if (!connectivity.isOnline()) throw new ConnectionError('device is offline');
    const partialPath = `${path}.partial`;
    try {
      const status = await runTransfer(context, files.download, route, partialPath);
      if (status !== 200) throw new Error(`route ${route} was answered with status ${status}`);
      // A captive portal answers 200 with a web page.
      if (!(await imageCodec.measure(partialPath))) throw new ConnectionError(`route ${route} returned no image`);
      await files.move(partialPath, path);
    } finally {
      await files.remove(partialPath);
    }
    onDownloaded();
  }

  async function cacheFile(photoId: string, size: PhotoSize): Promise<void> {
    const path = paths.getImagePath(photoId, size);
    if (await files.exists(path)) return files.setModifiedAt(path, clock.now());
    const download =
      downloadsByPath.get(path) ??
      downloadFile(`/photos/${photoId}?size=${size}`, path).finally(() => downloadsByPath.delete(path));
    downloadsByPath.set(path, download);
    return download;
  }

  async function loadSource(photo: Pick<Photo, 'id' | 'remotePath'>, size: PhotoSize): Promise<PhotoSource> {
    const path = paths.getImagePath(photo.id, size);
    if (photo.remotePath !== null || (await files.exists(path))) {
      await cacheFile(photo.id, size);
      return { status: 'ready', uri: await files.getUri(path) };
    }
    const rawPath = paths.getRawPath(photo.id);
    return (await files.exists(rawPath))
      ? { status: 'ready', uri: await files.getUri(rawPath) }
      : { status: 'notUploaded' };
  }

  return {
    cacheFile,
    getSource: (photo, size) =>
      loadSource(photo, size).catch((error: unknown) => ({
        status: error instanceof ConnectionError ? 'needsConnection' : 'failed',
      })),
    async copyOriginal(photoId) {
      const path = paths.getSharedCopyPath(photoId);
      await files.writeBase64(path, await files.readBase64(paths.getImagePath(photoId, 'original')));
      return path;
    },
    async evictFiles(maxByteCount) {
      const entries = await files.listFiles(paths.imageDirectory);
      // A photo is queued before its files are written, so reading the queue second cannot miss a listed file.
      const waitingIds = new Set((await store.read(listPhotoUploads)).map(({ photoId }) => photoId));
      const evictableEntries = entries
        .filter(({ name }) => !waitingIds.has(getPhotoIdOfFile(name)))
        .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
      let byteCount = 0;
      for (const entry of evictableEntries) {
        byteCount += entry.byteCount;
        if (byteCount > maxByteCount) await files.remove(`${paths.imageDirectory}/${entry.name}`);
      }
    },
  };
}
