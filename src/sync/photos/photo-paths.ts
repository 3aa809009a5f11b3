import type { PhotoSize } from '@/domain/photos/photos';
import type { FileSystem } from '@/platform/file-system';
import { getShareDirectory } from '@/sync/share-directory';

/** No path is stored: each one is derived from the current documents directory and a photo's id. */
export interface PhotoPaths {
  /** Holds the files of the camera or the library until they are compressed. */
  rawDirectory: string;
  imageDirectory: string;
  getRawPath(photoId: string): string;
  getImagePath(photoId: string, size: PhotoSize): string;
  /** Where the original is copied for the share sheet. */
  getSharedCopyPath(photoId: string): string;
}

export function getPhotoDirectory(files: FileSystem, farrierId: string): string {
  return `${files.documentsDirectory}/photos/${farrierId}`;
}

export function getPhotoIdOfFile(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

export function createPhotoPaths(files: FileSystem, farrierId: string): PhotoPaths {
  const rawDirectory = `${getPhotoDirectory(files, farrierId)}/raw`;
  const imageDirectory = `${getPhotoDirectory(files, farrierId)}/images`;
  return {
    rawDirectory,
    imageDirectory,
    getRawPath: (photoId) => `${rawDirectory}/${photoId}.jpg`,
    getImagePath: (photoId, size) => `${imageDirectory}/${photoId}.${size}.jpg`,
    getSharedCopyPath: (photoId) => `${getShareDirectory(files, farrierId)}/originals/${photoId}.jpg`,
  };
}
