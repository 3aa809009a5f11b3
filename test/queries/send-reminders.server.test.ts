import { ConnectionError } from '@/api/errors';
import { addMinutes } from '@/domain/dates';
import { sendReminders } from '@/queries/reminders';
import { createAccount, listTexts, pushRecords } from '../../dev/api-client';
import { getDevTime } from '../../dev/clock';
import { getSharedApiServer } from '../support/api-server';
import { createUniquePhone } from '../support/phones';
import { dropRequest, dropResponse, openSyncDevice } from '../support/sync-device';
import { buildYards } from '../support/yards';

async function openDeviceWithBooking() {
  const account = await createAccount(getSharedApiServer().apiUrl, { timeZone: 'UTC' });
  const phone = createUniquePhone();
  const start = addMinutes(getDevTime(), 24 * 60);
  const records = buildYards({ phone, horses: [{}], bookings: [{ start }] });
  await pushRecords(account, records);
  const device = await openSyncDevice(account);
  const [{ id }] = records.appointment;
  return {
    device,
    id,
    send: () => sendReminders(device.getAccount(), [id]),
    listTexts: () => listTexts(account.apiUrl, phone),
  };
}

test('a cancellation that is still queued is pushed before the send', async () => {
  const { device, id, send, listTexts } = await openDeviceWithBooking();
  await device.update('appointment', { id, status: 'cancelled' });

  expect(await send()).toEqual([{ appointmentId: id, status: 'skipped', code: 'not_booked' }]);
  expect(await listTexts()).toEqual([]);
});

test('nothing is sent when the push fails', async () => {
  const { device, id, send, listTexts } = await openDeviceWithBooking();
  await device.update('appointment', { id, status: 'cancelled' });
  device.network.interceptNext('/sync/push', dropRequest);

  await expect(send()).rejects.toThrow(ConnectionError);
  expect(await listTexts()).toEqual([]);
});

test('nothing is sent for an appointment whose edit the server rejected', async () => {
  const { device, id, send, listTexts } = await openDeviceWithBooking();
  await device.update('appointment', { id, status: 'cancelled', durationMin: 1 });

  expect(await send()).toEqual([]);
  expect(await listTexts()).toEqual([]);
});

test('sending again after a lost response leaves one text, shown as sent', async () => {
  const { device, id, send, listTexts } = await openDeviceWithBooking();
  device.network.interceptNext('/reminders/send', dropResponse);
  await expect(send()).rejects.toThrow(ConnectionError);

  await send();

  expect(await listTexts()).toHaveLength(1);
  expect(await device.find('appointment', id)).toMatchObject({ reminderStatus: 'sent' });
});
