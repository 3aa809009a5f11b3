import { and, count, countDistinct, eq, isNotNull, sql } from 'drizzle-orm';
import type { CalendarDate, Instant } from '@/domain/dates';
import type { DatedPhoto, SectionSummary } from '@/domain/photos/photo-comparison';
import type { PhotoSection } from '@/domain/photos/photos';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { photos, visits } from '@/storage/schema/records';

export function listSectionSummaries(db: Database, horseId: string): Promise<SectionSummary[]> {
  return db
    .select({
      section: photos.section,
      hoofView: photos.hoofView,
      photoCount: count(),
      dateCount: countDistinct(visits.date),
      latestDate: sql<CalendarDate>`max(${visits.date})`,
      latestTakenAt: sql<Instant>`max(${photos.takenAt})`,
    })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(and(eq(photos.horseId, horseId), isLive(photos), isNotNull(photos.section)))
    .groupBy(photos.section, photos.hoofView);
}

/** Lists the horse's photos of one section, oldest visit first. A null `hoofView` matches every view. */
export function listSectionHistory(
  db: Database,
  horseId: string,
  { section, hoofView }: PhotoSection,
): Promise<DatedPhoto[]> {
  const isOfView = hoofView === null ? undefined : eq(photos.hoofView, hoofView);
  return db
    .select({ photo: photos, date: visits.date, notes: visits.notes })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(and(eq(photos.horseId, horseId), isLive(photos), sql`${photos.section} = ${section}`, isOfView))
    .orderBy(visits.date, photos.takenAt, photos.id);
}
