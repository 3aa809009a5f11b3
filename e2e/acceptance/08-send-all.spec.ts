import { expect, requestJson, test } from '../support';
import { bookTomorrow, getReminderRow, openReminders } from '../support/reminders';

const ADA_TEXT = 'Hi Ada Okoro, I will be with you at 09:00 tomorrow for Blue.';

test('two taps from the Hub send each client the previewed text', async ({ account, openDevice }) => {
  const ada = await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const sam = await bookTomorrow(account, '11:00', { name: 'Sam O’Neil' }, ['Ace', 'Pip']);
  const page = await openDevice();

  await openReminders(page);
  await expect(getReminderRow(page, 'Ada Okoro')).toContainText(ADA_TEXT);
  await page.getByRole('button', { name: 'Send all (2)' }).click();

  await expect(page.getByText(/^Sent \d\d:\d\d$/)).toHaveCount(2);
  expect(await ada.listTexts()).toEqual([ADA_TEXT]);
  expect(await sam.listTexts()).toEqual(["Hi Sam O'Neil, I will be with you at 11:00 tomorrow for Ace and Pip."]);
});

test('a second Send all sends nothing', async ({ account, openDevice }) => {
  const ada = await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const page = await openDevice();
  await openReminders(page);
  await page.getByRole('button', { name: 'Send all (1)' }).click();
  await expect(getReminderRow(page, 'Ada Okoro')).toContainText(/Sent \d\d:\d\d/);

  await expect(page.getByRole('button', { name: 'Send all (0)' })).toBeDisabled();
  await requestJson(account, 'POST', '/reminders/send', { appointmentIds: [ada.appointment.id] });

  expect(await ada.listTexts()).toEqual([ADA_TEXT]);
});

test('the status appears on a second device', async ({ account, openDevice }) => {
  await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const [page, secondPage] = [await openDevice(), await openDevice()];
  await expect(secondPage.getByText('1 ready to send')).toBeVisible();

  await openReminders(page);
  await page.getByRole('button', { name: 'Send to Ada Okoro' }).click();

  await expect(secondPage.getByText('1 sent')).toBeVisible();
});
