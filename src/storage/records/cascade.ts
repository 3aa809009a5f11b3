import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '@/domain/dates';
import type { DeletionState, Entity } from '@/domain/records';
import { isLive, isOneOf } from '@/storage/conditions';
import { provisionalDeletions } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import { ENTITIES, getEntityTable, RELATIONS } from './entities';

// A cascade on the device is a prediction: only its root has an op, and the server decides what that op takes.
// Each changed row is therefore noted in `provisionalDeletions`, until a pull confirms or reverts it.

export const NOT_DELETED: DeletionState = { deleted: false, deletionId: null, deletedAt: null };

/** Returns the ids of the rows that matched `condition`. */
async function setDeletionState(
  { db }: Transaction,
  entity: Entity,
  condition: SQL | undefined,
  state: DeletionState,
): Promise<string[]> {
  const table = getEntityTable(entity);
  const rows = await db.select({ id: table.id }).from(table).where(condition);
  if (rows.length === 0) return [];

  await db
    .insert(provisionalDeletions)
    .select(
      sql`select ${entity}, ${table.id}, ${table.deletionId}, ${table.deletedAt} from ${table} where ${condition}`,
    )
    .onConflictDoNothing();
  await db.update(table).set(state).where(condition);
  return rows.map((row) => row.id as string);
}

async function tombstoneTree(
  transaction: Transaction,
  entity: Entity,
  condition: SQL,
  state: DeletionState,
): Promise<void> {
  const ids = await setDeletionState(transaction, entity, and(condition, isLive(getEntityTable(entity))), state);
  if (ids.length === 0) return;
  for (const { child, parentIdColumn } of RELATIONS.filter(({ parent }) => parent === entity)) {
    await tombstoneTree(transaction, child, isOneOf(parentIdColumn, ids), state);
  }
}

/** Tombstones a record and its live descendants as one deletion set. */
export function tombstoneWithDescendants(
  transaction: Transaction,
  entity: Entity,
  id: string,
  deletion: { deletionId: string; deletedAt: Instant },
): Promise<void> {
  return tombstoneTree(transaction, entity, eq(getEntityTable(entity).id, id), { deleted: true, ...deletion });
}

export async function reviveDeletionSet(transaction: Transaction, deletionId: string): Promise<void> {
  for (const entity of ENTITIES) {
    await setDeletionState(transaction, entity, eq(getEntityTable(entity).deletionId, deletionId), NOT_DELETED);
  }
}
