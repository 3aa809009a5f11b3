import { Placeholder, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { appointments } from './schema/records';

/** Like `inArray`, but with one bound parameter, so that the statement is the same for any number of `values`. */
export function isOneOf(column: SQLiteColumn, values: readonly string[] | Placeholder): SQL {
  const json = values instanceof Placeholder ? values : JSON.stringify(values);
  return sql`${column} in (select value from json_each(${json}))`;
}

// SQLite uses a partial index only when the query repeats its condition with literals, not bound parameters.

export function isLive(table: { deleted: SQLiteColumn }): SQL {
  return sql`${table.deleted} = 0`;
}

export const isBookedAppointment: SQL = sql`${appointments.status} = 'booked' and ${isLive(appointments)}`;
