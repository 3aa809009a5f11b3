import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { describeSubject } from '@/shared/records/describe-subject';
import { spacing } from '@/shared/theme';
import { ListRow, SectionHeader, Text } from '@/shared/ui';
import type { SyncReport } from '@/storage/sync-reports/sync-report';

export function WaitingChanges({ report: { waitingChanges, waitingCount } }: { report: SyncReport }): ReactElement {
  const formatter = useFormatter();
  const unlistedCount = waitingCount - waitingChanges.length;
  return (
    <>
      <SectionHeader title="Changes" />
      {waitingCount === 0 && <ListRow icon={Check} tone="secondary" title="No changes waiting" />}
      {waitingChanges.map(({ entityId, subject }) => {
        const { icon, title, detail } = describeSubject(subject, formatter);
        const isDeletion = subject.record.deleted && subject.entity !== 'syncConflict';
        return (
          <ListRow key={entityId} icon={icon} title={title} subtitle={joinDetails([isDeletion && 'Deleted', detail])} />
        );
      })}
      {unlistedCount > 0 && (
        <Text variant="secondary" tone="secondary" style={styles.remainder}>
          And {formatCount(unlistedCount, 'more change')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ remainder: { paddingTop: spacing.md } });
