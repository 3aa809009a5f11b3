import { isPhotoOnlyVisit } from '@/domain/visits/visit-form';
import { listStoredRecords } from '@/storage/records/find';
import { deleteRecords } from '@/storage/records/write';
import type { Transaction } from '@/storage/store';
import { findDraftValues, getVisitDraftKey } from './visit-drafts';
import { listVisitPhotos } from './visits';

/**
 * Deletes each photo-only visit of `visitIds` that has no photo and no draft, since it would still set the horse's due
 * date. Returns the number of visits deleted.
 */
export async function deleteEmptyPhotoVisits(transaction: Transaction, visitIds: (string | null)[]): Promise<number> {
  const { db } = transaction;
  const candidateIds = [...new Set(visitIds.filter((id) => id !== null))];
  const candidates = (await listStoredRecords(db, 'visit', candidateIds)).filter(isPhotoOnlyVisit);
  const emptyIds: string[] = [];
  for (const { id, horseId } of candidates) {
    const hasPhotos = (await listVisitPhotos(db, [id])).length > 0;
    if (!hasPhotos && !(await findDraftValues(db, getVisitDraftKey(horseId, id)))) emptyIds.push(id);
  }
  await deleteRecords(transaction, 'visit', emptyIds, { onlyIfEmpty: true });
  return emptyIds.length;
}

/**
 * Deletes the photos, then the photo-only visits that this empties. Each is its own deletion set, so restoring a photo
 * restores its visit but no other photo.
 */
export async function deletePhotos(
  transaction: Transaction,
  photoIds: string[],
): Promise<{ deletedVisitCount: number }> {
  const visitIds = (await listStoredRecords(transaction.db, 'photo', photoIds)).map(({ visitId }) => visitId);
  await deleteRecords(transaction, 'photo', photoIds);
  return { deletedVisitCount: await deleteEmptyPhotoVisits(transaction, visitIds) };
}
