import { addDays, DAY_MS } from '@/domain/dates';
import { fromWallClock, toLocalDate } from '@/domain/time-zones';
import { restoreReplacedEdit } from '@/storage/sync-reports/replaced-edits';
import { requestJson } from '../../../dev/api-client';
import { getDevTime } from '../../../dev/clock';
import { buildAppointment, buildVisit } from '../../support/factories';
import { syncInOrder } from '../../support/sync-device';
import { openSharedPractice } from './shared-practice';

test('case 1: a visit logged offline reaches a device that has synced since it was logged', async () => {
  const { deviceA, deviceB, client, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id, { notes: 'Logged at 09:00' });
  deviceA.backdateEdits(8);
  await deviceA.save({ visit: [visit] });
  await deviceB.update('client', { id: client.id, notes: 'Edited at 12:00' });

  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await deviceB.find('visit', visit.id)).toMatchObject({ notes: 'Logged at 09:00' });
});

test('case 2: an edit made while the push of the previous edit is in flight wins on both devices', async () => {
  const { deviceA, deviceB, shoeConfig } = await openSharedPractice();
  await deviceA.update('shoeConfig', { id: shoeConfig.id, size: '1' });
  deviceA.network.interceptNext('/sync/push', async (forward) => {
    await deviceA.update('shoeConfig', { id: shoeConfig.id, size: '2' });
    return forward();
  });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceA.find('shoeConfig', shoeConfig.id)).toMatchObject({ size: '2' });
  expect(await deviceB.find('shoeConfig', shoeConfig.id)).toMatchObject({ size: '2' });
});

test('case 5: the later of two offline edits wins, and the earlier can be restored', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  deviceA.backdateEdits(2);
  await deviceA.update('horse', { id: horse.id, notes: 'Thin soles' });
  deviceB.backdateEdits(1);
  await deviceB.update('horse', { id: horse.id, intervalWeeks: 8 });
  await syncInOrder(deviceB, deviceA);
  expect(await deviceA.find('horse', horse.id)).toMatchObject({ notes: '', intervalWeeks: 8 });

  const [edit] = (await deviceA.getReport()).replacedEdits;
  const restoration = { edit, fieldNames: ['notes'], isComplete: true };
  await deviceA.getAccount().store.write((transaction) => restoreReplacedEdit(transaction, restoration));
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles', intervalWeeks: 8 });
});

test("case 6: a visit on one device and its horse's notes on another both survive without a conflict", async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  await deviceA.save({ visit: [buildVisit(horse.id, { date: '2027-01-05' })] });
  await deviceB.update('horse', { id: horse.id, notes: 'Thin soles' });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await deviceA.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles' });
  expect(await deviceB.listDueHorses()).toMatchObject([{ lastVisitDate: '2027-01-05' }]);
  expect(await deviceA.listRows('syncConflict')).toEqual([]);
});

test.each([
  ['fast', 365 * DAY_MS],
  ['slow', -365 * DAY_MS],
])('case 7: with a clock a year %s, an edit made after seeing the other edit wins', async (_, clockSkewMsOfA) => {
  const { deviceA, deviceB, horse } = await openSharedPractice({ clockSkewMsOfA });

  for (const [editor, reader, notes] of [
    [deviceA, deviceB, 'First'],
    [deviceB, deviceA, 'Second'],
    [deviceA, deviceB, 'Third'],
  ] as const) {
    await editor.update('horse', { id: horse.id, notes });
    await syncInOrder(editor, reader);
    expect(await reader.find('horse', horse.id)).toMatchObject({ notes });
  }
});

test('case 15: an appointment edited offline after its reminder was sent still reads sent', async () => {
  const { account, deviceA, deviceB, client, horse } = await openSharedPractice();
  const tomorrow = addDays(toLocalDate(getDevTime(), 'Europe/London'), 1);
  const start = fromWallClock({ date: tomorrow, time: '09:00' }, 'Europe/London');
  const appointment = buildAppointment(client.id, [horse.id], { start });
  await deviceA.save({ appointment: [appointment] });
  await syncInOrder(deviceA, deviceB);
  await requestJson(account, 'POST', '/reminders/send', { appointmentIds: [appointment.id] });

  await deviceB.update('appointment', { id: appointment.id, notes: 'Gate code 1234' });
  await deviceB.sync();

  expect(await deviceB.find('appointment', appointment.id)).toMatchObject({
    notes: 'Gate code 1234',
    reminderStatus: 'sent',
  });
});
