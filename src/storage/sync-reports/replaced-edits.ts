import { desc } from 'drizzle-orm';
import type { SyncConflict } from '@/domain/records';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { deleteRecords, updateRecords } from '@/storage/records/write';
import { syncConflicts } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';
import { attachSubjects, getReferencedNames, type RecordSubject } from './record-subjects';

export interface ReplacedEdit extends SyncConflict {
  subject: RecordSubject;
  /** Names of the clients and horses that either version refers to, by id. */
  names: Record<string, string>;
}

const selectConflicts = prepareQuery((db) =>
  db.select().from(syncConflicts).where(isLive(syncConflicts)).orderBy(desc(syncConflicts.replacedAt)),
);

/** Lists the versions that lost to another device's, newest first. One whose record was purged is left out. */
export async function listReplacedEdits(db: Database): Promise<ReplacedEdit[]> {
  const conflicts = await selectConflicts(db);
  if (conflicts.length === 0) return [];
  const edits = await attachSubjects(db, conflicts);
  const versions = edits.flatMap(({ replacedPayload, subject }) => [replacedPayload, subject.record]);
  const names = await getReferencedNames(db, versions);
  return edits.map((edit) => ({ ...edit, names }));
}

export interface EditRestoration {
  edit: ReplacedEdit;
  fieldNames: string[];
  /** True when no other field differs, so that the edit can leave the list. */
  isComplete: boolean;
}

function writeFields(transaction: Transaction, { edit, fieldNames }: EditRestoration, version: object): Promise<void> {
  const values = Object.entries(version).filter(([fieldName]) => fieldNames.includes(fieldName));
  return updateRecords(transaction, edit.entity, [{ ...Object.fromEntries(values), id: edit.entityId }]);
}

/** Puts the replaced values of `fieldNames` back, and restores the record if it has been deleted since. */
export async function restoreReplacedEdit(transaction: Transaction, restoration: EditRestoration): Promise<void> {
  await writeFields(transaction, restoration, restoration.edit.replacedPayload);
  if (restoration.isComplete) await dismissReplacedEdit(transaction, restoration.edit.id);
}

/** Returns the fields to the values that `restoration.edit` was listed with. The edit stays off the list. */
export function undoEditRestoration(transaction: Transaction, restoration: EditRestoration): Promise<void> {
  return writeFields(transaction, restoration, restoration.edit.subject.record);
}

export function dismissReplacedEdit(transaction: Transaction, conflictId: string): Promise<void> {
  return deleteRecords(transaction, 'syncConflict', [conflictId]);
}
