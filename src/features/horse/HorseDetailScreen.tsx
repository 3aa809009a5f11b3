import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Horse } from '@/domain/records';
import {
  isTimelineFiltered,
  NO_TIMELINE_FILTER,
  type TimelineEntry,
  type TimelineFilter,
} from '@/domain/visits/visit-timeline';
import { useLocalDay } from '@/queries/account-context';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { usePendingIds } from '@/queries/sync';
import { visitQueries } from '@/queries/visits';
import type { ScreenProps } from '@/shared/navigation/routes';
import { sizes, spacing } from '@/shared/theme';
import {
  Button,
  ButtonRow,
  EmptyState,
  Header,
  ProfileSkeleton,
  QueryView,
  Screen,
  Skeleton,
  VirtualList,
  type VirtualListRef,
} from '@/shared/ui';
import { getVisitDraftKey } from '@/storage/visits/visit-drafts';
import { HorseSummary } from './HorseSummary';
import { TimelineHeader } from './TimelineHeader';
import { TimelineRow } from './TimelineRow';

/** The first read fills the screen and no more, so that opening costs the same for any length of history. */
const INITIAL_ENTRY_COUNT = 8;
const PAGE_ENTRY_COUNT = 24;
const NAME_HEIGHT = 36;

export function HorseDetailScreen({ route }: ScreenProps<'HorseDetail'>): ReactElement {
  return <HorseDetail key={route.params.horseId} horseId={route.params.horseId} />;
}

function HorseDetail({ horseId }: { horseId: string }): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_TIMELINE_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isNameScrolledAway, setIsNameScrolledAway] = useState(false);
  const listRef = useRef<VirtualListRef<TimelineEntry>>(null);
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const profileQuery = useStoreQuery(visitQueries.horseProfile(horseId, useLocalDay()), { keepsPreviousValue: true });
  const timelineQuery = useStoreQuery(visitQueries.timeline(horseId, filter, entryCount), { keepsPreviousValue: true });
  const pendingVisitIds = usePendingIds('visit');
  const { entries = [], hasMore = false } = timelineQuery.data ?? {};
  // While the unfiltered list reloads, the previous value may be a filter's empty result.
  const isFiltered = isTimelineFiltered(filter) || timelineQuery.isPlaceholderData;

  function refetchQueries(): void {
    void profileQuery.refetch();
    void timelineQuery.refetch();
  }

  function changeFilter(nextFilter: TimelineFilter): void {
    setFilter(nextFilter);
    setEntryCount(INITIAL_ENTRY_COUNT);
  }

  // The filter replaces the summary, which keeps its field and its results above the keyboard.
  function toggleFilter(): void {
    setIsFilterOpen(!isFilterOpen);
    changeFilter(NO_TIMELINE_FILTER);
    listRef.current?.scrollToTop();
  }

  const renderEmptyTimeline = (horse: Horse) =>
    isFiltered ? (
      <EmptyState
        isCompact
        icon={SearchX}
        tone="neutral"
        title="No visits match"
        message="Try another hoof, tag or word."
        action={{ label: 'Show all visits', onPress: () => changeFilter(NO_TIMELINE_FILTER) }}
      />
    ) : (
      <EmptyState
        isCompact
        title="No visits yet"
        message={
          horse.archived
            ? `Bring ${horse.name} back from the archive, under Edit, to log one.`
            : `Log a visit to start ${horse.name}'s history.`
        }
      />
    );

  return (
    <QueryView
      query={{ data: profileQuery.data, isError: profileQuery.isError, refetch: refetchQueries }}
      recordName="horse"
      skeleton={<ProfileSkeleton />}
      renderFallback={(state) => <Screen header={<Header />}>{state}</Screen>}
    >
      {(profile) => {
        const { horse } = profile;
        const editHorse = () => navigation.navigate('HorseForm', { clientId: horse.clientId, horseId });
        return (
          <Screen
            isScrollable={false}
            header={
              <Header
                title={isFilterOpen || isNameScrolledAway ? horse.name : undefined}
                action={{ label: 'Edit', onPress: editHorse }}
              />
            }
            footer={!horse.archived && <HorseActions horse={horse} />}
          >
            <VirtualList
              ref={listRef}
              data={entries}
              keyExtractor={({ visit }) => visit.id}
              renderItem={({ item }) => (
                <TimelineRow entry={item} hoof={filter.hoof} isPending={pendingVisitIds.has(item.visit.id)} />
              )}
              ListHeaderComponent={
                <>
                  {!isFilterOpen && <HorseSummary profile={profile} />}
                  <TimelineHeader
                    horseId={horseId}
                    hasVisits={isFilterOpen || isFiltered || entries.length > 0}
                    filter={filter}
                    isFilterOpen={isFilterOpen}
                    onToggleFilter={toggleFilter}
                    onChangeFilter={changeFilter}
                  />
                </>
              }
              ListEmptyComponent={
                <QueryView query={timelineQuery} skeleton={<Skeleton rowCount={3} />}>
                  {() => renderEmptyTimeline(horse)}
                </QueryView>
              }
              onEndReached={() => hasMore && setEntryCount(entries.length + PAGE_ENTRY_COUNT)}
              onEndReachedThreshold={0.5}
              onScroll={({ nativeEvent }) => setIsNameScrolledAway(nativeEvent.contentOffset.y > NAME_HEIGHT)}
              automaticallyAdjustKeyboardInsets
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.list}
            />
          </Screen>
        );
      }}
    </QueryView>
  );
}

function HorseActions({ horse: { id: horseId, clientId } }: { horse: Horse }): ReactElement {
  const navigation = useNavigation();
  const { data: draft } = useStoreQuery(recordQueries.deviceValue(getVisitDraftKey(horseId, null)));
  return (
    <ButtonRow>
      <Button
        label="Book"
        variant="secondary"
        onPress={() => navigation.navigate('AppointmentForm', { clientId, horseIds: [horseId] })}
      />
      <Button
        label={draft ? 'Finish visit' : 'Log visit'}
        onPress={() => navigation.navigate('LogVisit', { horseId })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg } });
