import { findEditableHorse, type EditableHorse } from '@/storage/horses/horse-editing';
import type { StoreQuery } from './store-query';

export const horseEditingQueries = {
  byId: (horseId: string): StoreQuery<EditableHorse | null> => ({
    key: ['editableHorse', horseId],
    read: (db) => findEditableHorse(db, horseId),
  }),
};
