export type SqlValue = string | number | null;

/** What a driver of native SQLite runs on each new connection. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // FULL syncs the log at each COMMIT. On iOS only fullfsync also flushes the storage device's own cache.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  // 16 MB. The due dates of a large practice read more index pages than the default 2 MB holds.
  'PRAGMA cache_size = -16000',
  // Keeps the statement journal of a bulk insert off the disk.
  'PRAGMA temp_store = MEMORY',
];

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays in column order. */
  execute(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Makes committed transactions durable. Called after each COMMIT, outside any transaction. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database file `name`, creating it if it does not exist. */
  open(name: string): Promise<SqlConnection>;
  /** Deletes the database file `name`, which must be closed. */
  delete(name: string): Promise<void>;
}
