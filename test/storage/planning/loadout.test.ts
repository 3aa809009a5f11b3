import { formatLineLabel } from '@/domain/loadout/loadout-lines';
import { getLoadout, saveLoadoutTick } from '@/storage/planning/loadout';
import { getLoadoutSummary } from '@/storage/planning/loadout-summary';
import { loadoutItems } from '@/storage/schema/records';
import type { Store } from '@/storage/store';
import { openTestStore } from '../../support/store';
import { buildYards, type Yard } from '../../support/yards';

const DAY = { today: '2027-01-12', timeZone: 'Europe/London' };
const RANGE = { firstDate: '2027-01-18', lastDate: '2027-01-24' };
const BOOKING = { start: '2027-01-19T09:00:00.000Z' };
const SHOD_HORSE = { shoes: { size: '2' } };

function readLoadout(store: Store, range = RANGE) {
  return store.read((db) => getLoadout(db, DAY, range));
}

async function listLabels(...yards: Yard[]): Promise<string[]> {
  return (await readLoadout(await openTestStore(buildYards(...yards)))).checklist.map(formatLineLabel);
}

test('a horse booked twice in the range counts once', async () => {
  expect(
    await listLabels({ horses: [SHOD_HORSE], bookings: [BOOKING, { start: '2027-01-22T09:00:00.000Z' }] }),
  ).toEqual(['Steel 2 × 4']);
});

test.each(['done', 'cancelled', 'noShow'] as const)('a %s appointment counts nothing', async (status) => {
  expect(await listLabels({ horses: [SHOD_HORSE], bookings: [{ ...BOOKING, status }] })).toEqual([]);
});

test('an appointment after the range counts nothing', async () => {
  expect(await listLabels({ horses: [SHOD_HORSE], bookings: [{ start: '2027-01-25T00:00:00.000Z' }] })).toEqual([]);
});

test('an archived horse counts nothing', async () => {
  expect(await listLabels({ horses: [{ ...SHOD_HORSE, archived: true }], bookings: [BOOKING] })).toEqual([]);
});

test('a horse that falls due with no booking is likely, and not on the checklist', async () => {
  const loadout = await readLoadout(
    await openTestStore(buildYards({ horses: [{ ...SHOD_HORSE, dueDate: '2027-01-20' }] })),
  );

  expect(loadout.likelyLines.map(formatLineLabel)).toEqual(['Steel 2 × 4']);
  expect(loadout.checklist).toEqual([]);
});

test('a horse with no configuration is named', async () => {
  const store = await openTestStore(buildYards({ horses: [SHOD_HORSE, { name: 'Milo' }], bookings: [BOOKING] }));

  expect((await readLoadout(store)).unconfiguredHorses).toMatchObject([{ name: 'Milo' }]);
});

test('a tick belongs to its range', async () => {
  const store = await openTestStore(buildYards({ horses: [SHOD_HORSE], bookings: [BOOKING] }));
  const line = { tickLabel: 'Steel 2', quantity: 4 };

  await store.write((transaction) => saveLoadoutTick(transaction, { range: RANGE, line, isTicked: true }));

  expect((await readLoadout(store)).checklist).toMatchObject([{ isTicked: true }]);
  expect((await readLoadout(store, { ...RANGE, firstDate: '2027-01-19' })).checklist).toMatchObject([
    { isTicked: false },
  ]);
});

test('two spellings of a size share one tick record', async () => {
  const store = await openTestStore();

  for (const tickLabel of ['Steel 2W', 'Steel 2w']) {
    await store.write((transaction) =>
      saveLoadoutTick(transaction, { range: RANGE, line: { tickLabel, quantity: 2 }, isTicked: true }),
    );
  }

  expect(await store.read((db) => db.$count(loadoutItems))).toBe(1);
});

test("the summary has the checklist's totals", async () => {
  const horses = [
    { name: 'Ace', shoes: { size: '2W', pads: true }, hinds: { size: '2w', studs: 2 } },
    { name: 'Pip', shoes: { size: '2W' }, hinds: { type: 'barefoot' as const } },
  ];
  const store = await openTestStore(buildYards({ horses, bookings: [BOOKING, BOOKING] }));

  const { horseCount, lines } = await store.read((db) => getLoadoutSummary(db, RANGE, DAY.timeZone));

  const expectedLabels = ['Steel 2W × 6', 'Pads × 2', 'Studs × 4'];
  expect(horseCount).toBe(2);
  expect(lines.map(formatLineLabel)).toEqual(expectedLabels);
  expect((await readLoadout(store)).checklist.map(formatLineLabel)).toEqual(expectedLabels);
});
