import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { formatCount } from '@/shared/format';
import { toaster } from '@/shared/ui';
import type { PhotoTarget } from '@/storage/photos/photos';
import { UnsupportedImageError } from '@/sync/photos/intake';

function describeImport(addedCount: number, skippedCount: number): string {
  const addedText = `${formatCount(addedCount, 'photo')} added`;
  if (skippedCount === 0) return addedText;
  return `${addedText}. ${formatCount(skippedCount, 'file')} couldn't be read. Choose JPEG or PNG photos.`;
}

/**
 * Opens the phone's picker and adds the chosen photos to the target, keeping each one's date taken. The result is
 * their ids. It reports the outcome in a toast; wrap the call in `useWriteGuard`.
 */
export function useLibraryImport(): UseMutationResult<string[], Error, PhotoTarget> {
  const { links, photoLibrary } = useDevice();
  const { photos, store } = useAccount();

  async function importPhotos(target: PhotoTarget): Promise<string[]> {
    const pickedPhotos = await photoLibrary.pickPhotos();
    if (pickedPhotos === 'blocked') {
      toaster.show({
        message: 'Pritchel needs access to your photos to add them with the date they were taken.',
        action: { label: 'Open settings', onPress: () => void links.openSystemSettings() },
      });
      return [];
    }

    const photoIds: string[] = [];
    for (const { path, takenAt } of pickedPhotos) {
      try {
        photoIds.push(await photos.addPhoto({ path, takenAt: takenAt ?? store.clock.now() }, target));
      } catch (error) {
        if (!(error instanceof UnsupportedImageError)) throw error;
      }
    }
    const skippedCount = pickedPhotos.length - photoIds.length;
    if (pickedPhotos.length > 0) toaster.show({ message: describeImport(photoIds.length, skippedCount) });
    return photoIds;
  }

  return useMutation({ mutationFn: importPhotos, meta: { isStoreWrite: true } });
}
