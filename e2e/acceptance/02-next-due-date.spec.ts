import { buildClient, buildHorse } from '../../test/support/factories';
import { expect, pickDate, pushRecords, test } from '../support';
import { pressButton } from '../support/client-steps';
import { openHorse } from '../support/visit-steps';

test('a visit dated 1 March makes a six-week horse due on 12 April', async ({ account, openDevice }) => {
  const client = buildClient();
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id, { intervalWeeks: 6 })] });
  const page = await openDevice();
  await openHorse(page, 'Hannah Price', 'Bramble');

  await pressButton(page, 'Log visit');
  await page.getByRole('button', { name: /^Date,/ }).click();
  await pickDate(page, '2026-03-01');
  await expect(page.getByText('Next due 12 Apr')).toBeVisible();
  await pressButton(page, 'Save visit');

  await expect(page.getByRole('status')).toContainText('Next due 12 April');
  await expect(page.getByRole('group', { name: 'Next due, 12 Apr' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 March 2026' })).toBeVisible();
});
