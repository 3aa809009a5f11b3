export { FirstSyncProgress } from './FirstSyncProgress';
export { SyncChip } from './SyncChip';
export { SyncScreen } from './SyncScreen';
