import type { Database, Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/platform/sql';

const MAX_CACHED_STATEMENT_COUNT = 500;

export interface SqlJsHooks {
  /** Receives the database file after each flush. */
  saveFile?(bytes: Uint8Array): Promise<void>;
  /** Called once, when the connection closes. */
  onClose(): void;
}

export function createSqlJsConnection(database: Database, { saveFile, onClose }: SqlJsHooks): SqlConnection {
  const statementsBySql = new Map<string, Statement>();
  let isClosed = false;

  function freeStatements(): void {
    statementsBySql.forEach((statement) => statement.free());
    statementsBySql.clear();
  }

  function prepareStatement(sql: string): Statement {
    if (statementsBySql.size > MAX_CACHED_STATEMENT_COUNT) freeStatements();
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  function queryRows(sql: string, params: SqlValue[]): SqlValue[][] {
    if (isClosed) throw new Error('The database connection is closed');
    const statement = prepareStatement(sql);
    try {
      statement.bind(params);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return rows;
    } finally {
      statement.reset();
    }
  }

  /** `Database.export` reopens the file, which frees every statement and resets every PRAGMA. */
  function exportFile(): Uint8Array {
    const foreignKeysSetting = queryRows('PRAGMA foreign_keys', [])[0]?.[0];
    freeStatements();
    const bytes = database.export();
    database.run(`PRAGMA foreign_keys = ${foreignKeysSetting}`);
    return bytes;
  }

  return {
    execute: async (sql, params) => queryRows(sql, params),
    flush: async () => saveFile?.(exportFile()),
    async close() {
      if (isClosed) return;
      isClosed = true;
      freeStatements();
      onClose();
    },
  };
}
