import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '@/platform/sql';
import type { Transaction } from './store';

const ROWS_PER_STATEMENT = 50;

/**
 * Inserts `rows`, replacing the values of any row with the same primary key. A missing property is stored as NULL.
 * Without a JIT, this multi-row SQL is about 30 times faster than Drizzle's insert builder.
 */
export async function upsertRows({ execute }: Transaction, table: SQLiteTable, rows: readonly object[]): Promise<void> {
  const columns = Object.values(getTableColumns(table));
  const columnNames = columns.map((column) => `"${column.name}"`).join(',');
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const assignments = columns
    .filter((column) => !column.primary)
    .map((column) => `"${column.name}"=excluded."${column.name}"`)
    .join(',');

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const statementRows = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT) as Record<string, unknown>[];
    const params: SqlValue[] = [];
    for (const row of statementRows) {
      for (const column of columns) {
        const value = row[column.name] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const values = statementRows.map(() => rowPlaceholders).join(',');
    await execute(
      `insert into "${getTableName(table)}" (${columnNames}) values ${values} on conflict do update set ${assignments}`,
      params,
    );
  }
}
