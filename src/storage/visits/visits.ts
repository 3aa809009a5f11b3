import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { Photo, Visit } from '@/domain/records';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { NO_WORK } from '@/domain/visits/visit-work';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import type { RecordInput } from '@/storage/records/write';
import { photos, visits } from '@/storage/schema/records';

/** Ids are time-ordered, so they order the visits of one date. */
export const NEWEST_VISIT_FIRST = [desc(visits.date), desc(visits.id)];

export function isVisitOfHorse(horseId: string): SQL | undefined {
  return and(eq(visits.horseId, horseId), isLive(visits));
}

/** Newest first. */
export function listVisitSummaries(db: Database, horseId: string): Promise<VisitSummary[]> {
  return db
    .select({ id: visits.id, date: visits.date })
    .from(visits)
    .where(isVisitOfHorse(horseId))
    .orderBy(...NEWEST_VISIT_FIRST);
}

export function listVisitsOnDate(db: Database, horseId: string, date: CalendarDate): Promise<Visit[]> {
  return db
    .select()
    .from(visits)
    .where(and(isVisitOfHorse(horseId), eq(visits.date, date)))
    .orderBy(...NEWEST_VISIT_FIRST);
}

export async function findNewestVisit(
  db: Database,
  horseId: string,
  condition: SQL | undefined,
): Promise<Visit | null> {
  const visit = await db
    .select()
    .from(visits)
    .where(and(isVisitOfHorse(horseId), condition))
    .orderBy(...NEWEST_VISIT_FIRST)
    .limit(1)
    .get();
  return visit ?? null;
}

/** Returns the visit that the horse's due date counts from, leaving out the visit `excludedVisitId`. */
export function findLastVisit(
  db: Database,
  horseId: string,
  excludedVisitId: string | null = null,
): Promise<Visit | null> {
  const isOtherVisit = excludedVisitId === null ? undefined : ne(visits.id, excludedVisitId);
  return findNewestVisit(db, horseId, and(eq(visits.keepsDueDate, false), isOtherVisit));
}

export async function findLastVisitDate(
  db: Database,
  horseId: string,
  excludedVisitId: string | null,
): Promise<CalendarDate | null> {
  return (await findLastVisit(db, horseId, excludedVisitId))?.date ?? null;
}

/** Returns a new visit with no work, shoes or notes. */
export function buildPlaceholderVisit(
  fields: Pick<Visit, 'horseId' | 'date' | 'keepsDueDate' | 'origin'>,
): RecordInput<'visit'> {
  const emptyFields = { appointmentId: null, workPerHoof: NO_WORK, shoesUsed: [], notes: '', chargeNote: '' };
  return { id: createId(), ...emptyFields, ...fields };
}

/** Lists the live photos of the visits, oldest first. */
export function listVisitPhotos(db: Database, visitIds: readonly string[]): Promise<Photo[]> {
  return db
    .select()
    .from(photos)
    .where(and(isOneOf(photos.visitId, visitIds), isLive(photos)))
    .orderBy(photos.takenAt, photos.id);
}
