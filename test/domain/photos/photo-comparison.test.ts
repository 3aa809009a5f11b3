import {
  changeSection,
  chooseSection,
  formatTimeApart,
  getPhotoPair,
  selectFromStrip,
  type DatedPhoto,
  type SectionSummary,
} from '@/domain/photos/photo-comparison';
import type { Photo } from '@/domain/records';

function buildEntry(id: string, date: string, hoofView = 'dorsal'): DatedPhoto {
  return { photo: { id, hoofView } as Photo, date, notes: '' };
}

function buildSummary(overrides: Partial<SectionSummary>): SectionSummary {
  const latest = { latestDate: '2026-12-01', latestTakenAt: '2026-12-01T10:00:00.000Z' };
  return { section: 'LF', hoofView: 'dorsal', photoCount: 2, dateCount: 2, ...latest, ...overrides };
}

function getPairIds(entries: DatedPhoto[], chosenIds: string[] = []) {
  const pair = getPhotoPair(entries, chosenIds);
  return pair && [pair.earlier.photo.id, pair.later.photo.id];
}

const history = [
  buildEntry('a', '2026-07-21'),
  buildEntry('b', '2026-09-01'),
  buildEntry('c', '2026-10-20'),
  buildEntry('d', '2026-12-01'),
];

describe('getPhotoPair', () => {
  test('opens on the latest two', () => {
    expect(getPairIds(history)).toEqual(['c', 'd']);
  });

  test('skips a second shot from the latest visit', () => {
    expect(getPairIds([...history, buildEntry('e', '2026-12-01')])).toEqual(['c', 'e']);
  });

  test('prefers the same view', () => {
    expect(getPairIds([history[0]!, buildEntry('sole', '2026-09-01', 'sole'), history[3]!])).toEqual(['a', 'd']);
  });

  test('pairs two photos of one visit when there are no others', () => {
    expect(getPairIds([history[3]!, buildEntry('e', '2026-12-01')])).toEqual(['d', 'e']);
  });

  test('orders the chosen photos by date', () => {
    expect(getPairIds(history, ['c', 'a'])).toEqual(['a', 'c']);
  });

  test('returns to the latest two when a chosen photo is deleted', () => {
    expect(getPairIds(history, ['a', 'deleted'])).toEqual(['c', 'd']);
  });

  test('has no pair for one photo', () => {
    expect(getPairIds(history.slice(0, 1))).toBeNull();
  });
});

test.each([
  ['a', ['a', 'c']],
  ['b', ['b', 'c']],
  ['c', ['b', 'c']],
  ['d', ['b', 'd']],
])('with b and c shown, a press on %s selects %j', (id, expectedIds) => {
  expect(selectFromStrip(history, { earlier: history[1]!, later: history[2]! }, id)).toEqual(expectedIds);
});

describe('chooseSection', () => {
  test('prefers a section with two dates to a newer one with one date', () => {
    const summaries = [buildSummary({ section: 'RF', dateCount: 1, latestDate: '2027-01-05' }), buildSummary({})];

    expect(chooseSection(summaries)).toEqual({ section: 'LF', hoofView: 'dorsal' });
  });

  test('matches any view when no view of the hoof has two photos', () => {
    expect(chooseSection([buildSummary({ photoCount: 1, dateCount: 1 })])).toEqual({ section: 'LF', hoofView: null });
  });

  test('stays on a requested hoof that has no photos', () => {
    expect(chooseSection([buildSummary({})], 'RH')).toEqual({ section: 'RH', hoofView: null });
  });
});

test('changing hoof keeps the view when that hoof has a pair in it', () => {
  const summaries = [
    buildSummary({ section: 'RF', hoofView: 'sole', latestDate: '2027-01-05' }),
    buildSummary({ section: 'RF' }),
  ];

  expect(changeSection(summaries, { section: 'LF', hoofView: 'dorsal' }, 'RF')).toEqual({
    section: 'RF',
    hoofView: 'dorsal',
  });
});

test.each([
  ['2026-09-01', 'Same day'],
  ['2026-09-02', '1 day apart'],
  ['2026-09-14', '13 days apart'],
  ['2026-12-01', '13 weeks apart'],
  ['2028-03-01', '18 months apart'],
])('1 September 2026 and %s are "%s"', (date, expectedText) => {
  expect(formatTimeApart({ earlier: history[1]!, later: buildEntry('later', date) })).toBe(expectedText);
});
