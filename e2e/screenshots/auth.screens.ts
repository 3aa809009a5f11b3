import { listEmails, setAirplaneMode, takeScreenshots, test } from '../support';
import { fillField, pressButton } from '../support/client-steps';

test('sign-in', async ({ account, openDevice }) => {
  const page = await openDevice({ account: null });
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await takeScreenshots(page, 'sign-in');
  await fillField(page, 'Email', account.email);
  await fillField(page, 'Password', 'not-the-password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'sign-in-error');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Sign in');
  await takeScreenshots(page, 'sign-in-offline');
  await setAirplaneMode(page, false);

  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await takeScreenshots(page, 'create-account');
  await pressButton(page, 'Back');

  await pressButton(page, 'Email me a code');
  await takeScreenshots(page, 'enter-code');
  const [email] = await listEmails(account.apiUrl, account.email);
  await fillField(page, '6-digit code', email!.text.match(/\d{6}/)![0]);
  await pressButton(page, 'Sign in with code');
  await takeScreenshots(page, 'set-password');
});
