import type { Horse, Shoe } from '@/domain/records';
import { listHorseShoes, listRecentShoeSizes } from '@/storage/horses/shoe-configs';
import { findRecord } from '@/storage/records/find';
import type { StoreQuery } from './store-query';

export interface HorseShoes {
  horse: Horse;
  shoes: Shoe[];
}

export const shoeQueries = {
  /** The value is null when the horse is deleted. */
  byHorse: (horseId: string): StoreQuery<HorseShoes | null> => ({
    key: ['shoes', 'byHorse', horseId],
    async read(db) {
      const horse = await findRecord(db, 'horse', horseId);
      return horse && { horse, shoes: await listHorseShoes(db, horseId) };
    },
  }),
  recentSizes: (): StoreQuery<string[]> => ({ key: ['shoes', 'recentSizes'], read: listRecentShoeSizes }),
};
