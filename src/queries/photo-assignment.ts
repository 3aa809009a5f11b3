import type { Instant } from '@/domain/dates';
import type { LocalDay } from '@/domain/time-zones';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import {
  findHorseWithVisits,
  getHorseSuggestions,
  type HorseSuggestions,
  type HorseWithVisits,
} from '@/storage/photos/photo-assignment';
import type { StoreQuery } from './store-query';

export const assignmentQueries = {
  horseSuggestions: (day: LocalDay, takenAt: Instant): StoreQuery<HorseSuggestions> => ({
    key: ['assignment', 'horseSuggestions', day, takenAt],
    read: (db) => getHorseSuggestions(db, day, takenAt),
  }),
  horseWithVisits: (day: LocalDay, horseId: string): StoreQuery<HorseWithVisits | null> => ({
    key: ['assignment', 'horseWithVisits', day, horseId],
    read: (db) => findHorseWithVisits(db, day, horseId),
  }),
  allHorses: (day: LocalDay): StoreQuery<DueHorse[]> => ({
    key: ['assignment', 'allHorses', day],
    read: (db) => listDueHorses(db, day),
  }),
};
