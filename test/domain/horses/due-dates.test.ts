import { differenceInCalendarDays, parseISO } from 'date-fns';
import fc from 'fast-check';
import { addDays } from '@/domain/dates';
import { getDueState, getNextDueDate, type DueFacts } from '@/domain/horses/due-dates';
import { dateArbitrary, PROPERTY_OPTIONS } from '../date-arbitraries';

const intervalArbitrary = fc.integer({ min: 1, max: 20 });

/** Due on 12 April 2027. */
function buildFacts(overrides: Partial<DueFacts> = {}): DueFacts {
  return { archived: false, intervalWeeks: 6, lastVisitDate: '2027-03-01', bookingDates: [], ...overrides };
}

test.each([
  ['2027-03-01', '2027-04-12'],
  ['2028-01-18', '2028-02-29'],
  ['2027-12-01', '2028-01-12'],
])('six weeks after %s is %s', (lastVisitDate, expectedDate) => {
  expect(getNextDueDate(lastVisitDate, 6)).toBe(expectedDate);
});

test('the due date is seven calendar days a week after the last visit', () => {
  const property = fc.property(dateArbitrary, intervalArbitrary, (lastVisitDate, intervalWeeks) => {
    const dueDate = getNextDueDate(lastVisitDate, intervalWeeks);
    expect(differenceInCalendarDays(parseISO(dueDate), parseISO(lastVisitDate))).toBe(intervalWeeks * 7);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a horse is coming up from seven days before its due date, and overdue from the day after', () => {
  const property = fc.property(dateArbitrary, intervalArbitrary, (lastVisitDate, intervalWeeks) => {
    const facts = buildFacts({ lastVisitDate, intervalWeeks });
    const dueDate = getNextDueDate(lastVisitDate, intervalWeeks);
    const statuses = [-8, -7, 0, 1].map((dayOffset) => getDueState(facts, addDays(dueDate, dayOffset)).status);
    expect(statuses).toEqual(['notDue', 'comingUp', 'comingUp', 'overdue']);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['on the due date', '2027-04-12', 'notDue'],
  ['after the due date', '2027-04-13', 'overdue'],
  ['on the day of the last visit', '2027-03-01', 'overdue'],
])('a horse past its due date with a booking %s', (_, bookingDate, expectedStatus) => {
  expect(getDueState(buildFacts({ bookingDates: [bookingDate] }), '2027-04-20').status).toBe(expectedStatus);
});

test('the next booking is the first from today on', () => {
  const facts = buildFacts({ bookingDates: ['2027-04-15', '2027-04-20', '2027-04-25'] });

  expect(getDueState(facts, '2027-04-20').nextBookingDate).toBe('2027-04-20');
});

test('a horse with no visit has no due date', () => {
  expect(getDueState(buildFacts({ lastVisitDate: null }), '2027-04-20')).toMatchObject({
    status: 'neverVisited',
    nextDueDate: null,
  });
});

test('an archived horse is never due', () => {
  expect(getDueState(buildFacts({ archived: true }), '2027-04-20')).toMatchObject({
    status: 'notDue',
    nextDueDate: null,
  });
});
