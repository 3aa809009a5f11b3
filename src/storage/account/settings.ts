import type { Settings } from '@/domain/records';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { settings } from '@/storage/schema/records';

const selectSettings = prepareQuery((db) => db.select().from(settings));

/** Returns null only after a reinstall on iOS, which keeps the keychain's token, until a pull brings the row. */
export async function findSettings(db: Database): Promise<Settings | null> {
  return (await selectSettings(db))[0] ?? null;
}

export async function getSettings(db: Database): Promise<Settings> {
  const row = await findSettings(db);
  if (!row) throw new Error('table settings has no row');
  return row;
}
