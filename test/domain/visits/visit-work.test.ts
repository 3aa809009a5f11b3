import { formatHoofGroupLine } from '@/domain/horses/shoes';
import { adjustWorkToShoes, getShoesAfterWork, NO_WORK, suggestWork, summarizeWork } from '@/domain/visits/visit-work';
import { buildShoeSet, buildWork } from '../../support/shoe-factories';

describe('suggestWork', () => {
  test('repeats the last visit', () => {
    expect(suggestWork(buildWork('newShoe', 'reset'), buildShoeSet())).toEqual(buildWork('newShoe', 'reset'));
  });

  test('follows the configuration at a first visit', () => {
    expect(suggestWork(null, buildShoeSet({}, { type: 'trimOnly' }))).toEqual(buildWork('newShoe', 'trim'));
  });

  test('suggests a trim when nothing is known', () => {
    expect(suggestWork(null, [])).toEqual(buildWork('trim'));
  });

  test('suggests a trim for a hoof whose shoe was removed', () => {
    expect(suggestWork(buildWork('removed'), buildShoeSet({ type: 'barefoot' }))).toEqual(buildWork('trim'));
  });

  test('suggests a new shoe for a trimmed hoof that is now configured as shod', () => {
    expect(suggestWork(buildWork('trim'), buildShoeSet())).toEqual(buildWork('newShoe'));
  });
});

describe('adjustWorkToShoes', () => {
  test('turns a reset into a new shoe only where the size changed', () => {
    const work = adjustWorkToShoes(buildWork('reset'), buildShoeSet(), buildShoeSet({ size: '3' }, { pads: true }));
    expect(work).toEqual(buildWork('newShoe', 'reset'));
  });

  test('turns shoeing work into a trim on a hoof that is left unshod', () => {
    const work = adjustWorkToShoes(buildWork('newShoe'), [], buildShoeSet({}, { type: 'barefoot' }));
    expect(work).toEqual(buildWork('newShoe', 'trim'));
  });

  test('records a removal where a shod hoof became barefoot', () => {
    const work = adjustWorkToShoes(buildWork('reset'), buildShoeSet(), buildShoeSet({}, { type: 'barefoot' }));
    expect(work).toEqual(buildWork('reset', 'removed'));
  });
});

describe('getShoesAfterWork', () => {
  test('leaves a hoof barefoot after its shoe is removed', () => {
    const shoes = getShoesAfterWork(buildWork('reset', 'removed'), buildShoeSet());
    expect(shoes.map(({ type }) => type)).toEqual(['steel', 'steel', 'barefoot', 'barefoot']);
  });
});

describe('summarizeWork', () => {
  test('groups pairs', () => {
    const lines = summarizeWork(buildWork('newShoe', 'trim')).map(formatHoofGroupLine);
    expect(lines).toEqual(['Fronts: new shoes', 'Hinds: trimmed']);
  });

  test('omits hooves with no work', () => {
    expect(summarizeWork({ ...NO_WORK, RH: 'newShoe' }).map(formatHoofGroupLine)).toEqual(['RH: new shoe']);
  });
});
