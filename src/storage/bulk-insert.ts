import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoize } from '@/domain/memoize';
import type { Transaction } from './store';

const getUpsertStatement = memoize((table: SQLiteTable) => {
  const columns = Object.values(getTableColumns(table));
  const columnNames = columns.map(({ name }) => `"${name}"`);
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  const assignments = columns.filter(({ primary }) => !primary).map(({ name }) => `"${name}" = excluded."${name}"`);
  // Without a WHERE clause, SQLite would parse ON as the start of a join constraint.
  return `insert into "${getTableName(table)}" (${columnNames.join()}) select ${values.join()} from jsonb_each(?) where true
    on conflict do update set ${assignments.join()}`;
});

/**
 * Inserts `rows` in order, replacing the values of any row with the same primary key. A missing property is stored as
 * NULL, and a JSON column must hold an object or an array. The rows are bound as one JSON parameter, so that SQLite
 * converts each cell: without a JIT, Drizzle's insert builder is about 30 times slower.
 */
export async function upsertRows({ execute }: Transaction, table: SQLiteTable, rows: readonly object[]): Promise<void> {
  if (rows.length > 0) await execute(getUpsertStatement(table), [JSON.stringify(rows)]);
}
