import { eq } from 'drizzle-orm';
import { indexById } from '@/domain/collections';
import { toInstant, type Instant } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { Entity, FieldsByEntity, RecordMetadata } from '@/domain/records';
import { upsertRows } from '@/storage/bulk-insert';
import { queueOps, type NewOp } from '@/storage/queue/queue-ops';
import type { Transaction } from '@/storage/store';
import { NOT_DELETED, reviveDeletionSet, tombstoneWithDescendants } from './cascade';
import {
  getEntityTable,
  getInitialServerFields,
  listEditableFieldNames,
  pickFields,
  RELATIONS,
  type FieldValues,
} from './entities';
import { listStoredRecords } from './find';

// The only write path for synced records: each function changes rows and queues their ops in the same transaction.

export type RecordInput<E extends Entity> = { id: string } & FieldsByEntity[E];
export type RecordChange<E extends Entity> = { id: string } & Partial<FieldsByEntity[E]>;

/** A version is always later than the version that it replaces, whatever the clocks say. */
function getNextUpdatedAt(now: Instant, previous: RecordMetadata | undefined): Instant {
  return previous && previous.updatedAt >= now ? toInstant(Date.parse(previous.updatedAt) + 1) : now;
}

function hasSameFields(record: object, fields: FieldValues): boolean {
  return Object.keys(fields).every(
    (fieldName) => JSON.stringify((record as FieldValues)[fieldName]) === JSON.stringify(fields[fieldName]),
  );
}

async function restoreDeletedParents(transaction: Transaction, entity: Entity, records: object[]): Promise<void> {
  for (const { parent, parentIdColumn } of RELATIONS.filter(({ child }) => child === entity)) {
    const parentIds = records.map((record) => (record as FieldValues)[parentIdColumn.name] as string | null);
    const parents = await listStoredRecords(transaction.db, parent, [
      ...new Set(parentIds.filter((id) => id !== null)),
    ]);
    const deletedParentIds = parents.filter(({ deleted }) => deleted).map(({ id }) => id);
    if (deletedParentIds.length > 0) await restoreRecords(transaction, parent, deletedParentIds);
  }
}

async function writeVersions(transaction: Transaction, entity: Entity, changes: { id: string }[]): Promise<void> {
  const fieldNames = listEditableFieldNames(entity);
  const ids = changes.map(({ id }) => id);
  const storedRecords = indexById<RecordMetadata>(await listStoredRecords(transaction.db, entity, ids));
  const records: RecordMetadata[] = [];
  const ops: NewOp[] = [];
  const revivedDeletionIds = new Set<string>();

  // Without a JIT, Object.assign merges several objects faster than spread syntax.
  for (const change of changes) {
    const stored = storedRecords.get(change.id);
    const fields = pickFields(Object.assign({}, stored, change), fieldNames);
    const missingFieldName = fieldNames.find((fieldName) => fields[fieldName] === undefined);
    if (missingFieldName) throw new Error(`${entity} ${change.id} has no value for field ${missingFieldName}`);
    if (stored && !stored.deleted && hasSameFields(stored, fields)) continue;

    const version = { id: change.id, versionId: createId(), updatedAt: getNextUpdatedAt(transaction.now, stored) };
    const record = Object.assign({}, stored ?? getInitialServerFields(entity), fields, version, NOT_DELETED);
    records.push(record);
    storedRecords.set(record.id, record);
    if (stored?.deletionId) revivedDeletionIds.add(stored.deletionId);
    ops.push({
      id: version.versionId,
      entityId: change.id,
      op: 'upsert',
      payload: Object.assign(fields, { updatedAt: version.updatedAt }),
      baseVersionId: stored?.versionId ?? null,
      changesDeletion: stored?.deleted ?? false,
    });
  }
  if (ops.length === 0) return;

  await restoreDeletedParents(transaction, entity, records);
  for (const deletionId of revivedDeletionIds) await reviveDeletionSet(transaction, deletionId);
  await upsertRows(transaction, getEntityTable(entity), records);
  await queueOps(transaction, entity, ops);
}

/**
 * Creates or replaces records; an unchanged one queues no op. Saving a deleted record, or a record under a deleted
 * parent, restores what those deletions took.
 */
export function saveRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  inputs: RecordInput<E>[],
): Promise<void> {
  return writeVersions(transaction, entity, inputs);
}

/** Like `saveRecords`, for stored records: fields that a change leaves out keep their stored values. */
export function updateRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  changes: RecordChange<E>[],
): Promise<void> {
  return writeVersions(transaction, entity, changes);
}

/** Brings back each record with everything that its deletion took, and its deleted ancestors first. */
export function restoreRecords(transaction: Transaction, entity: Entity, ids: readonly string[]): Promise<void> {
  const changes = ids.map((id) => ({ id }));
  return writeVersions(transaction, entity, changes);
}

interface DeleteOptions {
  /** Has the server keep a record that another device has edited or given a descendant. */
  onlyIfEmpty?: boolean;
}

/** Deletes each record with its descendants. `restoreRecords` undoes it. */
export async function deleteRecords(
  transaction: Transaction,
  entity: Entity,
  ids: readonly string[],
  options: DeleteOptions = {},
): Promise<void> {
  const table = getEntityTable(entity);
  const storedRecords = await listStoredRecords(transaction.db, entity, ids);
  const ops: NewOp[] = [];
  for (const stored of storedRecords.filter(({ deleted }) => !deleted)) {
    const opId = createId();
    const updatedAt = getNextUpdatedAt(transaction.now, stored);
    await tombstoneWithDescendants(transaction, entity, stored.id, { deletionId: opId, deletedAt: transaction.now });
    await transaction.db.update(table).set({ versionId: opId, updatedAt }).where(eq(table.id, stored.id));
    ops.push({
      id: opId,
      entityId: stored.id,
      op: 'delete',
      payload: { ...options, updatedAt },
      baseVersionId: stored.versionId,
      changesDeletion: true,
    });
  }
  if (ops.length > 0) await queueOps(transaction, entity, ops);
}
