import type { Locator, Page } from '@playwright/test';
import { addDays, type CalendarDate } from '@/domain/dates';
import { toLocalDate } from '@/domain/time-zones';
import { getDevTime } from '../../dev/clock';
import { openClient, pressButton } from './client-steps';

export function getDateFromToday(dayCount: number): CalendarDate {
  return addDays(toLocalDate(getDevTime(), 'Europe/London'), dayCount);
}

export async function openHorse(page: Page, clientName: string, horseName: string): Promise<void> {
  await openClient(page, clientName);
  await page.getByRole('button', { name: new RegExp(`^${horseName}`) }).click();
}

/** Finds the timeline rows of Horse detail. The list recycles rows, so their DOM order is not their display order. */
export function getTimelineRows(page: Page): Locator {
  return page.getByRole('button', { name: /^\d+ \w+ \d{4} (after|first|same)/ });
}

export async function chooseWork(page: Page, hoofName: string, workName: string): Promise<void> {
  await page.getByRole('button', { name: `${hoofName} work` }).click();
  await page.getByRole('radio', { name: workName }).click();
}

export async function takeHoofPhoto(page: Page, hoofName: string): Promise<void> {
  await pressButton(page, `Take a photo of the ${hoofName}`);
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: /^Review 1 photo/ }).waitFor();
  await pressButton(page, 'Done');
}
