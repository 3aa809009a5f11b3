import { toInstant } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { PhotoLibrary } from '@/platform/photo-library';
import { openFileDialog } from './file-dialog';
import type { SimulatedFileSystem } from './file-system';

export interface PreviewPhotoLibrary extends PhotoLibrary {
  isBlocked: boolean;
}

/** Picks with the browser's file dialog. A file's modification time stands in for the date taken. */
export function createPreviewPhotoLibrary(files: SimulatedFileSystem): PreviewPhotoLibrary {
  async function copyFile(file: File) {
    const path = `${files.cacheDirectory}/${createId()}`;
    await files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { path, takenAt: toInstant(file.lastModified) };
  }

  const library: PreviewPhotoLibrary = {
    isBlocked: false,
    pickPhotos: async () =>
      library.isBlocked
        ? 'blocked'
        : Promise.all((await openFileDialog({ accept: 'image/*', multiple: true })).map(copyFile)),
  };
  return library;
}
