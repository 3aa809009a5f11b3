import { buildClient } from '../../test/support/factories';
import {
  createAccount,
  expect,
  expireEntitlement,
  pushRecords,
  setAirplaneMode,
  setEntitlement,
  takeScreenshots,
  test,
} from '../support';
import { getInstantInDays, openSubscription, signIn, signOut } from '../support/settings';

test('trial and purchase', async ({ account, openDevice }) => {
  await setEntitlement(account, { trialEndsAt: getInstantInDays(3), entitlementExpiresAt: null });
  const page = await openDevice();
  await takeScreenshots(page, 'subscription-hub-notice');
  await openSubscription(page);
  await takeScreenshots(page, 'subscription-trial');

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await takeScreenshots(page, 'subscription-nothing-to-restore');
  for (const outcome of ['cancelled', 'pending', 'failed', 'purchased'] as const) {
    await page.evaluate((value) => previewDevice.billing?.setPurchaseOutcome(value), outcome);
    await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
    await takeScreenshots(page, `subscription-${outcome}`);
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);
  await signIn(page, await createAccount(account.apiUrl));
  await openSubscription(page);
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText(/another Pritchel account/)).toBeVisible();
  await takeScreenshots(page, 'subscription-other-account');
});

test('lapsed', async ({ account, openDevice }) => {
  await pushRecords(account, { client: [buildClient({ name: 'Ada Okoro' }), buildClient({ name: 'Ben Ellis' })] });
  await expireEntitlement(account);
  const page = await openDevice();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await takeScreenshots(page, 'subscription-lapsed-banner');
  await page.getByRole('button', { name: 'Add client' }).click();
  await takeScreenshots(page, 'subscription-prompt');
  await page.evaluate(() => previewDevice.billing?.setReachable(false));
  await page.getByRole('dialog').getByRole('button', { name: 'Subscribe', exact: true }).click();
  await takeScreenshots(page, 'subscription-no-price');
  await setAirplaneMode(page, true);
  await takeScreenshots(page, 'subscription-offline');
});

test('a device that cannot buy', async ({ account, openDevice }) => {
  await setEntitlement(account, { trialEndsAt: getInstantInDays(-90), entitlementExpiresAt: getInstantInDays(-2) });
  const page = await openDevice({ account: null });
  await page.goto('/preview?device=android');
  await signIn(page, account);
  await openSubscription(page);
  await takeScreenshots(page, 'subscription-android');
});

test('receipts that the server rejects', async ({ openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/422/);
  const page = await openDevice();
  await page.evaluate(() => previewDevice.billing?.subscribeOnAnotherDevice());
  await openSubscription(page);
  for (const code of ['invalid_receipt', 'receipt_expired']) {
    await page.route('**/billing/verify', (route) => route.fulfill({ status: 422, json: { code, message: code } }));
    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await page.getByText(/couldn't confirm that|has ended or/).waitFor();
    await takeScreenshots(page, `subscription-${code.replace('_', '-')}`);
  }
});
