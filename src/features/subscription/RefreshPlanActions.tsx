import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useRefreshPlan } from '@/queries/billing';
import { Banner, Button } from '@/shared/ui';
import { OutcomeNotice } from './OutcomeNotice';

/** Takes the place of the store's buttons on a device that cannot buy. */
export function RefreshPlanActions(): ReactElement {
  const refresh = useRefreshPlan();
  const message = refresh.isSuccess
    ? 'No subscription on this account yet. One bought on another device will apply here too.'
    : "Subscribing isn't available on this device. A subscription bought on another device applies here too.";
  return (
    <>
      {refresh.isError ? (
        <OutcomeNotice outcome="needsConnection" />
      ) : (
        <Banner tone="neutral" icon={Info} message={message} />
      )}
      <Button label="Check again" variant="secondary" isLoading={refresh.isPending} onPress={() => refresh.mutate()} />
    </>
  );
}
