import { buildClient, buildHorse, buildPhoto, buildVisit } from '../test/support/factories';
import { expect, expireEntitlement, pushRecords, readSamplePhoto, seedPractice, test, uploadPhoto } from './support';
import { buildFile, chooseFile, openImport, readSharedFile } from './support/imports';
import { openSetting } from './support/settings';

test('a lapsed farrier exports with photos to the share sheet', async ({ account, openDevice }) => {
  const client = buildClient({ name: 'Jo Shaw' });
  const horse = buildHorse(client.id, { name: 'Dolly' });
  const visit = buildVisit(horse.id, { date: '2026-12-01' });
  const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });
  const original = await readSamplePhoto('bay-sole.jpg');
  await pushRecords(account, { client: [client], horse: [horse], visit: [visit], photo: [photo] });
  await uploadPhoto(account, photo.id, original);
  await expireEntitlement(account);
  const page = await openDevice();

  await openSetting(page, 'Export everything');
  await page.getByRole('switch', { name: 'Include photos' }).click();
  await page.getByRole('button', { name: 'Export', exact: true }).click();

  const { name, content } = await readSharedFile(page);
  expect(name).toMatch(/^Pritchel \d{4}-\d\d-\d\d\.zip$/);
  expect(content.includes('photos/Jo Shaw/Dolly/2026-12-01/')).toBe(true);
  expect(content.includes(Buffer.from(original))).toBe(true);
});

test('the export of a practice imports into it as nothing new', async ({ account, openDevice }) => {
  await seedPractice(account);
  const page = await openDevice();
  await openSetting(page, 'Export everything');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const { name, content } = await readSharedFile(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await openImport(page);
  await chooseFile(page, buildFile(name, content));

  await expect(page.getByRole('group', { name: '0 new clients, 25 already here' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});
