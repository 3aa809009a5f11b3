import type { Page } from '@playwright/test';
import { DAY_MS, toInstant, type Instant } from '@/domain/dates';
import { devClock } from '../../dev/clock';

export function getInstantInDays(dayCount: number): Instant {
  return toInstant(devClock.now() + dayCount * DAY_MS);
}

/** Opens the Settings tab, and then the row whose name matches `rowName`. */
export async function openSetting(page: Page, rowName: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
}

export function openSubscription(page: Page): Promise<void> {
  return openSetting(page, /Free until|Active until|View only/);
}

export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
