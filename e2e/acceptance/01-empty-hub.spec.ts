import { expect, test } from '../support';

test('the Hub of a new account offers "Add your first client"', async ({ openDevice }) => {
  const page = await openDevice();

  await expect(page.getByRole('button', { name: 'Import from a spreadsheet' })).toBeVisible();
  await page.getByRole('button', { name: 'Add your first client' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});
