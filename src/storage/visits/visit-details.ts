import type { Appointment, Horse } from '@/domain/records';
import type { TimelineEntry, VisitSummary } from '@/domain/visits/visit-timeline';
import type { Database } from '@/storage/database';
import { findRecord } from '@/storage/records/find';
import { findTimelineEntry } from './visit-timeline';
import { listVisitSummaries } from './visits';

export interface VisitDetails extends TimelineEntry {
  horse: Horse;
  appointment: Appointment | null;
  earlierVisit: VisitSummary | null;
  laterVisit: VisitSummary | null;
}

/** Returns null when the visit or its horse is deleted. */
export async function findVisitDetails(db: Database, visitId: string): Promise<VisitDetails | null> {
  const entry = await findTimelineEntry(db, visitId);
  const horse = entry && (await findRecord(db, 'horse', entry.visit.horseId));
  if (!entry || !horse) return null;

  const { appointmentId } = entry.visit;
  const summaries = await listVisitSummaries(db, horse.id);
  const visitIndex = summaries.findIndex(({ id }) => id === visitId);
  return {
    ...entry,
    horse,
    appointment: appointmentId ? await findRecord(db, 'appointment', appointmentId) : null,
    earlierVisit: summaries[visitIndex + 1] ?? null,
    laterVisit: summaries[visitIndex - 1] ?? null,
  };
}
