import type { Appointment, Horse, Visit } from '@/domain/records';
import type { TimelineEntry } from '@/domain/visit-timeline';
import type { Database } from './database';
import { findRecord } from './records/find';
import { visits } from './schema/records';
import { findTimelineEntry } from './visit-timeline';
import { isVisitOfHorse, NEWEST_VISIT_FIRST } from './visits';

export type VisitLink = Pick<Visit, 'id' | 'date'>;

export interface VisitDetails extends TimelineEntry {
  horse: Horse;
  appointment: Appointment | null;
  earlierVisit: VisitLink | null;
  laterVisit: VisitLink | null;
}

/** Returns null when the visit or its horse is deleted. */
export async function findVisitDetails(db: Database, visitId: string): Promise<VisitDetails | null> {
  const entry = await findTimelineEntry(db, visitId);
  const horse = entry && (await findRecord(db, 'horse', entry.visit.horseId));
  if (!entry || !horse) return null;

  const { appointmentId } = entry.visit;
  const links = await db
    .select({ id: visits.id, date: visits.date })
    .from(visits)
    .where(isVisitOfHorse(horse.id))
    .orderBy(...NEWEST_VISIT_FIRST);
  const visitIndex = links.findIndex(({ id }) => id === visitId);
  return {
    ...entry,
    horse,
    appointment: appointmentId ? await findRecord(db, 'appointment', appointmentId) : null,
    earlierVisit: links[visitIndex + 1] ?? null,
    laterVisit: links[visitIndex - 1] ?? null,
  };
}
