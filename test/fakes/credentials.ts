import type { Credentials, CredentialStore } from '@/platform/credentials';

export function createFakeCredentialStore(initialCredentials: Credentials | null = null): CredentialStore {
  let storedCredentials = initialCredentials;
  return {
    read: async () => storedCredentials,
    async write(credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
}
