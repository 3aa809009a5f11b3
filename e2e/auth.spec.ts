import type { Page } from '@playwright/test';
import { logIn, type Account } from '../dev/api-client';
import { expect, listEmails, setAirplaneMode, test, waitUntilSynced } from './support';
import { fillField, pressButton } from './support/client-steps';

async function submitPassword(page: Page, email: string, password: string) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function submitEmailedCode(page: Page, { apiUrl, email }: Account) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await expect.poll(() => listEmails(apiUrl, email)).toHaveLength(1);
  const [message] = await listEmails(apiUrl, email);
  await fillField(page, '6-digit code', message!.text.match(/\d{6}/)![0]);
  await pressButton(page, 'Sign in with code');
}

test('a new account opens on the empty Hub and stays signed in after a restart', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Tom Hartley');
  await fillField(page, 'Email', `new-${account.email}`);
  await fillField(page, 'Password', 'anvil-and-rasp');
  await pressButton(page, 'Create account');
  await waitUntilSynced(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Add your first client' })).toBeVisible();
});

test('a wrong password shows an inline error, and the right one then signs in', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await submitPassword(page, account.email, 'not-the-password');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");

  await submitPassword(page, ` ${account.email.toUpperCase()} `, account.password);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('signing in offline shows "Needs connection"', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await page.getByRole('heading', { name: 'Pritchel' }).waitFor();
  await setAirplaneMode(page, true);

  await submitPassword(page, account.email, account.password);

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('an emailed code replaces a forgotten password', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await submitEmailedCode(page, account);
  await fillField(page, 'New password', 'a-new-password');
  await pressButton(page, 'Save password');
  await waitUntilSynced(page);

  expect((await logIn(account.apiUrl, account.email, 'a-new-password')).farrierId).toBe(account.farrierId);
});

test('an emailed code signs in without setting a password', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await submitEmailedCode(page, account);

  await pressButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
