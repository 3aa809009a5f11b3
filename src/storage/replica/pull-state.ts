import { sql } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import type { Instant } from '@/domain/dates';
import type { Entity, RecordByEntity } from '@/domain/records';
import type { Database } from '@/storage/database';
import { prepareQuery } from '@/storage/prepared-query';
import { ENTITIES, getEntityTable } from '@/storage/records/entities';
import { staleRecords, syncState } from '@/storage/schema/sync';
import type { Transaction } from '@/storage/store';
import { applyServerRecords, removeRecords } from './apply-records';
import { rebaseDeletions } from './rebase-deletions';

export interface PullState {
  /** Null when the next pull starts from the first page. */
  cursor: string | null;
  /** Null until the first sync on this device completes. */
  lastSyncedAt: Instant | null;
}

export interface PulledPage {
  records: { [E in Entity]: RecordByEntity[E][] };
  cursor: string;
  hasMore: boolean;
}

const selectPullState = prepareQuery((db) =>
  db.select({ cursor: syncState.cursor, lastSyncedAt: syncState.lastSyncedAt }).from(syncState),
);

export async function getPullState(db: Database): Promise<PullState> {
  const [row] = await selectPullState(db);
  return row ?? { cursor: null, lastSyncedAt: null };
}

async function savePullState({ db }: Transaction, state: Partial<PullState>): Promise<void> {
  await db
    .insert(syncState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: syncState.id, set: state });
}

/** Restarts the pull from its first page. Rows stay visible meanwhile; those not sent again are removed at the end. */
export async function beginFullResync(transaction: Transaction): Promise<void> {
  await transaction.db.delete(staleRecords);
  for (const entity of ENTITIES) {
    const table = getEntityTable(entity);
    await transaction.db.insert(staleRecords).select(sql`select ${entity}, ${table.id} from ${table}`);
  }
  await savePullState(transaction, { cursor: null });
}

async function removeStaleRecords(transaction: Transaction): Promise<void> {
  const rows = await transaction.db.select().from(staleRecords);
  if (rows.length === 0) return;
  for (const [entity, entityRows] of groupBy(rows, (row) => row.entity)) {
    const ids = entityRows.map(({ entityId }) => entityId);
    await removeRecords(transaction, entity, ids);
  }
  await transaction.db.delete(staleRecords);
}

export async function applyPulledPage(transaction: Transaction, page: PulledPage): Promise<void> {
  for (const entity of ENTITIES) await applyServerRecords(transaction, entity, page.records[entity]);
  if (page.hasMore) return savePullState(transaction, { cursor: page.cursor });

  await removeStaleRecords(transaction);
  await rebaseDeletions(transaction);
  await savePullState(transaction, { cursor: page.cursor, lastSyncedAt: transaction.now });
}
