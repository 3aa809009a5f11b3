import type { Page } from '@playwright/test';
import { addMinutes } from '@/domain/dates';
import { getDevTime } from '../dev/clock';
import { buildAppointment, buildClient, buildHorse, buildPhoto, buildVisit } from '../test/support/factories';
import { expect, pullRecords, pushRecords, setAirplaneMode, test, waitUntilSynced } from './support';
import { openBramble, readSharedImage } from './support/markup';
import { expectImageLoaded, getTrayPhotos, openTray, rejectUploads, takeQuickPhotos } from './support/photos';

const client = buildClient();
const bramble = buildHorse(client.id, { name: 'Bramble' });
const otto = buildHorse(client.id, { name: 'Otto' });

test('a burst taken during an appointment is assigned in four taps', async ({ account, openDevice }) => {
  const start = addMinutes(getDevTime(), -30);
  const appointment = buildAppointment(client.id, [bramble.id, otto.id], { start });
  await pushRecords(account, { client: [client], horse: [bramble, otto], appointment: [appointment] });
  const page = await openDevice();
  await takeQuickPhotos(page, 3);
  await page.getByRole('button', { name: 'Review 3 photos' }).click();

  await page.getByRole('button', { name: /^Assign all/ }).click();
  await page.getByRole('radio', { name: 'Otto' }).click();
  await page.getByRole('radio', { name: 'RH' }).click();
  await page.getByRole('button', { name: 'Assign to Otto' }).click();

  await expect(page.getByText('No photos to assign')).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).photos)
    .toMatchObject(Array(3).fill({ horseId: otto.id, section: 'RH' }));
});

test('20 rapid shots taken offline survive a restart and then upload', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client] });
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await takeQuickPhotos(page, 20, 'LF');

  await page.reload();
  await openTray(page);
  await expectImageLoaded(getTrayPhotos(page).first());
  await setAirplaneMode(page, false);
  await waitUntilSynced(page);

  const { photos } = await pullRecords(account);
  expect(photos).toMatchObject(Array(20).fill({ section: 'LF', remotePath: expect.any(String) }));
});

test('a photo taken from a visit is saved onto it and skips the tray', async ({ account, openDevice }) => {
  const visit = buildVisit(bramble.id, { date: '2026-12-01' });
  await pushRecords(account, { client: [client], horse: [bramble], visit: [visit] });
  const page = await openDevice();
  await page.getByRole('tab', { name: 'Clients' }).click();
  for (const name of [/Hannah Price/, /^Bramble/, /^1 December/, /^Take photos$/, /^Take photo$/]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('1 saved to this visit.')).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).photos)
    .toMatchObject([{ horseId: bramble.id, visitId: visit.id }]);
});

test('a horse that is not suggested is found by search', async ({ account, openDevice }) => {
  const recentHorses = ['Ace', 'Pip', 'Blue'].map((name) => buildHorse(client.id, { name, addedOn: '2026-06-01' }));
  await pushRecords(account, { client: [client], horse: [otto, ...recentHorses] });
  const page = await openDevice();
  await takeQuickPhotos(page, 1);
  await page.getByRole('button', { name: 'Review 1 photo' }).click();
  await page.getByRole('button', { name: /^Assign all/ }).click();

  await page.getByRole('button', { name: 'Search horses' }).click();
  await page.getByPlaceholder('Horse, client or town').fill('ott');
  await page.getByRole('radio', { name: /^Otto/ }).click();
  await page.getByRole('button', { name: 'Assign to Otto' }).click();

  await expect(page.getByText('1 photo assigned to Otto')).toBeVisible();
});

test.describe('a photo that the server rejects', () => {
  let page: Page;

  test.beforeEach(async ({ openDevice, consoleGuard }) => {
    consoleGuard.allowMessage(/422/);
    page = await openDevice();
    await rejectUploads(page);
    await takeQuickPhotos(page, 1);
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Sync: Needs a look' }).click();
  });

  test('can be saved as a copy and then deleted', async () => {
    await page.getByRole('button', { name: 'Save a copy' }).click();
    expect((await readSharedImage(page)).width).toBeGreaterThan(0);

    await page.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('Everything is synced')).toBeVisible();
  });

  test('uploads on Retry once the server accepts it', async ({ account }) => {
    await page.unrouteAll();

    await page.getByRole('button', { name: 'Retry' }).click();

    await waitUntilSynced(page);
    expect((await pullRecords(account)).photos).toMatchObject([{ remotePath: expect.any(String) }]);
  });
});

test("deleting a photo-only visit's last photo deletes the visit, and Undo restores both", async ({
  account,
  openDevice,
}) => {
  const visit = buildVisit(bramble.id, { origin: 'photos', notes: '', chargeNote: '' });
  const photo = buildPhoto({ horseId: bramble.id, visitId: visit.id });
  await pushRecords(account, { client: [client], horse: [bramble], visit: [visit], photo: [photo] });
  const page = await openDevice();
  await openBramble(page);
  await page.getByRole('button', { name: /^Photo,/ }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('1 photo and 1 empty visit deleted')).toBeVisible();
  await expect(page.getByText('No visits yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Photo,/ })).toBeVisible();
  await waitUntilSynced(page);
  expect(await pullRecords(account)).toMatchObject({ visits: [{ deleted: false }], photos: [{ deleted: false }] });
});
