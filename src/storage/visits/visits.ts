import { and, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { Photo, Visit } from '@/domain/records';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { NO_WORK } from '@/domain/visits/visit-work';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { aggregateJsonArray, buildJsonObject, prerenderSql, selectJson } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import type { RecordInput } from '@/storage/records/write';
import { horses, photos, visits } from '@/storage/schema/records';

/** Ids are time-ordered, so they order the visits of one date. */
export const NEWEST_VISIT_FIRST = [desc(visits.date), desc(visits.id)];

export const visitObject: SQL<Visit> = buildJsonObject(getTableColumns(visits));

/** Matches the visits that a due date can count from. */
export const movesDueDate: SQL = sql`${visits.keepsDueDate} = 0`;

/** A subquery for the date of the newest live visit of the outer `horses` row, among those that match `condition`. */
export function selectNewestVisitDate(condition?: SQL): SQL<CalendarDate | null> {
  return prerenderSql(sql<CalendarDate | null>`(
    select ${visits.date} from ${visits} where ${and(eq(visits.horseId, horses.id), isLive(visits), condition)}
    order by ${visits.date} desc limit 1)`);
}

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

export async function listVisitsOnDate(db: Database, horseId: string, date: CalendarDate): Promise<Visit[]> {
  const [result] = await db
    .select({ visits: aggregateJsonArray(visitObject, desc(visits.id)) })
    .from(visits)
    .where(and(isVisitOfHorse(horseId), eq(visits.date, date)));
  return result!.visits;
}

export async function findNewestVisit(
  db: Database,
  horseId: string,
  condition: SQL | undefined,
): Promise<Visit | null> {
  const row = await db
    .select({ visit: selectJson(visitObject) })
    .from(visits)
    .where(and(isVisitOfHorse(horseId), condition))
    .orderBy(...NEWEST_VISIT_FIRST)
    .limit(1)
    .get();
  return row?.visit ?? null;
}

/** Returns the visit that the horse's due date counts from, leaving out the visit `excludedVisitId`. */
export function findLastVisit(
  db: Database,
  horseId: string,
  excludedVisitId: string | null = null,
): Promise<Visit | null> {
  const isOtherVisit = excludedVisitId === null ? undefined : ne(visits.id, excludedVisitId);
  return findNewestVisit(db, horseId, and(movesDueDate, isOtherVisit));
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

const selectVisitPhotos = prepareQuery((db) =>
  db
    .select({
      photos: aggregateJsonArray(buildJsonObject(getTableColumns(photos)), sql`${photos.takenAt}, ${photos.id}`),
    })
    .from(photos)
    .where(and(isOneOf(photos.visitId, sql.placeholder('visitIds')), isLive(photos))),
);

/** Lists the live photos of the visits, oldest first. */
export async function listVisitPhotos(db: Database, visitIds: readonly string[]): Promise<Photo[]> {
  const [result] = await selectVisitPhotos(db, { visitIds });
  return result!.photos;
}
