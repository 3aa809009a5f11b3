import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { SyncStatus } from '@/domain/sync-status';
import { useSyncStatus } from '@/queries/sync';
import { joinDetails } from '@/shared/format';
import { spacing, type Tone } from '@/shared/theme';
import { Badge, Touchable, type Icon } from '@/shared/ui';

export const STATUS_STYLES: Record<SyncStatus, { tone: Tone; icon: Icon }> = {
  offline: { tone: 'warning', icon: CloudOff },
  needsAttention: { tone: 'danger', icon: TriangleAlert },
  pending: { tone: 'neutral', icon: Clock },
  syncing: { tone: 'neutral', icon: RefreshCw },
  failed: { tone: 'warning', icon: RefreshCw },
  synced: { tone: 'accent', icon: CloudCheck },
};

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
    <Touchable aria-label={`Sync: ${label}`} hitSlop={spacing.md} onPress={() => navigation.navigate('Sync')}>
      <Badge label={label} {...STATUS_STYLES[sync.status]} />
    </Touchable>
  );
}
