import type { ReactElement } from 'react';
import { FirstSyncProgress, SyncChip } from '@/features/sync';
import { useStoreQuery } from '@/queries/store-query';
import { syncQueries } from '@/queries/sync';
import { useFormatter } from '@/shared/format';
import { Screen, TabHeader } from '@/shared/ui';

export function HubScreen(): ReactElement {
  const { today, formatLongWeekdayDate } = useFormatter();
  const hasCompletedFirstSync = useStoreQuery(syncQueries.hasCompletedFirstSync());
  return (
    <Screen header={<TabHeader title="Today" overline={formatLongWeekdayDate(today)} trailing={<SyncChip />} />}>
      {hasCompletedFirstSync.data === false && <FirstSyncProgress />}
    </Screen>
  );
}
