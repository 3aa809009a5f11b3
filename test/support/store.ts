import type { Entity, Settings } from '@/domain/records';
import type { Clock } from '@/platform/clock';
import { ENTITIES } from '@/storage/records/entities';
import { saveRecords, type RecordInput } from '@/storage/records/write';
import { applyServerRecords } from '@/storage/replica/apply-records';
import { openStore, type Store } from '@/storage/store';
import { createFakeClock } from '../fakes/clock';
import { createFakeSqlDriver } from '../fakes/sql';
import { buildFarrier } from './factories';

export type RecordInputs = { [E in Entity]?: RecordInput<E>[] };

/** Saves `records` through the app's write path, parents first. */
export function saveAllRecords(store: Store, records: RecordInputs): Promise<void> {
  return store.write(async (transaction) => {
    for (const entity of ENTITIES) await saveRecords(transaction, entity, records[entity] ?? []);
  });
}

/** Opens an in-memory store for a farrier in a trial, holding `records`. */
export async function openTestStore(
  records: RecordInputs = {},
  options: { farrier?: Partial<Settings>; clock?: Clock } = {},
): Promise<Store> {
  const store = await openStore(await createFakeSqlDriver().open('test'), options.clock ?? createFakeClock());
  await store.write((transaction) => applyServerRecords(transaction, 'settings', [buildFarrier(options.farrier)]));
  await saveAllRecords(store, records);
  return store;
}
