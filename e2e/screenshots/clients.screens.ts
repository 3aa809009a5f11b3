import { seedPractice, setAirplaneMode, takeScreenshots, test } from '../support';
import { fillField, openClient, openClientsTab, pressButton } from '../support/client-steps';

test('clients', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openClientsTab(page);
  await takeScreenshots(page, 'clients');
  await page.getByRole('searchbox').fill('Shergar');
  await takeScreenshots(page, 'clients-no-matches');
  await openClient(page, 'Hannah Price');
  await takeScreenshots(page, 'client-detail', { height: 1150 });
  await pressButton(page, 'Delete client');
  await takeScreenshots(page, 'client-delete');
});

test('a first client and horse', async ({ openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openClientsTab(page);
  await takeScreenshots(page, 'clients-empty');
  await pressButton(page, 'Add a client');
  await fillField(page, 'Phone', '0770');
  await pressButton(page, 'Save client');
  await takeScreenshots(page, 'client-form-errors', { height: 950 });
  await fillField(page, 'Name', 'Hannah Price');
  await fillField(page, 'Phone', '07700 900123');
  await pressButton(page, 'Save client');
  await takeScreenshots(page, 'client-detail-new');
  await pressButton(page, 'Add horse');
  await takeScreenshots(page, 'horse-form', { height: 950 });
});

test('editing a horse', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  await page.getByRole('button', { name: /^Bramble/ }).click();
  await pressButton(page, 'Edit');
  await takeScreenshots(page, 'horse-form-edit', { height: 1200 });
  await pressButton(page, 'Owner, Hannah Price');
  await takeScreenshots(page, 'horse-owner');
  await page.getByRole('radio', { name: 'Ben Thackeray' }).click();
  await pressButton(page, 'Close');
  await takeScreenshots(page, 'discard-changes');
});
