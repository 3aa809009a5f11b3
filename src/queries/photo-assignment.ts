import type { Instant } from '@/domain/dates';
import type { VisitSummary } from '@/domain/photo-assignment';
import type { LocalDay } from '@/storage/due-horses';
import { getHorseSuggestions, listVisitSummaries, type HorseSuggestions } from '@/storage/photo-assignment';
import type { StoreQuery } from './store-query';

export const assignmentQueries = {
  horseSuggestions: (day: LocalDay, takenAt: Instant): StoreQuery<HorseSuggestions> => ({
    key: ['assignment', 'horseSuggestions', day, takenAt],
    read: (db) => getHorseSuggestions(db, day, takenAt),
  }),
  visits: (horseId: string): StoreQuery<VisitSummary[]> => ({
    key: ['assignment', 'visits', horseId],
    read: (db) => listVisitSummaries(db, horseId),
  }),
};
