import { and, eq, sql } from 'drizzle-orm';
import type { CachedEntitlement } from '@/domain/entitlement';
import type { Database } from '@/storage/database';
import { settings } from '@/storage/schema/records';
import { syncOps, syncState } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

// The server sends no change when a subscription runs out. A pull that finishes after the cached expiry and brings no
// later one is its confirmation, so the offline allowance never applies to a device that is online. A pull skips the
// settings while they have a queued op, so it then confirms nothing.
const isExpiryConfirmed = and(
  eq(settings.entitlement, 'active'),
  sql`${settings.entitlementExpiresAt} <= (select lastSyncedAt from ${syncState})`,
  sql`not exists (select 1 from ${syncOps} where entity = 'settings')`,
);

export async function hasConfirmedExpiry(db: Database): Promise<boolean> {
  return (await db.select({ id: settings.id }).from(settings).where(isExpiryConfirmed).get()) !== undefined;
}

export async function saveConfirmedExpiry({ db }: Transaction): Promise<void> {
  await db.update(settings).set({ entitlement: 'expired' }).where(isExpiryConfirmed);
}

/** Unlike a pull, this applies even while an edit to the settings is queued. */
export async function saveEntitlement({ db }: Transaction, cached: CachedEntitlement): Promise<void> {
  const { entitlement, entitlementExpiresAt, trialEndsAt } = cached;
  await db.update(settings).set({ entitlement, entitlementExpiresAt, trialEndsAt });
}
