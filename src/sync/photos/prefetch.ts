import { ConnectionError } from '@/api/errors';
import type { PhotoSize } from '@/domain/photos/photos';
import { listBookedHorseIds, listUploadedPhotoIds } from '@/storage/photos/photos';
import type { PhotoCache } from './cache';
import type { PhotoContext } from './photo-context';

const PREFETCH_DAY_COUNT = 7;

/** The totals keep a week's files well inside the cache, so that a prefetch never evicts its own downloads. */
const PREFETCH_LIMITS: { size: PhotoSize; countPerHorse: number; totalCount: number }[] = [
  { size: 'thumbnail', countPerHorse: 48, totalCount: 3000 },
  { size: 'original', countPerHorse: 8, totalCount: 400 },
];

export interface Prefetcher {
  /** Downloads the newest photos of the horses booked in the next 7 days: all thumbnails first, soonest horse first. */
  prefetchBookedHorses(): Promise<void>;
}

export function createPrefetcher(context: PhotoContext, cache: PhotoCache): Prefetcher {
  const { clock, closeSignal, connectivity, store } = context;
  /** Files found or downloaded since launch. */
  const cachedKeys = new Set<string>();

  async function prefetchFile(photoId: string, size: PhotoSize): Promise<void> {
    if (cachedKeys.has(photoId + size)) return;
    try {
      await cache.cacheFile(photoId, size);
      cachedKeys.add(photoId + size);
    } catch (error) {
      // A file that the server refuses must not block the others; the next prefetch requests it again.
      if (error instanceof ConnectionError) throw error;
    }
  }

  return {
    async prefetchBookedHorses() {
      const horseIds = await store.read((db) => listBookedHorseIds(db, clock.now(), PREFETCH_DAY_COUNT));
      for (const { size, countPerHorse, totalCount } of PREFETCH_LIMITS) {
        let remainingCount = totalCount;
        for (const horseId of horseIds) {
          if (!connectivity.isOnline() || closeSignal.aborted) return;
          const limit = Math.min(countPerHorse, remainingCount);
          const photoIds = await store.read((db) => listUploadedPhotoIds(db, horseId, limit));
          remainingCount -= photoIds.length;
          for (const photoId of photoIds) await prefetchFile(photoId, size);
        }
      }
    },
  };
}
