import { toInstant } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { PhotoLibrary } from '@/platform/photo-library';
import type { SimulatedFileSystem } from './file-system';

export interface PreviewPhotoLibrary extends PhotoLibrary {
  isBlocked: boolean;
}

function openFileDialog(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', multiple: true });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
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
    pickPhotos: async () => (library.isBlocked ? 'blocked' : Promise.all((await openFileDialog()).map(copyFile))),
  };
  return library;
}
