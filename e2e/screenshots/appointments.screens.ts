import { addDays } from '@/domain/dates';
import { fromWallClock, toLocalDate } from '@/domain/time-zones';
import { getDevTime } from '../../dev/clock';
import { buildAppointment, buildClient, buildHorse, buildShoeConfig, buildVisit } from '../../test/support/factories';
import { pickTime, pushRecords, takeScreenshots, test } from '../support';
import { openCalendar } from '../support/calendar';

const TIME_ZONE = 'Europe/London';
const today = toLocalDate(getDevTime(), TIME_ZONE);
const getStart = (dayOffset: number, time: string) =>
  fromWallClock({ date: addDays(today, dayOffset), time }, TIME_ZONE);

const client = buildClient();
const bramble = buildHorse(client.id);
const otto = buildHorse(client.id, { name: 'Otto', handlingWarning: 'Kicks with left hind' });
const tilly = buildHorse(client.id, { name: 'Tilly' });
const shoeConfigs = (['LF', 'RF', 'LH', 'RH'] as const).flatMap((hoof, hoofIndex) => [
  buildShoeConfig(bramble.id, { hoof, pads: hoofIndex < 2, size: hoofIndex < 2 ? '2' : '1' }),
  buildShoeConfig(otto.id, { hoof, type: 'aluminium' }),
]);
const earlierVisits = [
  buildVisit(bramble.id, { date: addDays(today, -52), notes: 'Toe crack on the left fore is growing out well.' }),
  buildVisit(otto.id, { date: addDays(today, -39) }),
  buildVisit(tilly.id, { date: addDays(today, -7) }),
];
const practice = { client: [client], horse: [bramble, otto, tilly], shoeConfig: shoeConfigs, visit: earlierVisits };

test('appointment form', async ({ account, openDevice }) => {
  const neighbour = buildClient({ name: 'Tom Aldous' });
  const major = buildHorse(neighbour.id, { name: 'Major' });
  const bookings = [1, 2, 3].map((day) =>
    buildAppointment(neighbour.id, [major.id], { start: getStart(day, '10:00') }),
  );
  await pushRecords(account, practice);
  await pushRecords(account, { client: [neighbour], horse: [major], appointment: bookings });
  const page = await openDevice();

  await page.getByRole('button', { name: /Overdue/ }).click();
  await page.getByRole('button', { name: 'Book Bramble' }).click();
  await takeScreenshots(page, 'appointment-form', { height: 1150 });

  await page.getByRole('radio', { name: /^Tomorrow/ }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await pickTime(page, '10:30');
  await page.getByRole('button', { name: 'Save appointment' }).click();
  await takeScreenshots(page, 'appointment-form-overlap');
});

test('appointment form with errors', async ({ account, openDevice }) => {
  await pushRecords(account, practice);
  const page = await openDevice();

  await page.getByRole('button', { name: /Tomorrow's reminders/ }).click();
  await page.getByRole('button', { name: 'Book an appointment' }).click();
  await page.getByRole('button', { name: 'Save appointment' }).click();
  await takeScreenshots(page, 'appointment-form-errors');
});

test('appointment form with no clients', async ({ openDevice }) => {
  const page = await openDevice();
  await openCalendar(page);
  await page.getByRole('button', { name: 'New appointment' }).click();
  await takeScreenshots(page, 'appointment-form-empty');
});

test('appointment page', async ({ account, openDevice }) => {
  const appointment = buildAppointment(client.id, [bramble.id, otto.id, tilly.id], {
    start: getStart(0, '10:30'),
    durationMin: 150,
    notes: 'Gate code 4471. Park by the muck heap.',
  });
  await pushRecords(account, { ...practice, appointment: [appointment] });
  const page = await openDevice();

  await page.getByText('Hannah Price').first().click();
  await takeScreenshots(page, 'appointment', { height: 1450 });

  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await takeScreenshots(page, 'appointment-cancelled', { height: 1200 });
});

test('next appointment offer', async ({ account, openDevice }) => {
  const appointment = buildAppointment(client.id, [bramble.id], { start: getStart(0, '10:30') });
  await pushRecords(account, { ...practice, appointment: [appointment] });
  const page = await openDevice();
  await page.getByText('Hannah Price').first().click();

  await page.getByRole('button', { name: 'Log visit for Bramble' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByRole('button', { name: 'Not now' }).waitFor();
  await takeScreenshots(page, 'next-appointment-sheet');

  await page.getByRole('button', { name: 'Not now' }).click();
  await takeScreenshots(page, 'appointment-done');
});
