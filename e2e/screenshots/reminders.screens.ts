import { setTextMode } from '../../dev/api-client';
import {
  expect,
  expireEntitlement,
  pullRecords,
  pushRecords,
  requestJson,
  setAirplaneMode,
  takeScreenshots,
  test,
} from '../support';
import { fillField, pressButton } from '../support/client-steps';
import { bookTomorrow, getTomorrowAt, openReminders } from '../support/reminders';
import { LONG_CLIENT_NAME, LONG_HORSE_NAME } from './planning-records';

test('reminders in every state', async ({ account, openDevice }) => {
  await bookTomorrow(account, '08:00', { name: 'Ada Okoro' }, ['Blue']);
  await bookTomorrow(account, '09:30', { name: 'Featherstonehaugh-Cholmondeley Equestrian and Livery Centre' }, [
    'Ace',
    'Pip',
    'Sir Lancelot',
  ]);
  const sent = await bookTomorrow(account, '11:00', { name: 'Jo Shaw' }, ['Dolly']);
  const queued = await bookTomorrow(account, '12:00', { name: 'Priya Nair' }, ['Sky']);
  const moved = await bookTomorrow(account, '13:00', { name: 'Tom Aldous' }, ['Major']);
  const failed = await bookTomorrow(account, '15:30', { name: 'Rob Lowe' }, ['Star']);
  await bookTomorrow(account, '16:30', { name: 'Mia Kerr', phone: null }, ['Milo']);
  await bookTomorrow(account, '17:00', { name: 'Ben Hart' }, []);
  await bookTomorrow(account, '17:30', { name: 'Sue Ellis', remindersOptIn: false }, ['Rio', 'Dot']);
  await setTextMode(account.apiUrl, queued.phone, 'timeout');
  await setTextMode(account.apiUrl, failed.phone, 'refuse');
  const appointmentIds = [sent, queued, moved, failed].map(({ appointment }) => appointment.id);
  await requestJson(account, 'POST', '/reminders/send', { appointmentIds });
  const movedRecord = (await pullRecords(account)).appointments.find(({ id }) => id === moved.appointment.id)!;
  await pushRecords(account, { appointment: [{ ...movedRecord, start: getTomorrowAt('14:00') }] });
  const page = await openDevice();

  await openReminders(page);
  await takeScreenshots(page, 'reminders', { height: 1750 });

  await page.getByRole('button', { name: 'Text from my phone, Rob Lowe' }).click();
  await takeScreenshots(page, 'reminders-text-by-hand');
  await page.getByRole('button', { name: 'Yes, it went' }).click();

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Send to Ada Okoro' }).click();
  await expect(page.getByRole('status')).toContainText('Needs connection');
  await takeScreenshots(page, 'reminders-needs-connection');
});

test('reminders with nothing booked, and the template', async ({ account, openDevice }) => {
  const { appointment } = await bookTomorrow(account, '09:00', { name: 'Ada Okoro' }, ['Blue']);
  const [record] = (await pullRecords(account)).appointments;
  await pushRecords(account, { appointment: [{ ...appointment, versionId: record?.versionId, status: 'cancelled' }] });
  const page = await openDevice();

  await openReminders(page);
  await takeScreenshots(page, 'reminders-empty');

  await page.getByRole('button', { name: 'Template' }).click();
  await takeScreenshots(page, 'reminder-template');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.evaluate(() => previewDevice.localAlerts.state.setState({ isPermitted: false }));
  await page.getByRole('button', { name: 'Template' }).click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Hi {client}, see you at {time} on {date}. Please have {horses} in and dry. Siân');
  await page.getByRole('switch', { name: 'Send automatically' }).click();
  await takeScreenshots(page, 'reminder-template-problems', { height: 1050 });
});

// The template has no loading or error state: settings are read at launch, and the preview falls back to an example.
test('the template: offline, long text and lapsed', async ({ account, openDevice }) => {
  await bookTomorrow(account, '09:00', { name: LONG_CLIENT_NAME }, [LONG_HORSE_NAME, 'Blue']);
  const page = await openDevice();
  await openReminders(page);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Template');
  const automaticSwitch = page.getByRole('switch', { name: 'Send automatically' });
  await automaticSwitch.click();
  await takeScreenshots(page, 'reminder-template-offline', { height: 1050 });
  await automaticSwitch.click();

  const request = 'Please have them in, dry and with their feet picked out, and leave the yard gate unlocked. ';
  await fillField(page, 'Message', `Hi {client}, I am coming at {time} for {horses}. ${request.repeat(2)}Siân`);
  await takeScreenshots(page, 'reminder-template-long-text', { height: 1150 });

  await expireEntitlement(account);
  await setAirplaneMode(page, false);
  await page.getByText('Trial ended. View only.').filter({ visible: true }).waitFor();
  await takeScreenshots(page, 'reminder-template-lapsed');
});
