import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ViewfinderHandle } from '@/platform/camera';
import { useAccount } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { useLibraryImport } from '@/shared/photos';
import type { PhotoTarget } from '@/storage/photos/photos';

/** Room for a few raw photos and for the database to grow. */
const MIN_FREE_BYTE_COUNT = 30 * 1024 * 1024;

export interface CaptureSession {
  /** The photos saved since the screen opened, oldest first. */
  photoIds: string[];
  failureCount: number;
  isDiskFull: boolean;
  /** Returns at once. Shots overlap, so that the shutter never waits for the one before. */
  takePhoto(viewfinder: ViewfinderHandle, target: PhotoTarget): void;
  addFromLibrary(target: PhotoTarget): void;
}

/** Closing the camera would cancel a shot that is still being exposed, so leaving waits for it. */
function useDeferredExit(isBusy: boolean): void {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isBusy, ({ data }) => setExitAction(data.action));
  useEffect(() => {
    if (exitAction && !isBusy) navigation.dispatch(exitAction);
  }, [exitAction, isBusy, navigation]);
}

export function useCaptureSession(): CaptureSession {
  const { files, haptics } = useDevice();
  const { photos, store } = useAccount();
  const libraryImport = useLibraryImport();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [failureCount, setFailureCount] = useState(0);
  const [activeShotCount, setActiveShotCount] = useState(0);
  const freeSpace = useQuery({ queryKey: ['freeByteCount'], queryFn: () => files.getFreeByteCount(), gcTime: 0 });
  useDeferredExit(activeShotCount > 0);

  const appendPhotoIds = (newIds: string[]) => setPhotoIds((ids) => [...ids, ...newIds]);

  const shot = useMutation({
    async mutationFn({ viewfinder, target }: { viewfinder: ViewfinderHandle; target: PhotoTarget }) {
      const takenAt = store.clock.now();
      return photos.addPhoto({ path: await viewfinder.takePhoto(), takenAt }, target);
    },
    onSuccess: (photoId) => appendPhotoIds([photoId]),
    onError: () => setFailureCount((count) => count + 1),
    onSettled() {
      setActiveShotCount((count) => count - 1);
      void freeSpace.refetch();
    },
  });

  return {
    photoIds,
    failureCount,
    isDiskFull: (freeSpace.data ?? Infinity) < MIN_FREE_BYTE_COUNT,
    takePhoto(viewfinder, target) {
      haptics.trigger('impact');
      setActiveShotCount((count) => count + 1);
      shot.mutate({ viewfinder, target });
    },
    addFromLibrary: (target) => libraryImport.mutate(target, { onSuccess: appendPhotoIds }),
  };
}
