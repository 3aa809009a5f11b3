import { buildClient, buildHorse } from '../test/support/factories';
import { expect, pullRecords, pushRecords, test, waitUntilSynced } from './support';
import { buildFile, chooseFile, getSamplePath, openImport } from './support/imports';

const OWN_SHEET = getSamplePath('own-sheet.xlsx');
const SAVE_LABEL = 'Import 4 clients and 7 horses';

test('a sheet imported from the empty Hub fills the Overdue list and syncs', async ({ account, openDevice }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await chooseFile(page, getSamplePath('own-sheet.csv'));
  await expect(page.getByText('03/11/2026 is 3 November 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Owner column, Client' })).toBeVisible();
  expect((await pullRecords(account)).clients).toEqual([]);

  await page.getByRole('button', { name: SAVE_LABEL }).click();
  await page.getByRole('button', { name: 'See who is due' }).click();

  await expect(page.getByRole('button', { name: /Captain.*days overdue.*25 Nov/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bramble.*days overdue.*15 Dec/ })).toBeVisible();
  await expect.poll(async () => (await pullRecords(account)).visits.length).toBe(6);
  await waitUntilSynced(page);
});

test('importing the same file again offers nothing new', async ({ openDevice }) => {
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, OWN_SHEET);
  await page.getByRole('button', { name: SAVE_LABEL }).click();
  await expect(page.getByText('4 clients and 7 horses imported')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await openImport(page);
  await chooseFile(page, OWN_SHEET);

  await expect(page.getByRole('group', { name: '0 new horses, 7 already here' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('Undo removes what was imported and keeps what was there', async ({ account, openDevice }) => {
  const client = buildClient({ name: 'Ben Ellis', phone: null });
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id, { name: 'Rio' })] });
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, OWN_SHEET);
  await page.getByRole('button', { name: 'Import 3 clients and 6 horses' }).click();
  await expect.poll(async () => (await pullRecords(account)).horses.length).toBe(7);

  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  await expect
    .poll(async () => {
      const { clients, horses, visits } = await pullRecords(account);
      return [...clients, ...horses, ...visits].filter(({ deleted }) => !deleted);
    })
    .toMatchObject([{ name: 'Ben Ellis', phone: null }, { name: 'Rio' }]);
});

test('the farrier names the columns of a sheet that has no headings', async ({ openDevice }) => {
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, buildFile('list.csv', 'Jo Shaw,Dolly\nMia Kerr,Milo\n'));
  for (const [column, field] of [
    ['A', 'Client'],
    ['B', 'Horse'],
  ]) {
    await page.getByRole('button', { name: `Column ${column} column, Left out` }).click();
    await page.getByRole('radio', { name: field, exact: true }).click();
  }
  await expect(page.getByRole('button', { name: 'Import 2 clients and 2 horses' })).toBeEnabled();
});

test('Swap reads ambiguous dates the other way round', async ({ openDevice }) => {
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, buildFile('list.csv', 'Client,Horse,Last shod\nJo Shaw,Dolly,03/04/2026\n'));
  await page.getByRole('button', { name: 'Swap day and month' }).click();
  await expect(page.getByText('03/04/2026 is 4 March 2026')).toBeVisible();
});

test('the sheets of a workbook are imported one after the other', async ({ openDevice }) => {
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, getSamplePath('two-rounds.xlsx'));
  await page.getByRole('button', { name: 'Import 2 clients and 2 horses' }).click();
  await page.getByRole('button', { name: 'Import another sheet' }).click();
  await page.getByRole('button', { name: /^Sheet, Malvern round/ }).click();
  await page.getByRole('radio', { name: 'Ledbury round' }).click();
  await expect(page.getByRole('button', { name: 'Import 1 client and 1 horse' })).toBeEnabled();
});
