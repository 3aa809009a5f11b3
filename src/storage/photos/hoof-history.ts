import { and, eq, max } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import { HOOVES, type Hoof, type HoofView } from '@/domain/horses/hooves';
import type { Photo, Visit } from '@/domain/records';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { photos, visits } from '@/storage/schema/records';
import { isVisitOfHorse, NEWEST_VISIT_FIRST } from '@/storage/visits/visits';

export interface HoofHistoryEntry {
  visit: Pick<Visit, 'id' | 'date' | 'notes' | 'workPerHoof' | 'shoesUsed'>;
  photos: Photo[];
}

/** Lists the visits that have a photo of `hoof`, newest first. A null `hoofView` matches every view. */
export async function listHoofHistory(
  db: Database,
  horseId: string,
  hoof: Hoof,
  hoofView: HoofView | null,
): Promise<HoofHistoryEntry[]> {
  const isOfView = hoofView === null ? undefined : eq(photos.hoofView, hoofView);
  const hoofPhotos = await db
    .select()
    .from(photos)
    .where(and(eq(photos.horseId, horseId), isLive(photos), eq(photos.section, hoof), isOfView))
    .orderBy(photos.takenAt);
  const photosByVisit = groupBy(hoofPhotos, ({ visitId }) => visitId);

  const { id, date, notes, workPerHoof, shoesUsed } = visits;
  const visitRows = await db
    .select({ id, date, notes, workPerHoof, shoesUsed })
    .from(visits)
    .where(isVisitOfHorse(horseId))
    .orderBy(...NEWEST_VISIT_FIRST);
  return visitRows.flatMap((visit) => {
    const visitPhotos = photosByVisit.get(visit.id);
    return visitPhotos ? [{ visit, photos: visitPhotos }] : [];
  });
}

/** Maps each hoof that has been photographed to the id of its newest photo. */
export async function getLatestPhotoIds(db: Database, horseId: string): Promise<Partial<Record<Hoof, string>>> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await db
    .select({ section: photos.section, id: photos.id, takenAt: max(photos.takenAt) })
    .from(photos)
    .where(and(eq(photos.horseId, horseId), isLive(photos), isOneOf(photos.section, HOOVES)))
    .groupBy(photos.section);
  return Object.fromEntries(rows.map(({ section, id }) => [section, id]));
}
