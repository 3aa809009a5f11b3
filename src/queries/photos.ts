import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { PhotoSize, PhotoSource, UploadState } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { listPhotoUploads, type PhotoUpload } from '@/storage/photos/photo-uploads';
import { getTraySummary, listTrayPhotos, type TraySummary } from '@/storage/photos/photos';
import { useAccount } from './account-context';
import { useIsOnline } from './device-context';
import { useStoreQuery, type StoreQuery } from './store-query';

const SOURCE_RETRY_INTERVAL_MS = 10_000;
const LOADING_SOURCE: PhotoSource = { status: 'loading' };

export const photoQueries = {
  tray: (): StoreQuery<Photo[]> => ({ key: ['photos', 'tray'], read: listTrayPhotos }),
  traySummary: (): StoreQuery<TraySummary> => ({ key: ['photos', 'traySummary'], read: getTraySummary }),
  /** The photos whose file is waiting to upload from this device. */
  uploads: (): StoreQuery<PhotoUpload[]> => ({ key: ['photos', 'uploads'], read: listPhotoUploads }),
};

function useUpload(photoId: string): PhotoUpload | undefined {
  return useStoreQuery(photoQueries.uploads()).data?.find((upload) => upload.photoId === photoId);
}

/** Returns `uploaded` whenever this device has nothing to send for the photo. */
export function useUploadState(photoId: string): UploadState {
  const upload = useUpload(photoId);
  const isUploading = useStore(useAccount().photos.activity, ({ uploadingPhotoId }) => uploadingPhotoId === photoId);
  if (!upload) return 'uploaded';
  if (upload.rejectionCode) return 'rejected';
  if (isUploading) return 'uploading';
  return upload.failureCount > 0 ? 'failed' : 'local';
}

/** Returns the photo's local file, downloading it first if needed. The image is not turned by `rotationDegrees`. */
export function usePhotoSource({ id, remotePath }: Pick<Photo, 'id' | 'remotePath'>, size: PhotoSize): PhotoSource {
  const { photos } = useAccount();
  const isRaw = useUpload(id)?.isCompressed === false;
  const isOnline = useIsOnline();
  const { data: source } = useQuery({
    queryKey: ['photoSource', id, size, { remotePath, isRaw, isOnline }],
    queryFn: () => photos.getSource({ id, remotePath }, size),
    // A recycled list cell must not show the photo that it showed before.
    placeholderData: (previousSource, previousQuery) =>
      previousQuery?.queryKey[1] === id ? previousSource : undefined,
    refetchInterval: ({ state }) => state.data?.status !== 'ready' && isOnline && SOURCE_RETRY_INTERVAL_MS,
  });
  return source ?? LOADING_SOURCE;
}
