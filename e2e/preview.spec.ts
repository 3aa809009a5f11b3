import { expect, setAirplaneMode, test } from './support';

test('airplane mode lasts across a reload', async ({ openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sync: Offline' })).toBeVisible();
});

test('a wide window shows the panel, whose switch takes the app offline', async ({ openDevice }) => {
  const page = await openDevice();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');

  await page.getByRole('switch', { name: 'Airplane mode' }).click();

  await expect(page.frameLocator('#phone').getByRole('button', { name: 'Sync: Offline' })).toBeVisible();
});
