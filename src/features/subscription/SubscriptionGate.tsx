import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { usePlan } from '@/queries/account-context';
import { EmptyState, Screen } from '@/shared/ui';

/** Shows the subscribe prompt in place of an editing screen. A form that is already open stays, with what was typed. */
export function SubscriptionGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isEntitled = usePlan() !== 'lapsed';
  const [hasOpened, setHasOpened] = useState(isEntitled);
  if (isEntitled && !hasOpened) setHasOpened(true);
  if (hasOpened) return children;
  return (
    <Screen isBannerHidden>
      <EmptyState
        icon={Lock}
        title="Subscribe to make changes"
        message="Your clients, horses and photos are all still here to view."
        action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
        secondaryAction={{ label: 'Not now', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
