import { and, isNull, like } from 'drizzle-orm';
import { isHoof, type HoofSection } from '@/domain/horses/hooves';
import { toHoofAndView, toPhotoSection } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import type { VisitFormValues } from '@/domain/visits/visit-form';
import { isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { deleteDeviceValue, findDeviceValue, saveDeviceValue } from '@/storage/device-values';
import { updateRecords } from '@/storage/records/write';
import { deviceValues } from '@/storage/schema/device-values';
import { photos } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';

// A draft stays on the device. Its photos are ordinary unassigned photos that it lists by id, so discarding the draft
// leaves them in the tray.

/** A horse has one draft of a new visit, and one for each visit that is being edited. */
export function getVisitDraftKey(horseId: string, editedVisitId: string | null): string {
  return `visitDraft/${horseId}/${editedVisitId ?? 'new'}`;
}

function getPhotoIdsKey(draftKey: string): string {
  return `${draftKey}/photoIds`;
}

async function listDraftPhotoIds(db: Database, draftKey: string): Promise<string[]> {
  return (await findDeviceValue<string[]>(db, getPhotoIdsKey(draftKey))) ?? [];
}

export function findDraftValues(db: Database, draftKey: string): Promise<VisitFormValues | null> {
  return findDeviceValue(db, draftKey);
}

/** Null `values` deletes the stored ones. */
export function saveDraftValues(
  transaction: Transaction,
  draftKey: string,
  values: VisitFormValues | null,
): Promise<void> {
  return values ? saveDeviceValue(transaction, draftKey, values) : deleteDeviceValue(transaction, draftKey);
}

/** Omits photos that were deleted, or assigned from the tray, after they were added. */
export async function listDraftPhotos(db: Database, draftKey: string): Promise<Photo[]> {
  const photoIds = await listDraftPhotoIds(db, draftKey);
  if (photoIds.length === 0) return [];
  return db
    .select()
    .from(photos)
    .where(and(isOneOf(photos.id, photoIds), isLive(photos), isNull(photos.visitId)))
    .orderBy(photos.takenAt);
}

/** Returns the id of the horse whose draft lists `photoId`, or null. */
export async function findDraftHorseId(db: Database, photoId: string): Promise<string | null> {
  const keyPattern = getPhotoIdsKey(getVisitDraftKey('%', '%'));
  const rows = await db.select().from(deviceValues).where(like(deviceValues.key, keyPattern));
  const row = rows.find(({ value }) => (value as string[]).includes(photoId));
  return row?.key.split('/')[1] ?? null;
}

export async function addDraftPhotos(
  transaction: Transaction,
  draftKey: string,
  photoIds: readonly string[],
): Promise<void> {
  const storedIds = await listDraftPhotoIds(transaction.db, draftKey);
  await saveDeviceValue(transaction, getPhotoIdsKey(draftKey), [...new Set([...storedIds, ...photoIds])]);
}

export interface TrayAttachment {
  draftKey: string;
  photoIds: readonly string[];
  /** Null leaves each photo's section as it is. */
  section: HoofSection | null;
}

/** Choosing a hoof keeps a photo's view, and choosing a view keeps its hoof. */
export async function attachTrayPhotos(transaction: Transaction, attachment: TrayAttachment): Promise<void> {
  const { draftKey, photoIds, section } = attachment;
  await addDraftPhotos(transaction, draftKey, photoIds);
  if (section === null) return;
  const choice = isHoof(section) ? { hoof: section } : { view: section };
  const changes = (await listDraftPhotos(transaction.db, draftKey))
    .filter(({ id }) => photoIds.includes(id))
    .map((photo) => ({ id: photo.id, ...toPhotoSection({ ...toHoofAndView(photo), ...choice }) }));
  await updateRecords(transaction, 'photo', changes);
}

export async function removeDraftPhoto(transaction: Transaction, draftKey: string, photoId: string): Promise<void> {
  const storedIds = await listDraftPhotoIds(transaction.db, draftKey);
  const remainingIds = storedIds.filter((id) => id !== photoId);
  await saveDeviceValue(transaction, getPhotoIdsKey(draftKey), remainingIds);
}

export async function deleteDraft(transaction: Transaction, draftKey: string): Promise<void> {
  await deleteDeviceValue(transaction, draftKey);
  await deleteDeviceValue(transaction, getPhotoIdsKey(draftKey));
}
