import type { ClientSummary } from '@/domain/clients/client-list';
import type { LocalDay } from '@/domain/time-zones';
import {
  findClientDetail,
  listClientNames,
  listClientSummaries,
  type ClientDetail,
  type ClientName,
} from '@/storage/clients';
import type { StoreQuery } from './store-query';

export const clientQueries = {
  names: (): StoreQuery<ClientName[]> => ({ key: ['clients', 'names'], read: listClientNames }),
  summaries: (day: LocalDay): StoreQuery<ClientSummary[]> => ({
    key: ['clients', 'summaries', day],
    read: (db) => listClientSummaries(db, day),
  }),
  detail: (clientId: string, day: LocalDay): StoreQuery<ClientDetail | null> => ({
    key: ['clients', 'detail', clientId, day],
    read: (db) => findClientDetail(db, clientId, day),
  }),
};
