import { expect, requestJson, test } from '../support';
import { bookTomorrow, getReminderRow, openReminders } from '../support/reminders';

const ADA_TEXT = 'Hi Ada Okoro, I will be with you at 09:00 tomorrow for Blue.';

test('Send all marks each reminder "Sent", and a second Send all sends nothing', async ({ account, openDevice }) => {
  const ada = await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const sam = await bookTomorrow(account, '11:00', { name: 'Sam O’Neil' }, ['Ace', 'Pip']);
  const page = await openDevice();

  await openReminders(page);
  await expect(getReminderRow(page, 'Ada Okoro')).toContainText(ADA_TEXT);
  await page.getByRole('button', { name: 'Send all (2)' }).click();

  await expect(page.getByText(/^Sent \d\d:\d\d$/)).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Send all (0)' })).toBeDisabled();
  // The request of a second device that has not yet pulled the statuses.
  await requestJson(account, 'POST', '/reminders/send', { appointmentIds: [ada.appointment.id, sam.appointment.id] });

  expect(await ada.listTexts()).toEqual([ADA_TEXT]);
  expect(await sam.listTexts()).toEqual(["Hi Sam O'Neil, I will be with you at 11:00 tomorrow for Ace and Pip."]);
});
