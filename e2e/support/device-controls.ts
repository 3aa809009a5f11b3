import { expect, type Page } from '@playwright/test';
import type { CalendarDate, Instant, TimeOfDay } from '@/domain/dates';
import type { OpenedLink } from '../../test/fakes/links';

/** The bundle runs after the page's load event, so `previewDevice` may not exist when a navigation resolves. */
export async function waitUntilStarted(page: Page): Promise<void> {
  await page.waitForFunction(() => 'previewDevice' in globalThis);
}

export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await waitUntilStarted(page);
  await page.evaluate((isOnline) => previewDevice.connectivity.setOnline(isOnline), !isOn);
}

/** Waits until the Hub's chip reads "Synced". The Hub may be covered by another screen. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(page.getByLabel('Sync: Synced').first()).toBeAttached({ timeout: 30_000 });
}

export function listOpenedLinks(page: Page): Promise<OpenedLink[]> {
  return page.evaluate(() => previewDevice.links.openedLinks);
}

async function confirmPicker(page: Page, inputLabel: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name: inputLabel }).fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Confirms `date` in the open date picker. */
export function pickDate(page: Page, date: CalendarDate): Promise<void> {
  return confirmPicker(page, 'Selected date', date);
}

/** Confirms `time` in the open time picker. */
export function pickTime(page: Page, time: TimeOfDay): Promise<void> {
  return confirmPicker(page, 'Selected time', time);
}

/** Sets the device's clock to `now`, and returns the app to the foreground. */
export async function resumeAt(page: Page, now: Instant): Promise<void> {
  await page.evaluate((instant) => previewDevice.clock.setTime(instant), now);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
