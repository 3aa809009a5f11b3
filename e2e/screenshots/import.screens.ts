import { readFileSync } from 'node:fs';
import { buildClient, buildHorse } from '../../test/support/factories';
import { expect, pushRecords, setAirplaneMode, takeScreenshots, test } from '../support';
import { buildFile, chooseFile, getSamplePath, openImport } from '../support/imports';

const MESSY_SHEET = `My round, winter\n\n${readFileSync(getSamplePath('own-sheet.csv'), 'utf8')}\
Margaret Featherstonehaugh-Cholmondeley of Upper Slaughter,7.7009E+09,,Sir Reginald the Magnificent III,when she rings,1/1/2062,,
,07700 900199,,,6,,,
Ben Ellis,,Moor Farm,Rio,6,spring,,
`;

test('a messy sheet, from choosing it to the result', async ({ account, openDevice }) => {
  const client = buildClient({ name: 'Hannah Price', phone: null });
  await pushRecords(account, { client: [client], horse: [buildHorse(client.id, { name: 'Bramble' })] });
  const page = await openDevice();
  await openImport(page);
  await takeScreenshots(page, 'import-introduction');
  await chooseFile(page, buildFile('Horses 2026.csv', MESSY_SHEET));
  await expect(page.getByRole('radio', { name: 'Columns' })).toBeVisible();
  await takeScreenshots(page, 'import-columns');
  await page.getByRole('button', { name: /^Tel column/ }).click();
  await takeScreenshots(page, 'import-field-sheet');
  await page.keyboard.press('Escape');
  for (const name of ['Clients', 'Problems']) {
    await page.getByRole('radio', { name }).click();
    await takeScreenshots(page, `import-${name.toLowerCase()}`, { height: 1300 });
  }
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await takeScreenshots(page, 'import-result');
});

test('files that need attention', async ({ openDevice, consoleGuard }) => {
  consoleGuard.allowMessage(/422/);
  const page = await openDevice();
  await openImport(page);
  await chooseFile(page, buildFile('Horses.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')));
  await takeScreenshots(page, 'import-refused');
  await setAirplaneMode(page, true);
  await chooseFile(page, buildFile('list.csv', 'Jo Shaw,Dolly\nMia Kerr,Milo\n'), 'Choose another file');
  await takeScreenshots(page, 'import-offline');
  await setAirplaneMode(page, false);
  await page.route(
    '**/imports/preview',
    async (route) => {
      await takeScreenshots(page, 'import-reading');
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('no headings found').waitFor();
  await takeScreenshots(page, 'import-no-headings');
  await chooseFile(page, getSamplePath('two-rounds.xlsx'), 'Change file');
  await page.getByRole('radio', { name: 'Problems' }).click();
  await takeScreenshots(page, 'import-several-sheets');
});
