import { expect, expireEntitlement, pullRecords, test } from '../support';
import { openSubscription, signIn } from '../support/settings';

test('Restore purchases on a new device makes the entitlement active', async ({ account, openDevice }) => {
  await expireEntitlement(account);
  const page = await openDevice({ account: null });
  await page.evaluate(() => previewDevice.billing?.subscribeOnAnotherDevice());
  await signIn(page, account);
  await expect(page.getByText('Trial ended. View only.')).toBeVisible();

  await openSubscription(page);
  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await expect(page.getByText(/^Active until/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('View only')).toHaveCount(0);
  expect((await pullRecords(account)).settings).toMatchObject([{ entitlement: 'active' }]);
});
