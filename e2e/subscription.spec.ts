import type { Page } from '@playwright/test';
import {
  createAccount,
  expect,
  expireEntitlement,
  pullRecords,
  setAirplaneMode,
  test,
  waitUntilSynced,
} from './support';
import { openSubscription, signIn, signOut } from './support/settings';

async function buySubscription(page: Page) {
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByText("You're subscribed. Thank you.")).toBeVisible();
}

test('work that the server refused stays queued, and uploads after subscribing', async ({ account, openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await expireEntitlement(account);
  await page.getByRole('button', { name: 'Add your first client' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hannah Price');
  await page.getByRole('button', { name: 'Save client' }).click();
  await expect(page.getByRole('heading', { name: 'Hannah Price' })).toBeVisible();
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  expect((await pullRecords(account)).clients).toEqual([]);

  await buySubscription(page);

  await waitUntilSynced(page);
  expect((await pullRecords(account)).clients).toMatchObject([{ name: 'Hannah Price' }]);
});

test('a subscription unlocks a device that cannot buy', async ({ account, openDevice }) => {
  await expireEntitlement(account);
  const androidPage = await openDevice({ account: null });
  await androidPage.goto('/preview?device=android');
  await signIn(androidPage, account);
  await openSubscription(androidPage);
  await expect(androidPage.getByText(/^Subscribing isn't available on this device/)).toBeVisible();
  const page = await openDevice();
  await openSubscription(page);

  await buySubscription(page);

  await expect(androidPage.getByText(/^Active until/).filter({ visible: true })).toBeVisible();
});

test('one purchase serves one account', async ({ account, openDevice }) => {
  const page = await openDevice();
  await openSubscription(page);
  await buySubscription(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);
  const otherAccount = await createAccount(account.apiUrl);
  await signIn(page, otherAccount);
  await openSubscription(page);

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText(/belongs to another Pritchel account/)).toBeVisible();
  expect((await pullRecords(otherAccount)).settings).toMatchObject([{ entitlement: 'trial' }]);
});
