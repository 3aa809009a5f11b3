import type { PhotoSource } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { usePhotoSource } from '@/queries/photos';

export interface DisplaySource {
  /** The original, or the thumbnail until the original is on this device. */
  source: PhotoSource;
  /** True when `source` is the thumbnail and the original cannot be fetched now. */
  isPreviewOnly: boolean;
}

export function useDisplaySource(photo: Photo): DisplaySource {
  const original = usePhotoSource(photo, 'original');
  const thumbnail = usePhotoSource(photo, 'thumbnail');
  if (original.status === 'ready' || thumbnail.status !== 'ready') return { source: original, isPreviewOnly: false };
  return { source: thumbnail, isPreviewOnly: original.status !== 'loading' };
}
