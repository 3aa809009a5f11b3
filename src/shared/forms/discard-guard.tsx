import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/shared/ui';

export interface DiscardGuard {
  /** The confirmation sheet. Render it anywhere in the screen. */
  sheet: ReactElement;
  /** Leaves without asking, as after a save. `navigate` must navigate synchronously, and defaults to going back. */
  leave(navigate?: () => void): void;
}

/** While `isDirty` is true, asks before the header, a swipe or Android's back button removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  // React Navigation does not block an action that it has already reported, so dispatching it again completes it.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leave(navigate = () => navigation.goBack()): void {
    isLeaving.current = true;
    navigate();
    isLeaving.current = false;
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const sheet = (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { sheet, leave };
}
