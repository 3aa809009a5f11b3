import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount, useSession } from './account-context';

export interface PasswordChange {
  /** Null when the account has no password, or the farrier has just signed in with a code. */
  currentPassword: string | null;
  newPassword: string;
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const { api, sync } = useAccount();
  return useMutation({
    async mutationFn(body) {
      await api.request((client) => client.PUT('/account/password', { body }));
      sync.scheduleSync();
    },
  });
}

/** The mutation takes the password, or null if the account has none. `onSuccess` runs after signing out. */
export function useDeleteAccount(onSuccess: () => void): UseMutationResult<void, Error, string | null> {
  return useMutation({ mutationFn: useSession().deleteAccount, onSuccess });
}
