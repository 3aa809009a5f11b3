import { buildPhoto } from '../../test/support/factories';
import { pushRecords, seedPractice, setAirplaneMode, takeScreenshots, test } from '../support';
import { openSetting } from '../support/settings';

test('an export, from offline to ready', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openSetting(page, 'Export everything');
  await takeScreenshots(page, 'export-offline');
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('switch', { name: 'Include photos' }).click();
  await takeScreenshots(page, 'export');

  await page.evaluate(() => previewDevice.files.setDiskFull(true));
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await takeScreenshots(page, 'export-no-space');
  await page.evaluate(() => previewDevice.files.setDiskFull(false));

  await page.route('**/exports/archive*', async (route) => {
    await takeScreenshots(page, 'export-downloading');
    await route.continue();
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Save or send' }).waitFor();
  await takeScreenshots(page, 'export-ready');
});

test('an export with a photo still to upload', async ({ account, openDevice }) => {
  await pushRecords(account, { photo: [buildPhoto()] });
  const page = await openDevice();
  await openSetting(page, 'Export everything');
  await takeScreenshots(page, 'export-waiting');
});

test('a summary that is loading and then fails', async ({ openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/500/);
  const page = await openDevice();
  await page.route('**/exports/summary', async (route) => {
    await takeScreenshots(page, 'export-loading');
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Internal error.' } });
  });
  await openSetting(page, 'Export everything');
  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 60_000 });
  await takeScreenshots(page, 'export-error');
});
