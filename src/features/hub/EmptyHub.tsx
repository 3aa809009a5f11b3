import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '@/shared/format';
import { Banner, EmptyState } from '@/shared/ui';
import type { TraySummary } from '@/storage/photos/photos';

export function EmptyHub({ tray }: { tray: TraySummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {tray.photoCount > 0 && (
        <Banner
          tone="accent"
          icon={Images}
          message={joinDetails([formatCount(tray.photoCount, 'unassigned photo'), tray.pendingCount > 0 && 'Pending'])}
          action={{ label: 'View', onPress: () => navigation.navigate('Tray') }}
        />
      )}
      <EmptyState
        title="Start your book"
        message="Add a client and their horses, and you'll see who is due each morning."
        action={{ label: 'Add your first client', onPress: () => navigation.navigate('ClientForm') }}
        secondaryAction={{ label: 'Import from a spreadsheet', onPress: () => navigation.navigate('Import') }}
      />
    </>
  );
}
