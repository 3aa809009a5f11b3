import { and, desc, eq, isNull, max } from 'drizzle-orm';
import type { Database } from '@/storage/database';
import { listRejectedUploads, type RejectedUpload } from '@/storage/photos/photo-uploads';
import { prepareQuery } from '@/storage/prepared-query';
import { listRejectedOps } from '@/storage/queue/rejected-ops';
import type { RecordKey } from '@/storage/records/entities';
import { updateRecords } from '@/storage/records/write';
import { syncNotices, syncOps } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import { attachSubjects, type RecordSubject } from './record-subjects';
import { listReplacedEdits, type ReplacedEdit } from './replaced-edits';

const MAX_LISTED_WAITING_COUNT = 20;

export interface ListedChange extends RecordKey {
  subject: RecordSubject;
}

/** A change that the server refused, or accepted with a different outcome. `code` is the server's reason. */
export interface FlaggedChange extends ListedChange {
  code: string;
}

export interface SyncReport {
  /** The most recently changed of the `waitingCount` records. */
  waitingChanges: ListedChange[];
  waitingCount: number;
  rejectedChanges: FlaggedChange[];
  rejectedUploads: (RejectedUpload & ListedChange)[];
  notices: FlaggedChange[];
  replacedEdits: ReplacedEdit[];
}

export async function getSyncReport(db: Database): Promise<SyncReport> {
  const waitingKeys = await db
    .select({ entity: syncOps.entity, entityId: syncOps.entityId })
    .from(syncOps)
    .where(isNull(syncOps.rejectionCode))
    .groupBy(syncOps.entity, syncOps.entityId)
    .orderBy(desc(max(syncOps.sequence)));
  const rejectedUploads = (await listRejectedUploads(db)).map((upload) => ({
    ...upload,
    entity: 'photo' as const,
    entityId: upload.photo.id,
  }));
  return {
    waitingChanges: await attachSubjects(db, waitingKeys.slice(0, MAX_LISTED_WAITING_COUNT)),
    waitingCount: waitingKeys.length,
    rejectedChanges: await listRejectedChanges(db),
    rejectedUploads: await attachSubjects(db, rejectedUploads),
    notices: await listNotices(db),
    replacedEdits: await listReplacedEdits(db),
  };
}

/** Lists each record with a rejected op once, with its latest reason. */
export async function listRejectedChanges(db: Database): Promise<FlaggedChange[]> {
  const ops = await listRejectedOps(db);
  const changes = ops.map(({ entity, entityId, rejectionCode }) => ({ entity, entityId, code: String(rejectionCode) }));
  return attachSubjects(db, [...new Map(changes.map((change) => [change.entityId, change])).values()]);
}

const selectNotices = prepareQuery((db) => db.select().from(syncNotices).orderBy(desc(syncNotices.createdAt)));

export async function listNotices(db: Database): Promise<FlaggedChange[]> {
  return attachSubjects(db, await selectNotices(db));
}

export async function dismissNotice({ db }: Transaction, { entity, entityId }: RecordKey): Promise<void> {
  await db.delete(syncNotices).where(and(eq(syncNotices.entity, entity), eq(syncNotices.entityId, entityId)));
}

/** Gives a visit whose horse was purged to another horse, which replaces its refused op. */
export function moveOrphanedVisit(transaction: Transaction, move: { visitId: string; horseId: string }): Promise<void> {
  return updateRecords(transaction, 'visit', [{ id: move.visitId, horseId: move.horseId, appointmentId: null }]);
}
