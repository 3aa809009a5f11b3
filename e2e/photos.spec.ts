import { addMinutes } from '@/domain/dates';
import { getDevTime } from '../dev/clock';
import { buildAppointment, buildClient, buildHorse, buildVisit } from '../test/support/factories';
import { expect, pullRecords, pushRecords, setAirplaneMode, test, waitUntilSynced } from './support';
import { expectImageLoaded, getTrayPhotos, openTray, takeQuickPhotos } from './support/photos';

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
  await waitUntilSynced(page);
  expect((await pullRecords(account)).photos).toMatchObject(Array(3).fill({ horseId: otto.id, section: 'RH' }));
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
