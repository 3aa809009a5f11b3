import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { SqlDriver } from '@/platform/sql';
import type { DeviceStorage } from './device-storage';
import { createSqlJsConnection } from './sql-js-connection';

export function createPreviewSqlDriver(storage: DeviceStorage): SqlDriver {
  const fileStore = storage.openFileStore('databases');
  const sqlJsPromise = initSqlJs({ locateFile: () => '/sql.wasm' });
  return {
    async open(name) {
      const [sqlJs, bytes] = await Promise.all([sqlJsPromise, get<Uint8Array>(name, fileStore)]);
      const database = new sqlJs.Database(bytes);
      return createSqlJsConnection(database, {
        saveFile: (savedBytes) => set(name, savedBytes, fileStore),
        onClose: () => database.close(),
      });
    },
    delete: (name) => del(name, fileStore),
  };
}
