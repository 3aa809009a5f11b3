import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entity, RecordMetadata } from '@/domain/records';

// Device-only tables that track the state of sync.

const recordKeyColumns = {
  entity: text().$type<Entity>().notNull(),
  entityId: text().notNull(),
};

/** Changes that the server has not accepted yet, in the order in which they were made. */
export const syncOps = sqliteTable(
  'syncOps',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    ...recordKeyColumns,
    op: text().$type<'upsert' | 'delete'>().notNull(),
    payload: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    baseVersionId: text(),
    createdAt: text().notNull(),
    /** True for a delete, and for an upsert that restores a tombstone. */
    changesDeletion: integer({ mode: 'boolean' }).notNull(),
    attempts: integer().notNull(),
    rejectionCode: text(),
    /** For a rejected op, the server's latest version of the record, which Discard returns to. */
    serverRecord: text({ mode: 'json' }).$type<RecordMetadata>(),
  },
  (table) => [index('syncOpsByRecord').on(table.entity, table.entityId)],
);

/** Holds exactly one row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: text(),
  /** When a pull last reached its final page; null until the first sync completes. */
  lastSyncedAt: text(),
});

/** Holds exactly one row. */
export const clockState = sqliteTable('clockState', {
  id: integer().primaryKey(),
  /** The server's time minus the device's, at the last response. */
  offsetMs: integer().notNull(),
  /** How far the device's clock has been set back since then. */
  rewindMs: integer().notNull().default(0),
  latestTimeMs: integer().notNull(),
});

/** For each row that a local delete or restore changed, the deletion state that the server last reported. */
export const provisionalDeletions = sqliteTable(
  'provisionalDeletions',
  { ...recordKeyColumns, deletionId: text(), deletedAt: text() },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

/** During a full resync, the rows that the server has not sent again yet. */
export const staleRecords = sqliteTable('staleRecords', recordKeyColumns, (table) => [
  primaryKey({ columns: [table.entity, table.entityId] }),
]);

/** Ops that the server accepted with a different outcome than the farrier saw, kept until dismissed. */
export const syncNotices = sqliteTable(
  'syncNotices',
  { ...recordKeyColumns, code: text().notNull(), createdAt: text().notNull() },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);
