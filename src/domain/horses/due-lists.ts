import { groupBy } from '@/domain/collections';
import { getRestOfWeekRange, isInRange, type CalendarDate, type DateRange } from '@/domain/dates';
import type { DueState } from './due-dates';

/** A horse that has a due date. */
export type Dated<Horse extends DueState> = Horse & { nextDueDate: CalendarDate };

export interface DueLists<Horse extends DueState> {
  /** Most days overdue first. */
  overdue: Dated<Horse>[];
  /** Soonest due first. */
  comingUp: Dated<Horse>[];
  neverVisited: Horse[];
}

function hasDueDate<Horse extends DueState>(horse: Horse): horse is Dated<Horse> {
  return horse.nextDueDate !== null;
}

/** Drops the horses with no due date. Horses with the same due date keep their order. */
function sortByDueDate<Horse extends DueState>(horses: readonly Horse[]): Dated<Horse>[] {
  const horsesByDate = groupBy(horses.filter(hasDueDate), (horse) => horse.nextDueDate);
  return [...horsesByDate.keys()].sort().flatMap((date) => horsesByDate.get(date) ?? []);
}

export function groupDueHorses<Horse extends DueState>(horses: readonly Horse[]): DueLists<Horse> {
  const horsesByStatus = groupBy(horses, (horse) => horse.status);
  return {
    overdue: sortByDueDate(horsesByStatus.get('overdue') ?? []),
    comingUp: sortByDueDate(horsesByStatus.get('comingUp') ?? []),
    neverVisited: horsesByStatus.get('neverVisited') ?? [],
  };
}

/** Returns the horses that fall due in `range` and have no booking, soonest due first. */
export function selectUnbookedHorses<Horse extends DueState>(
  horses: readonly Horse[],
  range: DateRange,
): Dated<Horse>[] {
  const unbookedHorses = horses.filter(({ nextBookingDate }) => nextBookingDate === null);
  return sortByDueDate(unbookedHorses).filter(({ nextDueDate }) => isInRange(nextDueDate, range));
}

/** Returns today and the rest of the week. A horse due today is not overdue yet, so it belongs in this range. */
export function getDueThisWeekRange(today: CalendarDate): DateRange {
  return { firstDate: today, lastDate: getRestOfWeekRange(today).lastDate };
}
