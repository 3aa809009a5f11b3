import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncStatus } from '@/domain/sync-status';
import { useSyncStatus } from '@/queries/sync';
import { formatCount, useFormatter } from '@/shared/format';
import { getToneColours, spacing, useTheme } from '@/shared/theme';
import { Card, LiveText, Text } from '@/shared/ui';
import { STATUS_STYLES } from './status-styles';

function getHeadline(status: SyncStatus, pendingCount: number, attentionCount: number): string {
  const headlines: Record<SyncStatus, string> = {
    offline: 'No connection',
    needsAttention: `${formatCount(attentionCount, 'thing needs', 'things need')} a look`,
    pending: `${formatCount(pendingCount, 'thing')} to upload`,
    syncing: 'Syncing',
    failed: 'Trying again shortly',
    synced: 'Everything is synced',
  };
  return headlines[status];
}

export function SyncStatusCard(): ReactElement | null {
  const { colours } = useTheme();
  const { formatDateTime } = useFormatter();
  const sync = useSyncStatus();
  if (!sync) return null;

  const { status, pendingCount, attentionCount, lastSyncedAt } = sync;
  const { tone, icon: StatusIcon } = STATUS_STYLES[status];
  return (
    <Card tone={tone} style={styles.card}>
      <StatusIcon size={32} color={getToneColours(colours, tone).foreground} />
      <View style={styles.lines}>
        <LiveText variant="section">{getHeadline(status, pendingCount, attentionCount)}</LiveText>
        <Text variant="secondary" tone="secondary" isTabular>
          {lastSyncedAt ? `Last synced: ${formatDateTime(lastSyncedAt)}` : 'Not synced on this phone yet'}
        </Text>
        {(status === 'offline' || status === 'failed') && (
          <Text variant="secondary" tone="secondary">
            Carry on as usual. Your work is saved on this phone and uploads by itself.
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  lines: { flex: 1, gap: spacing.xxs },
});
