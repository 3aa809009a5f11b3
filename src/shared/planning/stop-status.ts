import { APPOINTMENT_STATUS_NAMES } from '@/domain/appointments/appointments';
import { listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';

/** Returns the status's name, or "1 of 3 logged" for a done appointment that still has horses to log. */
export function formatStopStatus(stop: Stop): string {
  const { status } = stop.appointment;
  const horseCount = stop.horses.length;
  const unloggedCount = status === 'done' ? listUnloggedHorses(stop).length : 0;
  return unloggedCount > 0 ? `${horseCount - unloggedCount} of ${horseCount} logged` : APPOINTMENT_STATUS_NAMES[status];
}
