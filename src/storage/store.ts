import type { Instant } from '@/domain/dates';
import type { Clock } from '@/platform/clock';
import type { SqlConnection } from '@/platform/sql';
import { createQueryBuilder, migrateDatabase, runTransaction, type Database } from './database';
import { loadServerClock, saveClockState, type ServerClock } from './server-clock';
import {
  getReadAccess,
  getWriteAccess,
  type PartitionKeys,
  type TableAccess,
  type TrackedStatement,
} from './table-tracker';

export interface Transaction {
  db: Database;
  /** Runs raw SQL, for bulk statements that Drizzle builds too slowly. */
  execute: SqlConnection['execute'];
  /** The server-corrected time at which the transaction began. */
  now: Instant;
}

/** A value with the tables that it was read from. */
export interface TrackedResult<Value> extends TableAccess {
  value: Value;
}

type CommitListener = (tableNames: ReadonlySet<string>, partitionKeys: PartitionKeys) => void;

/** One account's SQLite database. Reads and writes share one queue, so calling either inside a callback deadlocks. */
export interface Store {
  clock: ServerClock;
  read<Value>(callback: (db: Database) => PromiseLike<Value>): Promise<Value>;
  readTracked<Value>(callback: (db: Database) => PromiseLike<Value>): Promise<TrackedResult<Value>>;
  write<Value>(callback: (transaction: Transaction) => PromiseLike<Value>): Promise<Value>;
  /** Calls `listener` after each commit with the tables that it wrote. Returns a function that unsubscribes it. */
  subscribe(listener: CommitListener): () => void;
  close(): Promise<void>;
}

export async function openStore(connection: SqlConnection, deviceClock: Clock): Promise<Store> {
  await migrateDatabase(connection);

  const listeners = new Set<CommitListener>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let taskStatements: TrackedStatement[] = [];

  const execute: SqlConnection['execute'] = (sql, params) => {
    taskStatements.push({ sql });
    return connection.execute(sql, params);
  };
  const runInPartition: Database['runInPartition'] = async (partitionKey, runStatement) => {
    const startIndex = taskStatements.length;
    const value = await runStatement();
    // If other statements ran meanwhile, each counts for its whole table.
    if (taskStatements.length === startIndex + 1) taskStatements[startIndex]!.partitionKey = partitionKey;
    return value;
  };
  const db = Object.assign(createQueryBuilder(execute), { runInPartition });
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
        return { value, ...getReadAccess(taskStatements) };
      }),
    write: (callback) =>
      enqueueTask(async () => {
        const now = clock.now();
        const clockState = clock.getUnsavedState();
        const value = await runTransaction(connection, async () => {
          if (clockState) await saveClockState(db, clockState);
          return callback({ db, execute, now });
        });
        if (clockState) clock.markSaved(clockState);
        const { tableNames, partitionKeys } = getWriteAccess(taskStatements);
        listeners.forEach((listener) => listener(tableNames, partitionKeys));
        return value;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
