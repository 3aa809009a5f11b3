import type { Page } from '@playwright/test';
import { buildClient, buildHorse } from '../test/support/factories';
import { expect, pickDate, pushRecords, setAirplaneMode, test, waitUntilSynced } from './support';
import { fillField, openClient, openClientsTab, pressButton } from './support/client-steps';

async function deleteOpenClient(page: Page) {
  await pressButton(page, 'Delete client');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressButton(page, 'Delete');
}

test('a client and horse added offline are pending, then reach a second device', async ({ openDevice }) => {
  const page = await openDevice({ now: '2027-03-05T09:00:00.000Z' });
  await setAirplaneMode(page, true);
  await openClientsTab(page);
  await pressButton(page, 'Add client');
  await fillField(page, 'Name', 'Hannah Price');
  await pressButton(page, 'Save client');
  await pressButton(page, 'Add horse');
  await fillField(page, 'Name', 'Bramble');
  await page.getByRole('button', { name: /^Last shod or trimmed/ }).click();
  await pickDate(page, '2027-01-04');
  await pressButton(page, 'Save horse');
  await expect(page.getByRole('status')).toHaveText('Bramble added. Next due 15 February');
  await pressButton(page, 'Back');
  const row = page.getByRole('button', { name: 'Hannah Price' });
  await expect(row).toContainText('Pending');

  await setAirplaneMode(page, false);
  await expect(row).not.toContainText('Pending');
  await waitUntilSynced(page);

  const secondPage = await openDevice();
  await openClient(secondPage, 'Hannah Price');
  await expect(secondPage.getByRole('button', { name: 'Bramble' })).toContainText('15 Feb');
});

test('Undo brings back a deleted client and their horse on both devices', async ({ account, openDevice }) => {
  const client = buildClient();
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id)] });
  const [page, secondPage] = await Promise.all([openDevice(), openDevice()]);
  await openClient(secondPage, 'Hannah Price');
  await openClient(page, 'Hannah Price');
  await deleteOpenClient(page);
  await expect(secondPage.getByText('This client has been deleted')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Hannah Price' })).toContainText('Bramble');
  await expect(secondPage.getByRole('button', { name: 'Bramble' })).toBeVisible();
});

test("an open form keeps what was typed, and saving keeps another device's edit", async ({ account, openDevice }) => {
  const client = buildClient();
  await pushRecords(account, { client: [client] });
  const page = await openDevice();
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', 'Gate code 1234');
  await pushRecords(account, { client: [{ ...client, town: 'Ledbury' }] });
  await expect(page.getByText('Orchard Yard, Ledbury')).toBeAttached();

  await pressButton(page, 'Save client');

  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
  await expect(page.getByText('Gate code 1234')).toBeVisible();
  await expect(page.getByText('Orchard Yard, Ledbury')).toBeVisible();
});

test('saving a form whose client was deleted on another device restores the client', async ({
  account,
  openDevice,
}) => {
  const client = buildClient();
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id)] });
  const [page, secondPage] = await Promise.all([openDevice(), openDevice()]);
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Edit');
  await fillField(page, 'Town', 'Ledbury');
  await openClient(secondPage, 'Hannah Price');
  await deleteOpenClient(secondPage);
  await expect(page.getByText('This client was deleted on another device')).toBeVisible();

  await pressButton(page, 'Save client');

  await expect(secondPage.getByRole('button', { name: 'Hannah Price' })).toContainText('Ledbury · Bramble');
});
