import type { Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import type { SqlConnection } from '@/platform/sql';
import { createDatabase, migrateDatabase, runTransaction, type Database } from './database';
import { loadServerClock, type ServerClock } from './server-clock';
import { listReadTables, listWrittenTables } from './table-tracker';

export interface Transaction {
  db: Database;
  /** Runs raw SQL, for bulk statements that Drizzle builds too slowly. */
  execute: SqlConnection['execute'];
  /** The server-corrected time at which the transaction began. */
  now: Instant;
}

export interface TrackedResult<Value> {
  value: Value;
  /** The tables that the value was read from. */
  tableNames: ReadonlySet<string>;
}

/** One account's SQLite database. Reads and writes share one queue, so calling either inside a callback deadlocks. */
export interface Store {
  clock: ServerClock;
  read<Value>(callback: (db: Database) => PromiseLike<Value>): Promise<Value>;
  readTracked<Value>(callback: (db: Database) => PromiseLike<Value>): Promise<TrackedResult<Value>>;
  write<Value>(callback: (transaction: Transaction) => PromiseLike<Value>): Promise<Value>;
  /** Calls `listener` after each commit with the tables that it wrote. Returns a function that unsubscribes it. */
  subscribe(listener: (tableNames: ReadonlySet<string>) => void): () => void;
  close(): Promise<void>;
}

export async function openStore(connection: SqlConnection, deviceClock: Clock): Promise<Store> {
  await migrateDatabase(connection);

  const listeners = new Set<(tableNames: ReadonlySet<string>) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let taskStatements: string[] = [];

  const execute: SqlConnection['execute'] = (sql, params) => {
    taskStatements.push(sql);
    return connection.execute(sql, params);
  };
  const db = createDatabase(execute);
  const clock = await loadServerClock(db, deviceClock);

  function enqueueTask<Value>(task: () => PromiseLike<Value>): Promise<Value> {
    const result = queueTail.then(() => {
      taskStatements = [];
      return task();
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    clock,
    read: (callback) => enqueueTask(() => callback(db)),
    readTracked: (callback) =>
      enqueueTask(async () => {
        const value = await callback(db);
        return { value, tableNames: listReadTables(taskStatements) };
      }),
    write: (callback) =>
      enqueueTask(async () => {
        const value = await runTransaction(connection, async () => {
          const now = clock.now();
          await clock.save(db);
          return callback({ db, execute, now });
        });
        const tableNames = listWrittenTables(taskStatements);
        listeners.forEach((listener) => listener(tableNames));
        return value;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
