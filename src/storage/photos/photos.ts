import { and, count, desc, eq, gte, isNotNull, isNull, lt } from 'drizzle-orm';
import { DAY_MS, toInstant, type Instant } from '@/domain/dates';
import { MAX_EDGE_PIXELS, fitWithinEdge, type ImageSize, type PhotoSection } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { isBookedAppointment, isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { findRecord } from '@/storage/records/find';
import { saveRecords } from '@/storage/records/write';
import { photoUploads } from '@/storage/schema/photo-uploads';
import { appointments, photos } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { addDraftPhotos } from '@/storage/visits/visit-drafts';
import { queueUpload } from './photo-uploads';

/** Where new photos go. With no `visitId` they go to the tray. */
export interface PhotoTarget extends Partial<PhotoSection> {
  visitId?: string;
  /** Also lists each photo in this draft of Log visit. */
  draftKey?: string;
}

interface NewPhoto {
  id: string;
  takenAt: Instant;
  rawSize: ImageSize;
}

export interface TraySummary {
  photoCount: number;
  /** Photos in the tray whose file has not been uploaded. */
  pendingCount: number;
}

const isUnassigned = and(isNull(photos.horseId), isLive(photos));

/** Saves the record and queues its file. A photo whose visit has been deleted goes to the tray. */
export async function createPhoto(transaction: Transaction, photo: NewPhoto, target: PhotoTarget): Promise<void> {
  const visit = target.visitId ? await findRecord(transaction.db, 'visit', target.visitId) : null;
  await saveRecords(transaction, 'photo', [
    {
      id: photo.id,
      horseId: visit?.horseId ?? null,
      visitId: visit?.id ?? null,
      section: target.section ?? null,
      hoofView: target.hoofView ?? null,
      takenAt: photo.takenAt,
      ...fitWithinEdge(photo.rawSize, MAX_EDGE_PIXELS.original),
      rotationDegrees: 0,
      tags: [],
      markup: [],
    },
  ]);
  await queueUpload(transaction, photo.id);
  if (target.draftKey) await addDraftPhotos(transaction, target.draftKey, [photo.id]);
}

/** Oldest first. */
export function listTrayPhotos(db: Database): Promise<Photo[]> {
  return db.select().from(photos).where(isUnassigned).orderBy(photos.takenAt, photos.id);
}

const selectTraySummary = prepareQuery((db) =>
  db
    .select({ photoCount: count(), pendingCount: count(photoUploads.photoId) })
    .from(photos)
    .leftJoin(photoUploads, eq(photoUploads.photoId, photos.id))
    .where(isUnassigned),
);

export async function getTraySummary(db: Database): Promise<TraySummary> {
  const [summary] = await selectTraySummary(db);
  return summary!;
}

/** Lists the horses booked from a day before `nowMs` to `dayCount` days after it, soonest first. */
export async function listBookedHorseIds(db: Database, nowMs: number, dayCount: number): Promise<string[]> {
  const isInRange = and(
    gte(appointments.start, toInstant(nowMs - DAY_MS)),
    lt(appointments.start, toInstant(nowMs + dayCount * DAY_MS)),
  );
  const rows = await db
    .select({ horseIds: appointments.horseIds })
    .from(appointments)
    .where(and(isBookedAppointment, isInRange))
    .orderBy(appointments.start);
  return [...new Set(rows.flatMap(({ horseIds }) => horseIds))];
}

/** Lists the horse's newest photos that the server has a file for. */
export async function listUploadedPhotoIds(db: Database, horseId: string, limit: number): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.horseId, horseId), isLive(photos), isNotNull(photos.remotePath)))
    .orderBy(desc(photos.takenAt))
    .limit(limit);
  return rows.map(({ id }) => id);
}
