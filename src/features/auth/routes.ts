import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  SignIn: undefined;
  EnterCode: { email: string };
  CreateAccount: { email: string };
  SetPassword: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
