import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createApi, type Api, type Schemas } from '@/api/client';
import { useSession } from './account-context';
import { useDevice } from './device-context';

export type AuthResponse = Schemas['AuthResponse'];

type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;
type SignUpInput = Pick<Schemas['SignUpRequest'], 'displayName' | 'email' | 'password'>;

function useSignedOutApi(): Api {
  return createApi(useDevice().network, null);
}

export function useLogIn(): Mutation<Schemas['LoginRequest']> {
  const api = useSignedOutApi();
  const session = useSession();
  return useMutation({
    mutationFn: async (body) => session.signIn(await api.request((client) => client.POST('/auth/login', { body }))),
  });
}

/** The new account takes its time zone and region from the device. */
export function useSignUp(): Mutation<SignUpInput> {
  const api = useSignedOutApi();
  const session = useSession();
  const { locale } = useDevice();
  return useMutation({
    async mutationFn(input) {
      const body = { ...input, timeZone: locale.getTimeZone(), regionCode: locale.getRegionCode() };
      await session.signIn(await api.request((client) => client.POST('/auth/signup', { body })));
    },
  });
}

export function useRequestCode(): Mutation<string> {
  const api = useSignedOutApi();
  return useMutation({
    async mutationFn(email) {
      await api.request((client) => client.POST('/auth/code/request', { body: { email } }));
    },
  });
}

/** Returns the new session without opening it; `useFinishCodeSignIn` does that. */
export function useVerifyCode(): Mutation<Schemas['VerifyCodeRequest'], AuthResponse> {
  const api = useSignedOutApi();
  return useMutation({ mutationFn: (body) => api.request((client) => client.POST('/auth/code/verify', { body })) });
}

/** Sets the password unless the input is null, and then opens the session. */
export function useFinishCodeSignIn({ token, farrier }: AuthResponse, onExpired: () => void): Mutation<string | null> {
  const api = createApi(useDevice().network, { token, onExpired });
  const session = useSession();
  return useMutation({
    async mutationFn(newPassword) {
      if (newPassword === null) return session.signIn({ token, farrier });
      await api.request((client) => client.PUT('/account/password', { body: { currentPassword: null, newPassword } }));
      return session.signIn({ token, farrier: { ...farrier, hasPassword: true } });
    },
  });
}
