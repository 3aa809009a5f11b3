import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { usePlan } from '@/queries/account-context';
import { EmptyState, Screen } from '@/shared/ui';
import { SUBSCRIBE_PROMPT_MESSAGE, SUBSCRIBE_PROMPT_TITLE } from './plan-text';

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
        title={SUBSCRIBE_PROMPT_TITLE}
        message={SUBSCRIBE_PROMPT_MESSAGE}
        action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
        secondaryAction={{ label: 'Not now', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
