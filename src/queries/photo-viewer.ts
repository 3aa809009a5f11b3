import { findPhotoDetails, listLivePhotoIds, type PhotoDetails } from '@/storage/photos/photo-viewer';
import type { StoreQuery } from './store-query';

export const photoViewerQueries = {
  liveIds: (photoIds: readonly string[]): StoreQuery<string[]> => ({
    key: ['photoViewer', 'liveIds', photoIds],
    read: (db) => listLivePhotoIds(db, photoIds),
  }),
  details: (photoId: string): StoreQuery<PhotoDetails | null> => ({
    key: ['photoViewer', 'details', photoId],
    read: (db) => findPhotoDetails(db, photoId),
  }),
};
