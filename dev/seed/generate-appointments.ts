import { addDays, getWeekdayIndex, getWeekRange, toTimeOfDay, type CalendarDate } from '@/domain/dates';
import { fromWallClock } from '@/domain/time-zones';
import type { RelativeDay } from './client-profiles';
import { generateVisit } from './generate-visit';
import type { GeneratorContext, SeedHorse, SeedRecord, SeedVisit, Yard } from './practice';
import { getCyclicItem } from './random';
import { APPOINTMENT_NOTES } from './visit-notes';

const NEXT_WEEK_DAYS = ['nextMon', 'nextTue', 'nextWed', 'nextThu', 'nextFri'];
const SUNDAY_INDEX = 6;
const FIRST_START_MINUTE = 8 * 60 + 30;
const DAY_LENGTH_MIN = 9 * 60;
const TRAVEL_DURATION_MIN = 30;
const TYPICAL_INTERVAL_WEEKS = 6;
/** An archived horse missed this many of its yard's latest appointments. */
const ARCHIVED_CYCLE_COUNT = 3;

interface PastStop {
  yard: Yard;
  cycleIndex: number;
  horses: SeedHorse[];
}

function resolveDay(day: RelativeDay, today: CalendarDate): CalendarDate {
  if (typeof day === 'number') return addDays(today, day);
  return addDays(getWeekRange(today).lastDate, 1 + NEXT_WEEK_DAYS.indexOf(day));
}

function listActiveHorses(yard: Yard): SeedHorse[] {
  return yard.horses.filter((horse) => !horse.record.archived);
}

/** Returns a function that books each appointment after the previous one on the same date. */
function createScheduler({ random, timeZone }: GeneratorContext) {
  const bookedMinutesByDate = new Map<CalendarDate, number>();
  return (
    yard: Yard,
    horses: SeedHorse[],
    date: CalendarDate,
    status: 'booked' | 'done',
  ): SeedRecord<'appointment'> => {
    const bookedMinutes = bookedMinutesByDate.get(date) ?? 0;
    const durationMin = Math.min(15 + 45 * horses.length, 480);
    bookedMinutesByDate.set(date, bookedMinutes + durationMin + TRAVEL_DURATION_MIN);
    return {
      id: random.createId(),
      clientId: yard.client.id,
      horseIds: horses.map((horse) => horse.record.id),
      start: fromWallClock(
        { date, time: toTimeOfDay(FIRST_START_MINUTE + (bookedMinutes % DAY_LENGTH_MIN)) },
        timeZone,
      ),
      durationMin,
      status,
      notes: random.pickItem(APPOINTMENT_NOTES),
      remindedByHandFor: null,
    };
  };
}

/** Spreads `visitCount` visits over `stopCount` stops, newest first. The oldest stops may get one horse only. */
function planPastStops(yards: Yard[], stopCount: number, visitCount: number): PastStop[] {
  let extraVisitCount = visitCount - stopCount;
  const stops = Array.from({ length: stopCount }, (_, stopIndex) => {
    const yard = getCyclicItem(yards, stopIndex);
    const cycleIndex = Math.floor(stopIndex / yards.length);
    const candidates = cycleIndex < ARCHIVED_CYCLE_COUNT ? listActiveHorses(yard) : yard.horses;
    const horses = candidates.slice(0, 1 + Math.max(extraVisitCount, 0));
    extraVisitCount -= horses.length - 1;
    return { yard, cycleIndex, horses };
  });
  if (extraVisitCount !== 0)
    throw new RangeError(`visitCount ${visitCount} does not fit ${stopCount} past appointments`);
  return stops;
}

export function generateAppointments(
  context: GeneratorContext,
  yards: Yard[],
): { appointments: SeedRecord<'appointment'>[]; visits: SeedVisit[] } {
  const { size, today } = context;
  const scheduleAppointment = createScheduler(context);
  const appointments = yards.flatMap((yard) =>
    yard.bookedFor === null
      ? []
      : scheduleAppointment(yard, listActiveHorses(yard), resolveDay(yard.bookedFor, today), 'booked'),
  );

  const visitedYards = yards.filter((yard) => yard.due !== null);
  const stops = planPastStops(visitedYards, size.appointmentCount - appointments.length, size.visitCount);
  const cycleCount = stops.length / visitedYards.length;
  const intervalsPerCycle = Math.max(1, Math.round((size.yearCount * 52) / (cycleCount * TYPICAL_INTERVAL_WEEKS)));

  const visits = stops.flatMap(({ yard, cycleIndex, horses }) => {
    const intervalCount = 1 + cycleIndex * intervalsPerCycle;
    const plannedDate = addDays(resolveDay(yard.due!, today), -7 * yard.intervalWeeks * intervalCount);
    // The latest visit sets the due date, so only the earlier ones move off a Sunday.
    const date =
      cycleIndex > 0 && getWeekdayIndex(plannedDate) === SUNDAY_INDEX ? addDays(plannedDate, -2) : plannedDate;
    const appointment = scheduleAppointment(yard, horses, date, 'done');
    appointments.push(appointment);
    return horses.map((horse) => generateVisit(context, { horse, appointment, cycleIndex }, date));
  });
  return { appointments, visits };
}
