import { setTextMode } from '../dev/api-client';
import { expect, listOpenedLinks, pullRecords, setAirplaneMode, test } from './support';
import { bookTomorrow, getReminderRow, openReminders } from './support/reminders';

test('an appointment cancelled offline just before Send all gets no text', async ({ account, openDevice }) => {
  const ada = await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const sam = await bookTomorrow(account, '11:00', { name: 'Sam Webb' }, ['Ace']);
  const page = await openDevice();
  await openReminders(page);
  await setAirplaneMode(page, true);

  await getReminderRow(page, 'Sam Webb').getByText('Sam Webb', { exact: true }).click();
  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Send all (1)' }).click();

  await expect(getReminderRow(page, 'Ada Okoro')).toContainText(/Sent \d\d:\d\d/);
  expect(await ada.listTexts()).toHaveLength(1);
  expect(await sam.listTexts()).toEqual([]);
  const { appointments } = await pullRecords(account);
  expect(appointments.find(({ id }) => id === sam.appointment.id)?.status).toBe('cancelled');
});

test('a refused text shows its reason, and Retry sends it', async ({ account, openDevice }) => {
  const rob = await bookTomorrow(account, '15:30', { name: 'Rob Lowe' }, ['Star']);
  await setTextMode(account.apiUrl, rob.phone, 'refuse');
  const page = await openDevice();
  await openReminders(page);
  await page.getByRole('button', { name: 'Send all (1)' }).click();
  await expect(getReminderRow(page, 'Rob Lowe')).toContainText("The texting service is busy or can't be reached.");

  await setTextMode(account.apiUrl, rob.phone, 'deliver');
  await page.getByRole('button', { name: 'Retry Rob Lowe' }).click();

  await expect(getReminderRow(page, 'Rob Lowe')).toContainText(/Sent \d\d:\d\d/);
  expect(await rob.listTexts()).toHaveLength(1);
});

test('the worker turns an accepted text to failed when its delivery fails', async ({ account, openDevice }) => {
  const rob = await bookTomorrow(account, '15:30', { name: 'Rob Lowe' }, ['Star']);
  await setTextMode(account.apiUrl, rob.phone, 'fail_later');
  const page = await openDevice();
  await openReminders(page);

  await page.getByRole('button', { name: 'Send all (1)' }).click();

  await expect(getReminderRow(page, 'Rob Lowe')).toContainText("couldn't deliver it", { timeout: 40_000 });
});

test('a text sent from the phone replaces Retry on every device', async ({ account, openDevice }) => {
  const rob = await bookTomorrow(account, '15:30', { name: 'Rob Lowe' }, ['Star']);
  await setTextMode(account.apiUrl, rob.phone, 'unconfigured');
  const [page, secondPage] = [await openDevice(), await openDevice()];
  await Promise.all([openReminders(page), openReminders(secondPage)]);
  await page.getByRole('button', { name: 'Send all (1)' }).click();

  await page.getByRole('button', { name: /Text from my phone/ }).click();
  await page.getByRole('button', { name: 'Yes, it went' }).click();

  await expect(getReminderRow(secondPage, 'Rob Lowe')).toContainText('Sent by you');
  expect(await listOpenedLinks(page)).toEqual([
    { type: 'textMessage', phone: rob.phone, body: 'Hi Rob Lowe, I will be with you at 15:30 tomorrow for Star.' },
  ]);
});

test('the status appears on a second device', async ({ account, openDevice }) => {
  await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const [page, secondPage] = [await openDevice(), await openDevice()];
  await expect(secondPage.getByText('1 ready to send')).toBeVisible();

  await openReminders(page);
  await page.getByRole('button', { name: 'Send to Ada Okoro' }).click();

  await expect(secondPage.getByText('1 sent')).toBeVisible();
});

test('adding a number from the row makes it sendable', async ({ account, openDevice }) => {
  await bookTomorrow(account, '09:00', { name: 'Mia Kerr', phone: null }, ['Milo']);
  const page = await openDevice();
  await openReminders(page);

  await page.getByRole('button', { name: 'Add number for Mia Kerr' }).click();
  await page.getByRole('textbox', { name: /phone|mobile/i }).fill('07700 900456');
  await page.getByRole('button', { name: 'Save client' }).click();

  await expect(page.getByRole('button', { name: 'Send to Mia Kerr' })).toBeVisible();
});
