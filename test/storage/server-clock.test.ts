import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { SubscriptionRequiredError } from '@/domain/entitlement';
import { openStore } from '@/storage/store';
import { createFakeClock } from '../fakes/clock';
import { createFakeSqlDriver } from '../fakes/sql';
import { buildClient } from '../support/factories';
import { openTestStore, saveAllRecords } from '../support/store';

const LAST_ENTITLED_INSTANT = '2027-01-18T08:59:59.999Z';

test('the time continues from where it was when the device clock is set back', async () => {
  const clock = createFakeClock('2027-01-11T09:00:00.000Z');
  const store = await openTestStore({}, { clock });

  clock.setTime('2026-06-01T00:00:00.000Z');
  expect(store.clock.now()).toBe('2027-01-11T09:00:00.000Z');
  clock.advanceTime(DAY_MS);
  expect(store.clock.now()).toBe('2027-01-12T09:00:00.000Z');
});

test('the time does not run ahead when a device clock that was set back is corrected', async () => {
  const clock = createFakeClock('2027-01-11T09:00:00.000Z');
  const store = await openTestStore({}, { clock });
  clock.setTime('2020-01-01T00:00:00.000Z');
  await saveAllRecords(store, { client: [buildClient()] });

  clock.setTime('2027-01-11T09:05:00.000Z');

  expect(store.clock.now()).toBe('2027-01-11T09:05:00.000Z');
});

test('a server time that is not an instant leaves the clock usable', async () => {
  const store = await openTestStore({}, { clock: createFakeClock('2027-01-11T09:00:00.000Z') });

  expect(() => store.clock.setServerTime(undefined)).toThrow('serverTime undefined is not an instant');

  expect(store.clock.now()).toBe('2027-01-11T09:00:00.000Z');
});

test('the time of the last commit survives a restart with the device clock set back', async () => {
  const sql = createFakeSqlDriver();
  const store = await openStore(await sql.open('test'), createFakeClock('2027-01-11T09:00:00.000Z'));
  await store.write(async () => {});

  const reopenedStore = await openStore(await sql.open('test'), createFakeClock('2026-06-01T00:00:00.000Z'));

  expect(reopenedStore.clock.now()).toBe('2027-01-11T09:00:00.000Z');
});

describe('a commit', () => {
  async function openSavedStore() {
    const clock = createFakeClock('2027-01-11T09:00:00.000Z');
    const store = await openTestStore({}, { clock });
    const listener = jest.fn();
    store.subscribe((tableNames) => listener([...tableNames]));
    return { clock, store, listener };
  }

  test('within a minute of the saved time does not write the clock', async () => {
    const { clock, store, listener } = await openSavedStore();
    clock.advanceTime(MINUTE_MS - 1);

    await store.write(async () => {});

    expect(listener).toHaveBeenCalledWith([]);
  });

  test('a minute after the saved time writes the clock', async () => {
    const { clock, store, listener } = await openSavedStore();
    clock.advanceTime(MINUTE_MS);

    await store.write(async () => {});

    expect(listener).toHaveBeenCalledWith(['clockState']);
  });

  test('writes a new server offset that a rolled-back transaction lost', async () => {
    const { store, listener } = await openSavedStore();
    store.clock.setServerTime('2027-01-11T09:00:01.000Z');
    await expect(store.write(() => Promise.reject(new Error('disk is full')))).rejects.toThrow('disk is full');

    await store.write(async () => {});

    expect(listener).toHaveBeenCalledWith(['clockState']);
  });
});

test('the server corrects a device clock that was set forward by mistake', async () => {
  const store = await openTestStore({}, { clock: createFakeClock('2030-01-01T00:00:00.000Z') });

  store.clock.setServerTime('2027-01-11T09:00:00.000Z');

  expect(store.clock.now()).toBe('2027-01-11T09:00:00.000Z');
});

test.each([
  ['the trial', { trialEndsAt: '2027-01-18T09:00:00.000Z' }],
  [
    'the offline allowance',
    {
      trialEndsAt: '2026-01-01T00:00:00.000Z',
      entitlement: 'active',
      entitlementExpiresAt: '2027-01-11T09:00:00.000Z',
    },
  ],
] as const)('setting the clock back in the last millisecond does not extend %s', async (_name, farrier) => {
  const clock = createFakeClock(LAST_ENTITLED_INSTANT);
  const store = await openTestStore({}, { clock, farrier });
  clock.setTime('2027-01-01T00:00:00.000Z');
  await saveAllRecords(store, { client: [buildClient()] });

  clock.advanceTime(1);

  await expect(saveAllRecords(store, { client: [buildClient()] })).rejects.toThrow(SubscriptionRequiredError);
});
