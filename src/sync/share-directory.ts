import type { FileSystem } from '@/platform/file-system';

/** Holds the copies that the account hands to the share sheet, so that deleting the account removes them all. */
export function getShareDirectory(files: FileSystem, farrierId: string): string {
  return `${files.cacheDirectory}/shared/${farrierId}`;
}
