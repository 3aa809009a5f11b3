import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { EveningAlerts } from '@/features/reminders';
import { LapsedBannerProvider, SubscribePrompt } from '@/features/subscription';
import { AccountContext } from '@/queries/account-context';
import { refreshQueriesOnCommit } from '@/queries/store-query';
import { useNavigationTheme } from '@/shared/theme';
import { ToastHost } from '@/shared/ui';
import type { Account } from '@/sync/account';
import { PracticeProvider } from './PracticeProvider';
import { createQueryClient } from './query-client';
import { StackNavigator } from './StackNavigator';

export function SignedInApp({ account }: { account: Account }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const stopRefreshing = refreshQueriesOnCommit(queryClient, account.store);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') account.resume();
    });
    return () => {
      appStateSubscription.remove();
      stopRefreshing();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <PracticeProvider>
          <SignedInNavigation />
        </PracticeProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

function SignedInNavigation(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <LapsedBannerProvider>
        <StackNavigator />
      </LapsedBannerProvider>
      <SubscribePrompt />
      <EveningAlerts />
      <ToastHost />
    </NavigationContainer>
  );
}
