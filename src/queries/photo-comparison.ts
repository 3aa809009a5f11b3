import type { DatedPhoto, SectionSummary } from '@/domain/photos/photo-comparison';
import type { PhotoSection } from '@/domain/photos/photos';
import { listSectionHistory, listSectionSummaries } from '@/storage/photos/photo-comparison';
import { findRecord } from '@/storage/records/find';
import type { StoreQuery } from './store-query';

export interface ComparedHorse {
  id: string;
  name: string;
  summaries: SectionSummary[];
}

export const comparisonQueries = {
  horse: (horseId: string): StoreQuery<ComparedHorse | null> => ({
    key: ['comparison', 'horse', horseId],
    async read(db) {
      const horse = await findRecord(db, 'horse', horseId);
      return horse && { id: horse.id, name: horse.name, summaries: await listSectionSummaries(db, horseId) };
    },
  }),
  history: (horseId: string, section: PhotoSection): StoreQuery<DatedPhoto[]> => ({
    key: ['comparison', 'history', horseId, section],
    read: (db) => listSectionHistory(db, horseId, section),
  }),
};
