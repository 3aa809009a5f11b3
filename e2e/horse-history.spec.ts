import { buildClient, buildHorse } from '../test/support/factories';
import { buildLongHistory } from '../test/support/long-history';
import { expect, pushRecords, test } from './support';
import { openClient, pressButton } from './support/client-steps';
import { getTimelinePhotos, openBramble, seedCrackHistory } from './support/markup';
import { getTimelineRows, openHorse } from './support/visit-steps';

const client = buildClient();
const horse = buildHorse(client.id);

test('a history of 150 visits scrolls to its first visit with few rows mounted', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client], horse: [horse], ...buildLongHistory(horse.id, 150) });
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await page.getByRole('button', { name: '1 December 2026' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('first visit')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  expect(await getTimelineRows(page).count()).toBeLessThan(30);
});

test('the Shoe picker sets one hoof and copies it to all four', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client], horse: [horse] });
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');

  await pressButton(page, 'Shoes, Set the usual shoes');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Aluminium');
  await page.getByRole('textbox', { name: 'Size' }).fill('00');
  await pressButton(page, 'Increase Clips');
  await pressButton(page, 'Copy to all four');
  await pressButton(page, 'Save shoes');

  await expect(page.getByRole('button', { name: 'Shoes, All four: Aluminium 00, 1 clip' })).toBeVisible();
});

test('one Retry loads both the horse and its visits', async ({ account, openDevice }) => {
  await seedCrackHistory(account, { hasFiles: false });
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  const horseRow = page.getByRole('button', { name: /^Bramble/ });
  await horseRow.waitFor();
  await page.evaluate(() => previewDevice.sql.setReadMode('failing'));
  await horseRow.click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await page.evaluate(() => previewDevice.sql.setReadMode('normal'));

  await pressButton(page, 'Retry');

  await expect(getTimelineRows(page)).toHaveCount(3);
});

test('a gallery view with no photos leads back to all views', async ({ account, openDevice }) => {
  await seedCrackHistory(account, { hasFiles: false });
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Hoof gallery');
  await page.getByRole('radio', { name: 'Sole' }).click();

  await pressButton(page, 'Show all views');

  await expect(getTimelinePhotos(page)).toHaveCount(3);
});
