import { buildClient, buildHorse } from '../../test/support/factories';
import { expect, pushRecords, takeScreenshots, test } from '../support';
import { fillField, openClient, pressButton } from '../support/client-steps';
import { pushDeletion } from '../support/deletions';

const client = buildClient();
const records = { client: [client], horse: [buildHorse(client.id)] };

test('a screen that is loading', async ({ account, openDevice }) => {
  await pushRecords(account, records);
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  const horseRow = page.getByRole('button', { name: /^Bramble/ });
  await horseRow.waitFor();
  await page.evaluate(() => previewDevice.sql.setReadMode('stalled'));
  await horseRow.click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await takeScreenshots(page, 'state-loading');
});

test('a screen whose read failed', async ({ account, openDevice }) => {
  await pushRecords(account, records);
  const page = await openDevice();
  const overdueTile = page.getByRole('button', { name: /^Overdue/ });
  await overdueTile.waitFor();
  await page.evaluate(() => previewDevice.sql.setReadMode('failing'));
  await overdueTile.click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await takeScreenshots(page, 'state-error');
});

test('a form whose record was deleted on another device', async ({ account, openDevice }) => {
  await pushRecords(account, records);
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Edit');
  await fillField(page, 'Name', 'Hannah Price-Jones');
  await pushDeletion(account, 'client', client.id);
  await expect(page.getByText(/deleted/).filter({ visible: true })).toBeVisible();
  await takeScreenshots(page, 'state-deleted-while-editing');
});
