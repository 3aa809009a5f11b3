import type { Stop } from '@/domain/appointments/stops';
import type { Instant } from '@/domain/dates';
import { buildAppointment, buildClient } from './factories';

/** A booked appointment with no horses and no sync metadata, for rules that read only its time. */
export function buildStop(start: Instant, durationMin = 60): Stop {
  const client = buildClient();
  const appointment = buildAppointment(client.id, [], { start, durationMin });
  return { appointment, client, horses: [] } as unknown as Stop;
}
