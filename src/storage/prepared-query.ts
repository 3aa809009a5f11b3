import type { SqlValue } from '@/platform/sql';
import type { Database } from './database';

/** The value of each `sql.placeholder`, by name. An array is bound as JSON text, which `isOneOf` expects. */
export type QueryParams = Record<string, SqlValue | readonly string[]>;

interface PreparedStatement<Result> {
  execute(values: Record<string, SqlValue>): Promise<Result>;
}

/**
 * Returns a function that runs the statement of `build`, which is called once for each database. Without a JIT,
 * Drizzle takes longer to build a statement than SQLite takes to run most of them. No result is cached.
 */
export function prepareQuery<Result>(
  build: (db: Database) => { prepare(): PreparedStatement<Result> },
): (db: Database, params?: QueryParams) => Promise<Result> {
  const statementsByDatabase = new WeakMap<Database, PreparedStatement<Result>>();
  return (db, params = {}) => {
    const statement = statementsByDatabase.get(db) ?? build(db).prepare();
    statementsByDatabase.set(db, statement);
    const values: Record<string, SqlValue> = {};
    for (const [name, value] of Object.entries(params)) {
      values[name] = typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
    }
    return statement.execute(values);
  };
}
