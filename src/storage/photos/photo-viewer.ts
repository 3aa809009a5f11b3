import { and, eq } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import { mergeStrokes } from '@/domain/photos/markup-strokes';
import { getNextRotation } from '@/domain/photos/photo-geometry';
import type { Photo, PhotoTag, Stroke } from '@/domain/records';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { findRecord, listStoredRecords } from '@/storage/records/find';
import { updateRecords } from '@/storage/records/write';
import { horses, photos, visits } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { findDraftHorseId } from '@/storage/visits/visit-drafts';

/** `horseName` and `visitDate` are null for a photo in the tray, but one in a visit draft has its horse's name. */
export interface PhotoDetails {
  photo: Photo;
  horseName: string | null;
  visitDate: CalendarDate | null;
}

export interface MarkupEdit {
  photoId: string;
  /** The strokes that the editor opened with. */
  initialStrokes: Stroke[];
  /** Omitted when unchanged, like `tags`. */
  strokes?: Stroke[];
  tags?: PhotoTag[];
}

/** Returns the members of `photoIds` that are not deleted, in the same order. */
export async function listLivePhotoIds(db: Database, photoIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isOneOf(photos.id, photoIds), isLive(photos)));
  const liveIds = new Set(rows.map(({ id }) => id));
  return photoIds.filter((id) => liveIds.has(id));
}

export async function findPhotoDetails(db: Database, photoId: string): Promise<PhotoDetails | null> {
  const [details] = await db
    .select({ photo: photos, horseName: horses.name, visitDate: visits.date })
    .from(photos)
    .leftJoin(horses, eq(horses.id, photos.horseId))
    .leftJoin(visits, eq(visits.id, photos.visitId))
    .where(and(eq(photos.id, photoId), isLive(photos)));
  if (!details || details.horseName !== null) return details ?? null;
  const draftHorseId = await findDraftHorseId(db, photoId);
  const draftHorse = draftHorseId === null ? null : await findRecord(db, 'horse', draftHorseId);
  return { ...details, horseName: draftHorse?.name ?? null };
}

/** Rotates the photo a quarter turn clockwise. */
export async function rotatePhoto(transaction: Transaction, photoId: string): Promise<void> {
  const storedPhotos = await listStoredRecords(transaction.db, 'photo', [photoId]);
  const changes = storedPhotos.map(({ id, rotationDegrees }) => ({
    id,
    rotationDegrees: getNextRotation(rotationDegrees),
  }));
  await updateRecords(transaction, 'photo', changes);
}

export async function saveMarkup(transaction: Transaction, edit: MarkupEdit): Promise<void> {
  const [storedPhoto] = await listStoredRecords(transaction.db, 'photo', [edit.photoId]);
  const markup = edit.strokes && mergeStrokes(edit.initialStrokes, edit.strokes, storedPhoto?.markup ?? []);
  await updateRecords(transaction, 'photo', [
    { id: edit.photoId, ...(markup && { markup }), ...(edit.tags && { tags: edit.tags }) },
  ]);
}
