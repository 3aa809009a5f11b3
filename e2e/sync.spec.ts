import type { Page } from '@playwright/test';
import { buildClient, buildHorse, buildVisit } from '../test/support/factories';
import { expect, pullRecords, pushRecords, setAirplaneMode, test } from './support';
import { pushDeletion } from './support/deletions';
import { PHONE_VIEWPORTS } from './support/screenshots';

const client = buildClient();
const horse = buildHorse(client.id);

async function editClientNotes(page: Page, notes: string) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /Hannah Price/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Save client' }).click();
  await expect(page.getByText(notes, { exact: true })).toBeVisible();
}

test('an edit that another device replaced is restored from the Sync screen', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client] });
  const [firstDevice, secondDevice] = [await openDevice(), await openDevice()];
  await setAirplaneMode(firstDevice, true);
  await editClientNotes(firstDevice, 'Gate code 1234');
  await editClientNotes(secondDevice, 'Pays by transfer');
  await setAirplaneMode(firstDevice, false);

  await firstDevice.getByRole('button', { name: 'Back' }).click();
  await firstDevice.getByRole('tab', { name: 'Hub' }).click();
  await firstDevice.getByRole('button', { name: 'Sync: Needs a look' }).click();
  await expect(firstDevice.getByText('Replaced: Gate code 1234')).toBeVisible();
  await firstDevice.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(secondDevice.getByText('Gate code 1234')).toBeVisible();
});

test('a client deleted elsewhere is restored offline, with its horse and visit', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [client], horse: [horse], visit: [buildVisit(horse.id)] });
  await pushDeletion(account, 'client', client.id);
  const page = await openDevice();
  await setAirplaneMode(page, true);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page.getByText('With 1 horse and 1 visit')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Hannah Price' }).click();
  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect.poll(async () => (await pullRecords(account)).visits).toMatchObject([{ deleted: false }]);
});

test("a replaced value uses the card's full width at 320 pt", async ({ account, openDevice }) => {
  await pushRecords(account, { client: [{ ...client, notes: 'Use the second gate past the church.' }] });
  const page = await openDevice();
  await page.setViewportSize(PHONE_VIEWPORTS[320]);
  await pushRecords(account, { client: [{ ...client, notes: 'Side gate.', town: 'Bosbury' }] });

  await page.getByRole('button', { name: 'Sync: Needs a look' }).click();

  const valueBox = (await page.getByText('Replaced: Use the second gate').boundingBox())!;
  const lastButtonBox = (await page.getByRole('button', { name: 'Restore all' }).boundingBox())!;
  expect(valueBox.x + valueBox.width).toBeCloseTo(lastButtonBox.x + lastButtonBox.width, 0);
});
