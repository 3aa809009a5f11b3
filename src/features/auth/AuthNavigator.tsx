import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { AuthResponse } from '@/queries/auth';
import { CreateAccountScreen } from './CreateAccountScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import type { AuthParams } from './routes';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator({ expiredEmail }: { expiredEmail: string | null }): ReactElement {
  // A code works once, so the screens that lead to it are removed as soon as it is verified.
  const [codeSession, setCodeSession] = useState<AuthResponse | null>(null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {codeSession ? (
        <Stack.Screen name="SetPassword">
          {() => <SetPasswordScreen codeSession={codeSession} onExpired={() => setCodeSession(null)} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn">
            {(props) => <SignInScreen {...props} expiredEmail={expiredEmail} />}
          </Stack.Screen>
          <Stack.Screen name="EnterCode">
            {(props) => <EnterCodeScreen {...props} onVerified={setCodeSession} />}
          </Stack.Screen>
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
