import { and, desc, eq, sql } from 'drizzle-orm';
import type { Stop } from '@/domain/appointments/stops';
import { indexById } from '@/domain/collections';
import { addMinutes, type CalendarDate, type Instant } from '@/domain/dates';
import {
  applySectionChoice,
  EARLY_MARGIN_MIN,
  findNearestStop,
  OVERRUN_MARGIN_MIN,
  type SectionChoice,
  type VisitChoice,
} from '@/domain/photos/photo-assignment';
import type { Photo } from '@/domain/records';
import type { LocalDay } from '@/domain/time-zones';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { listOverlappingStops } from '@/storage/appointments/appointments';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { findDeviceValue, saveDeviceValue } from '@/storage/device-values';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import { listStoredRecords } from '@/storage/records/find';
import { saveRecords, updateRecords } from '@/storage/records/write';
import { horses } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { deleteEmptyPhotoVisits } from '@/storage/visits/photo-visits';
import { buildPlaceholderVisit, listVisitSummaries, selectNewestVisitDate } from '@/storage/visits/visits';

const RECENT_HORSE_IDS_KEY = 'photoAssignment/recentHorseIds';
const RECENT_HORSE_COUNT = 3;

export interface HorseSuggestions {
  /** The appointment during which the photos were taken. */
  stop: Stop | null;
  /** The horses of `stop`, then the horses that were last given photos or visited. */
  suggestedHorses: DueHorse[];
}

export interface HorseWithVisits {
  horse: DueHorse;
  visits: VisitSummary[];
}

export interface Assignment {
  photoIds: string[];
  horseId: string;
  visit: VisitChoice;
  /** Applies only to a new visit. */
  keepsDueDate: boolean;
  section: SectionChoice;
}

/** What `undoAssignment` needs. */
export interface AssignmentResult {
  previousPhotos: Pick<Photo, 'id' | 'horseId' | 'visitId' | 'section' | 'hoofView'>[];
  createdVisitId: string | null;
}

async function findStopAt(db: Database, takenAt: Instant): Promise<Stop | null> {
  const slot = { start: addMinutes(takenAt, -OVERRUN_MARGIN_MIN), durationMin: OVERRUN_MARGIN_MIN + EARLY_MARGIN_MIN };
  const stops = await listOverlappingStops(db, slot);
  const attendedStops = stops.filter((stop) => stop.appointment.status !== 'noShow' && stop.horses.length > 0);
  return findNearestStop(attendedStops, takenAt);
}

async function listRecentHorseIds(db: Database): Promise<string[]> {
  return (await findDeviceValue<string[]>(db, RECENT_HORSE_IDS_KEY)) ?? [];
}

async function listLastVisitedHorseIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ id: horses.id })
    .from(horses)
    .where(and(isLive(horses), eq(horses.archived, false)))
    .orderBy(desc(sql`coalesce(${selectNewestVisitDate()}, ${horses.addedOn})`), horses.name)
    .limit(RECENT_HORSE_COUNT);
  return rows.map(({ id }) => id);
}

export async function getHorseSuggestions(db: Database, day: LocalDay, takenAt: Instant): Promise<HorseSuggestions> {
  const stop = await findStopAt(db, takenAt);
  const stopHorseIds = stop?.horses.map(({ id }) => id) ?? [];
  const horseIds = [
    ...new Set([...stopHorseIds, ...(await listRecentHorseIds(db)), ...(await listLastVisitedHorseIds(db))]),
  ];
  const horsesById = indexById(await listDueHorses(db, day, { horseIds }));
  const suggestedHorses = horseIds
    .flatMap((id) => horsesById.get(id) ?? [])
    .slice(0, Math.max(stopHorseIds.length, RECENT_HORSE_COUNT));
  return { stop, suggestedHorses };
}

export async function findHorseWithVisits(
  db: Database,
  day: LocalDay,
  horseId: string,
): Promise<HorseWithVisits | null> {
  const [horse] = await listDueHorses(db, day, { horseIds: [horseId] });
  return horse ? { horse, visits: await listVisitSummaries(db, horseId) } : null;
}

async function createPhotoVisit(
  transaction: Transaction,
  fields: { horseId: string; date: CalendarDate; keepsDueDate: boolean },
): Promise<string> {
  const visit = buildPlaceholderVisit({ ...fields, origin: 'photos' });
  await saveRecords(transaction, 'visit', [visit]);
  return visit.id;
}

async function listLivePhotos(db: Database, photoIds: string[]): Promise<Photo[]> {
  return (await listStoredRecords(db, 'photo', photoIds)).filter(({ deleted }) => !deleted);
}

export async function assignPhotos(transaction: Transaction, assignment: Assignment): Promise<AssignmentResult> {
  const { horseId, visit, keepsDueDate } = assignment;
  const livePhotos = await listLivePhotos(transaction.db, assignment.photoIds);
  if (livePhotos.length === 0) return { previousPhotos: [], createdVisitId: null };

  const visitId =
    visit.kind === 'new' ? await createPhotoVisit(transaction, { horseId, date: visit.date, keepsDueDate }) : visit.id;
  const sections = applySectionChoice(livePhotos, assignment.section);
  const changes = livePhotos.map(({ id }, photoIndex) => ({ id, horseId, visitId, ...sections[photoIndex] }));
  await updateRecords(transaction, 'photo', changes);
  await deleteEmptyPhotoVisits(
    transaction,
    livePhotos.map((photo) => photo.visitId),
  );

  const recentHorseIds = new Set([horseId, ...(await listRecentHorseIds(transaction.db))]);
  await saveDeviceValue(transaction, RECENT_HORSE_IDS_KEY, [...recentHorseIds].slice(0, RECENT_HORSE_COUNT));
  return {
    previousPhotos: livePhotos.map(({ id, horseId, visitId, section, hoofView }) => ({
      id,
      horseId,
      visitId,
      section,
      hoofView,
    })),
    createdVisitId: visit.kind === 'new' ? visitId : null,
  };
}

/** Returning a photo to a visit that the assignment emptied restores that visit. */
export async function undoAssignment(transaction: Transaction, result: AssignmentResult): Promise<void> {
  const livePhotos = indexById(
    await listLivePhotos(
      transaction.db,
      result.previousPhotos.map(({ id }) => id),
    ),
  );
  await updateRecords(
    transaction,
    'photo',
    result.previousPhotos.filter(({ id }) => livePhotos.has(id)),
  );
  await deleteEmptyPhotoVisits(transaction, [result.createdVisitId]);
}
