import { applySectionChoice, getDefaultVisitChoice, getInitialSectionChoice } from '@/domain/photos/photo-assignment';
import { fitWithinEdge, groupIntoBursts, type PhotoSection } from '@/domain/photos/photos';

const leftFore: PhotoSection = { section: 'LF', hoofView: null };
const rightForeSole: PhotoSection = { section: 'RF', hoofView: 'sole' };
const noSection: PhotoSection = { section: null, hoofView: null };

describe('fitWithinEdge', () => {
  test.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [900, 1200, 900, 1200],
    [10_000, 1, 2048, 1],
  ])('fits %ix%i as %ix%i', (width, height, expectedWidth, expectedHeight) => {
    expect(fitWithinEdge({ width, height }, 2048)).toEqual({ width: expectedWidth, height: expectedHeight });
  });
});

test('a gap of over five minutes starts a new burst, and the newest burst comes first', () => {
  const photos = ['09:00:00', '09:05:00', '09:10:01'].map((time) => ({ takenAt: `2027-01-11T${time}.000Z` }));

  expect(groupIntoBursts(photos)).toEqual([[photos[2]], [photos[0], photos[1]]]);
});

describe('the section of an assignment', () => {
  test('starts on the hoof that every photo shares', () => {
    expect(getInitialSectionChoice([leftFore, leftFore])).toEqual({ hoof: 'LF', view: null, keepsOwnHoof: false });
  });

  test('keeps each hoof chosen at capture and fills in the missing one', () => {
    const photos = [leftFore, rightForeSole, noSection];

    const sections = applySectionChoice(photos, { ...getInitialSectionChoice(photos), hoof: 'LH' });

    expect(sections).toEqual([leftFore, rightForeSole, { section: 'LH', hoofView: null }]);
  });

  test('replaces every hoof when keepsOwnHoof is off', () => {
    const sections = applySectionChoice([leftFore, rightForeSole], { hoof: 'LH', view: null, keepsOwnHoof: false });

    expect(sections.map(({ section }) => section)).toEqual(['LH', 'LH']);
  });

  test('stores a view with no hoof as the section', () => {
    expect(applySectionChoice([noSection], { hoof: null, view: 'dorsal', keepsOwnHoof: false })).toEqual([
      { section: 'dorsal', hoofView: null },
    ]);
  });

  test('clears a shared view that was deselected', () => {
    expect(applySectionChoice([rightForeSole], { hoof: 'RF', view: null, keepsOwnHoof: false })).toEqual([
      { section: 'RF', hoofView: null },
    ]);
  });
});

describe('the default visit', () => {
  const visits = [
    { id: 'january', date: '2027-01-11' },
    { id: 'december', date: '2026-12-01' },
  ];

  test('is the visit on the day taken', () => {
    expect(getDefaultVisitChoice(visits, '2027-01-11', null)).toMatchObject({ kind: 'existing', id: 'january' });
  });

  test('is a new visit on the day taken when that day has none', () => {
    expect(getDefaultVisitChoice(visits, '2027-01-09', null)).toEqual({ kind: 'new', date: '2027-01-09' });
  });

  test('is the visit that the photo is already on', () => {
    expect(getDefaultVisitChoice(visits, '2027-01-11', 'december')).toMatchObject({ id: 'december' });
  });
});
