import path from 'node:path';
import type { Page } from '@playwright/test';
import { fromWallClock } from '@/domain/time-zones';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { seedPractice, test } from '../support';
import { openCalendar, selectView } from '../support/calendar';
import { pressButton } from '../support/client-steps';
import { saveContactSheet, waitUntilSettled } from '../support/screenshots';
import { getDateFromToday, openHorse } from '../support/visit-steps';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');
const SHEET_CSS = 'main { gap: 24px; padding: 24px; background: #dfe6e5 } img { border-radius: 28px }';
/** Leaves out most of the status bar, which is empty in the preview. */
const SCREEN_CLIP = { x: 0, y: 32, width: 390, height: 812 };

async function captureScreen(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await waitUntilSettled(page);
  return page.screenshot({ clip: SCREEN_CLIP });
}

test('README images', async ({ account, openDevice }) => {
  await seedPractice(account);
  const now = fromWallClock({ date: getDateFromToday(0), time: '08:15' }, 'Europe/London');
  const page = await openDevice({ now });

  const hub = await captureScreen(page);
  await openCalendar(page);
  await selectView(page, 'Week');
  const calendar = await captureScreen(page);
  await page.getByRole('tab', { name: 'Loadout' }).click();
  await page.getByRole('radio', { name: 'Next week' }).click();
  await page.getByRole('checkbox').first().click();
  await page.emulateMedia({ colorScheme: 'dark' });
  const loadout = await captureScreen(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveContactSheet(page, path.join(OUTPUT_DIRECTORY, 'planning.png'), [hub, calendar, loadout], SHEET_CSS);

  await openHorse(page, 'Hannah Price', 'Bramble');
  const horse = await captureScreen(page);
  await pressButton(page, 'Compare');
  await page.getByRole('button', { name: /^Earlier date/ }).click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  const compare = await captureScreen(page);
  await page.getByRole('link', { name: /crack/i }).first().click();
  await page.getByRole('button', { name: /^Photo, Left fore, dorsal/ }).click();
  await pressButton(page, 'Mark up');
  const markup = await captureScreen(page);
  await saveContactSheet(page, path.join(OUTPUT_DIRECTORY, 'hoof-photos.png'), [horse, markup, compare], SHEET_CSS);
});
