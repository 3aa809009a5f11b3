import type { TextFieldProps } from '@/shared/ui';

export const ACCOUNT_EMAIL_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  textContentType: 'username',
} satisfies TextFieldProps;
