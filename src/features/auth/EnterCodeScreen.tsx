import Joi from 'joi';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/errors';
import { useRequestCode, useVerifyCode, type AuthResponse } from '@/queries/auth';
import { FormTextField, useJoiForm } from '@/shared/forms';
import { Button, toaster } from '@/shared/ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './routes';

const FORMAT_MESSAGE = 'Enter the 6 digits from the email.';

const schema = Joi.object<{ code: string }>({
  code: Joi.string()
    .replace(/\s/g, '')
    .pattern(/^\d{6}$/)
    .messages({ 'string.empty': FORMAT_MESSAGE, 'string.pattern.base': FORMAT_MESSAGE }),
});

interface EnterCodeScreenProps extends AuthScreenProps<'EnterCode'> {
  onVerified(codeSession: AuthResponse): void;
}

export function EnterCodeScreen({ route, onVerified }: EnterCodeScreenProps): ReactElement {
  const { email } = route.params;
  const form = useJoiForm(schema, { code: '' });
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  const submit = form.handleSubmit(({ code }) => {
    if (verifyCode.isPending) return;
    requestCode.reset();
    verifyCode.mutate(
      { email, code },
      {
        onSuccess: onVerified,
        onError(error) {
          if (!hasErrorCode(error, 'invalid_code')) return;
          form.setError('code', { message: 'That code is wrong or has expired. Check it, or send a new one.' });
        },
      },
    );
  });

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess() {
        form.reset();
        toaster.show({ message: 'A new code is on its way' });
      },
    });
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`If ${email} has an account, we've sent it a 6-digit code. It works for 10 minutes.`}
      footer={
        <>
          <AuthFailureBanner error={verifyCode.error ?? requestCode.error} fieldErrorCode="invalid_code" />
          <Button label="Sign in with code" isLoading={verifyCode.isPending} onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        hint="Nothing yet? Look in your junk folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label="Send a new code" variant="text" isLoading={requestCode.isPending} onPress={resendCode} />
    </AuthLayout>
  );
}
