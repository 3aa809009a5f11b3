import type { Page } from '@playwright/test';
import { buildPhoto } from '../../test/support/factories';
import { buildYards } from '../../test/support/yards';
import { createAccount, expect, pullRecords, pushRecords, setAirplaneMode, takeScreenshots, test } from '../support';
import { buildCrowdedDay, buildFreeDay, buildTypicalWeek, NOW } from './planning-records';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

/** Starts and ends on the Hub's stack. Each file name ends with `suffix`. */
async function takeListScreenshots(page: Page, suffix: string, height?: number): Promise<void> {
  await pressButton(page, /^Overdue:/);
  await takeScreenshots(page, `overdue${suffix}`, { height });
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Rest of week');
  await takeScreenshots(page, `rest-of-week${suffix}`, { height });
  await pressButton(page, /^Back$/);
}

test('a typical week', async ({ account, openDevice }) => {
  const { settings } = await pullRecords(account);
  await pushRecords(account, {
    ...buildTypicalWeek(),
    photo: [buildPhoto(), buildPhoto()],
    settings: [{ ...settings[0]!, equipment: ['Forge gas', 'Spare rasp'] }],
  });
  const page = await openDevice({ now: NOW });
  await takeScreenshots(page, 'hub');
  await takeListScreenshots(page, '', 844);

  await pressButton(page, "Next week's loadout");
  await page.getByRole('checkbox', { name: 'Steel 1' }).click();
  await page.getByRole('checkbox', { name: 'Forge gas' }).click();
  await takeScreenshots(page, 'loadout', { height: 1150 });
  await pressButton(page, /^Steel 2 × 6/);
  await takeScreenshots(page, 'loadout-line');
});

test('a crowded day with long names', async ({ account, openDevice }) => {
  await pushRecords(account, buildCrowdedDay());
  const page = await openDevice({ now: NOW });
  await setAirplaneMode(page, true);
  await takeScreenshots(page, 'hub-crowded', { height: 2000 });
  await takeListScreenshots(page, '-long-names', 844);

  await pressButton(page, "Next week's loadout");
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await takeScreenshots(page, 'loadout-long-names');
});

test('a free day with appointments to log', async ({ account, openDevice }) => {
  await pushRecords(account, buildFreeDay());
  const page = await openDevice({ now: NOW });
  await setAirplaneMode(page, true);
  await pressButton(page, /Mia Kerr Sky/);
  await pressButton(page, 'Leave out Rio');
  await pressButton(page, /^Back$/);
  await takeScreenshots(page, 'hub-needs-logging', { height: 1050 });
});

test('a 12-hour clock', async ({ account: { apiUrl }, openDevice }) => {
  const account = await createAccount(apiUrl, { regionCode: 'US' });
  await pushRecords(account, buildTypicalWeek());
  await takeScreenshots(await openDevice({ account, now: NOW }), 'hub-12-hour', { height: 844 });
});

test('empty states', async ({ account, openDevice }) => {
  const page = await openDevice({ now: NOW });
  await takeScreenshots(page, 'hub-empty');

  await pushRecords(account, buildYards({}));
  await expect(page.getByText('No stops today')).toBeVisible();
  await takeScreenshots(page, 'hub-no-bookings');
  await takeListScreenshots(page, '-empty');
  await pressButton(page, "Next week's loadout");
  await takeScreenshots(page, 'loadout-empty');
});
