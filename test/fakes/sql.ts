import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlDriver } from '@/platform/sql';
import { createSqlJsConnection } from '../../dev/stand-ins/sql-js-connection';

/**
 * Returns a driver whose databases stay in memory, by name, across `close` and `open`. Opening a database that is
 * already open models a killed app: the earlier connection closes and its open transaction rolls back.
 */
export function createFakeSqlDriver(): SqlDriver {
  const databasesByName = new Map<string, Database>();
  const connectionsByName = new Map<string, SqlConnection>();

  return {
    async open(name) {
      const sqlJs = await initSqlJs();
      await connectionsByName.get(name)?.close();
      const database = databasesByName.get(name) ?? new sqlJs.Database();
      // SAVEPOINT starts a transaction if none is open, so ROLLBACK always has one to end.
      const connection = createSqlJsConnection(database, {
        onClose: () => database.run('SAVEPOINT closing; ROLLBACK'),
      });
      databasesByName.set(name, database);
      connectionsByName.set(name, connection);
      return connection;
    },
    async delete(name) {
      await connectionsByName.get(name)?.close();
      databasesByName.get(name)?.close();
      databasesByName.delete(name);
    },
  };
}
