import type { Page } from '@playwright/test';
import { buildClient, buildHorse } from '../../test/support/factories';
import { expect, pushRecords, test, waitUntilSynced } from '../support';
import { expectImageLoaded, getTrayPhotos, openTray, takeQuickPhotos } from '../support/photos';
import { openHorse } from '../support/visit-steps';

async function expectThreePhotosOnTimeline(page: Page): Promise<void> {
  await openHorse(page, 'Hannah Price', 'Bramble');
  const thumbnails = page.getByRole('button', { name: /^Photo.*Left fore/ });
  await expect(thumbnails).toHaveCount(3);
  for (const thumbnail of await thumbnails.all()) await expectImageLoaded(thumbnail);
}

test('three quick photos assigned to a new visit leave the tray for the timeline', async ({ account, openDevice }) => {
  const client = buildClient({ name: 'Hannah Price' });
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id, { name: 'Bramble' })] });
  const phone = await openDevice();

  await takeQuickPhotos(phone, 3);
  await phone.getByRole('button', { name: 'Done' }).click();
  await openTray(phone);
  await expect(getTrayPhotos(phone)).toHaveCount(3);
  await phone.getByRole('button', { name: /^Select all/ }).click();
  await phone.getByRole('button', { name: 'Assign 3 photos' }).click();
  await phone.getByRole('radio', { name: 'Bramble' }).click();
  await phone.getByRole('radio', { name: 'New visit today' }).click();
  await phone.getByRole('radio', { name: 'LF' }).click();
  await phone.getByRole('button', { name: 'Assign to Bramble' }).click();

  await expect(phone.getByText('No photos to assign')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();
  await waitUntilSynced(phone);
  await expectThreePhotosOnTimeline(phone);
  await expectThreePhotosOnTimeline(await openDevice());
});
