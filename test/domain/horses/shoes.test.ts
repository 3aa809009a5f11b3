import { describeShoeChanges } from '@/domain/horses/shoe-changes';
import { areShoesEqual, formatHoofGroupLine, formatShoe, normalizeShoe, summarizeShoes } from '@/domain/horses/shoes';
import { buildShoe } from '../../support/factories';
import { buildShoeSet } from '../../support/shoe-factories';

const listSummaryLines = (shoes) => summarizeShoes(shoes).map(formatHoofGroupLine);

describe('formatShoe', () => {
  test('lists the type, size and fittings', () => {
    expect(formatShoe(buildShoe({ pads: true, studs: 2, clips: 1 }))).toBe('Steel 2, pad, 2 studs, 1 clip');
  });

  test('omits a missing size', () => {
    expect(formatShoe(buildShoe({ type: 'glueOn', size: ' ' }))).toBe('Glue-on');
  });

  test('omits the size and fittings of an unshod hoof', () => {
    expect(formatShoe(buildShoe({ type: 'trimOnly', pads: true, clips: 2 }))).toBe('Trim only');
  });
});

describe('summarizeShoes', () => {
  test('uses one line for four equal shoes', () => {
    expect(listSummaryLines(buildShoeSet())).toEqual(['All four: Steel 2']);
  });

  test('groups fronts and hinds', () => {
    expect(listSummaryLines(buildShoeSet({ pads: true }, { size: '1', clips: 2 }))).toEqual([
      'Fronts: Steel 2, pads',
      'Hinds: Steel 1, 2 clips',
    ]);
  });

  test('lists the hooves of an unequal pair', () => {
    const shoes = buildShoeSet().map((shoe) => (shoe.hoof === 'RF' ? { ...shoe, pads: true } : shoe));
    expect(listSummaryLines(shoes)).toEqual(['LF: Steel 2', 'RF: Steel 2, pad', 'Hinds: Steel 2']);
  });

  test('has no line without a configuration', () => {
    expect(listSummaryLines([])).toEqual([]);
  });
});

describe('normalizeShoe', () => {
  test('keeps only the notes of a barefoot hoof', () => {
    const shoe = buildShoe({ type: 'barefoot', pads: true, studs: 2, notes: ' Thin sole ' });
    expect(normalizeShoe(shoe)).toEqual({
      hoof: 'LF',
      type: 'barefoot',
      size: '',
      pads: false,
      studs: 0,
      clips: 0,
      notes: 'Thin sole',
    });
  });
});

describe('areShoesEqual', () => {
  test('ignores the order of hooves', () => {
    expect(areShoesEqual(buildShoeSet(), buildShoeSet().reverse())).toBe(true);
  });

  test('distinguishes sizes 0 and 00', () => {
    expect(areShoesEqual(buildShoeSet({ size: '0' }), buildShoeSet({ size: '00' }))).toBe(false);
  });
});

describe('describeShoeChanges', () => {
  test.each([
    [{ size: '1' }, { size: '2', pads: true }, 'Fronts: Steel 1 → Steel 2, pads added'],
    [{ pads: true }, {}, 'Fronts: pads removed'],
    [{}, { studs: 2 }, 'Fronts: 2 studs added'],
    [{ clips: 1 }, { clips: 2 }, 'Fronts: 1 → 2 clips'],
    [{ clips: 1 }, {}, 'Fronts: clip removed'],
    [{ pads: true }, { type: 'barefoot' }, 'Fronts: Steel 2 → Barefoot'],
    [{ type: 'trimOnly' }, { pads: true }, 'Fronts: Trim only → Steel 2, pads'],
  ])('describes %j becoming %j', (before, after, expectedLine) => {
    expect(describeShoeChanges(buildShoeSet(before, {}), buildShoeSet(after, {}))).toEqual([expectedLine]);
  });

  test('ignores notes and the case of a size', () => {
    expect(describeShoeChanges(buildShoeSet({ size: '2w' }), buildShoeSet({ size: '2W', notes: 'Set back' }))).toEqual(
      [],
    );
  });

  test('reports nothing for the first shoes recorded', () => {
    expect(describeShoeChanges([], buildShoeSet())).toEqual([]);
  });
});
