import { moveOrphanedVisit } from '@/storage/sync-reports/sync-report';
import { pushRecords } from '../../../dev/api-client';
import { buildClient, buildHorse, buildPhoto, buildVisit } from '../../support/factories';
import { dropRequest, openSyncDevice, syncInOrder } from '../../support/sync-device';
import { openSharedPractice, purgeAfterDays } from './shared-practice';

test('case 8: a deleted visit stays deleted when a pull returns its older version', async () => {
  const { deviceA, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id);
  await deviceA.save({ visit: [visit] });
  deviceA.network.interceptNext('/sync/pull', async (forward) => {
    const responseWithLiveVisit = await forward();
    await deviceA.delete('visit', visit.id);
    return responseWithLiveVisit;
  });

  await deviceA.sync();

  expect(await deviceA.find('visit', visit.id)).toBeNull();
});

test('case 9: restoring a client brings back a visit that was logged offline after its deletion', async () => {
  const { deviceA, deviceB, client, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id);
  const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });
  await deviceA.delete('client', client.id);
  await deviceB.save({ visit: [visit], photo: [photo] });
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.find('visit', visit.id)).toBeNull();

  await deviceA.restore('client', client.id);
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRows('visit')).toMatchObject([{ deleted: false }, { deleted: false }]);
  expect(await deviceA.find('photo', photo.id)).toMatchObject({ visitId: visit.id });
});

test('case 10: after 45 days offline a purged client stays deleted and new work uploads', async () => {
  const { account, deviceA, deviceB, client } = await openSharedPractice();
  await deviceA.delete('client', client.id);
  await deviceA.sync();
  await purgeAfterDays(account, 43);
  await deviceB.save({ client: [buildClient({ name: 'Tom Aldous' })] });

  await syncInOrder(deviceB, deviceA);

  expect(await deviceB.listRows('client')).toMatchObject([{ name: 'Tom Aldous' }]);
  expect(await deviceA.listRows('client')).toContainEqual(expect.objectContaining({ name: 'Tom Aldous' }));
});

test('case 17: a horse edited after its deletion comes back with its visits and photos', async () => {
  const { deviceA, deviceB, horse, visit, photo } = await openSharedPractice();
  deviceA.backdateEdits(2);
  await deviceA.delete('horse', horse.id);
  deviceB.backdateEdits(1);
  await deviceB.update('horse', { id: horse.id, notes: 'Thin soles' });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await deviceA.find('horse', horse.id)).toMatchObject({ notes: 'Thin soles' });
  expect(await deviceA.find('visit', visit.id)).not.toBeNull();
  expect(await deviceA.find('photo', photo.id)).not.toBeNull();
});

test('case 18: a first sync of several pages finishes after a purge', async () => {
  const { account, deviceA, client } = await openSharedPractice();
  await pushRecords(account, { photo: Array.from({ length: 4_500 }, () => buildPhoto()) });
  await deviceA.delete('client', client.id);
  await deviceA.sync();
  await purgeAfterDays(account, 31);

  const newDevice = await openSyncDevice(account);

  expect(newDevice.network.requestedPaths).toEqual(['/sync/pull', '/sync/pull', '/sync/pull']);
  expect(await newDevice.listRows('photo')).toHaveLength(4_500);
});

test('a delete that loses to a later edit gives back the descendants that it took on the device', async () => {
  const { deviceA, deviceB, horse, visit } = await openSharedPractice();
  deviceA.backdateEdits(2);
  await deviceA.delete('horse', horse.id);
  await deviceB.update('horse', { id: horse.id, notes: 'Thin soles' });

  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.find('visit', visit.id)).not.toBeNull();
});

test('deleting a client spares the visits of a horse that another device has moved away', async () => {
  const { deviceA, deviceB, client, horse, visit } = await openSharedPractice();
  const newOwner = buildClient();
  await deviceB.save({ client: [newOwner] });
  await deviceB.update('horse', { id: horse.id, clientId: newOwner.id });
  await deviceA.delete('client', client.id);

  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.find('visit', visit.id)).not.toBeNull();
});

test('a queued delete also hides a child that a pull brings', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id);
  await deviceB.save({ visit: [visit] });
  await deviceB.sync();
  await deviceA.delete('horse', horse.id);
  deviceA.network.interceptNext('/sync/push', dropRequest);

  await expect(deviceA.sync()).rejects.toThrow();

  expect(await deviceA.listRows('visit')).toMatchObject([{ deleted: true }, { deleted: true }]);
});

test('the farrier is told when a new record joins a deletion', async () => {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id);
  await deviceA.delete('horse', horse.id);
  await deviceB.save({ visit: [visit] });

  await syncInOrder(deviceA, deviceB);

  expect((await deviceB.getReport()).notices).toMatchObject([{ entityId: visit.id, code: 'parent_deleted' }]);
});

describe('work for a horse that was purged', () => {
  async function logVisitForPurgedHorse() {
    const practice = await openSharedPractice();
    const { account, deviceA, deviceB, horse } = practice;
    await deviceA.delete('horse', horse.id);
    await deviceA.sync();
    await purgeAfterDays(account, 31);
    const visit = buildVisit(horse.id);
    const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });
    await deviceB.save({ visit: [visit], photo: [photo] });
    await deviceB.sync();
    return { ...practice, visit, photo };
  }

  test('sends its photos to the tray', async () => {
    const { deviceB, photo } = await logVisitForPurgedHorse();

    expect(await deviceB.find('photo', photo.id)).toMatchObject({ horseId: null, visitId: null });
  });

  test('uploads once its visit is moved to another horse', async () => {
    const { deviceA, deviceB, client, visit } = await logVisitForPurgedHorse();
    const otherHorse = buildHorse(client.id, { name: 'Otto' });
    await deviceB.save({ horse: [otherHorse] });

    const move = { visitId: visit.id, horseId: otherHorse.id };
    await deviceB.getAccount().store.write((transaction) => moveOrphanedVisit(transaction, move));
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.find('visit', visit.id)).toMatchObject({ horseId: otherHorse.id });
  });
});
