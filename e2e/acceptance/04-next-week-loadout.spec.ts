import { buildYards } from '../../test/support/yards';
import { expect, pushRecords, test } from '../support';

test('two horses booked next week in steel size 2 need "Steel 2 × 8"', async ({ account, openDevice }) => {
  const shoes = { type: 'steel', size: '2' } as const;
  const horses = [
    { name: 'Ace', shoes },
    { name: 'Pip', shoes },
  ];
  await pushRecords(account, buildYards({ horses, bookings: [{ start: '2027-01-19T09:00:00.000Z' }] }));
  const page = await openDevice({ now: '2027-01-12T09:00:00.000Z' });

  await page.getByRole('button', { name: "Next week's loadout" }).click();

  await expect(page.getByRole('radio', { name: 'Next week' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Steel 2 × 8', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Steel 2 × 8/ })).toContainText('4 fronts, 4 hinds');
});
