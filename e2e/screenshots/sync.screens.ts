import { buildClient, buildHorse } from '../../test/support/factories';
import {
  expect,
  expireEntitlement,
  pullRecords,
  pushRecords,
  seedPractice,
  setAirplaneMode,
  takeScreenshots,
  test,
} from '../support';
import { fillField, openClient, pressButton } from '../support/client-steps';
import { pushDeletion } from '../support/deletions';
import { takeQuickPhotos } from '../support/photos';
import { buildLongTextYard, LONG_CLIENT_NAME, LONG_HORSE_NAME } from './planning-records';
import { returnToHub } from './screen-paths';

test('Sync: synced', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Sync: Synced' }).click();
  await takeScreenshots(page, 'sync-synced');
});

test('Sync: replaced edits', async ({ account, openDevice }) => {
  const page = await openDevice();
  const client = buildClient();
  const horse = buildHorse(client.id, { notes: 'Thin soles. Keep the pads on through winter.' });
  await pushRecords(account, { client: [client], horse: [horse] });
  await pushRecords(account, {
    client: [{ ...client, phone: '+447700900456' }],
    horse: [{ ...horse, notes: '', intervalWeeks: 8 }],
  });
  await page.getByRole('button', { name: 'Sync: Needs a look' }).click();
  await takeScreenshots(page, 'sync-replaced-edits', { height: 1050 });
});

test('Sync: a refused change', async ({ account, openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await expireEntitlement(account);
  await pressButton(page, 'Add your first client');
  await fillField(page, 'Name', 'Hannah Price');
  await pressButton(page, 'Save client');
  await pressButton(page, 'Back');
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Sync: Needs a look' }).waitFor();
  await takeScreenshots(page, 'hub-needs-a-look');
  await pressButton(page, 'Sync: Needs a look');
  await takeScreenshots(page, 'sync-refused-change');
});

test('Sync: a notice', async ({ account, openDevice }) => {
  const client = buildClient();
  await pushRecords(account, { client: [client] });
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openClient(page, 'Hannah Price');
  await page.getByRole('button', { name: 'Add horse' }).first().click();
  await fillField(page, 'Name', 'Bramble');
  await pressButton(page, 'Save horse');
  await pressButton(page, 'Back');
  await pushDeletion(account, 'client', client.id);
  await setAirplaneMode(page, false);
  await page.getByRole('tab', { name: 'Hub' }).click();
  await pressButton(page, 'Sync: Needs a look');
  await takeScreenshots(page, 'sync-notice');
});

test('Sync: long text in replaced, pending and rejected changes', async ({ account, openDevice }) => {
  const records = buildLongTextYard();
  await pushRecords(account, records);
  const page = await openDevice();
  await pushRecords(account, { client: [{ ...records.client[0]!, email: 'office@example.com', notes: 'Side gate.' }] });
  await page.getByRole('button', { name: 'Sync: Needs a look' }).waitFor();
  await setAirplaneMode(page, true);
  await expireEntitlement(account);
  await openClient(page, LONG_CLIENT_NAME);
  await page.getByRole('button', { name: LONG_HORSE_NAME }).first().click();
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', 'Thin soles.');
  await pressButton(page, 'Save horse');
  await returnToHub(page);
  await page.getByRole('button', { name: /^Sync: / }).click();
  await page.getByText(/saved\. Next due/).waitFor({ state: 'hidden' });
  await takeScreenshots(page, 'sync-long-text', { height: 1250 });

  await setAirplaneMode(page, false);
  await page.getByText('Not accepted').waitFor();
  await takeScreenshots(page, 'sync-long-text-rejected', { height: 800 });
});

test('a photo whose upload failed', async ({ openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/503/);
  const page = await openDevice();
  await page.route('**/photos/*/original', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await takeQuickPhotos(page, 2, 'LF');
  await page.getByRole('button', { name: /^Review 2 photos/ }).click();
  await expect(page.getByText('Will retry').first()).toBeVisible();
  await takeScreenshots(page, 'tray-will-retry');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Sync: / }).click();
  await takeScreenshots(page, 'sync-will-retry');
});

test('Sync: first sync paused', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route('**/sync/pull*', (route) =>
    route.fulfill({ body: '<html>', headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.evaluate(async () => {
    const { farrierId } = await previewDevice.credentials.read();
    await previewDevice.sql.delete(`account-${farrierId}.sqlite`);
  });
  await page.reload();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await takeScreenshots(page, 'sync-first-paused');
});

test('Recently deleted', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await takeScreenshots(page, 'recently-deleted-empty');

  const { photos, visits, appointments, horses, clients } = await pullRecords(account);
  await pushDeletion(account, 'photo', photos[0].id);
  await pushDeletion(account, 'visit', visits.at(-1).id);
  await pushDeletion(account, 'appointment', appointments[0].id);
  await pushDeletion(account, 'horse', horses[9].id);
  await pushDeletion(account, 'client', clients[12].id);
  await expect(page.getByRole('button', { name: /^Restore/ })).toHaveCount(5);
  await takeScreenshots(page, 'recently-deleted');
});
