import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { closeSubscribePrompt, useSubscribePrompt } from '@/shared/navigation/subscribe-prompt';
import { ConfirmSheet } from '@/shared/ui';
import { SUBSCRIBE_PROMPT_MESSAGE, SUBSCRIBE_PROMPT_TITLE } from './plan-text';

export function SubscribePrompt(): ReactElement {
  const navigation = useNavigation();
  const { isOpen } = useSubscribePrompt();
  // The prompt's state is global, so it must not stay open for the next account.
  useEffect(() => closeSubscribePrompt, []);

  function openSubscription(): void {
    closeSubscribePrompt();
    navigation.navigate('Subscription');
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={SUBSCRIBE_PROMPT_TITLE}
      message={SUBSCRIBE_PROMPT_MESSAGE}
      confirmLabel="Subscribe"
      cancelLabel="Not now"
      onConfirm={openSubscription}
      onClose={closeSubscribePrompt}
    />
  );
}
