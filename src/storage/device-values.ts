import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { prepareQuery } from './prepared-query';
import { deviceValues } from './schema/device-values';
import type { Transaction } from './store';

const hasKey = eq(deviceValues.key, sql.placeholder('key'));

const selectValue = prepareQuery((db) => db.select({ value: deviceValues.value }).from(deviceValues).where(hasKey));
const deleteValue = prepareQuery((db) => db.delete(deviceValues).where(hasKey));

/** `Value` must be the type that `saveDeviceValue` stored under `key`. */
export async function findDeviceValue<Value>(db: Database, key: string): Promise<Value | null> {
  const [row] = await db.runInPartition(key, () => selectValue(db, { key }));
  return row ? (row.value as Value) : null;
}

export async function saveDeviceValue({ db }: Transaction, key: string, value: unknown): Promise<void> {
  await db.runInPartition(key, () =>
    db.insert(deviceValues).values({ key, value }).onConflictDoUpdate({ target: deviceValues.key, set: { value } }),
  );
}

export async function deleteDeviceValue({ db }: Transaction, key: string): Promise<void> {
  await db.runInPartition(key, () => deleteValue(db, { key }));
}
