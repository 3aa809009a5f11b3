import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '@/platform/sql';

export const opSqliteDriver: SqlDriver = {
  async open(name) {
    const database = open({ name });
    await database.execute('PRAGMA journal_mode = WAL');
    // FULL syncs the log at each COMMIT. On iOS only fullfsync also flushes the storage device's own cache.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA fullfsync = ON');
    return {
      execute: async (sql, params) => (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
      // A COMMIT is already durable when it returns.
      flush: () => Promise.resolve(),
      close: () => database.closeAsync(),
    };
  },
  async delete(name) {
    open({ name }).delete();
  },
};
