import { logIn } from '../dev/api-client';
import { expect, pickTime, pullRecords, setAirplaneMode, test, waitUntilSynced } from './support';
import { openSetting, signIn, signOut } from './support/settings';

test('settings reach a second device', async ({ openDevice }) => {
  const [page, secondPage] = await Promise.all([openDevice(), openDevice()]);
  await openSetting(page, /^Working hours/);
  await page.getByRole('button', { name: /^Start/ }).click();
  await pickTime(page, '07:30');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await openSetting(page, /^Time zone/);
  await page.getByLabel('Search', { exact: true }).fill('ireland');
  await page.getByRole('radio', { name: /Dublin/ }).click();

  await secondPage.getByRole('tab', { name: 'Settings' }).click();

  await expect(secondPage.getByRole('button', { name: 'Working hours 07:30–18:00' })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Time zone Dublin' })).toBeVisible();
});

test('signing out keeps unsynced work, which uploads after signing in again', async ({ account, openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openSetting(page, /^Equipment/);
  await page.getByRole('button', { name: 'Add Rasps' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);
  await setAirplaneMode(page, false);

  await signIn(page, account);

  await waitUntilSynced(page);
  expect((await pullRecords(account)).settings).toMatchObject([{ equipment: ['Rasps'] }]);
});

test('changing the password signs out the other device', async ({ account, openDevice }) => {
  const [page, secondPage] = await Promise.all([openDevice(), openDevice()]);
  await openSetting(page, 'Change password');
  await page.getByLabel('Current password', { exact: true }).fill(account.password);
  await page.getByLabel('New password', { exact: true }).fill('hot-fit-and-clench');

  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('Password saved')).toBeVisible();
  await signIn(secondPage, { ...account, password: 'hot-fit-and-clench' });
  await waitUntilSynced(secondPage);
});

test('deleting the account signs out every device and removes the login', async ({ account, openDevice }) => {
  const [page, secondPage] = await Promise.all([openDevice(), openDevice()]);
  await openSetting(page, 'Delete account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeEmpty();
  await expect(secondPage.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(logIn(account.apiUrl, account.email, account.password)).rejects.toMatchObject({ status: 401 });
});
