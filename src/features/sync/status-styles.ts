import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { SyncStatus } from '@/domain/sync-status';
import type { Tone } from '@/shared/theme';
import type { Icon } from '@/shared/ui';

export const STATUS_STYLES: Record<SyncStatus, { tone: Tone; icon: Icon }> = {
  offline: { tone: 'warning', icon: CloudOff },
  needsAttention: { tone: 'warning', icon: CircleAlert },
  pending: { tone: 'neutral', icon: Clock },
  syncing: { tone: 'neutral', icon: RefreshCw },
  failed: { tone: 'warning', icon: RefreshCw },
  synced: { tone: 'accent', icon: CloudCheck },
};
