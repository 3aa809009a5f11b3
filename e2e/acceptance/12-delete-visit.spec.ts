import { buildClient, buildHorse, buildVisit } from '../../test/support/factories';
import { expect, pushRecords, test } from '../support';
import { pressButton } from '../support/client-steps';
import { getTimelineRows, openHorse } from '../support/visit-steps';

test('deleting a visit on one device removes it and recomputes the dates on another', async ({
  account,
  openDevice,
}) => {
  const client = buildClient();
  const horse = buildHorse(client.id);
  const visits = ['2026-03-01', '2026-04-14'].map((date) => buildVisit(horse.id, { date }));
  await pushRecords(account, { client: [client], horse: [horse], visit: visits });
  const deviceA = await openDevice();
  const deviceB = await openDevice();
  await openHorse(deviceA, 'Hannah Price', 'Bramble');
  await openHorse(deviceB, 'Hannah Price', 'Bramble');
  await expect(deviceB.getByRole('group', { name: 'Last visit, 14 Apr' })).toBeVisible();

  await deviceA.getByRole('button', { name: '14 April 2026' }).click();
  await pressButton(deviceA, 'Delete visit');
  await pressButton(deviceA, 'Delete');

  await expect(deviceB.getByRole('group', { name: 'Last visit, 1 Mar' })).toBeVisible();
  await expect(deviceB.getByRole('group', { name: 'Next due, 12 Apr' })).toBeVisible();
  await expect(getTimelineRows(deviceB)).toHaveText([/^1 March 2026/]);
});
