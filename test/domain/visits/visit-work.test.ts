import { formatHoofGroupLine } from '@/domain/horses/shoes';
import { adjustWorkToShoes, getShoesAfterWork, NO_WORK, suggestWork, summarizeWork } from '@/domain/visits/visit-work';
import { buildShoeSet, buildWork } from '../../support/shoe-factories';

describe('suggestWork', () => {
  it('repeats the last visit', () => {
    expect(suggestWork(buildWork('newShoe', 'reset'), buildShoeSet())).toEqual(buildWork('newShoe', 'reset'));
  });

  it('follows the configuration at a first visit', () => {
    expect(suggestWork(null, buildShoeSet({}, { type: 'trimOnly' }))).toEqual(buildWork('newShoe', 'trim'));
  });

  it('suggests a trim when nothing is known', () => {
    expect(suggestWork(null, [])).toEqual(buildWork('trim'));
  });

  it('suggests a trim for a hoof whose shoe was removed', () => {
    expect(suggestWork(buildWork('removed'), buildShoeSet({ type: 'barefoot' }))).toEqual(buildWork('trim'));
  });

  it('suggests a new shoe for a trimmed hoof that is now configured as shod', () => {
    expect(suggestWork(buildWork('trim'), buildShoeSet())).toEqual(buildWork('newShoe'));
  });
});

describe('adjustWorkToShoes', () => {
  it('turns a reset into a new shoe only where the size changed', () => {
    const work = adjustWorkToShoes(buildWork('reset'), buildShoeSet(), buildShoeSet({ size: '3' }, { pads: true }));
    expect(work).toEqual(buildWork('newShoe', 'reset'));
  });

  it('turns shoeing work into a trim on a hoof that is left unshod', () => {
    const work = adjustWorkToShoes(buildWork('newShoe'), [], buildShoeSet({}, { type: 'barefoot' }));
    expect(work).toEqual(buildWork('newShoe', 'trim'));
  });

  it('records a removal where a shod hoof became barefoot', () => {
    const work = adjustWorkToShoes(buildWork('reset'), buildShoeSet(), buildShoeSet({}, { type: 'barefoot' }));
    expect(work).toEqual(buildWork('reset', 'removed'));
  });
});

describe('getShoesAfterWork', () => {
  it('leaves a hoof barefoot after its shoe is removed', () => {
    const shoes = getShoesAfterWork(buildWork('reset', 'removed'), buildShoeSet());
    expect(shoes.map(({ type }) => type)).toEqual(['steel', 'steel', 'barefoot', 'barefoot']);
  });
});

describe('summarizeWork', () => {
  it('groups pairs', () => {
    const lines = summarizeWork(buildWork('newShoe', 'trim')).map(formatHoofGroupLine);
    expect(lines).toEqual(['Fronts: new shoes', 'Hinds: trimmed']);
  });

  it('omits hooves with no work', () => {
    expect(summarizeWork({ ...NO_WORK, RH: 'newShoe' }).map(formatHoofGroupLine)).toEqual(['RH: new shoe']);
  });
});
