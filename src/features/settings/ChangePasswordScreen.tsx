import Joi from 'joi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { useChangePassword, type PasswordChange } from '@/queries/account';
import { useSettings } from '@/queries/account-context';
import { FormTextField, NEW_PASSWORD_HINT, newPasswordSchema, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { Button, Header, Screen, Text, toaster } from '@/shared/ui';
import { describeAccountError } from './account-errors';
import { AccountErrorBanner } from './AccountErrorBanner';

const passwordChangeSchema = Joi.object<PasswordChange>({
  // The server decides whether the current password is needed: it is not, just after signing in with a code.
  currentPassword: Joi.string().empty('').default(null),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const { hasPassword } = useSettings();
  const form = useJoiForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const guard = useDiscardGuard(form.formState.isDirty);
  const changePassword = useChangePassword();

  const submitForm = form.handleSubmit((change) =>
    changePassword.mutate(change, {
      onSuccess() {
        toaster.show({ message: 'Password saved' });
        guard.leave();
      },
      onError(error) {
        if (hasErrorCode(error, 'wrong_password')) {
          form.setError('currentPassword', { message: describeAccountError(error) });
        }
      },
    }),
  );

  return (
    <Screen
      header={<Header title={hasPassword ? 'Change password' : 'Set a password'} leading="close" />}
      footer={
        <>
          <AccountErrorBanner error={changePassword.error} />
          <Button label="Save password" isLoading={changePassword.isPending} onPress={submitForm} />
        </>
      }
      isBannerHidden
      contentStyle={styles.content}
    >
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign in again with an emailed code, then leave this empty."
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Text variant="secondary" tone="secondary">
        Your other devices will be signed out. Any unsynced work stays on them until you sign in again.
      </Text>
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
