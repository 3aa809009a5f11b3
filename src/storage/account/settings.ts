import type { Settings } from '@/domain/records';
import type { Database } from '@/storage/database';
import { settings } from '@/storage/schema/records';

/** Returns null only after a reinstall on iOS, which keeps the keychain's token, until a pull brings the row. */
export async function findSettings(db: Database): Promise<Settings | null> {
  return (await db.select().from(settings).get()) ?? null;
}

export async function getSettings(db: Database): Promise<Settings> {
  const row = await findSettings(db);
  if (!row) throw new Error('table settings has no row');
  return row;
}
