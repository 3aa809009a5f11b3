import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { useAccount } from '@/queries/account-context';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { syncReportQueries } from '@/queries/sync-report';
import { useFormatter } from '@/shared/format';
import { describeSubject } from '@/shared/records/describe-subject';
import { sizes, spacing } from '@/shared/theme';
import { EmptyState, Header, QueryView, Screen, Text, toaster, VirtualList } from '@/shared/ui';
import { restoreDeletion, type Deletion } from '@/storage/sync-reports/recently-deleted';
import { DeletionRow } from './DeletionRow';

export function RecentlyDeletedScreen(): ReactElement {
  const formatter = useFormatter();
  const query = useStoreQuery(syncReportQueries.recentDeletions(useAccount().store.clock));
  const restore = useStoreWrite<Deletion>(restoreDeletion, {
    onSuccess: (_, { subject }) => toaster.show({ message: `${describeSubject(subject, formatter).title} restored` }),
  });

  function renderDeletions(deletions: Deletion[]): ReactElement {
    if (deletions.length === 0) {
      return (
        <EmptyState
          icon={Trash2}
          title="Nothing deleted lately"
          message={`Anything you delete waits here for ${TOMBSTONE_RETENTION_DAYS} days, in case you want it back.`}
        />
      );
    }
    return (
      <VirtualList
        data={deletions}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item }) => <DeletionRow deletion={item} onRestore={() => restore.mutate(item)} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="secondary" tone="secondary" style={styles.introduction}>
            Kept for {TOMBSTONE_RETENTION_DAYS} days. Restoring brings back everything that went with it.
          </Text>
        }
      />
    );
  }

  return (
    <Screen header={<Header title="Recently deleted" />} isScrollable={!query.data?.length}>
      <QueryView query={query}>{renderDeletions}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  introduction: { paddingBottom: spacing.sm },
});
