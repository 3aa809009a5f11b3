import { listHorseShoes, listRecentShoeSizes, saveHorseShoes, saveShoeEdit } from '@/storage/horses/shoe-configs';
import { findRecord } from '@/storage/records/find';
import { deleteRecords } from '@/storage/records/write';
import { createFakeClock } from '../../fakes/clock';
import { buildClient, buildHorse, buildShoe } from '../../support/factories';
import { buildShoeSet } from '../../support/shoe-factories';
import { openTestStore } from '../../support/store';

const client = buildClient();
const horse = buildHorse(client.id);

test('replaces only the hooves that are saved', async () => {
  const store = await openTestStore({ client: [client], horse: [horse] });
  await store.write((transaction) => saveHorseShoes(transaction, horse.id, buildShoeSet()));
  await store.write((transaction) => saveHorseShoes(transaction, horse.id, [buildShoe({ hoof: 'RF', size: ' 3 ' })]));
  const shoes = await store.read((db) => listHorseShoes(db, horse.id));
  expect(shoes.map(({ size }) => size)).toEqual(['2', '3', '2', '2']);
});

test('lists distinct recent sizes, newest first', async () => {
  const clock = createFakeClock();
  const store = await openTestStore({ client: [client], horse: [horse] }, { clock });
  await store.write((transaction) =>
    saveHorseShoes(transaction, horse.id, buildShoeSet({ size: '0' }, { type: 'barefoot' })),
  );
  clock.advanceTime(1000);
  await store.write((transaction) => saveHorseShoes(transaction, horse.id, [buildShoe({ hoof: 'LH', size: '00' })]));
  expect(await store.read(listRecentShoeSizes)).toEqual(['00', '0']);
});

test('restores a deleted horse when an edit with no changed hoof is saved', async () => {
  const store = await openTestStore({ client: [client], horse: [horse] });
  await store.write((transaction) => deleteRecords(transaction, 'horse', [horse.id]));
  await store.write((transaction) => saveShoeEdit(transaction, { horseId: horse.id, changedShoes: [] }));
  expect(await store.read((db) => findRecord(db, 'horse', horse.id))).toMatchObject({ name: 'Bramble' });
});
