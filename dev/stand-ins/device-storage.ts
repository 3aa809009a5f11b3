import { createStore as createKeyValueStore, type UseStore } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

export const DEFAULT_DEVICE_NAME = 'first';

/** What one simulated phone keeps across page reloads. */
export interface DeviceStorage {
  deviceName: string;
  /** Returns an IndexedDB store for idb-keyval's `get`, `set` and `del`. */
  openFileStore(storeName: string): UseStore;
  /** Returns a zustand store for small JSON state that must be readable synchronously. */
  createStateStore<State extends object>(storeName: string, initialState: State): StoreApi<State>;
}

export function createDeviceStorage(deviceName: string): DeviceStorage {
  const getKey = (storeName: string) => `pritchel/${deviceName}/${storeName}`;
  return {
    deviceName,
    openFileStore: (storeName) => createKeyValueStore(getKey(storeName), 'files'),
    createStateStore: (storeName, initialState) =>
      createStore(persist(() => initialState, { name: getKey(storeName) })),
  };
}
