import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { deviceValues } from './schema/device-values';
import type { Transaction } from './store';

/** `Value` must be the type that `saveDeviceValue` stored under `key`. */
export async function findDeviceValue<Value>(db: Database, key: string): Promise<Value | null> {
  const row = await db.select().from(deviceValues).where(eq(deviceValues.key, key)).get();
  return row ? (row.value as Value) : null;
}

export async function saveDeviceValue({ db }: Transaction, key: string, value: unknown): Promise<void> {
  await db.insert(deviceValues).values({ key, value }).onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}

export async function deleteDeviceValue({ db }: Transaction, key: string): Promise<void> {
  await db.delete(deviceValues).where(eq(deviceValues.key, key));
}
