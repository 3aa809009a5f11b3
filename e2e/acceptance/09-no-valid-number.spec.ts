import { expect, pullRecords, test } from '../support';
import { bookTomorrow, getReminderRow, openReminders } from '../support/reminders';

test('a client without a phone shows "No valid number" and is left out of Send all', async ({
  account,
  openDevice,
}) => {
  const mia = await bookTomorrow(account, '09:00', { name: 'Mia Kerr', phone: null }, ['Milo']);
  const ada = await bookTomorrow(account, '11:00', { name: 'Ada Okoro' }, ['Blue']);
  const page = await openDevice();

  await openReminders(page);
  await expect(getReminderRow(page, 'Mia Kerr')).toContainText('No valid number');
  await expect(page.getByRole('button', { name: 'Send to Mia Kerr' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Send all (1)' }).click();

  await expect(page.getByText('1 sent · 1 needs a look').last()).toBeVisible();
  expect(await ada.listTexts()).toHaveLength(1);
  const { appointments } = await pullRecords(account);
  expect(appointments.find(({ id }) => id === mia.appointment.id)?.reminderStatus).toBe('none');
});
