import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { SqlDriver } from '@/platform/sql';
import type { DeviceStorage } from './device-storage';
import { createSqlJsConnection } from './sql-js-connection';

type ReadMode = 'normal' | 'stalled' | 'failing';

export interface PreviewSqlDriver extends SqlDriver {
  /**
   * Makes later SELECT statements wait for the next mode, or reject, which shows a screen's loading or error state.
   * `tableName` limits the mode to statements that name that table.
   */
  setReadMode(mode: ReadMode, tableName?: string): void;
}

export function createPreviewSqlDriver(storage: DeviceStorage): PreviewSqlDriver {
  const fileStore = storage.openFileStore('databases');
  const sqlJsPromise = initSqlJs({ locateFile: () => '/sql.wasm' });
  let readMode: ReadMode = 'normal';
  let affectedTableName = '';
  const stalledReadResolvers: (() => void)[] = [];
  return {
    async open(name) {
      const [sqlJs, bytes] = await Promise.all([sqlJsPromise, get<Uint8Array>(name, fileStore)]);
      const database = new sqlJs.Database(bytes);
      const connection = createSqlJsConnection(database, {
        saveFile: (savedBytes) => set(name, savedBytes, fileStore),
        onClose: () => database.close(),
      });
      return {
        ...connection,
        async execute(sql, params) {
          if (!/^\s*select/i.test(sql) || !sql.includes(affectedTableName)) return connection.execute(sql, params);
          while (readMode === 'stalled') await new Promise<void>((resolve) => stalledReadResolvers.push(resolve));
          if (readMode === 'failing') throw new Error('Simulated read failure: readMode is "failing"');
          return connection.execute(sql, params);
        },
      };
    },
    setReadMode(mode, tableName = '') {
      affectedTableName = tableName;
      readMode = mode;
      stalledReadResolvers.splice(0).forEach((resolve) => resolve());
    },
    delete: (name) => del(name, fileStore),
  };
}
