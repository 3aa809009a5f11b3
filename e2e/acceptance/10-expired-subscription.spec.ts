import { buildClient, buildHorse } from '../../test/support/factories';
import { expect, pushRecords, setEntitlement, test } from '../support';
import { getInstantInDays } from '../support/settings';

test('an expired subscription prompts on Add horse, and existing horses still open', async ({
  account,
  openDevice,
}) => {
  const client = buildClient({ name: 'Hannah Price' });
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id, { name: 'Bramble', breed: 'Cob' })] });
  await setEntitlement(account, { trialEndsAt: getInstantInDays(-90), entitlementExpiresAt: getInstantInDays(-1) });
  const page = await openDevice();
  await expect(page.getByText('Subscription ended. View only.')).toBeVisible();

  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /Hannah Price/ }).click();
  await page.getByRole('button', { name: 'Add horse' }).click();

  await expect(page.getByRole('heading', { name: 'Subscribe to make changes' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: /Bramble/ }).click();

  await expect(page.getByRole('heading', { name: 'Bramble' })).toBeVisible();
});
