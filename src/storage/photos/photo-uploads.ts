import { and, count, eq, isNull, notInArray, sql } from 'drizzle-orm';
import type { Database } from '@/storage/database';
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

const isPhotoOp = eq(syncOps.entity, 'photo');

export function listPhotoUploads(db: Database): Promise<PhotoUpload[]> {
  return db.select().from(photoUploads).orderBy(photoUploads.photoId);
}

/** Counts the waiting files whose record has no queued op, and so is not already counted as pending. */
export async function countUploadsWithoutOp(db: Database): Promise<number> {
  const queuedIds = db.select({ id: syncOps.entityId }).from(syncOps).where(isPhotoOp);
  const row = await db
    .select({ count: count() })
    .from(photoUploads)
    .where(notInArray(photoUploads.photoId, queuedIds))
    .get();
  return row?.count ?? 0;
}

/**
 * Returns a compressed photo whose record the server already has. The fewest failures come first, so that one failing
 * file never blocks the others.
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
    .where(and(eq(photoUploads.isCompressed, true), notInArray(photoUploads.photoId, uncreatedIds)))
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

export async function removeUpload({ db }: Transaction, photoId: string): Promise<void> {
  await db.delete(photoUploads).where(eq(photoUploads.photoId, photoId));
}
