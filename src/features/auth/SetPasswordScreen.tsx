import Joi from 'joi';
import type { ReactElement } from 'react';
import { useFinishCodeSignIn, type AuthResponse } from '@/queries/auth';
import { FormTextField, NEW_PASSWORD_HINT, newPasswordSchema, useJoiForm } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { AuthLayout } from './AuthLayout';

const schema = Joi.object<{ password: string }>({ password: newPasswordSchema });

interface SetPasswordScreenProps {
  codeSession: AuthResponse;
  /** Called when the server no longer accepts the token of `codeSession`. */
  onExpired(): void;
}

export function SetPasswordScreen({ codeSession, onExpired }: SetPasswordScreenProps): ReactElement {
  const { hasPassword } = codeSession.farrier;
  const { control, handleSubmit } = useJoiForm(schema, { password: '' });
  const finishSignIn = useFinishCodeSignIn(codeSession, onExpired);
  const submit = handleSubmit(({ password }) => {
    if (!finishSignIn.isPending) finishSignIn.mutate(password);
  });

  return (
    <AuthLayout
      title={hasPassword ? 'Forgotten your password?' : 'Set a password'}
      message={
        hasPassword
          ? 'Choose a new one now, or carry on and keep the one you have. Changing it signs out your other devices.'
          : 'Your email is confirmed. To keep your account safe, any earlier password no longer works. Set one now, or use a code each time.'
      }
      canGoBack={false}
      footer={
        <>
          <AuthFailureBanner error={finishSignIn.error} />
          <Button label="Save password" isLoading={finishSignIn.isPending} onPress={submit} />
          <Button
            label="Not now"
            variant="text"
            isDisabled={finishSignIn.isPending}
            onPress={() => finishSignIn.mutate(null)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="password"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </AuthLayout>
  );
}
