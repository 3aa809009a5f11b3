import type { Stop } from '@/domain/appointments/stops';
import type { Instant } from '@/domain/dates';
import { joinNames, type Formatter } from '@/shared/format';

/** Returns "Overlaps Hannah Price (10:30–13:00)." */
export function describeOverlaps(stops: readonly Stop[], formatter: Formatter): string {
  const names = stops.map(
    ({ client, appointment }) =>
      `${client.name} (${formatter.formatTimeRange(appointment.start, appointment.durationMin)})`,
  );
  return `Overlaps ${joinNames(names)}.`;
}

export function describeBooking(start: Instant, formatter: Formatter): string {
  return `Booked · ${formatter.formatDateTime(start)}`;
}
