import { deletePhotos } from '@/storage/visits/photo-visits';
import { buildPhoto, buildVisit } from '../../support/factories';
import { syncInOrder } from '../../support/sync-device';
import { openSharedPractice } from './shared-practice';

/** Both devices have a photo-only visit with one photo. */
async function openPhotoVisit() {
  const { deviceA, deviceB, horse } = await openSharedPractice();
  const visit = buildVisit(horse.id, { origin: 'photos', notes: '', chargeNote: '' });
  const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });
  await deviceA.save({ visit: [visit], photo: [photo] });
  await syncInOrder(deviceA, deviceB);
  const deletePhotoOnA = () => deviceA.getAccount().store.write((transaction) => deletePhotos(transaction, [photo.id]));
  return { deviceA, deviceB, visit, deletePhotoOnA };
}

test("deleting a photo-only visit's last photo deletes the visit on the other device", async () => {
  const { deviceA, deviceB, visit, deletePhotoOnA } = await openPhotoVisit();
  await deletePhotoOnA();

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.find('visit', visit.id)).toBeNull();
});

test('deleting the last known photo keeps a photo that another device added to the visit', async () => {
  const { deviceA, deviceB, visit, deletePhotoOnA } = await openPhotoVisit();
  const addedPhoto = buildPhoto({ horseId: visit.horseId, visitId: visit.id });
  await deviceB.save({ photo: [addedPhoto] });
  await deletePhotoOnA();

  await syncInOrder(deviceB, deviceA, deviceB);

  for (const device of [deviceA, deviceB]) {
    expect(await device.find('photo', addedPhoto.id)).not.toBeNull();
    expect(await device.find('visit', visit.id)).not.toBeNull();
  }
});

test.each([
  ['before', ['deviceB', 'deviceA', 'deviceB']],
  ['after', ['deviceA', 'deviceB', 'deviceA']],
])('a visit logged on another device survives when it syncs %s the deletion of the last photo', async (_, order) => {
  const practice = await openPhotoVisit();
  const { deviceA, deviceB, visit, deletePhotoOnA } = practice;
  deviceA.clock.skewMs = 60_000;
  await deviceB.update('visit', { id: visit.id, origin: 'logged', notes: 'Toe crack' });
  await deletePhotoOnA();

  await syncInOrder(...order.map((deviceName) => practice[deviceName]));

  for (const device of [deviceA, deviceB]) {
    expect(await device.find('visit', visit.id)).toMatchObject({ notes: 'Toe crack' });
  }
});
