import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStore } from '@/platform/credentials';

const service = 'com.pritchel.app.session';

export const keychainCredentialStore: CredentialStore = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? { farrierId: entry.username, token: entry.password } : null;
  },
  async write({ farrierId, token }) {
    const result = await setGenericPassword(farrierId, token, {
      service,
      // Readable while the phone is locked, so that a sync in progress continues; never copied into a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain rejected the entry for service "${service}".`);
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
