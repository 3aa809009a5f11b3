import type { Page } from '@playwright/test';
import type { Account } from '../dev/api-client';
import { buildClient, buildHorse, buildVisit } from '../test/support/factories';
import { expect, pullRecords, pushRecords, test } from './support';
import { fillField, pressButton } from './support/client-steps';
import { openHorse } from './support/visit-steps';

async function openHorseForm(account: Account, openDevice: () => Promise<Page>) {
  const [hannah, jo] = [buildClient(), buildClient({ name: 'Jo Shaw' })];
  const horse = buildHorse(hannah.id);
  await pushRecords(account, {
    client: [hannah, jo],
    horse: [horse],
    visit: [buildVisit(horse.id, { date: '2025-03-01' })],
  });
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');
  await page.getByRole('heading', { name: 'Bramble' }).waitFor();
  await pressButton(page, 'Edit');
  return { page, jo };
}

test('a longer interval moves the due date', async ({ account, openDevice }) => {
  const { page } = await openHorseForm(account, openDevice);
  await pressButton(page, 'Increase Interval');

  await pressButton(page, 'Save horse');

  await expect(page.getByRole('status')).toContainText('Bramble saved. Next due 19 April');
});

test('a horse moves to another client and is archived', async ({ account, openDevice }) => {
  const { page, jo } = await openHorseForm(account, openDevice);
  await pressButton(page, 'Owner, Hannah Price');
  await page.getByRole('radio', { name: 'Jo Shaw' }).click();
  await page.getByRole('switch', { name: 'Archived' }).click();

  await pressButton(page, 'Save horse');

  await expect
    .poll(async () => (await pullRecords(account)).horses)
    .toMatchObject([{ clientId: jo.id, archived: true }]);
});

test('deleting a horse with unsaved changes returns to its owner, where Undo restores it', async ({
  account,
  openDevice,
}) => {
  const { page } = await openHorseForm(account, openDevice);
  await fillField(page, 'Colour', 'Bay');
  await pressButton(page, 'Delete horse');
  await pressButton(page, 'Delete');
  await expect(page.getByText("Add a horse to see when it's next due.")).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Bramble' })).toContainText('overdue');
});
