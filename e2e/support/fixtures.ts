import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Instant } from '@/domain/dates';
import { createAccount, logIn, type Account } from '../../dev/api-client';
import { getClockOffsetMs, measureOffsetMs } from '../../dev/clock';
import { E2E_ENVIRONMENT } from '../../dev/scripts/environment';
import { CLOCK_OFFSET_KEY } from '../../dev/stand-ins/clock';
import { createConsoleGuard, type ConsoleGuard } from './console-guard';
import { waitUntilStarted, waitUntilSynced } from './device-controls';

interface DeviceOptions {
  /** Defaults to the test's own account. Null opens the Sign-in screen. */
  account?: Account | null;
  /** The device's time when it opens, by default the API's. Its clock runs on from there. */
  now?: Instant;
}

interface Fixtures {
  /** A new account on its trial, with no records. */
  account: Account;
  consoleGuard: ConsoleGuard;
  /** Opens the app on a new device, signed in and synced. Each call opens another device. */
  openDevice(options?: DeviceOptions): Promise<Page>;
}

/** Returns the local storage item in which the keychain stand-in holds a new session for `account`. */
async function createKeychainItem({ apiUrl, email, password }: Account) {
  const { farrierId, token } = await logIn(apiUrl, email, password);
  return {
    name: 'pritchel/first/keychain',
    value: JSON.stringify({ state: { credentials: { farrierId, token } }, version: 0 }),
  };
}

async function createStorageState(account: Account | null, now: Instant | undefined) {
  const localStorage = account ? [await createKeychainItem(account)] : [];
  const clockOffsetMs = now ? measureOffsetMs(now) : getClockOffsetMs();
  localStorage.push({ name: CLOCK_OFFSET_KEY, value: String(clockOffsetMs) });
  return { cookies: [], origins: [{ origin: E2E_ENVIRONMENT.previewUrl, localStorage }] };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount(E2E_ENVIRONMENT.apiUrl)),

  // eslint-disable-next-line no-empty-pattern -- As above.
  consoleGuard: async ({}, provide) => {
    const guard = createConsoleGuard();
    await provide(guard);
    expect(guard.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  context: async ({ context, consoleGuard }, provide) => {
    consoleGuard.watchContext(context);
    await provide(context);
  },

  openDevice: async ({ browser, account: testAccount, consoleGuard }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ account = testAccount, now } = {}) => {
      const context = await browser.newContext({ storageState: await createStorageState(account, now) });
      contexts.push(context);
      consoleGuard.watchContext(context);
      const page = await context.newPage();
      await page.goto('/preview');
      await (account ? waitUntilSynced(page) : waitUntilStarted(page));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
