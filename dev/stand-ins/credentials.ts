import type { Credentials, CredentialStore } from '@/platform/credentials';
import type { DeviceStorage } from './device-storage';

export function createPreviewCredentialStore(storage: DeviceStorage): CredentialStore {
  const store = storage.createStateStore<{ credentials: Credentials | null }>('keychain', { credentials: null });
  return {
    read: async () => store.getState().credentials,
    write: async (credentials) => store.setState({ credentials }),
    clear: async () => store.setState({ credentials: null }),
  };
}
