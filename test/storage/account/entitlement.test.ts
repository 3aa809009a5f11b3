import { hasConfirmedExpiry } from '@/storage/account/entitlement';
import { updateSettings } from '@/storage/account/update-settings';
import { syncState } from '@/storage/schema/sync';
import { openTestStore } from '../../support/store';

/** The subscription's cached expiry was a day before the last pull. */
async function openStoreAfterExpiry() {
  const farrier = { entitlement: 'active', entitlementExpiresAt: '2027-01-10T09:00:00.000Z' } as const;
  const store = await openTestStore({}, { farrier });
  await store.write(({ db }) => db.insert(syncState).values({ id: 1, lastSyncedAt: '2027-01-11T09:00:00.000Z' }));
  return store;
}

test('a pull after the cached expiry confirms it', async () => {
  const store = await openStoreAfterExpiry();

  expect(await store.read(hasConfirmedExpiry)).toBe(true);
});

test('a pull that skipped the settings for a queued edit does not confirm the expiry', async () => {
  const store = await openStoreAfterExpiry();

  await store.write((transaction) => updateSettings(transaction, { defaultIntervalWeeks: 8 }));

  expect(await store.read(hasConfirmedExpiry)).toBe(false);
});
