export { FirstSyncProgress } from './FirstSyncProgress';
export { SyncChip } from './SyncChip';
