import Joi from 'joi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { useLogIn, useRequestCode } from '@/queries/auth';
import { chainFocus, emailSchema, FormTextField, useJoiForm } from '@/shared/forms';
import { createThemedStyles, spacing, useTheme } from '@/shared/theme';
import { Banner, Button, Horseshoe, Screen, Text } from '@/shared/ui';
import { AuthFailureBanner } from './AuthFailureBanner';
import { ACCOUNT_EMAIL_PROPS } from './input-props';
import type { AuthScreenProps } from './routes';

/** Keeps the error line and the Sign in button above the keyboard while the password is typed. */
const SIGN_IN_BUTTON_CLEARANCE = 130;

const schema = Joi.object<{ email: string; password: string }>({
  email: emailSchema,
  password: Joi.string().messages({ 'string.empty': 'Enter your password, or ask for a code.' }),
});

interface SignInScreenProps extends AuthScreenProps<'SignIn'> {
  /** The account whose session the server ended, if any. */
  expiredEmail: string | null;
}

export function SignInScreen({ navigation, expiredEmail }: SignInScreenProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const form = useJoiForm(schema, { email: expiredEmail ?? '', password: '' });
  const logIn = useLogIn();
  const requestCode = useRequestCode();

  const submit = form.handleSubmit((values) => {
    if (logIn.isPending) return;
    requestCode.reset();
    logIn.mutate(values, {
      onError(error) {
        if (!hasErrorCode(error, 'invalid_credentials')) return;
        form.setError('password', { message: "That email and password don't match." });
      },
    });
  });

  async function sendCode(): Promise<void> {
    logIn.reset();
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('EnterCode', { email }) });
  }

  return (
    <Screen inputClearance={SIGN_IN_BUTTON_CLEARANCE} contentStyle={styles.content}>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Horseshoe size={46} color={colours.onAccent} />
        </View>
        <Text role="heading" variant="display">
          Pritchel
        </Text>
        <Text tone="secondary">{'Every horse, visit and hoof photo.\nWith or without signal.'}</Text>
      </View>
      {expiredEmail !== null && (
        <Banner
          tone="accent"
          message="Sign in again to keep syncing. Your work is safe on this phone."
          style={styles.notice}
        />
      )}
      <FormTextField control={form.control} name="email" {...ACCOUNT_EMAIL_PROPS} {...chainFocus(form, 'password')} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <View style={styles.actions}>
        <AuthFailureBanner error={logIn.error ?? requestCode.error} fieldErrorCode="invalid_credentials" />
        <Button label="Sign in" isLoading={logIn.isPending} onPress={submit} />
        <Button label="Email me a code" variant="secondary" isLoading={requestCode.isPending} onPress={sendCode} />
      </View>
      <View style={styles.signUp}>
        <Button
          label="Create an account"
          variant="text"
          onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
        />
        <Text variant="secondary" tone="secondary" align="center" style={styles.trial}>
          Free for 14 days. No ads, no tracking.
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  brand: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: 18,
    backgroundColor: colours.accent,
  },
  notice: { marginBottom: spacing.sm },
  actions: { gap: 10, marginTop: spacing.lg },
  signUp: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
  trial: { marginTop: -spacing.md, pointerEvents: 'none' },
}));
