import type { Instant } from '@/domain/dates';
import { getSlotEnd } from './appointments';
import type { Stop, StopHorse } from './stops';

/** Reports whether the appointment is going ahead or went ahead. */
export function isActiveStop({ appointment }: Stop): boolean {
  return appointment.status === 'booked' || appointment.status === 'done';
}

/** Lists the horses that still need a visit. A cancelled or no-show appointment has none. */
export function listUnloggedHorses(stop: Stop): StopHorse[] {
  return isActiveStop(stop) ? stop.horses.filter(({ visitId }) => visitId === null) : [];
}

export function hasStopEnded({ appointment }: Stop, now: Instant): boolean {
  return getSlotEnd(appointment) <= now;
}

/** Returns the first of `stops` that has a horse to log and has not ended or, failing that, the last that has one. */
export function findNextStop(stops: readonly Stop[], now: Instant): Stop | null {
  const openStops = stops.filter((stop) => listUnloggedHorses(stop).length > 0);
  return openStops.find((stop) => !hasStopEnded(stop, now)) ?? openStops.at(-1) ?? null;
}

/** Counts the active appointments among `stops`, and their distinct horses. */
export function countWorkload(stops: readonly Stop[]): { stopCount: number; horseCount: number } {
  const activeStops = stops.filter(isActiveStop);
  const horseIds = activeStops.flatMap(({ horses }) => horses.map(({ id }) => id));
  return { stopCount: activeStops.length, horseCount: new Set(horseIds).size };
}
