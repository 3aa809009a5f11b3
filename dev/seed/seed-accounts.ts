import { DAY_MS, toInstant } from '@/domain/dates';
import { createAccount, expireEntitlement, HttpError, logIn, setEntitlement, type Account } from '../api-client';
import { devClock } from '../clock';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import type { PracticeSize } from './practice';
import { seedPractice } from './seed-practice';

const LAPSED_PRACTICE_SIZE: PracticeSize = {
  clientCount: 8,
  horseCount: 18,
  appointmentCount: 48,
  visitCount: 80,
  photoCount: 18,
  yearCount: 0.5,
};

/** Returns null when the account exists and its password has been changed. */
async function openAccount(apiUrl: string, login: { email: string; displayName: string }): Promise<Account | null> {
  const ignoreStatus = (status: number) => (error: unknown) => {
    if (error instanceof HttpError && error.status === status) return null;
    throw error;
  };
  const { email, displayName } = login;
  return (
    (await logIn(apiUrl, email, TEST_PASSWORD).catch(ignoreStatus(401))) ??
    (await createAccount(apiUrl, { email, displayName }).catch(ignoreStatus(409)))
  );
}

function subscribeForYear(account: Account): Promise<void> {
  return setEntitlement(account, {
    trialEndsAt: toInstant(devClock.now() - 365 * DAY_MS),
    entitlementExpiresAt: toInstant(devClock.now() + 365 * DAY_MS),
  });
}

/** Creates the test logins. Running it again restores their subscriptions and keeps every edit. */
export async function seedAccounts(apiUrl: string): Promise<void> {
  await openAccount(apiUrl, TEST_LOGINS.empty);

  const practiceAccount = await openAccount(apiUrl, TEST_LOGINS.practice);
  if (practiceAccount) {
    await subscribeForYear(practiceAccount);
    await seedPractice(practiceAccount);
  }

  const lapsedAccount = await openAccount(apiUrl, TEST_LOGINS.lapsed);
  if (lapsedAccount) {
    await subscribeForYear(lapsedAccount);
    await seedPractice(lapsedAccount, LAPSED_PRACTICE_SIZE);
    await expireEntitlement(lapsedAccount);
  }
}
