import { and, eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import type { CalendarDate } from '@/domain/dates';
import type { Photo, Shoe } from '@/domain/records';
import { createSearchMatcher, normalizeForSearch } from '@/domain/search';
import {
  NO_TIMELINE_FILTER,
  sortPhotosByHoof,
  type TimelineEntry,
  type TimelineFilter,
} from '@/domain/visits/visit-timeline';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { buildJsonObject, selectJson } from '@/storage/json-rows';
import { photos, visits } from '@/storage/schema/records';
import { isVisitOfHorse, listVisitPhotos, NEWEST_VISIT_FIRST, visitObject } from './visits';

function selectFromPreviousVisit<Value>(column: 'date' | 'shoesUsed', condition: SQL): SQL<Value> {
  return sql`(
    select earlier.${sql.identifier(column)} from ${visits} earlier
    where earlier.horseId = visits.horseId and earlier.deleted = 0 and ${condition}
      and earlier.date <= visits.date and (earlier.date < visits.date or earlier.id < visits.id)
    order by earlier.date desc, earlier.id desc limit 1)`;
}

const previousShoes = selectFromPreviousVisit('shoesUsed', sql`earlier.shoesUsed <> '[]'`);

const entryObject = buildJsonObject({
  visit: visitObject,
  previousVisitDate: selectFromPreviousVisit<CalendarDate | null>('date', sql`true`),
  // A visit with no shoes skips the subquery, which would read the whole history of a barefoot horse.
  previousShoes: sql<Shoe[]>`json(iif(${visits.shoesUsed} = '[]', '[]', coalesce(${previousShoes}, '[]')))`,
});

function isPhotoShown(photo: Photo, { hoof, tag }: TimelineFilter): boolean {
  return (hoof === null || photo.section === hoof) && (tag === null || photo.tags.includes(tag));
}

/** A tag selects visits with a tagged photo. A hoof alone also selects visits with work on that hoof. */
function getPhotoAndWorkCondition({ hoof, tag }: TimelineFilter): SQL | undefined {
  if (hoof === null && tag === null) return undefined;
  const hasPhoto = sql`exists (select 1 from ${photos} where ${and(
    eq(photos.visitId, visits.id),
    isLive(photos),
    hoof === null ? undefined : eq(photos.section, hoof),
    tag === null ? undefined : sql`${tag} in (select value from json_each(${photos.tags}))`,
  )})`;
  return tag === null ? sql`(json_extract(${visits.workPerHoof}, ${`$.${hoof}`}) <> 'none' or ${hasPhoto})` : hasPhoto;
}

/** Matches in JavaScript, because SQLite folds neither accents nor non-ASCII case. */
async function getSearchCondition(db: Database, horseId: string, searchText: string): Promise<SQL | undefined> {
  if (searchText.trim() === '') return undefined;
  const { id, notes, chargeNote } = visits;
  const rows = await db.select({ id, notes, chargeNote }).from(visits).where(isVisitOfHorse(horseId));
  const matchesSearch = createSearchMatcher(searchText);
  const matchingIds = rows
    .filter((row) => matchesSearch(normalizeForSearch(`${row.notes} ${row.chargeNote}`)))
    .map((row) => row.id);
  return isOneOf(visits.id, matchingIds);
}

async function listEntriesWhere(
  db: Database,
  condition: SQL | undefined,
  filter: TimelineFilter,
  limit: number,
): Promise<TimelineEntry[]> {
  const rows = await db
    .select({ entry: selectJson(entryObject) })
    .from(visits)
    .where(condition)
    .orderBy(...NEWEST_VISIT_FIRST)
    .limit(limit);
  const visitIds = rows.map(({ entry }) => entry.visit.id);
  const shownPhotos = (await listVisitPhotos(db, visitIds)).filter((photo) => isPhotoShown(photo, filter));
  const photosByVisit = groupBy(shownPhotos, ({ visitId }) => visitId);
  return rows.map(({ entry }) => ({ ...entry, photos: sortPhotosByHoof(photosByVisit.get(entry.visit.id) ?? []) }));
}

export interface Timeline {
  entries: TimelineEntry[];
  hasMore: boolean;
}

/** Returns the newest `entryCount` visits that match `filter`, each with only its matching photos. */
export async function getTimeline(
  db: Database,
  horseId: string,
  filter: TimelineFilter,
  entryCount: number,
): Promise<Timeline> {
  const searchCondition = await getSearchCondition(db, horseId, filter.searchText);
  const condition = and(isVisitOfHorse(horseId), getPhotoAndWorkCondition(filter), searchCondition);
  const entries = await listEntriesWhere(db, condition, filter, entryCount + 1);
  return { entries: entries.slice(0, entryCount), hasMore: entries.length > entryCount };
}

export async function findTimelineEntry(db: Database, visitId: string): Promise<TimelineEntry | null> {
  const [entry] = await listEntriesWhere(db, and(eq(visits.id, visitId), isLive(visits)), NO_TIMELINE_FILTER, 1);
  return entry ?? null;
}
