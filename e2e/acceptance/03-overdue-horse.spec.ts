import { buildYards } from '../../test/support/yards';
import { expect, pushRecords, test } from '../support';

test('a horse due 10 days ago shows its due date and "10 days overdue"', async ({ account, openDevice }) => {
  await pushRecords(account, buildYards({ horses: [{ name: 'Willow', dueDate: '2027-01-02' }] }));
  const page = await openDevice({ now: '2027-01-12T09:00:00.000Z' });

  await page.getByRole('button', { name: 'Overdue: 1' }).click();

  const row = page.getByRole('button', { name: /^Willow/ });
  await expect(row).toContainText('10 days overdue');
  await expect(row).toContainText('due 2 Jan');
});
