import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlan, useSettings } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { spacing, useIsLargeText } from '@/shared/theme';
import { Button, Header, Screen, Text } from '@/shared/ui';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';
import { RefreshPlanActions } from './RefreshPlanActions';
import { StoreActions } from './StoreActions';

export function SubscriptionScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing, links } = useDevice();
  const isSubscribed = usePlan() === 'active';
  // A subscription that lapsed over a failed payment is fixed in the store.
  const hasSubscribedBefore = useSettings().entitlementExpiresAt !== null && !isSubscribed;
  const isLargeText = useIsLargeText();
  const actions = billing ? <StoreActions billing={billing} /> : !isSubscribed && <RefreshPlanActions />;
  return (
    <Screen
      header={<Header title="Subscription" />}
      footer={!isLargeText && actions}
      isBannerHidden
      contentStyle={styles.content}
    >
      <PlanCard />
      {/* With large text, a fixed footer would leave no room to scroll. */}
      {isLargeText && actions}
      <Benefits />
      <Text variant="caption" tone="secondary">
        A subscription renews automatically until you cancel it in the store where you bought it. Without one, your
        records stay here to view and export.
      </Text>
      <View style={styles.links}>
        {billing && (
          <Button label="Terms of use" variant="text" isCompact onPress={() => void links.openUrl(billing.termsUrl)} />
        )}
        <Button label="Privacy" variant="text" isCompact onPress={() => navigation.navigate('Privacy')} />
        {billing && hasSubscribedBefore && (
          <Button label="Manage" variant="text" isCompact onPress={() => void links.openUrl(billing.managementUrl)} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
