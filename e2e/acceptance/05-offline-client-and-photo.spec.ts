import { expect, setAirplaneMode, test, waitUntilSynced } from '../support';
import { expectImageLoaded, getTrayPhotos, openTray, takeQuickPhotos } from '../support/photos';

test('a client and a photo added in airplane mode are pending, then reach a second device', async ({ openDevice }) => {
  const phone = await openDevice();
  await setAirplaneMode(phone, true);

  await phone.getByRole('button', { name: 'Add your first client' }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Hannah Price');
  await phone.getByRole('button', { name: 'Save client' }).click();
  await phone.getByRole('button', { name: 'Back' }).click();
  await takeQuickPhotos(phone, 1);
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByRole('button', { name: 'Sync: Offline · Pending 2' })).toBeVisible();
  await phone.getByRole('tab', { name: 'Clients' }).click();
  await expect(phone.getByRole('button', { name: /Hannah Price/ })).toContainText('Pending');
  await phone.getByRole('tab', { name: 'Hub' }).click();
  await openTray(phone);
  await expect(getTrayPhotos(phone)).toContainText('Pending');

  await setAirplaneMode(phone, false);
  await waitUntilSynced(phone);
  await expect(getTrayPhotos(phone)).not.toContainText('Pending');

  const tablet = await openDevice();
  await tablet.getByRole('tab', { name: 'Clients' }).click();
  await expect(tablet.getByRole('button', { name: /Hannah Price/ })).toBeVisible();
  await tablet.getByRole('tab', { name: 'Hub' }).click();
  await openTray(tablet);
  await expectImageLoaded(getTrayPhotos(tablet));
});
