import type { Page } from '@playwright/test';
import type { Account } from '../dev/api-client';
import { buildClient, buildHorse, buildVisit } from '../test/support/factories';
import { expect, expireEntitlement, pullRecords, pushRecords, test } from './support';
import { fillField, openClient, pressButton } from './support/client-steps';
import { pushDeletion } from './support/deletions';
import { resumeAt } from './support/device-controls';
import { getTomorrowAt } from './support/reminders';
import { getTimelineRows, openHorse } from './support/visit-steps';

const NOTES = 'Typed before the change';
const client = buildClient();
const horse = buildHorse(client.id);
const visit = buildVisit(horse.id, { date: '2026-03-01' });

let page: Page;

test.beforeEach(async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client], horse: [horse], visit: [visit] });
  page = await openDevice();
});

async function expectDeletionBanner(recordName: string): Promise<void> {
  await expect(page.getByText(`This ${recordName} was deleted on another device`)).toBeVisible();
}

async function expirePlanOnDevice(account: Account): Promise<void> {
  await expireEntitlement(account);
  await page.getByText('Trial ended. View only.').filter({ visible: true }).waitFor();
}

test('the appointment form deselects a horse that another device archives', async ({ account }) => {
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Book');
  await expect(page.getByRole('checkbox', { name: /^Bramble/ })).toBeChecked();
  await pushRecords(account, { horse: [{ ...horse, archived: true }] });
  await expect(page.getByText('This client has no horses yet.')).toBeVisible();

  await pressButton(page, 'Save appointment');

  await expect(page.getByText('Choose at least one horse.')).toBeVisible();
});

test('saving a new appointment restores its deleted client', async ({ account }) => {
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Book');
  await fillField(page, 'Notes', NOTES);
  await pushDeletion(account, 'client', client.id);
  await expectDeletionBanner('client');
  await expect(page.getByRole('button', { name: 'Client, Hannah Price' })).toBeVisible();

  await pressButton(page, 'Save appointment');

  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({ clients: [{ deleted: false }], appointments: [{ horseIds: [horse.id], notes: NOTES }] });
});

test('saving the horse form restores the deleted horse with its visits', async ({ account }) => {
  await openHorse(page, 'Hannah Price', 'Bramble');
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', NOTES);
  await pushDeletion(account, 'horse', horse.id);
  await expectDeletionBanner('horse');

  await pressButton(page, 'Save horse');

  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({ horses: [{ deleted: false, notes: NOTES }], visits: [{ deleted: false }] });
});

test('saving the Shoe picker restores the deleted horse', async ({ account }) => {
  await openHorse(page, 'Hannah Price', 'Bramble');
  await page.getByRole('button', { name: /^Shoes,/ }).click();
  await fillField(page, 'Notes', NOTES);
  await pushDeletion(account, 'horse', horse.id);
  await expectDeletionBanner('horse');

  await pressButton(page, 'Save shoes');

  await expect
    .poll(async () => (await pullRecords(account)).shoeConfigs.find(({ hoof }) => hoof === 'LF'))
    .toMatchObject({ deleted: false, notes: NOTES });
});

test('saving an edited visit restores the deleted visit', async ({ account }) => {
  await openHorse(page, 'Hannah Price', 'Bramble');
  await getTimelineRows(page).click();
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', NOTES);
  await pushDeletion(account, 'visit', visit.id);
  await expectDeletionBanner('visit');

  await pressButton(page, 'Save visit');

  await expect.poll(() => pullRecords(account)).toMatchObject({ visits: [{ deleted: false, notes: NOTES }] });
});

test('Log visit keeps its date and notes across midnight', async () => {
  await openHorse(page, 'Hannah Price', 'Bramble');
  await pressButton(page, 'Log visit');
  await fillField(page, 'Notes', NOTES);

  await resumeAt(page, getTomorrowAt('00:05'));

  await expect(page.getByRole('button', { name: /^Date, Yesterday/ })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notes', exact: true })).toHaveValue(NOTES);
});

test('a form keeps its values when the plan lapses, and saves them after subscribing', async ({ account }) => {
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', NOTES);
  await expirePlanOnDevice(account);

  await pressButton(page, 'Save client');
  await page.getByRole('dialog').getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Subscribe');
  await page.getByText("You're subscribed. Thank you.").waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save client');

  await expect.poll(() => pullRecords(account)).toMatchObject({ clients: [{ notes: NOTES }] });
});

test('after a lapse, a link to a second form opens the prompt and keeps the first form', async ({ account }) => {
  await openClient(page, 'Hannah Price');
  await pressButton(page, 'Book');
  await fillField(page, 'Notes', NOTES);
  await expirePlanOnDevice(account);

  await page.getByRole('button', { name: /^Add (a )?horse/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('textbox', { name: 'Notes', exact: true })).toHaveValue(NOTES);
});
