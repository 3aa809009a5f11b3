import type { Appointment, Client, Horse } from '@/domain/records';

export interface StopHorse extends Pick<Horse, 'id' | 'name' | 'handlingWarning'> {
  /** Id of the visit logged for this horse at this appointment. */
  visitId: string | null;
}

/** An appointment with what every screen shows beside it. */
export interface Stop {
  appointment: Appointment;
  client: Client;
  /** In booking order. A horse that was archived or moved to another client is left out unless it was logged. */
  horses: StopHorse[];
}

export function formatAddress(client: Client): string {
  return [client.addressLine1, client.addressLine2, client.town, client.postcode].filter(Boolean).join(', ');
}
