import { and, count, eq, isNotNull, isNull, notInArray, or, sql } from 'drizzle-orm';
import type { UploadRejectionCode } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { photoUploads } from '@/storage/schema/photo-uploads';
import { photos } from '@/storage/schema/records';
import { syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';

export type PhotoUpload = typeof photoUploads.$inferSelect;

export interface NextUpload {
  photoId: string;
  /** False when the record was discarded or purged. */
  hasRecord: boolean;
  remotePath: string | null;
}

export interface RejectedUpload {
  photo: Photo;
  code: UploadRejectionCode;
}

const isPhotoOp = eq(syncOps.entity, 'photo');
const isSendable = isNull(photoUploads.rejectionCode);

export const listPhotoUploads: (db: Database) => Promise<PhotoUpload[]> = prepareQuery((db) =>
  db.select().from(photoUploads).orderBy(photoUploads.photoId),
);

const selectRejectedUploads = prepareQuery((db) =>
  db
    .select({ photo: photos, code: photoUploads.rejectionCode })
    .from(photoUploads)
    .innerJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(and(isNotNull(photoUploads.rejectionCode), isLive(photos)))
    .orderBy(photoUploads.photoId),
);

/** Lists the live photos whose file the server rejected, oldest first. */
export async function listRejectedUploads(db: Database): Promise<RejectedUpload[]> {
  return (await selectRejectedUploads(db)) as RejectedUpload[];
}

const selectUploadCountWithoutOp = prepareQuery((db) => {
  const queuedIds = db.select({ id: syncOps.entityId }).from(syncOps).where(isPhotoOp);
  return db
    .select({ count: count() })
    .from(photoUploads)
    .leftJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(and(notInArray(photoUploads.photoId, queuedIds), or(isSendable, isLive(photos))));
});

/**
 * Counts the waiting files whose record has no queued op, and so is not already counted as pending. A rejected file
 * counts until its photo is deleted.
 */
export async function countUploadsWithoutOp(db: Database): Promise<number> {
  const [result] = await selectUploadCountWithoutOp(db);
  return result!.count;
}

/**
 * Returns a compressed photo whose record the server already has. The fewest failures come first, so that one failing
 * file never blocks the others. A rejected file is returned only once its record is gone, for its row to be removed.
 */
export async function findNextUpload(db: Database): Promise<NextUpload | null> {
  const uncreatedIds = db
    .select({ id: syncOps.entityId })
    .from(syncOps)
    .where(and(isPhotoOp, isNull(syncOps.baseVersionId)));
  const row = await db
    .select({ photoId: photoUploads.photoId, recordId: photos.id, remotePath: photos.remotePath })
    .from(photoUploads)
    .leftJoin(photos, eq(photos.id, photoUploads.photoId))
    .where(
      and(
        eq(photoUploads.isCompressed, true),
        notInArray(photoUploads.photoId, uncreatedIds),
        or(isSendable, isNull(photos.id)),
      ),
    )
    .orderBy(photoUploads.failureCount, photos.deleted, photoUploads.photoId)
    .limit(1)
    .get();
  return row ? { photoId: row.photoId, hasRecord: row.recordId !== null, remotePath: row.remotePath } : null;
}

export async function queueUpload({ db }: Transaction, photoId: string): Promise<void> {
  await db.insert(photoUploads).values({ photoId, isCompressed: false, failureCount: 0 });
}

/** Queues photos that were uploaded before. The uploader skips a file that the server has or this device lacks. */
export async function requeueUploads({ db }: Transaction, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    await db.insert(photoUploads).values({ photoId, isCompressed: true, failureCount: 0 }).onConflictDoNothing();
  }
}

export async function markCompressed({ db }: Transaction, photoId: string): Promise<void> {
  await db.update(photoUploads).set({ isCompressed: true }).where(eq(photoUploads.photoId, photoId));
}

export async function recordUploadFailure({ db }: Transaction, photoId: string): Promise<void> {
  const failureCount = sql`${photoUploads.failureCount} + 1`;
  await db.update(photoUploads).set({ failureCount }).where(eq(photoUploads.photoId, photoId));
}

/** A null `rejectionCode` queues the file again. */
export async function setUploadRejection(
  { db }: Transaction,
  photoId: string,
  rejectionCode: UploadRejectionCode | null,
): Promise<void> {
  await db.update(photoUploads).set({ rejectionCode }).where(eq(photoUploads.photoId, photoId));
}

export async function removeUpload({ db }: Transaction, photoId: string): Promise<void> {
  await db.delete(photoUploads).where(eq(photoUploads.photoId, photoId));
}
