import { addEquipmentItem, removeEquipmentItem } from '@/storage/account/equipment';
import { getSettings } from '@/storage/account/settings';
import type { Store } from '@/storage/store';
import { openTestStore } from '../../support/store';

const openStoreWith = (equipment: string[]) => openTestStore({}, { farrier: { equipment } });
const readEquipment = async (store: Store) => (await store.read(getSettings)).equipment;
const addItem = (store: Store, name: string, index?: number) =>
  store.write((transaction) => addEquipmentItem(transaction, { name, index }));

test('two additions at once both apply', async () => {
  const store = await openStoreWith(['Nails']);

  await Promise.all([addItem(store, 'Rasps'), addItem(store, 'Chaps')]);

  expect(await readEquipment(store)).toEqual(['Nails', 'Rasps', 'Chaps']);
});

test('an item that differs only in case is not added again', async () => {
  const store = await openStoreWith(['Nails']);

  await addItem(store, 'NAILS');

  expect(await readEquipment(store)).toEqual(['Nails']);
});

test("the list never exceeds the server's limit", async () => {
  const store = await openStoreWith(Array.from({ length: 100 }, (_, index) => `Item ${index}`));

  await addItem(store, 'Rasps');

  expect(await readEquipment(store)).toHaveLength(100);
});

test('a removed item returns to its index', async () => {
  const store = await openStoreWith(['Nails', 'Rasps', 'Chaps']);
  const index = await store.write((transaction) => removeEquipmentItem(transaction, 'Rasps'));

  await addItem(store, 'Rasps', index);

  expect(await readEquipment(store)).toEqual(['Nails', 'Rasps', 'Chaps']);
});
