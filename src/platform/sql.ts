export type SqlValue = string | number | null;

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
