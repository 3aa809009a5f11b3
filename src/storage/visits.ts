import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import type { Photo, Visit } from '@/domain/records';
import { isLive, isOneOf } from './conditions';
import type { Database } from './database';
import { photos, visits } from './schema/records';

/** Ids are time-ordered, so they order the visits of one date. */
export const NEWEST_VISIT_FIRST = [desc(visits.date), desc(visits.id)];

export function isVisitOfHorse(horseId: string): SQL | undefined {
  return and(eq(visits.horseId, horseId), isLive(visits));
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

/** Returns the date that the horse's due date would count from without the visit `excludedVisitId`. */
export async function findLastVisitDate(
  db: Database,
  horseId: string,
  excludedVisitId: string | null,
): Promise<CalendarDate | null> {
  const isOtherVisit = excludedVisitId === null ? undefined : ne(visits.id, excludedVisitId);
  const visit = await findNewestVisit(db, horseId, and(eq(visits.keepsDueDate, false), isOtherVisit));
  return visit?.date ?? null;
}

/** Lists the live photos of the visits, oldest first. */
export function listVisitPhotos(db: Database, visitIds: readonly string[]): Promise<Photo[]> {
  return db
    .select()
    .from(photos)
    .where(and(isOneOf(photos.visitId, visitIds), isLive(photos)))
    .orderBy(photos.takenAt, photos.id);
}
