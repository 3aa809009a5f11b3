import type { Page } from '@playwright/test';
import { buildYards } from '../../test/support/yards';
import {
  expect,
  expireEntitlement,
  pushRecords,
  setAirplaneMode,
  takeScreenshots,
  test,
  waitUntilSynced,
} from '../support';
import { fillField, openClient, pressButton } from '../support/client-steps';
import { pushDeletion } from '../support/deletions';
import { takeLoadingAndErrorScreenshots, waitUntilSettled } from '../support/screenshots';
import { buildLongTextYard, buildTypicalWeek, LONG_CLIENT_NAME, LONG_HORSE_NAME, NOW } from './planning-records';
import { createScreenPaths, pressControls, returnToHub, type ScreenPath } from './screen-paths';

test.describe.configure({ timeout: 600_000 });

/** Saves the Hub and each of `paths` as NAME-STATE. */
async function takeTourScreenshots(page: Page, state: string, paths: Record<string, ScreenPath>, height?: number) {
  await takeScreenshots(page, `hub-${state}`, { height });
  for (const [name, { controls }] of Object.entries(paths)) {
    await pressControls(controls);
    await takeScreenshots(page, `${name}-${state}`, { height });
    await returnToHub(page);
  }
}

test('loading and error', async ({ account, openDevice }) => {
  await pushRecords(account, buildTypicalWeek());
  const page = await openDevice({ now: NOW });
  for (const [name, { controls, tableName }] of Object.entries(createScreenPaths(page))) {
    await pressControls(controls.slice(0, -1));
    await waitUntilSettled(page);
    await takeLoadingAndErrorScreenshots(page, name, controls.at(-1)!, { tableName });
    // Reloading empties the query cache, which would otherwise serve the next screen without a read.
    await page.reload();
    await waitUntilSynced(page);
  }
});

for (const [state, mode] of [
  ['loading', 'stalled'],
  ['error', 'failing'],
] as const) {
  test(`the Hub: ${state}`, async ({ openDevice }) => {
    const page = await openDevice();
    // The Hub reads at launch, so the mode is set as soon as the preview assigns its device.
    await page.addInitScript((readMode) => {
      Object.defineProperty(globalThis, 'previewDevice', {
        set: (device: typeof previewDevice) => device.sql.setReadMode(readMode, 'unloggedHorses'),
      });
    }, mode);
    await page.reload();
    await page.getByRole('heading', { name: 'Today' }).waitFor();
    await takeScreenshots(page, `hub-${state}`);
  });
}

test('offline, with a pending client and appointment', async ({ account, openDevice }) => {
  await pushRecords(account, buildTypicalWeek());
  const page = await openDevice({ now: NOW });
  const paths = createScreenPaths(page);
  await setAirplaneMode(page, true);
  for (const { controls } of [paths['client-form'], paths['appointment-form']]) {
    await pressControls(controls);
    await fillField(page, 'Notes', 'Gate code 4471.');
    await page.getByRole('button', { name: /^Save/ }).click();
    await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
    await returnToHub(page);
  }
  await page.getByText('Appointment saved').waitFor({ state: 'hidden' });
  await takeTourScreenshots(page, 'offline', paths);
});

test('lapsed', async ({ account, openDevice }) => {
  await pushRecords(account, buildTypicalWeek());
  await expireEntitlement(account);
  const page = await openDevice({ now: NOW });
  await takeTourScreenshots(page, 'lapsed', createScreenPaths(page));
});

test('long text', async ({ account, openDevice }) => {
  const records = buildLongTextYard();
  await pushRecords(account, records);
  await pushDeletion(account, 'horse', records.horse.at(-1)!.id);
  const page = await openDevice({ now: NOW });
  const paths: Record<string, ScreenPath> = createScreenPaths(page, LONG_CLIENT_NAME, LONG_HORSE_NAME);
  // Sync lists no record here. sync.screens.ts creates the changes that it needs.
  delete paths.sync;
  await takeTourScreenshots(page, 'long-text', paths, 1100);
});

test('a form whose record was deleted on another device', async ({ account, openDevice }) => {
  const records = buildYards({ horses: [{}] });
  await pushRecords(account, records);
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Edit');
  await fillField(page, 'Name', 'Hannah Price-Jones');
  await pushDeletion(account, 'client', records.client[0]!.id);
  await expect(page.getByText(/deleted/).filter({ visible: true })).toBeVisible();
  await takeScreenshots(page, 'state-deleted-while-editing');
});
