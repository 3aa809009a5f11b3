import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import { photoUploads } from '@/storage/schema/photo-uploads';
import { appointments, photos } from '@/storage/schema/records';
import { syncOps } from '@/storage/schema/sync';
import type { Store } from '@/storage/store';
import { createTaskRunner } from '@/sync/task-runner';
import { createPhotoCache, type PhotoCache } from './cache';
import { compressWaitingPhotos } from './compression';
import { createPhotoIntake, type PhotoIntake } from './intake';
import type { PhotoContext, PhotoDevice } from './photo-context';
import { createPhotoPaths } from './photo-paths';
import { createPrefetcher } from './prefetch';
import { uploadWaitingPhotos } from './uploads';

const MAX_CACHE_BYTE_COUNT = 500 * 1024 * 1024;
/** Compression waits this long after the latest shot, so that it never competes with a burst. */
const COMPRESSION_DELAY_MS = 1_000;
/** Lets the photos on screen download first, and merges the commits of one pull into one prefetch. */
const PREFETCH_DELAY_MS = 3_000;
const DOWNLOADS_PER_EVICTION = 100;

/** Takes each photo from the shutter to the server, and fetches the photos of other devices. */
export interface PhotoService extends Pick<PhotoIntake, 'addPhoto'>, Pick<PhotoCache, 'getSource' | 'copyOriginal'> {
  activity: StoreApi<{ uploadingPhotoId: string | null }>;
  start(): void;
  /** Runs every stage now, without waiting for its retry timer. */
  resume(): void;
  stop(): void;
}

interface PhotoServiceDependencies {
  device: PhotoDevice;
  store: Store;
  api: Api;
  farrierId: string;
}

export function createPhotoService({ device, store, api, farrierId }: PhotoServiceDependencies): PhotoService {
  const closeController = new AbortController();
  const paths = createPhotoPaths(device.files, farrierId);
  const context: PhotoContext = { ...device, store, api, paths, closeSignal: closeController.signal };
  const activity: PhotoService['activity'] = createStore(() => ({ uploadingPhotoId: null as string | null }));
  const intake = createPhotoIntake(context);
  const cache = createPhotoCache(context, countDownload);

  const recovery = createTaskRunner(intake.recoverRawFiles);
  const compression = createTaskRunner(() =>
    compressWaitingPhotos(context, {
      shouldStop: () => compressionTimer !== undefined || context.closeSignal.aborted,
      onCompressed: () => upload.schedule(),
    }),
  );
  const upload = createTaskRunner(() =>
    uploadWaitingPhotos(context, (uploadingPhotoId) => activity.setState({ uploadingPhotoId })),
  );
  const prefetch = createTaskRunner(createPrefetcher(context, cache).prefetchBookedHorses);
  const eviction = createTaskRunner(() => cache.evictFiles(MAX_CACHE_BYTE_COUNT));

  let compressionTimer: ReturnType<typeof setTimeout> | undefined;
  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribers: (() => void)[] = [];
  let downloadCount = 0;

  function countDownload(): void {
    downloadCount += 1;
    if (downloadCount % DOWNLOADS_PER_EVICTION === 0) eviction.schedule();
  }

  function postponeCompression(): void {
    clearTimeout(compressionTimer);
    compressionTimer = setTimeout(() => {
      compressionTimer = undefined;
      compression.schedule();
    }, COMPRESSION_DELAY_MS);
  }

  function postponePrefetch(): void {
    clearTimeout(prefetchTimer);
    prefetchTimer = setTimeout(prefetch.schedule, PREFETCH_DELAY_MS);
  }

  function handleCommit(tableNames: ReadonlySet<string>): void {
    const hasNewPhoto = tableNames.has(getTableName(photos)) && tableNames.has(getTableName(photoUploads));
    if (hasNewPhoto) postponeCompression();
    if (tableNames.has(getTableName(syncOps))) upload.schedule();
    if (tableNames.has(getTableName(photos)) || tableNames.has(getTableName(appointments))) postponePrefetch();
  }

  function resumeTransfers(): void {
    upload.schedule();
    postponePrefetch();
  }

  function resume(): void {
    [recovery, compression, eviction].forEach((runner) => runner.schedule());
    resumeTransfers();
  }

  return {
    activity,
    addPhoto: intake.addPhoto,
    getSource: cache.getSource,
    copyOriginal: cache.copyOriginal,
    start() {
      unsubscribers = [store.subscribe(handleCommit), device.connectivity.subscribe(resumeTransfers)];
      resume();
    },
    resume,
    stop() {
      closeController.abort();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      [compressionTimer, prefetchTimer].forEach((timer) => clearTimeout(timer));
      [recovery, compression, upload, prefetch, eviction].forEach((runner) => runner.stop());
    },
  };
}
