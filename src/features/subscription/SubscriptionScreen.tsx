import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlan } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Header, Screen, Text } from '@/shared/ui';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';
import { RefreshPlanActions } from './RefreshPlanActions';
import { StoreActions } from './StoreActions';

export function SubscriptionScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing, links } = useDevice();
  const isSubscribed = usePlan() === 'active';
  const footer = billing ? <StoreActions billing={billing} /> : !isSubscribed && <RefreshPlanActions />;
  return (
    <Screen header={<Header title="Subscription" />} footer={footer} isBannerHidden contentStyle={styles.content}>
      <PlanCard />
      <Benefits />
      <Text variant="caption" tone="secondary">
        A subscription renews automatically until you cancel it in the store where you bought it. Without one, your
        records stay here to view and export.
      </Text>
      <ButtonRow>
        {billing && (
          <Button label="Terms of use" variant="text" isCompact onPress={() => void links.openUrl(billing.termsUrl)} />
        )}
        <Button label="Privacy" variant="text" isCompact onPress={() => navigation.navigate('Privacy')} />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm } });
