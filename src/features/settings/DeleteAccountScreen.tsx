import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { useDeleteAccount } from '@/queries/account';
import { usePlan, useSettings } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { spacing } from '@/shared/theme';
import { Banner, Button, ConfirmSheet, EmptyState, Header, Screen, TextField, toaster } from '@/shared/ui';
import { describeAccountError } from './account-errors';
import { AccountErrorBanner } from './AccountErrorBanner';

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing, links } = useDevice();
  const isSubscribed = usePlan() === 'active';
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <>
          <Button label="Export everything first" variant="secondary" onPress={() => navigation.navigate('Export')} />
          <Button label="Delete account" variant="danger" onPress={() => setIsConfirming(true)} />
        </>
      }
      isBannerHidden
    >
      {isSubscribed && (
        <Banner
          message="This doesn't cancel your subscription. Cancel it in the store, or it will keep renewing."
          action={billing ? { label: 'Manage', onPress: () => void links.openUrl(billing.managementUrl) } : undefined}
          style={styles.banner}
        />
      )}
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="This can't be undone"
        message="Every client, horse, appointment, visit and photo is removed from our server and from this phone, and all your devices are signed out."
      />
      <DeletionSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}

function DeletionSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { email, hasPassword } = useSettings();
  const [password, setPassword] = useState('');
  const deleteAccount = useDeleteAccount(() => toaster.show({ message: 'Your account has been deleted' }));
  const errorMessage = deleteAccount.error ? describeAccountError(deleteAccount.error) : undefined;
  const isPasswordError = hasErrorCode(deleteAccount.error, 'wrong_password');
  const passwordError = deleteAccount.variables === null ? 'Enter your password.' : errorMessage;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete your account?"
      message={`Everything in ${email} will be gone for good.`}
      confirmLabel="Delete everything"
      confirmationText="DELETE"
      isDestructive
      isLoading={deleteAccount.isPending}
      onConfirm={() => deleteAccount.mutate(password || null)}
      onClose={onClose}
    >
      <AccountErrorBanner error={deleteAccount.error} />
      {hasPassword && (
        <TextField
          label="Password"
          value={password}
          onChangeText={setPassword}
          error={isPasswordError ? passwordError : undefined}
          isPassword
          autoComplete="current-password"
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
