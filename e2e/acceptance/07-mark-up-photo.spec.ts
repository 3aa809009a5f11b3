import { expect, pullRecords, readSamplePhoto, test } from '../support';
import { pressButton } from '../support/client-steps';
import { dragThrough, getDrawingArea, getTimelinePhotos, openBramble, seedCrackHistory } from '../support/markup';
import { expectImageLoaded } from '../support/photos';

test('a circle and a tag are saved as an overlay, and the original is unchanged', async ({ account, openDevice }) => {
  const photoId = (await seedCrackHistory(account)).at(-1)!.id;
  const page = await openDevice();
  await openBramble(page);
  await getTimelinePhotos(page).first().click();

  await pressButton(page, 'Mark up');
  await page.getByRole('checkbox', { name: 'Circle' }).click();
  await dragThrough(getDrawingArea(page), [0.4, 0.6], [0.65, 0.85]);
  await expect(getDrawingArea(page)).toHaveAccessibleName('Drawing area, 1 mark');
  await page.getByRole('checkbox', { name: 'Crack' }).click();
  await pressButton(page, 'Save');

  const fullPhoto = page.getByRole('img', { name: /^Full photo/ });
  await expect(fullPhoto.getByTestId('markup-overlay')).toBeVisible();
  await pressButton(page, 'Show original');
  await expect(fullPhoto.getByTestId('markup-overlay')).toBeHidden();
  await expectImageLoaded(fullPhoto);

  await pressButton(page, 'Back');
  await expect(getTimelinePhotos(page).first().getByTestId('markup-overlay')).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).photos.find(({ id }) => id === photoId))
    .toMatchObject({ tags: ['crack'], markup: [{ tool: 'circle', colour: 'red' }] });
  const response = await fetch(`${account.apiUrl}/photos/${photoId}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  const originalBytes = await readSamplePhoto('chestnut-dorsal-crack-short.jpg');
  expect(Buffer.from(await response.arrayBuffer()).equals(originalBytes)).toBe(true);
});
