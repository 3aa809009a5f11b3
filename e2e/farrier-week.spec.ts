import type { Page } from '@playwright/test';
import { listTexts, logIn } from '../dev/api-client';
import { createUniquePhone } from '../test/support/phones';
import { expect, expireEntitlement, pickDate, setAirplaneMode, test, waitUntilSynced } from './support';
import { fillField, pressButton } from './support/client-steps';
import { resumeAt } from './support/device-controls';
import { buildFile, chooseFile } from './support/imports';
import { dragThrough, getDrawingArea } from './support/markup';
import { expectImageLoaded, takeQuickPhotos } from './support/photos';
import { getTomorrowAt, openReminders } from './support/reminders';
import { openSetting, signIn } from './support/settings';
import { getDateFromToday, getTimelineRows, openHorse } from './support/visit-steps';

const FLOW_TIMEOUT_MS = 300_000;

/** Bramble is 10 days overdue, Otto is due in 3 days, and Rio is not due for a month. */
function buildSheet(phoneNumber: string) {
  const rows = [
    'Owner,Tel,Town,Horse,Interval,Last shod,Shoes',
    `Hannah Price,${phoneNumber},Malvern,Bramble,6 wks,${getDateFromToday(-52)},Steel 2`,
    `,,,Otto,6 wks,${getDateFromToday(-39)},Trim only`,
    `Ben Ellis,,Ledbury,Rio,6 wks,${getDateFromToday(-12)},Steel 1`,
  ];
  return buildFile('my-book.csv', rows.join('\n'));
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

async function expectViewerOpen(page: Page): Promise<void> {
  await expectImageLoaded(page.getByRole('img', { name: /^Full photo/ }));
}

test('a new farrier goes from sign-up to subscription on two devices', async ({
  account: { apiUrl, email },
  openDevice,
}) => {
  test.setTimeout(FLOW_TIMEOUT_MS);
  const credentials = { email: `new-${email}`, password: 'anvil-and-rasp' };
  const clientPhoneNumber = createUniquePhone();
  const phone = await openDevice({ account: null });
  const tablet = await openDevice({ account: null });

  await test.step('create the account, and sign in on the tablet', async () => {
    await pressButton(phone, 'Create an account');
    await fillField(phone, 'Your name', 'Tom Hartley');
    await fillField(phone, 'Email', credentials.email);
    await fillField(phone, 'Password', credentials.password);
    await pressButton(phone, 'Create account');
    await waitUntilSynced(phone);
    await signIn(tablet, credentials);
    await expect(tablet.getByRole('button', { name: 'Add your first client' })).toBeVisible();
  });

  await test.step('import a spreadsheet', async () => {
    await pressButton(phone, 'Import from a spreadsheet');
    await chooseFile(phone, buildSheet(clientPhoneNumber));
    await phone.getByRole('switch', { name: 'Text reminders' }).click();
    await pressButton(phone, 'Import 2 clients and 3 horses');
    await pressButton(phone, 'See who is due');
    await expect(phone.getByRole('button', { name: /^Bramble/ })).toContainText('10 days overdue');
    await expect(tablet.getByRole('button', { name: 'Overdue: 1' })).toBeVisible();
  });

  await test.step('book the overdue horse and its due stablemate for tomorrow', async () => {
    await pressButton(phone, 'Book Bramble');
    await expect(phone.getByRole('checkbox', { name: /^Otto/ })).toBeChecked();
    await phone.getByRole('button', { name: /^Date,/ }).click();
    await pickDate(phone, getDateFromToday(1));
    await pressButton(phone, 'Save appointment');
    await expect(phone.getByRole('img', { name: /^Booked/ })).toHaveCount(2);
    await pressButton(phone, 'Back');
  });

  await test.step('send the reminder', async () => {
    await openReminders(phone);
    await pressButton(phone, 'Send all (1)');
    await expect(tablet.getByText('1 sent')).toBeVisible();
    expect(await listTexts(apiUrl, clientPhoneNumber)).toEqual([
      'Hi Hannah Price, I will be with you at 08:00 tomorrow for Bramble and Otto.',
    ]);
    await pressButton(phone, 'Back');
  });

  await test.step('set the shoes and tick off the loadout', async () => {
    await openTab(phone, 'Loadout');
    await phone.getByRole('button', { name: /^Bramble.*Set shoes/ }).click();
    await expect(phone.getByText('Shoes: Steel 2')).toBeVisible();
    await phone.getByRole('combobox', { name: 'Type' }).selectOption('Steel');
    await fillField(phone, 'Size', '2');
    await pressButton(phone, 'Copy to all four');
    await pressButton(phone, 'Save shoes');
    await phone.getByRole('checkbox', { name: 'Steel 2 × 4' }).click();
    await openTab(tablet, 'Loadout');
    await expect(tablet.getByText('1 of 1 packed')).toBeVisible();
    await tablet.getByRole('button', { name: /^Otto.*Set shoes/ }).click();
    await pressButton(tablet, 'Save shoes');
    await expect(phone.getByText('All packed')).toBeVisible();
    await openTab(phone, 'Hub');
    await openTab(tablet, 'Hub');
  });

  await test.step('take a quick photo, preview it in the tray and assign it', async () => {
    await takeQuickPhotos(phone, 1, 'LF');
    await phone.getByRole('button', { name: /^Review 1 photo/ }).click();
    await phone.getByRole('button', { name: /^Preview photo/ }).click();
    await expectViewerOpen(phone);
    await pressButton(phone, 'Assign');
    await phone.getByRole('radio', { name: 'Bramble' }).click();
    await phone.getByRole('switch', { name: 'Photos only: keep the due date' }).click();
    await pressButton(phone, 'Assign to Bramble');
    await expect(phone.getByRole('button', { name: 'Move' })).toBeVisible();
    await pressButton(phone, 'Back');
    await expect(phone.getByText('No photos to assign')).toBeVisible();
    await pressButton(phone, 'Back');
    await waitUntilSynced(phone);
  });

  await test.step('arrive the next morning with no signal', async () => {
    await setAirplaneMode(phone, true);
    await resumeAt(phone, getTomorrowAt('08:05'));
    await resumeAt(tablet, getTomorrowAt('08:05'));
    await expect(phone.getByRole('heading', { name: '1 stop · 2 horses' })).toBeVisible();
  });

  await test.step('photograph a hoof in Log visit, and mark it up from the camera', async () => {
    await pressButton(phone, 'Log visit for Hannah Price');
    await pressButton(phone, 'Take a photo of the left fore');
    await pressButton(phone, 'Take photo');
    await phone.getByRole('button', { name: /^Review 1 photo/ }).click();
    await expectViewerOpen(phone);
    await expect(phone.getByRole('heading', { name: 'Bramble · LF' })).toBeVisible();
    await pressButton(phone, 'Mark up');
    await phone.getByRole('checkbox', { name: 'Circle' }).click();
    await dragThrough(getDrawingArea(phone), [0.4, 0.6], [0.65, 0.85]);
    await phone.getByRole('checkbox', { name: 'Crack' }).click();
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('button', { name: 'Show original' })).toBeVisible();
    await pressButton(phone, 'Back');
    await pressButton(phone, 'Done');
  });

  await test.step('log both horses and book the next appointment', async () => {
    await fillField(phone, 'Notes', 'Toe crack, clipped either side.');
    await pressButton(phone, 'Save and go to Otto');
    await pressButton(phone, 'Save visit');
    await pressButton(phone, 'Book it');
    await expect(phone.getByRole('button', { name: 'Overdue: 0' })).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Sync: Offline · Pending/ })).toBeVisible();
  });

  await test.step('reconnect, and open the photo on the tablet from the timeline and the visit', async () => {
    await openHorse(tablet, 'Hannah Price', 'Bramble');
    await setAirplaneMode(phone, false);
    await waitUntilSynced(phone);
    await expect(tablet.getByRole('group', { name: 'Last visit, Today' })).toBeVisible();
    await expect(tablet.getByText(/^Booked for/)).toBeVisible();
    const markedPhoto = tablet
      .getByRole('button', { name: /^Photo/ })
      .filter({ has: tablet.getByTestId('markup-overlay') });
    await markedPhoto.click();
    await expectViewerOpen(tablet);
    await pressButton(tablet, 'Back');
    await getTimelineRows(tablet).filter({ hasText: 'Toe crack' }).click();
    await markedPhoto.click();
    await expectViewerOpen(tablet);
    await pressButton(tablet, 'Back');
    await pressButton(tablet, 'Back');
  });

  await test.step('compare the two photos', async () => {
    await pressButton(tablet, 'Compare');
    await expectImageLoaded(tablet.getByRole('img', { name: 'Earlier photo' }));
    await expectImageLoaded(tablet.getByRole('img', { name: 'Later photo' }));
    await expect(tablet.getByRole('heading', { name: '1 day apart' })).toBeVisible();
    await pressButton(tablet, 'Back');
  });

  await test.step('delete the client on the tablet, and restore them on the phone', async () => {
    await tablet.getByRole('button', { name: /^Owner, Hannah Price/ }).click();
    await pressButton(tablet, 'Delete client');
    await tablet.getByRole('dialog').getByRole('textbox').fill('DELETE');
    await pressButton(tablet, 'Delete');
    await expect(phone.getByText('The diary is clear')).toBeVisible();
    await openSetting(phone, 'Recently deleted');
    await pressButton(phone, 'Restore Hannah Price');
    await openHorse(tablet, 'Hannah Price', 'Bramble');
    await expect(getTimelineRows(tablet)).toHaveCount(3);
    await expect(tablet.getByText(/^Booked for/)).toBeVisible();
  });

  await test.step('lapse, subscribe on the tablet, and work on both devices again', async () => {
    await pressButton(phone, 'Back');
    await openTab(phone, 'Hub');
    await expireEntitlement(await logIn(apiUrl, credentials.email, credentials.password));
    await expect(phone.getByText('Trial ended. View only.').first()).toBeVisible();
    await pressButton(tablet, 'Log visit');
    await tablet.getByRole('dialog').getByRole('button', { name: 'Subscribe' }).click();
    await expect(tablet.getByRole('dialog')).toBeHidden();
    await pressButton(tablet, 'Subscribe');
    await expect(tablet.getByText("You're subscribed. Thank you.")).toBeVisible();
    await expect(phone.getByText('View only')).toHaveCount(0);
    await takeQuickPhotos(phone, 1);
  });
});
