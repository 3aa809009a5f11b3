import { open } from '@op-engineering/op-sqlite';
import { CONNECTION_PRAGMAS, type SqlDriver, type SqlValue } from '@/platform/sql';

export const opSqliteDriver: SqlDriver = {
  async open(name) {
    const database = open({ name });
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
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
