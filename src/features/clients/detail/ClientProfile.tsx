import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Client } from '@/domain/records';
import { usePendingIds } from '@/queries/sync';
import { formatCount, joinDetails } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Avatar, PendingBadge, Text } from '@/shared/ui';

const MAX_TITLE_NAME_LENGTH = 24;

export function ClientProfile({ client, horseCount }: { client: Client; horseCount: number }): ReactElement {
  const isPending = usePendingIds('client').has(client.id);
  return (
    <View style={styles.profile}>
      <Avatar name={client.name} clientId={client.id} size="large" />
      <View style={styles.lines}>
        <Text role="heading" variant={client.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}>
          {client.name}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" tone="secondary" style={styles.summary}>
            {joinDetails([client.town, horseCount === 0 ? 'No horses' : formatCount(horseCount, 'horse')])}
          </Text>
          {isPending && <PendingBadge style={styles.badge} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: spacing.lg },
  lines: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summary: { flexShrink: 1 },
  // The badge comes and goes with each sync, so it must not change the row's height.
  badge: { marginVertical: -spacing.xs },
});
