import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/platform/sql';
import migrations from './migrations/statements.json';

/** Drizzle's query builder. Transactions come from `Store.write`. */
export type QueryBuilder = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database extends QueryBuilder {
  /**
   * Declares that the one statement of `runStatement` accesses only the rows of one partition of its table, so that a
   * write to another partition does not refetch it. `deviceValues` is partitioned by key, and `syncOps` by entity.
   */
  runInPartition<Value>(partitionKey: string, runStatement: () => PromiseLike<Value>): Promise<Value>;
}

export function createQueryBuilder(execute: SqlConnection['execute']): QueryBuilder {
  return drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    // For `get`, the proxy driver expects one row, or undefined when there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE', []);
  let result: Result;
  try {
    result = await task();
    await connection.execute('COMMIT', []);
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await connection.execute('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
  await connection.flush();
  return result;
}

/** Applies the migrations after `PRAGMA user_version`, all or none. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version', []);
  const pendingMigrations = migrations.slice(Number(versionRow?.[0]));
  if (pendingMigrations.length === 0) return;
  await runTransaction(connection, async () => {
    for (const statement of pendingMigrations.flat()) await connection.execute(statement, []);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
