import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useSession, useSettings } from '@/queries/account-context';
import { useSyncStatus } from '@/queries/sync';
import { formatCount } from '@/shared/format';
import { ConfirmSheet, ListRow } from '@/shared/ui';

function describeSignOut(pendingCount: number, email: string): string {
  if (pendingCount === 0) return "All your work is synced. You'll need signal to sign in again.";
  const pendingChanges = formatCount(pendingCount, "change hasn't", "changes haven't");
  return `${pendingChanges} synced yet. Your work stays on this phone. To carry on syncing, sign in here again as ${email}.`;
}

export function SignOutRow(): ReactElement {
  const session = useSession();
  const { email } = useSettings();
  const syncStatus = useSyncStatus();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsOpen(true)} />
      {syncStatus && (
        <ConfirmSheet
          isOpen={isOpen}
          title={syncStatus.pendingCount > 0 ? 'Sign out with unsynced work?' : 'Sign out?'}
          message={describeSignOut(syncStatus.pendingCount, email)}
          confirmLabel="Sign out"
          onConfirm={() => void session.signOut()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
