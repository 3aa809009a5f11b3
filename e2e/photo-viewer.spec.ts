import type { Locator } from '@playwright/test';
import { expect, pullRecords, test } from './support';
import { pressButton } from './support/client-steps';
import {
  dragThrough,
  getDrawingArea,
  getTimelinePhotos,
  openBramble,
  pinchOpen,
  readSharedImage,
  seedCrackHistory,
  zoomIn,
} from './support/markup';
import { expectImageLoaded } from './support/photos';

async function measureImageWidth(photo: Locator): Promise<number> {
  return Math.round((await photo.locator('img').boundingBox())!.width);
}

test('a drag turns the page, but moves the photo while it is zoomed', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Hoof gallery');
  await getTimelinePhotos(page).first().click();
  const fullPhoto = page.getByRole('img', { name: /^Full photo/ });

  await dragThrough(fullPhoto, [0.9, 0.3], [0.1, 0.3]);
  await expect(page.getByText('2 of 3')).toBeVisible();

  await fullPhoto.dblclick();
  await expect.poll(() => measureImageWidth(fullPhoto)).toBe(975);
  await dragThrough(fullPhoto, [0.9, 0.3], [0.1, 0.3]);
  await expect.poll(async () => (await fullPhoto.locator('img').boundingBox())!.x).toBeLessThan(-500);
  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('an arrow drawn on a rotated, zoomed photo is stored in unrotated coordinates', async ({
  account,
  openDevice,
}) => {
  const photoId = (await seedCrackHistory(account)).at(-1)!.id;
  const page = await openDevice();
  await openBramble(page);
  await getTimelinePhotos(page).first().click();
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Mark up');
  await page.getByRole('checkbox', { name: 'Arrow' }).click();

  await zoomIn(page);
  await dragThrough(getDrawingArea(page), [0.25, 0.5], [0.75, 0.5]);
  await pressButton(page, 'Save');

  const points = [0.6, 0.4].map((y) => ({ x: expect.closeTo(0.5), y: expect.closeTo(y) }));
  await expect
    .poll(async () => (await pullRecords(account)).photos.find(({ id }) => id === photoId))
    .toMatchObject({ rotationDegrees: 90, markup: [{ tool: 'arrow', points }] });
});

test('a pinch in the editor zooms without drawing', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await openBramble(page);
  await getTimelinePhotos(page).first().click();
  await pressButton(page, 'Mark up');

  await pinchOpen(getDrawingArea(page));

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await expect(getDrawingArea(page)).toHaveAccessibleName('Drawing area, 0 marks');
});

test('Move changes the section of the photo on screen', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await openBramble(page);
  await getTimelinePhotos(page).first().click();

  await pressButton(page, 'Move');
  await page.getByRole('radio', { name: 'RH' }).click();
  await pressButton(page, 'Assign to Bramble');

  await expect(page.getByRole('heading', { name: 'Bramble · RH' })).toBeVisible();
});

test('Compare opens on the latest two, zooms both together and shares one image', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await openBramble(page);

  await pressButton(page, 'Compare');
  await expect(page.getByRole('heading', { name: '6 weeks apart' })).toBeVisible();
  await page.getByRole('checkbox', { name: /^1 Sep 2026/ }).click();
  await expect(page.getByRole('heading', { name: '13 weeks apart' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Toe crack to mid wall.' })).toBeVisible();

  const earlierPhoto = page.getByRole('img', { name: 'Earlier photo' });
  const laterPhoto = page.getByRole('img', { name: 'Later photo' });
  await expectImageLoaded(earlierPhoto);
  await pinchOpen(earlierPhoto);
  await expect.poll(() => measureImageWidth(laterPhoto)).toBeGreaterThan(250);
  expect(await measureImageWidth(earlierPhoto)).toBe(await measureImageWidth(laterPhoto));

  await page.getByRole('radio', { name: 'Slider' }).click();
  const divider = page.getByRole('slider', { name: 'Divider' });
  await dragThrough(divider, [0.5, 0.5], [5, 0.5]);
  await expect(divider).toHaveAttribute('aria-valuenow', '100');

  await pressButton(page, 'Share');
  expect(await readSharedImage(page)).toMatchObject({
    fileName: 'Bramble-1-September-2026-1-December-2026.jpg',
    width: 2320,
    height: 1807,
  });
});
