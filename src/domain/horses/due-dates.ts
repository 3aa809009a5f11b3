import { addDays, countDaysBetween, type CalendarDate } from '@/domain/dates';

const COMING_UP_DAY_COUNT = 7;

export type DueStatus = 'neverVisited' | 'overdue' | 'comingUp' | 'notDue';

export interface DueFacts {
  archived: boolean;
  intervalWeeks: number;
  lastVisitDate: CalendarDate | null;
  /** Dates of the horse's appointments whose status is `booked`, oldest first. */
  bookingDates: CalendarDate[];
}

export interface DueState {
  status: DueStatus;
  /** Null for a horse that is archived or has never been visited. */
  nextDueDate: CalendarDate | null;
  /** The first booking that is today or later and after the last visit. */
  nextBookingDate: CalendarDate | null;
}

export function getNextDueDate(lastVisitDate: CalendarDate, intervalWeeks: number): CalendarDate {
  return addDays(lastVisitDate, intervalWeeks * 7);
}

/** Returns the latest due date that counts as coming up. */
export function getLastComingUpDate(today: CalendarDate): CalendarDate {
  return addDays(today, COMING_UP_DAY_COUNT);
}

export function getDueState(facts: DueFacts, today: CalendarDate): DueState {
  const { archived, intervalWeeks, lastVisitDate } = facts;
  if (archived) return { status: 'notDue', nextDueDate: null, nextBookingDate: null };

  const bookingDates = facts.bookingDates.filter((date) => lastVisitDate === null || date > lastVisitDate);
  const nextBookingDate = bookingDates.find((date) => date >= today) ?? null;
  if (lastVisitDate === null) return { status: 'neverVisited', nextDueDate: null, nextBookingDate };

  const nextDueDate = getNextDueDate(lastVisitDate, intervalWeeks);
  if (today > nextDueDate) {
    const wasBookedInTime = bookingDates.some((date) => date <= nextDueDate);
    return { status: wasBookedInTime ? 'notDue' : 'overdue', nextDueDate, nextBookingDate };
  }
  const isComingUp = countDaysBetween(today, nextDueDate) <= COMING_UP_DAY_COUNT;
  return { status: isComingUp ? 'comingUp' : 'notDue', nextDueDate, nextBookingDate };
}
