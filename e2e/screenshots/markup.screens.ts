import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createId } from '@/domain/ids';
import { PHOTO_TAGS } from '@/domain/photos/photo-tags';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../test/support/factories';
import {
  expect,
  expireEntitlement,
  pushRecords,
  readSamplePhoto,
  seedPractice,
  setAirplaneMode,
  takeScreenshots,
  test,
  uploadPhoto,
} from '../support';
import { fillField, pressButton } from '../support/client-steps';
import {
  dragThrough,
  getDrawingArea,
  getTimelinePhotos,
  openBramble,
  readSharedImage,
  seedCrackHistory,
} from '../support/markup';
import { openTray, takeQuickPhotos } from '../support/photos';
import { takeLoadingAndErrorScreenshots } from '../support/screenshots';
import { openHorse } from '../support/visit-steps';

/** The viewer and the editor are dark in both themes. */
const ONE_THEME = { themes: ['light' as const] };

async function saveSharedImage(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Share');
  const { base64 } = await readSharedImage(page);
  await writeFile(path.join(PROJECT_DIRECTORY, 'screenshots', `${name}.jpg`), base64, 'base64');
}

test('the viewer and the editor', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Hoof gallery');
  await getTimelinePhotos(page).nth(1).click();
  await pressButton(page, 'Mark up');
  await takeScreenshots(page, 'markup-empty', ONE_THEME);

  const area = getDrawingArea(page);
  await page.getByRole('checkbox', { name: 'Circle' }).click();
  await dragThrough(area, [0.45, 0.6], [0.65, 0.86]);
  await page.getByRole('radio', { name: 'White' }).click();
  await page.getByRole('checkbox', { name: 'Pen' }).click();
  await dragThrough(area, [0.27, 0.5], [0.22, 0.62], [0.18, 0.7], [0.12, 0.78]);
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await page.getByRole('checkbox', { name: 'Arrow' }).click();
  await dragThrough(area, [0.85, 0.48], [0.66, 0.63]);
  await page.getByRole('checkbox', { name: 'Text label' }).click();
  await dragThrough(area, [0.85, 0.43]);
  await fillField(page, 'Label', 'Toe crack');
  await takeScreenshots(page, 'markup-label', ONE_THEME);
  await pressButton(page, 'Add label');
  await page.getByRole('checkbox', { name: 'Crack' }).click();
  await takeScreenshots(page, 'markup', ONE_THEME);
  await pressButton(page, 'Close');
  await takeScreenshots(page, 'markup-discard', ONE_THEME);
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(page.getByText('Markup saved')).toBeVisible();
  await expect(page.getByText('Markup saved')).toBeHidden({ timeout: 10_000 });
  await takeScreenshots(page, 'viewer', ONE_THEME);
  await pressButton(page, 'Rotate');
  await takeScreenshots(page, 'viewer-rotated', ONE_THEME);
  await saveSharedImage(page, 'shared-photo');
});

test('the viewer for a photo in the tray', async ({ account, openDevice }) => {
  await seedCrackHistory(account, { hasFiles: false });
  const page = await openDevice();
  await takeQuickPhotos(page, 2);
  await pressButton(page, 'Done');
  await openTray(page);
  await page
    .getByRole('button', { name: /^Preview photo/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Assign', exact: true })).toBeVisible();
  await takeScreenshots(page, 'viewer-unassigned', ONE_THEME);
});

test('Compare', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Compare');
  await page.getByRole('button', { name: /^View, / }).click();
  await takeScreenshots(page, 'compare-views');
  await page.getByRole('radio', { name: /^Dorsal/ }).click();
  await takeScreenshots(page, 'compare');
  await page.getByRole('button', { name: /^Earlier date/ }).click();
  await takeScreenshots(page, 'compare-dates');
  await page.getByRole('radio', { name: /Crack/ }).last().click();
  await saveSharedImage(page, 'shared-comparison');
});

test('Compare with the slider, and with no photos', async ({ account, openDevice }) => {
  const [firstPhoto] = await seedCrackHistory(account);
  const olderVisits = [1, 2, 3, 4, 5, 6].map((month) =>
    buildVisit(firstPhoto!.horseId!, { date: `2026-0${month}-10` }),
  );
  const olderPhotos = olderVisits.map(({ id }) => ({ ...firstPhoto!, id: createId(), visitId: id }));
  await pushRecords(account, { visit: olderVisits, photo: olderPhotos });
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Compare');
  await page.getByRole('radio', { name: 'Slider' }).click();
  await takeScreenshots(page, 'compare-slider');
  await page.getByRole('radio', { name: 'RH' }).click();
  await takeScreenshots(page, 'compare-empty');
});

test('photos whose files are not available', async ({ account, openDevice }) => {
  await seedCrackHistory(account, { hasFiles: false });
  const page = await openDevice();
  await openBramble(page);
  await pressButton(page, 'Compare');
  await takeScreenshots(page, 'compare-not-uploaded');
  await pressButton(page, 'Back');
  await getTimelinePhotos(page).first().click();
  await takeScreenshots(page, 'viewer-not-uploaded', ONE_THEME);
});

test('photos that have not been downloaded, offline', async ({ account, openDevice }) => {
  await seedCrackHistory(account);
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openBramble(page);
  await pressButton(page, 'Hoof gallery');
  await takeScreenshots(page, 'hoof-gallery-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Compare');
  await pressButton(page, 'Share');
  await takeScreenshots(page, 'compare-offline');
  await pressButton(page, 'Back');
  await getTimelinePhotos(page).first().click();
  await takeScreenshots(page, 'viewer-offline', ONE_THEME);
  await pressButton(page, 'Mark up');
  await takeScreenshots(page, 'markup-offline', ONE_THEME);
});

test('photos that are loading or failed to load', async ({ account, openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/500/);
  await seedCrackHistory(account);
  const page = await openDevice();
  await page.route('**/photos/*', (route) => route.fulfill({ status: 500 }));
  await openBramble(page);
  await pressButton(page, 'Compare');
  await takeScreenshots(page, 'compare-download-failed');
  await pressButton(page, 'Back');
  await takeLoadingAndErrorScreenshots(page, 'viewer', getTimelinePhotos(page).first(), ONE_THEME);
  await takeScreenshots(page, 'viewer-download-failed', ONE_THEME);
});

test('long text, for a lapsed farrier', async ({ account, openDevice }) => {
  const client = buildClient();
  const horse = buildHorse(client.id, { name: 'Ballyshannon Midnight Serenade III' });
  const notes = 'Wall is breaking away at the outside quarter, so nailed well forward of it. '.repeat(3);
  const visits = ['2026-09-22', '2026-11-30'].map((date) => buildVisit(horse.id, { date, notes }));
  const photos = visits.map(({ id }) =>
    buildPhoto({ horseId: horse.id, visitId: id, section: 'LF', hoofView: 'lateral', tags: PHOTO_TAGS }),
  );
  await pushRecords(account, { client: [client], horse: [horse], visit: visits, photo: photos });
  for (const { id } of photos) await uploadPhoto(account, id, await readSamplePhoto('grey-lateral.jpg'));
  await expireEntitlement(account);
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Ballyshannon');
  await pressButton(page, 'Compare');
  await takeScreenshots(page, 'compare-long-text-lapsed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hoof gallery');
  await takeScreenshots(page, 'hoof-gallery-long-text-lapsed');
  await page
    .getByRole('button', { name: /^Photo/ })
    .first()
    .click();
  await takeScreenshots(page, 'viewer-long-text', ONE_THEME);
  await pressButton(page, 'Mark up');
  await takeScreenshots(page, 'viewer-lapsed');
});
