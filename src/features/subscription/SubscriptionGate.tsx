import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { usePlan } from '@/queries/account-context';
import { openSubscribePrompt } from '@/shared/navigation/subscribe-prompt';

/**
 * Pops an editing route that a lapsed farrier navigates to, and opens the subscribe prompt over the previous screen.
 * The plan is read only at mount, so a form that is already open keeps its values when the plan lapses.
 */
export function SubscriptionGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [isBlocked] = useState(usePlan() === 'lapsed');

  // A layout effect pops the route before its first frame is painted.
  useLayoutEffect(() => {
    if (!isBlocked) return;
    navigation.goBack();
    openSubscribePrompt();
  }, [isBlocked, navigation]);

  return isBlocked ? null : children;
}
