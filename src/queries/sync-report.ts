import type { LocalDay } from '@/domain/time-zones';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import type { ServerClock } from '@/storage/server-clock';
import { listRecentDeletions, type Deletion } from '@/storage/sync-reports/recently-deleted';
import { getSyncReport, type SyncReport } from '@/storage/sync-reports/sync-report';
import type { StoreQuery } from './store-query';

export const syncReportQueries = {
  report: (): StoreQuery<SyncReport> => ({ key: ['sync', 'report'], read: getSyncReport }),
  horses: (day: LocalDay): StoreQuery<DueHorse[]> => ({
    key: ['sync', 'horses', day],
    read: (db) => listDueHorses(db, day),
  }),
  recentDeletions: (clock: ServerClock): StoreQuery<Deletion[]> => ({
    key: ['sync', 'recentDeletions'],
    read: (db) => listRecentDeletions(db, clock.now()),
  }),
};
