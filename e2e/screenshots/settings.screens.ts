import { expireEntitlement, setAirplaneMode, setEntitlement, takeScreenshots, test } from '../support';
import { getInstantInDays, openSetting } from '../support/settings';

const SHEET_ROWS = {
  name: /^Edit your name/,
  interval: /^Default interval/,
  'working-hours': /^Working hours/,
  country: /^Country/,
  'time-zone': /^Time zone/,
  appearance: /^Appearance/,
};

test('settings and their sheets', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await takeScreenshots(page, 'settings', { height: 1400 });
  for (const [name, rowName] of Object.entries(SHEET_ROWS)) {
    await openSetting(page, rowName);
    await takeScreenshots(page, `settings-${name}`);
    await page.keyboard.press('Escape');
  }
  await openSetting(page, 'Privacy');
  await takeScreenshots(page, 'settings-privacy');
});

test('equipment, and signing out with unsynced work', async ({ openDevice }) => {
  const page = await openDevice();
  await setAirplaneMode(page, true);
  await openSetting(page, /^Equipment/);
  await takeScreenshots(page, 'settings-equipment-empty');
  for (const name of ['Nails', 'Rasps', 'Forge gas']) await page.getByRole('button', { name: `Add ${name}` }).click();
  await takeScreenshots(page, 'settings-equipment');
  await page.getByRole('button', { name: 'Add equipment' }).click();
  await page.getByRole('textbox', { name: 'Item' }).fill('nails');
  await page.keyboard.press('Enter');
  await takeScreenshots(page, 'settings-equipment-duplicate');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Back' }).click();
  await openSetting(page, 'Sign out');
  await takeScreenshots(page, 'settings-sign-out');
});

test('password', async ({ openDevice }) => {
  const page = await openDevice();
  await openSetting(page, 'Change password');
  await page.getByLabel('Current password', { exact: true }).fill('not the password');
  await page.getByLabel('New password', { exact: true }).fill('hot-fit-and-clench');
  await page.getByRole('button', { name: 'Save password' }).click();
  await takeScreenshots(page, 'settings-password');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Save password' }).click();
  await takeScreenshots(page, 'settings-password-offline');
});

test('account deletion', async ({ account, openDevice }) => {
  await setEntitlement(account, { trialEndsAt: getInstantInDays(-90), entitlementExpiresAt: getInstantInDays(20) });
  const page = await openDevice();
  await openSetting(page, 'Delete account');
  await takeScreenshots(page, 'settings-delete-account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await takeScreenshots(page, 'settings-delete-account-confirmation');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await takeScreenshots(page, 'settings-delete-account-offline');
});

test('long text, and a lapsed farrier', async ({ account, openDevice }) => {
  const page = await openDevice();
  await openSetting(page, SHEET_ROWS.name);
  await page.getByRole('textbox', { name: 'Name' }).fill('Bartholomew Featherstonehaugh-Cholmondeley DipWCF');
  await page.keyboard.press('Enter');
  await openSetting(page, /^Equipment/);
  await page.getByRole('button', { name: 'Add equipment' }).click();
  await page.getByRole('textbox', { name: 'Item' }).fill('Copper-coated nails, slim, in the blue box by the forge');
  await page.keyboard.press('Enter');
  await takeScreenshots(page, 'settings-equipment-long-text');

  await expireEntitlement(account);
  const lapsedPage = await openDevice();
  await lapsedPage.getByRole('tab', { name: 'Settings' }).click();
  await takeScreenshots(lapsedPage, 'settings-long-text-lapsed');
  await openSetting(lapsedPage, 'Export everything');
  await lapsedPage.getByRole('button', { name: 'Export', exact: true }).waitFor();
  await takeScreenshots(lapsedPage, 'export-lapsed');
});
