import type { Entity, RecordByEntity, Settings } from '@/domain/records';
import { findSettings } from '@/storage/account/settings';
import { findDeviceValue } from '@/storage/device-values';
import { findRecord } from '@/storage/records/find';
import type { StoreQuery } from './store-query';

export const recordQueries = {
  /** The value is null when the record does not exist or is deleted. */
  byId: <E extends Entity>(entity: E, id: string): StoreQuery<RecordByEntity[E] | null> => ({
    key: ['record', entity, id],
    read: (db) => findRecord(db, entity, id),
  }),
  settings: (): StoreQuery<Settings | null> => ({ key: ['settings'], read: findSettings }),
  deviceValue: <Value>(key: string): StoreQuery<Value | null> => ({
    key: ['deviceValue', key],
    read: (db) => findDeviceValue<Value>(db, key),
  }),
};
