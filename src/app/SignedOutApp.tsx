import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AuthNavigator } from '@/features/auth';
import { useNavigationTheme } from '@/shared/theme';
import { ToastHost } from '@/shared/ui';
import { createQueryClient } from './query-client';

export function SignedOutApp({ expiredEmail }: { expiredEmail: string | null }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={useNavigationTheme()}>
        <AuthNavigator expiredEmail={expiredEmail} />
      </NavigationContainer>
      <ToastHost />
    </QueryClientProvider>
  );
}
