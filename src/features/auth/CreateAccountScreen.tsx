import Joi from 'joi';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/errors';
import { useSignUp } from '@/queries/auth';
import {
  chainFocus,
  createRequiredTextSchema,
  emailSchema,
  FormTextField,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
  useJoiForm,
} from '@/shared/forms';
import { Button } from '@/shared/ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { AuthLayout } from './AuthLayout';
import { ACCOUNT_EMAIL_PROPS } from './input-props';
import type { AuthScreenProps } from './routes';

const schema = Joi.object<{ displayName: string; email: string; password: string }>({
  displayName: createRequiredTextSchema('Enter your name.'),
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateAccountScreen({ route }: AuthScreenProps<'CreateAccount'>): ReactElement {
  const form = useJoiForm(schema, { displayName: '', email: route.params.email, password: '' });
  const signUp = useSignUp();

  const submit = form.handleSubmit((values) => {
    if (signUp.isPending) return;
    signUp.mutate(values, {
      onError(error) {
        if (!hasErrorCode(error, 'email_taken')) return;
        form.setError('email', { message: 'That email already has an account. Go back to sign in.' });
      },
    });
  });

  return (
    <AuthLayout
      title="Create an account"
      message="Free for 14 days, with no card needed."
      footer={
        <>
          <AuthFailureBanner error={signUp.error} fieldErrorCode="email_taken" />
          <Button label="Create account" isLoading={signUp.isPending} onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        {...chainFocus(form, 'email')}
      />
      <FormTextField control={form.control} name="email" {...ACCOUNT_EMAIL_PROPS} {...chainFocus(form, 'password')} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
    </AuthLayout>
  );
}
