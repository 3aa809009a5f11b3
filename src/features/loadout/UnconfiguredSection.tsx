import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { LoadoutHorse } from '@/domain/loadout/loadout-lines';
import { Avatar, Button, ListRow, SectionHeader, Text } from '@/shared/ui';

const COLLAPSED_HORSE_COUNT = 5;

/** Names the horses that have no shoe configuration. Each opens the Shoe picker. */
export function UnconfiguredSection({ horses }: { horses: readonly LoadoutHorse[] }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHorses = isExpanded ? horses : horses.slice(0, COLLAPSED_HORSE_COUNT);
  return (
    <>
      <SectionHeader title="No shoes set" />
      <Text variant="secondary" tone="secondary">
        {horses.length === 1 ? "This horse isn't counted yet." : "These horses aren't counted yet."}
      </Text>
      {visibleHorses.map(({ id, name, clientId, clientName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} clientId={clientId} kind="horse" size="small" />}
          title={name}
          subtitle={clientName}
          trailing={
            <Text variant="bodyStrong" tone="accent">
              Set shoes
            </Text>
          }
          onPress={() => navigation.navigate('ShoePicker', { horseId: id })}
        />
      ))}
      {visibleHorses.length < horses.length && (
        <Button label={`Show all ${horses.length}`} variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
