import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SyncStatus } from '@/domain/sync-status';
import { useSyncStatus } from '@/queries/sync';
import { joinDetails } from '@/shared/format';
import { sizes } from '@/shared/theme';
import { Badge, Touchable } from '@/shared/ui';
import { STATUS_STYLES } from './status-styles';

function getChipLabel(status: SyncStatus, pendingCount: number): string {
  const pendingLabel = `Pending ${pendingCount}`;
  const labels: Record<SyncStatus, string> = {
    offline: joinDetails(['Offline', pendingCount > 0 && pendingLabel]),
    needsAttention: 'Needs a look',
    pending: pendingLabel,
    syncing: 'Syncing',
    failed: 'Retrying',
    synced: 'Synced',
  };
  return labels[status];
}

export function SyncChip(): ReactElement | null {
  const navigation = useNavigation();
  const sync = useSyncStatus();
  if (!sync) return null;
  const label = getChipLabel(sync.status, sync.pendingCount);
  return (
    <Touchable aria-label={`Sync: ${label}`} onPress={() => navigation.navigate('Sync')} style={styles.target}>
      <Badge label={label} {...STATUS_STYLES[sync.status]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
