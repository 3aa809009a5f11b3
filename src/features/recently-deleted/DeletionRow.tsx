import type { ReactElement } from 'react';
import { countDaysBetween } from '@/domain/dates';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { joinNames } from '@/domain/reminder-template';
import { toLocalDate } from '@/domain/time-zones';
import { formatCount, useFormatter } from '@/shared/format';
import { describeSubject } from '@/shared/records/describe-subject';
import { Button, ListRow, Text } from '@/shared/ui';
import type { Deletion } from '@/storage/recently-deleted';

const EXPIRY_WARNING_DAY_COUNT = 3;

interface DeletionRowProps {
  deletion: Deletion;
  onRestore(): void;
}

export function DeletionRow({ deletion, onRestore }: DeletionRowProps): ReactElement {
  const formatter = useFormatter();
  const { icon, title, detail } = describeSubject(deletion.subject, formatter);
  const descendants = deletion.descendantCounts.map(({ entity, recordCount }) => formatCount(recordCount, entity));
  const elapsedDayCount = countDaysBetween(toLocalDate(deletion.deletedAt, formatter.timeZone), formatter.today);
  const remainingDayCount = TOMBSTONE_RETENTION_DAYS - elapsedDayCount;
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={descendants.length > 0 ? `${detail}\nWith ${joinNames(descendants)}` : detail}
      action={
        <Button label="Restore" aria-label={`Restore ${title}`} variant="secondary" isCompact onPress={onRestore} />
      }
    >
      <Text variant="caption" tone={remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'secondary'}>
        {remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Last day'}
      </Text>
    </ListRow>
  );
}
