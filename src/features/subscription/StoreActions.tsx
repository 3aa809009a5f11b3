import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Billing } from '@/platform/billing';
import { usePlan } from '@/queries/account-context';
import { useOffer, useStoreAction } from '@/queries/billing';
import { useDevice, useIsOnline } from '@/queries/device-context';
import { Banner, Button, SkeletonBlock, Text } from '@/shared/ui';
import { OutcomeNotice } from './OutcomeNotice';
import { formatOffer } from './plan-text';

function Price({ billing }: { billing: Billing }): ReactElement | null {
  const offer = useOffer(billing);
  const isOnline = useIsOnline();
  if (offer.data) {
    return (
      <Text variant="heading" align="center">
        {formatOffer(offer.data)}
      </Text>
    );
  }
  if (offer.isFetching) return <SkeletonBlock height={26} />;
  if (!offer.isError || !isOnline) return null;
  return (
    <Banner
      message="The store didn't send its price."
      action={{ label: 'Retry', onPress: () => void offer.refetch() }}
    />
  );
}

export function StoreActions({ billing }: { billing: Billing }): ReactElement {
  const { links } = useDevice();
  const isOnline = useIsOnline();
  const isSubscribed = usePlan() === 'active';
  const hasOffer = useOffer(billing).data !== undefined;
  const action = useStoreAction(billing);
  const isSettled = isSubscribed && (action.data === 'pending' || action.data === 'unverified');
  const latestOutcome = isSettled ? 'purchased' : action.data;
  const outcome = isOnline ? latestOutcome : 'needsConnection';
  const isUnavailable = !isOnline || action.isPending;
  const runningAction = action.isPending ? action.variables : null;

  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {!isSubscribed && <Price billing={billing} />}
      <View>
        {isSubscribed ? (
          <Button
            label="Manage subscription"
            variant="neutral"
            onPress={() => void links.openUrl(billing.managementUrl)}
          />
        ) : (
          <Button
            label="Subscribe"
            isLoading={runningAction === 'purchase'}
            isDisabled={runningAction !== 'purchase' && (isUnavailable || !hasOffer)}
            onPress={() => action.mutate('purchase')}
          />
        )}
        <Button
          label="Restore purchases"
          variant="text"
          isLoading={runningAction === 'restore'}
          isDisabled={runningAction !== 'restore' && isUnavailable}
          onPress={() => action.mutate('restore')}
        />
      </View>
    </>
  );
}
