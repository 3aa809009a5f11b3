import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { countDaysBetween } from '@/domain/dates';
import { usePendingIds } from '@/queries/sync';
import { formatCount, useFormatter } from '@/shared/format';
import { Avatar, ListRow, PendingBadge, SectionHeader, Text } from '@/shared/ui';
import type { DueHorse } from '@/storage/due-horses';

interface ClientHorsesProps {
  horses: DueHorse[];
  /** Null when the screen's footer already offers it. */
  onAddHorse: (() => void) | null;
}

export function ClientHorses({ horses, onAddHorse }: ClientHorsesProps): ReactElement {
  const navigation = useNavigation();
  const pendingIds = usePendingIds('horse');
  const activeHorses = horses.filter((horse) => !horse.archived);
  const archivedHorses = horses.filter((horse) => horse.archived);

  const renderHorse = (horse: DueHorse) => (
    <ListRow
      key={horse.id}
      title={horse.name}
      tone={horse.archived ? 'secondary' : 'primary'}
      subtitle={horse.archived ? 'Archived' : <DueStatusText horse={horse} />}
      leading={<Avatar name={horse.name} clientId={horse.clientId} kind="horse" />}
      trailing={pendingIds.has(horse.id) && <PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
    />
  );

  return (
    <>
      <SectionHeader title="Horses" action={onAddHorse ? { label: 'Add horse', onPress: onAddHorse } : undefined} />
      {horses.length === 0 && (
        <Text variant="secondary" tone="secondary">
          Add a horse to see when it's next due.
        </Text>
      )}
      {[...activeHorses, ...archivedHorses].map(renderHorse)}
    </>
  );
}

function DueStatusText({ horse: { status, nextDueDate } }: { horse: DueHorse }): ReactElement {
  const { today, formatShortDate, formatShortWeekdayDate } = useFormatter();
  if (nextDueDate === null) return <Text>Never visited</Text>;
  if (status === 'overdue') {
    return (
      <Text>
        <Text
          tone="danger"
          weight="semibold"
        >{`${formatCount(countDaysBetween(nextDueDate, today), 'day')} overdue`}</Text>
        {` · due ${formatShortDate(nextDueDate)}`}
      </Text>
    );
  }
  const dueText = nextDueDate === today ? 'Due today' : `Due ${formatShortWeekdayDate(nextDueDate)}`;
  return status === 'comingUp' ? (
    <Text tone="warning" weight="semibold">
      {dueText}
    </Text>
  ) : (
    <Text>{dueText}</Text>
  );
}
