import type { DateRange } from '@/domain/dates';
import type { DueLists } from '@/domain/horses/due-lists';
import type { Loadout } from '@/domain/loadout/loadout';
import type { LocalDay } from '@/domain/time-zones';
import { getDueLists, type DueHorse } from '@/storage/horses/due-horses';
import { getLoadout } from '@/storage/planning/loadout';
import { getHub, getRestOfWeek, type Hub, type RestOfWeek } from '@/storage/planning/planning';
import type { StoreQuery } from './store-query';

export const planningQueries = {
  hub: (day: LocalDay, unloggedStopLimit: number): StoreQuery<Hub> => ({
    key: ['planning', 'hub', day, unloggedStopLimit],
    read: (db) => getHub(db, day, unloggedStopLimit),
  }),
  dueLists: (day: LocalDay): StoreQuery<DueLists<DueHorse>> => ({
    key: ['planning', 'dueLists', day],
    read: (db) => getDueLists(db, day),
  }),
  restOfWeek: (day: LocalDay): StoreQuery<RestOfWeek> => ({
    key: ['planning', 'restOfWeek', day],
    read: (db) => getRestOfWeek(db, day),
  }),
  loadout: (day: LocalDay, range: DateRange): StoreQuery<Loadout> => ({
    key: ['planning', 'loadout', day, range],
    read: (db) => getLoadout(db, day, range),
  }),
};
