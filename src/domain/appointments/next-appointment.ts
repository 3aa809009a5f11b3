import type { DueState } from '@/domain/horses/due-dates';
import { fromWallClock, toWallClock, type LocalDay } from '@/domain/time-zones';
import { getDefaultDurationMin, type TimeSlot } from './appointments';
import { isDueForBooking } from './booking-suggestions';
import type { Stop } from './stops';

export interface NextAppointment extends TimeSlot {
  clientId: string;
  horses: { id: string; name: string }[];
}

/**
 * Proposes the appointment that follows a fully logged `stop`: on the first due date among its unbooked horses, at the
 * same wall-clock time, with the horses that are due by then.
 */
export function proposeNextAppointment(
  stop: Stop,
  dueStatesByHorseId: ReadonlyMap<string, DueState>,
  { today, timeZone }: LocalDay,
): NextAppointment | null {
  if (stop.appointment.status !== 'done' || stop.horses.some(({ visitId }) => visitId === null)) return null;
  const candidates = stop.horses.flatMap(({ id, name }) => {
    const dueState = dueStatesByHorseId.get(id);
    if (!dueState?.nextDueDate || dueState.nextBookingDate !== null || dueState.nextDueDate <= today) return [];
    return [{ id, name, dueState, dueDate: dueState.nextDueDate }];
  });
  const [date] = candidates.map(({ dueDate }) => dueDate).sort();
  if (date === undefined) return null;

  const horses = candidates.filter(({ dueState }) => isDueForBooking(dueState, date));
  const { time } = toWallClock(stop.appointment.start, timeZone);
  return {
    clientId: stop.client.id,
    horses: horses.map(({ id, name }) => ({ id, name })),
    start: fromWallClock({ date, time }, timeZone),
    durationMin:
      horses.length === stop.horses.length ? stop.appointment.durationMin : getDefaultDurationMin(horses.length),
  };
}
