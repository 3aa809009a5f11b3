import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CalendarDate } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { usePendingIds } from '@/queries/sync';
import { DueText } from '@/shared/planning';
import { Avatar, ListRow, PendingBadge, SectionHeader, Text } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';

interface ClientHorsesProps {
  horses: DueHorse[];
  /** Null when the screen's footer already offers it. */
  onAddHorse: (() => void) | null;
}

export function ClientHorses({ horses, onAddHorse }: ClientHorsesProps): ReactElement {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const pendingIds = usePendingIds('horse');
  const activeHorses = horses.filter((horse) => !horse.archived);
  const archivedHorses = horses.filter((horse) => horse.archived);

  const renderHorse = (horse: DueHorse) => (
    <ListRow
      key={horse.id}
      title={horse.name}
      tone={horse.archived ? 'secondary' : 'primary'}
      subtitle={describeException(horse, today)}
      leading={<Avatar name={horse.name} clientId={horse.clientId} kind="horse" />}
      trailing={pendingIds.has(horse.id) && <PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
    >
      {describeException(horse, today) === null && <DueText horse={horse} />}
    </ListRow>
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

/** Returns the text that replaces a horse's due date, or null when the due date says it all. */
function describeException({ archived, status, nextDueDate }: DueHorse, today: CalendarDate): string | null {
  if (archived) return 'Archived';
  if (nextDueDate === null) return 'Never visited';
  // A horse past its due date is not overdue while an appointment booked in time is still open.
  return status === 'notDue' && nextDueDate < today ? 'Needs logging' : null;
}
