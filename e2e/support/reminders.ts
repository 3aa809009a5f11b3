import type { Page } from '@playwright/test';
import { addDays, type Instant, type TimeOfDay } from '@/domain/dates';
import type { ClientFields } from '@/domain/records';
import { fromWallClock, toLocalDate } from '@/domain/time-zones';
import { listTexts, pushRecords, type Account } from '../../dev/api-client';
import { getDevTime } from '../../dev/clock';
import { buildAppointment, buildClient, buildHorse } from '../../test/support/factories';
import { createUniquePhone } from '../../test/support/phones';

const TIME_ZONE = 'Europe/London';

export function getTomorrowAt(time: TimeOfDay): Instant {
  return fromWallClock({ date: addDays(toLocalDate(getDevTime(), TIME_ZONE), 1), time }, TIME_ZONE);
}

export async function bookTomorrow(
  account: Account,
  time: TimeOfDay,
  clientFields: Partial<ClientFields>,
  horseNames: string[],
) {
  const client = buildClient({ phone: createUniquePhone(), ...clientFields });
  const horses = horseNames.map((name) => buildHorse(client.id, { name }));
  const horseIds = horses.map(({ id }) => id);
  const appointment = buildAppointment(client.id, horseIds, { start: getTomorrowAt(time) });
  await pushRecords(account, { client: [client], horse: horses, appointment: [appointment] });
  return { client, appointment, phone: client.phone!, listTexts: () => listTexts(account.apiUrl, client.phone!) };
}

export function openReminders(page: Page): Promise<void> {
  return page.getByRole('button', { name: /Tomorrow's reminders/ }).click();
}

export function getReminderRow(page: Page, clientName: string) {
  return page.getByRole('group', { name: `Reminder for ${clientName}` });
}
