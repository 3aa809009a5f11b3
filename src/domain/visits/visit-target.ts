import type { Stop, StopHorse } from '@/domain/appointments/stops';

/** What a Log visit form saves. */
export interface VisitTarget {
  horseId: string;
  /** The appointment that the form was opened from. */
  appointmentId: string | null;
  editedVisitId: string | null;
}

export function toStopTarget(stop: Stop, horse: StopHorse): VisitTarget {
  return { horseId: horse.id, appointmentId: stop.appointment.id, editedVisitId: horse.visitId };
}

/** Returns the first unlogged horse after `horseId` in booking order, wrapping around. */
export function findNextUnloggedHorse({ horses }: Stop, horseId: string): StopHorse | null {
  const horseIndex = horses.findIndex(({ id }) => id === horseId);
  const candidates = [...horses.slice(horseIndex + 1), ...horses];
  return candidates.find(({ id, visitId }) => id !== horseId && visitId === null) ?? null;
}
