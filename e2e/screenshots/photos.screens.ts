import type { Page } from '@playwright/test';
import { addMinutes } from '@/domain/dates';
import { getDevTime } from '../../dev/clock';
import { buildAppointment, buildClient, buildHorse, buildPhoto, buildVisit } from '../../test/support/factories';
import {
  expect,
  expireEntitlement,
  pushRecords,
  readSamplePhoto,
  setAirplaneMode,
  takeScreenshots,
  test,
  uploadPhoto,
} from '../support';
import { getTrayPhotos, openTray, rejectUploads, takeQuickPhotos } from '../support/photos';
import { takeLoadingAndErrorScreenshots } from '../support/screenshots';

const client = buildClient();
const horses = ['Bramble', 'Otto', 'Tilly'].map((name) => buildHorse(client.id, { name }));
const visits = ['2026-12-01', '2026-10-20', '2026-09-01'].map((date) => buildVisit(horses[0]!.id, { date }));

function getPastInstant(minuteCount: number): string {
  return addMinutes(getDevTime(), -minuteCount);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

test('camera', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Quick capture');
  await takeScreenshots(page, 'capture-start', { themes: ['light'] });
  await pressButton(page, 'Done');

  await takeQuickPhotos(page, 3, 'LF');
  await takeScreenshots(page, 'capture');

  await page.evaluate(() => previewDevice.files.setDiskFull(true));
  await page.getByRole('checkbox', { name: 'Torch' }).click();
  await pressButton(page, 'Take photo');
  await takeScreenshots(page, 'capture-disk-full', { themes: ['light'] });
});

test('camera with the last photo as a guide', async ({ account, openDevice }) => {
  const visit = visits[0]!;
  const photo = buildPhoto({ horseId: visit.horseId, visitId: visit.id, section: 'LF' });
  await pushRecords(account, { client: [client], horse: horses, visit: [visit], photo: [photo] });
  await uploadPhoto(account, photo.id, await readSamplePhoto('grey-lateral.jpg'));
  const page = await openDevice();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await pressButton(page, /Hannah Price/);
  await pressButton(page, /^Bramble/);
  await pressButton(page, 'Log visit');
  await pressButton(page, 'Take a photo of the left fore');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('1 saved to this visit.')).toBeVisible();
  await page.getByRole('img', { name: 'Viewfinder' }).click();
  await takeScreenshots(page, 'capture-guide', { themes: ['dark'] });
});

test('camera permission and hardware', async ({ openDevice }) => {
  const page = await openDevice();
  await page.evaluate(() =>
    previewDevice.permissions.state.setState({ cameraStatus: 'requestable', promptResult: 'requestable' }),
  );
  await pressButton(page, 'Quick capture');
  await takeScreenshots(page, 'capture-not-asked');
  await pressButton(page, 'Continue');
  await takeScreenshots(page, 'capture-denied');
  await page.evaluate(() => previewDevice.permissions.state.setState({ promptResult: 'blocked' }));
  await pressButton(page, 'Ask me again');
  await takeScreenshots(page, 'capture-blocked');

  await page.evaluate(() => previewDevice.permissions.state.setState({ cameraStatus: 'granted' }));
  for (const hardware of ['failed', 'missing'] as const) {
    await pressButton(page, 'Close');
    await page.evaluate((value) => previewDevice.camera.state.setState({ hardware: value }), hardware);
    await pressButton(page, 'Quick capture');
    await takeScreenshots(page, `capture-${hardware}`);
  }
});

test('empty tray', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client] });
  const page = await openDevice();
  await takeLoadingAndErrorScreenshots(page, 'tray', page.getByRole('button', { name: /^Unassigned: / }));
  await takeScreenshots(page, 'tray-empty');
});

test('tray with pending photos and placeholders', async ({ account, openDevice }) => {
  const uploadedPhoto = buildPhoto({ takenAt: getPastInstant(1500), section: 'sole' });
  const remotePhoto = buildPhoto({ takenAt: getPastInstant(1499), section: 'RH' });
  await pushRecords(account, { client: [client], photo: [uploadedPhoto, remotePhoto] });
  await uploadPhoto(account, uploadedPhoto.id, await readSamplePhoto('bay-sole.jpg'));
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await takeQuickPhotos(page, 4, 'LF');
  await pressButton(page, 'Review 4 photos');
  await takeScreenshots(page, 'tray-offline');

  await getTrayPhotos(page).first().click();
  await takeScreenshots(page, 'tray-selected');
  await pressButton(page, 'Assign 1 photo');
  await takeScreenshots(page, 'assign-no-horses');
});

test('assignment', async ({ account, openDevice }) => {
  const horseIds = horses.map(({ id }) => id);
  const appointment = buildAppointment(client.id, horseIds, { start: getPastInstant(30) });
  const olderPhotos = (['LF', 'RF', null] as const).map((section) =>
    buildPhoto({ takenAt: getPastInstant(3000), section }),
  );
  await pushRecords(account, {
    client: [client],
    horse: horses,
    visit: visits,
    appointment: [appointment],
    photo: olderPhotos,
  });
  for (const { id } of olderPhotos) await uploadPhoto(account, id, await readSamplePhoto('black-dorsal.jpg'));
  const page = await openDevice();
  await takeQuickPhotos(page, 3, 'LF');
  await pressButton(page, 'Review 3 photos');

  await takeLoadingAndErrorScreenshots(page, 'assign', page.getByRole('button', { name: /^Assign all/ }).first());
  await takeScreenshots(page, 'assign-start');
  await page.getByRole('radio', { name: 'Bramble' }).click();
  await takeScreenshots(page, 'assign');
  await pressButton(page, 'Assign to Bramble');
  await expect(getTrayPhotos(page)).toHaveCount(3);
  await takeScreenshots(page, 'assign-done');

  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await pressButton(page, /^Assign all/);
  await page.getByRole('radio', { name: 'Bramble' }).click();
  await takeScreenshots(page, 'assign-older-mixed-hooves');
  await pressButton(page, 'Search horses');
  await takeScreenshots(page, 'assign-search');
});

test('long names, and a lapsed farrier', async ({ account, openDevice }) => {
  const owner = buildClient({ name: 'Lady Henrietta Featherstonehaugh-Cholmondeley' });
  const horse = buildHorse(owner.id, { name: 'Ballyshannon Midnight Serenade III' });
  const appointment = buildAppointment(owner.id, [horse.id], { start: getPastInstant(3010) });
  const photo = buildPhoto({ takenAt: getPastInstant(3000) });
  await pushRecords(account, { client: [owner], horse: [horse], appointment: [appointment], photo: [photo] });
  await uploadPhoto(account, photo.id, await readSamplePhoto('bay-sole.jpg'));
  const page = await openDevice();
  await openTray(page);
  await pressButton(page, /^Assign all/);
  await takeScreenshots(page, 'assign-long-text');

  await expireEntitlement(account);
  const lapsedPage = await openDevice();
  await openTray(lapsedPage);
  await takeScreenshots(lapsedPage, 'tray-lapsed');
});

test('a photo that the server rejects', async ({ openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/422/);
  const page = await openDevice();
  await rejectUploads(page);
  await takeQuickPhotos(page, 1, 'LF');
  await pressButton(page, 'Review 1 photo');
  await page.getByText('Not sent').waitFor();
  await takeScreenshots(page, 'tray-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync: Needs a look');
  await takeScreenshots(page, 'photo-rejected');
});
