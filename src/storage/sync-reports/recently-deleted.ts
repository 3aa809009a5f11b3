import { and, count, gte, isNotNull, min } from 'drizzle-orm';
import type { Instant } from '@/domain/dates';
import type { Entity } from '@/domain/records';
import { isPhotoOnlyVisit } from '@/domain/visits/visit-form';
import type { Database } from '@/storage/database';
import { getEntityTable, type RecordKey } from '@/storage/records/entities';
import { restoreRecords } from '@/storage/records/write';
import { getRetentionStart } from '@/storage/replica/purge-tombstones';
import type { Transaction } from '@/storage/store';
import { restoreVisit } from '@/storage/visits/visit-deletion';
import { attachSubjects, type RecordSubject } from './record-subjects';

/** Parents come first, so the first entity found in a deletion set is its root. */
const LISTED_ENTITIES = ['client', 'horse', 'appointment', 'visit', 'photo'] as const satisfies Entity[];

interface DeletionSet extends RecordKey {
  deletedAt: Instant;
  /** What the deletion took along with its root. */
  descendantCounts: { entity: (typeof LISTED_ENTITIES)[number]; recordCount: number }[];
}

export type Deletion = DeletionSet & { subject: RecordSubject };

/** Such a visit has no content of its own. Restoring a photo that it held restores it. */
function isEmptyPhotoVisit({ subject, descendantCounts }: Deletion): boolean {
  return subject.entity === 'visit' && isPhotoOnlyVisit(subject.record) && descendantCounts.length === 0;
}

/** Lists the deletions that can still be restored, newest first, each named by its root. */
export async function listRecentDeletions(db: Database, now: Instant): Promise<Deletion[]> {
  const sets = new Map<unknown, DeletionSet>();
  for (const entity of LISTED_ENTITIES) {
    const table = getEntityTable(entity);
    const groups = await db
      .select({ deletionId: table.deletionId, id: min(table.id), deletedAt: table.deletedAt, recordCount: count() })
      .from(table)
      .where(and(isNotNull(table.deletionId), gte(table.deletedAt, getRetentionStart(now))))
      .groupBy(table.deletionId);
    for (const { deletionId, id, deletedAt, recordCount } of groups) {
      const set = sets.get(deletionId);
      if (set) set.descendantCounts.push({ entity, recordCount });
      else sets.set(deletionId, { entity, entityId: String(id), deletedAt: String(deletedAt), descendantCounts: [] });
    }
  }
  const newestFirst = [...sets.values()].sort(
    (left, right) => Date.parse(right.deletedAt) - Date.parse(left.deletedAt),
  );
  return (await attachSubjects(db, newestFirst)).filter((deletion) => !isEmptyPhotoVisit(deletion));
}

export function restoreDeletion(transaction: Transaction, { entity, entityId }: RecordKey): Promise<void> {
  return entity === 'visit' ? restoreVisit(transaction, entityId) : restoreRecords(transaction, entity, [entityId]);
}
