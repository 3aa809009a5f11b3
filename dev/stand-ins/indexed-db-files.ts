import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './device-storage';
import type { FileBackend } from './file-system';

export function createIndexedDbFileBackend(storage: DeviceStorage): FileBackend {
  const store = storage.openFileStore('files');
  return {
    get: (path) => get(path, store),
    set: (path, file) => set(path, file, store),
    delete: (path) => del(path, store),
    keys: () => keys<string>(store),
  };
}
