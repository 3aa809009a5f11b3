import {
  getWorkAfterLostShoeSwitch,
  previewNextDueDate,
  shouldUpdateUsualShoes,
  suggestVisit,
} from '@/domain/visits/visit-form';
import { formatVisitGap } from '@/domain/visits/visit-timeline';
import { NO_WORK } from '@/domain/visits/visit-work';
import { buildShoeSet, buildWork } from '../../support/shoe-factories';

const values = suggestVisit('2026-03-01', { usualShoes: [], lastRoutineVisit: null });

describe('suggestVisit', () => {
  const lastRoutineVisit = { workPerHoof: buildWork('reset'), shoesUsed: buildShoeSet({ size: '1' }) };

  test('takes the shoes from the configuration', () => {
    const { shoesUsed } = suggestVisit('2026-03-01', { usualShoes: buildShoeSet({ size: '3' }), lastRoutineVisit });
    expect(shoesUsed[0].size).toBe('3');
  });

  test('takes the shoes from the last visit when there is no configuration', () => {
    expect(suggestVisit('2026-03-01', { usualShoes: [], lastRoutineVisit }).shoesUsed[0].size).toBe('1');
  });
});

describe('previewNextDueDate', () => {
  test('counts the interval from the visit', () => {
    expect(previewNextDueDate(values, '2026-01-18', 6)).toBe('2026-04-12');
  });

  test('keeps the due date for a lost shoe', () => {
    expect(previewNextDueDate({ ...values, keepsDueDate: true }, '2026-02-01', 6)).toBe('2026-03-15');
  });

  test('counts from a later visit when this one is backdated', () => {
    expect(previewNextDueDate(values, '2026-03-08', 6)).toBe('2026-04-19');
  });

  test('is null when the only visit is a lost shoe', () => {
    expect(previewNextDueDate({ ...values, keepsDueDate: true }, null, 6)).toBeNull();
  });
});

describe('shouldUpdateUsualShoes', () => {
  test.each([
    ['the first visit', {}, null, true],
    ['the newest visit', {}, '2026-02-01', true],
    ['a backdated visit', {}, '2026-03-02', false],
    ['a lost shoe', { keepsDueDate: true }, '2026-02-01', false],
    ['an explicit choice', { updatesUsualShoes: true }, '2026-03-02', true],
  ])('decides for %s', (_name, overrides, otherLastVisitDate, expected) => {
    expect(shouldUpdateUsualShoes({ ...values, ...overrides }, otherLastVisitDate)).toBe(expected);
  });
});

describe('getWorkAfterLostShoeSwitch', () => {
  const suggestedWork = buildWork('reset');

  test('clears the suggested work when switched on', () => {
    expect(getWorkAfterLostShoeSwitch(true, suggestedWork, suggestedWork)).toEqual(NO_WORK);
  });

  test('restores the suggested work when switched off', () => {
    expect(getWorkAfterLostShoeSwitch(false, NO_WORK, suggestedWork)).toEqual(suggestedWork);
  });

  test('keeps work that the farrier chose', () => {
    const chosenWork = { ...NO_WORK, LF: 'newShoe' };
    expect(getWorkAfterLostShoeSwitch(true, chosenWork, suggestedWork)).toEqual(chosenWork);
  });
});

describe('formatVisitGap', () => {
  test.each([
    ['2026-03-01', 'same day'],
    ['2026-03-02', 'after 1 day'],
    ['2026-03-14', 'after 13 days'],
    ['2026-03-15', 'after 2 weeks'],
    ['2026-04-16', 'after 7 weeks'],
  ])('describes 1 March to %s', (date, expectedText) => {
    expect(formatVisitGap('2026-03-01', date)).toBe(expectedText);
  });
});

test('a new visit that is older than the last one leaves the due date alone', () => {
  expect(previewNextDueDate({ date: '2027-01-11', keepsDueDate: false }, '2027-03-01', 6)).toBe('2027-04-12');
});
