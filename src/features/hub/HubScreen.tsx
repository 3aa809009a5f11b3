import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TrialNotice } from '@/features/subscription';
import { FirstSyncProgress, SyncChip } from '@/features/sync';
import { useLocalDay } from '@/queries/account-context';
import { photoQueries } from '@/queries/photos';
import { planningQueries } from '@/queries/planning';
import { useStoreQuery } from '@/queries/store-query';
import { syncQueries } from '@/queries/sync';
import { useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { QueryView, Screen, TabHeader } from '@/shared/ui';
import { CountTiles } from './CountTiles';
import { EmptyHub } from './EmptyHub';
import { HubSkeleton } from './HubSkeleton';
import { LookAheadSection } from './LookAheadSection';
import { NeedsLoggingSection } from './NeedsLoggingSection';
import { PullToSyncView } from './PullToSyncView';
import { TodaySection } from './TodaySection';

const INITIAL_UNLOGGED_STOP_LIMIT = 3;
const UNLOGGED_STOP_PAGE_SIZE = 10;
/** In a narrower window the long date would wrap beside the widest sync chip. */
const MIN_LONG_DATE_WIDTH = 360;
const EMPTY_TRAY = { photoCount: 0, pendingCount: 0 };

export function HubScreen(): ReactElement {
  const { today, formatLongWeekdayDate, formatShortWeekdayDate } = useFormatter();
  const { width } = useWindowDimensions();
  const date = width < MIN_LONG_DATE_WIDTH ? formatShortWeekdayDate(today) : formatLongWeekdayDate(today);
  const firstSyncQuery = useStoreQuery(syncQueries.hasCompletedFirstSync());
  return (
    <Screen header={<TabHeader title="Today" overline={date} trailing={<SyncChip />} />} isScrollable={false}>
      <PullToSyncView>
        <TrialNotice style={styles.trialNotice} />
        <QueryView query={firstSyncQuery} skeleton={<HubSkeleton />}>
          {(hasCompletedFirstSync) => (hasCompletedFirstSync ? <HubContent /> : <FirstSyncProgress />)}
        </QueryView>
      </PullToSyncView>
    </Screen>
  );
}

function HubContent(): ReactElement {
  const [unloggedStopLimit, setUnloggedStopLimit] = useState(INITIAL_UNLOGGED_STOP_LIMIT);
  const hubQuery = useStoreQuery(planningQueries.hub(useLocalDay(), unloggedStopLimit), { keepsPreviousValue: true });
  const { data: tray = EMPTY_TRAY } = useStoreQuery(photoQueries.traySummary());
  return (
    <QueryView query={hubQuery} skeleton={<HubSkeleton />}>
      {(hub) =>
        hub.hasClients ? (
          <>
            <CountTiles counts={hub} tray={tray} />
            <TodaySection hub={hub} />
            <NeedsLoggingSection
              {...hub.unloggedStops}
              onShowMore={() => setUnloggedStopLimit(unloggedStopLimit + UNLOGGED_STOP_PAGE_SIZE)}
            />
            <LookAheadSection hub={hub} hasHeading={hub.unloggedStops.totalCount > 0} />
          </>
        ) : (
          <EmptyHub tray={tray} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ trialNotice: { marginBottom: spacing.sm } });
