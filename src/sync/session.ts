import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '@/domain/records';
import type { Credentials } from '@/platform/credentials';
import type { Device } from '@/platform/device';
import { findSettings } from '@/storage/account/settings';
import { eraseAccountFiles, openAccount, saveSignedInFarrier, type Account } from './account';

export type SessionState =
  | { status: 'restoring' }
  /** `expiredEmail` names the account when the server, not the farrier, ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this device. Ending a session keeps the account's database, queue and photos. */
export interface Session {
  state: StoreApi<SessionState>;
  /** Reopens the account whose token is in the keychain, without a request. */
  restore(): Promise<void>;
  signIn(response: { token: string; farrier: Settings }): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the account on the server, and then everything that this device holds for it. */
  deleteAccount(password: string | null): Promise<void>;
  /** Closes the open account and keeps its token, for when the app unmounts. */
  close(): Promise<void>;
}

export function createSession(device: Device): Session {
  const state = createStore<SessionState>(() => ({ status: 'restoring' }));
  let deletionRequest: Promise<unknown> | null = null;

  function findOpenAccount(): Account | null {
    const current = state.getState();
    return current.status === 'signedIn' ? current.account : null;
  }

  async function endSession(account: Account, expiredEmail: string | null): Promise<void> {
    if (findOpenAccount() !== account) return;
    state.setState({ status: 'signedOut', expiredEmail }, true);
    // An alert that could not be cancelled is harmless, and must not stop a sign-out or a deletion.
    const alertCancellation = device.localAlerts.replaceScheduled([]).catch(() => undefined);
    await Promise.all([device.credentials.clear(), alertCancellation, account.close()]);
  }

  async function expireSession(account: Account): Promise<void> {
    // A deletion revokes the session before its response arrives, and must not be reported as an expiry.
    await deletionRequest?.catch(() => undefined);
    if (findOpenAccount() !== account) return;
    const settings = await account.store.read(findSettings);
    await endSession(account, settings?.email ?? null);
  }

  async function openSessionAccount(credentials: Credentials): Promise<Account> {
    const account = await openAccount(device, credentials, () => void expireSession(account));
    return account;
  }

  function activateAccount(account: Account): void {
    state.setState({ status: 'signedIn', account }, true);
    account.start();
  }

  return {
    state,
    async restore() {
      const credentials = await device.credentials.read();
      if (credentials) activateAccount(await openSessionAccount(credentials));
      else state.setState({ status: 'signedOut', expiredEmail: null }, true);
    },
    async signIn({ token, farrier }) {
      const credentials = { farrierId: farrier.id, token };
      const account = await openSessionAccount(credentials);
      try {
        await saveSignedInFarrier(account, farrier);
        await device.credentials.write(credentials);
      } catch (error) {
        await account.close();
        throw error;
      }
      activateAccount(account);
    },
    async signOut() {
      const account = findOpenAccount();
      if (!account) return;
      await endSession(account, null);
      // Signing out works offline: the token is gone from the device, and its session expires unused.
      account.api.request((client) => client.POST('/auth/logout')).catch(() => undefined);
    },
    async deleteAccount(password) {
      const account = findOpenAccount();
      if (!account) return;
      deletionRequest = account.api.request((client) => client.POST('/account/delete', { body: { password } }));
      await deletionRequest;
      await endSession(account, null);
      await eraseAccountFiles(device, account.farrierId);
    },
    close: async () => findOpenAccount()?.close(),
  };
}
