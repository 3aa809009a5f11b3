import { HOOVES } from '@/domain/horses/hooves';
import { buildLoadout, type LoadoutSources } from '@/domain/loadout/loadout';
import { formatHoofSplit, formatLineLabel, listHorseLines, type LoadoutHorse } from '@/domain/loadout/loadout-lines';
import type { Shoe } from '@/domain/records';
import { buildShoe } from '../../support/factories';

/** Fits `shoes` to LF, RF, LH and RH in turn. */
function buildLoadoutHorse(...shoes: Partial<Shoe>[]): LoadoutHorse {
  const fittedShoes = shoes.map((shoe, index) => buildShoe({ ...shoe, hoof: HOOVES[index] }));
  return { id: 'ace', name: 'Ace', clientId: 'sam', clientName: 'Sam Webb', date: '2027-01-19', shoes: fittedShoes };
}

function listLabels(...horses: LoadoutHorse[]): string[] {
  return listHorseLines(horses).map(formatLineLabel);
}

/** By default one horse is booked, which needs "Steel 2 × 2". */
function buildTestLoadout(overrides: Partial<LoadoutSources>) {
  const range = { firstDate: '2027-01-18', lastDate: '2027-01-24' };
  const bookedHorses = [buildLoadoutHorse({}, {})];
  return buildLoadout({ range, bookedHorses, likelyHorses: [], equipment: [], items: [], ...overrides });
}

test('shoes of one type and size make one line', () => {
  expect(listLabels(buildLoadoutHorse({}, {}, {}, {}), buildLoadoutHorse({}, {}, {}, {}))).toEqual(['Steel 2 × 8']);
});

test('barefoot and trim only count nothing', () => {
  expect(listLabels(buildLoadoutHorse({ type: 'barefoot' }, { type: 'trimOnly' }))).toEqual([]);
});

test('sizes match ignoring case and outer spaces', () => {
  expect(listLabels(buildLoadoutHorse({ size: '2W' }, { size: ' 2w ' }))).toEqual(['Steel 2W × 2']);
});

test('sizes are never converted, and sort from smallest to largest', () => {
  const horses = ['Pony', '130', '0', '5 1/4"', '000', '2', '00'].map((size) => buildLoadoutHorse({ size }));

  expect(listHorseLines(horses).map(({ name }) => name)).toEqual([
    'Steel 000',
    'Steel 00',
    'Steel 0',
    'Steel 2',
    'Steel 5 1/4"',
    'Steel 130',
    'Steel Pony',
  ]);
});

test('a shoe with no size is labelled by its type', () => {
  expect(listLabels(buildLoadoutHorse({ type: 'glueOn', size: '' }))).toEqual(['Glue-on × 1']);
});

test('pads and studs are summed after the shoes', () => {
  const horse = buildLoadoutHorse({ pads: true }, { pads: true }, { studs: 2 }, { studs: 1 });

  expect(listLabels(horse)).toEqual(['Steel 2 × 4', 'Pads × 2', 'Studs × 3']);
});

test('a line splits into fronts and hinds', () => {
  const lines = listHorseLines([buildLoadoutHorse({}, {}, {}, { size: '3' })]);

  expect(lines.map(({ shares }) => formatHoofSplit(shares))).toEqual(['2 fronts, 1 hind', '1 hind']);
});

test('equipment is listed once each, even with no horse booked', () => {
  const { checklist } = buildTestLoadout({ bookedHorses: [], equipment: ['Nails', 'Nails ', '', 'Forge gas'] });

  expect(checklist.map(formatLineLabel)).toEqual(['Nails', 'Forge gas']);
});

test.each([
  [1, false],
  [2, true],
  [3, true],
])('a line of 2 that was ticked at %i has isTicked %s', (quantity, expectedIsTicked) => {
  const { checklist } = buildTestLoadout({ items: [{ label: 'Steel 2', quantity, ticked: true }] });

  expect(checklist[0]?.isTicked).toBe(expectedIsTicked);
});

test('ticking pads does not tick equipment named Pads', () => {
  const { checklist } = buildTestLoadout({
    bookedHorses: [buildLoadoutHorse({ pads: true })],
    equipment: ['Pads'],
    items: [{ label: 'Pads', quantity: 1, ticked: true }],
  });

  expect(checklist.filter(({ isTicked }) => isTicked).map(({ kind }) => kind)).toEqual(['fitting']);
});
