import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useLocalDay } from '@/queries/account-context';
import { assignmentQueries } from '@/queries/photo-assignment';
import { useStoreQuery } from '@/queries/store-query';
import { joinDetails } from '@/shared/format';
import { Avatar, ChipGroup, OptionSheet, type SheetOption } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';
import type { HorseSuggestions } from '@/storage/photos/photo-assignment';
import { IconChip } from './IconChip';

interface HorseFieldProps {
  suggestions: HorseSuggestions;
  horse: DueHorse | null;
  onSelect(horseId: string): void;
}

function toSearchOption({ id, name, clientId, clientName, town, archived }: DueHorse): SheetOption<string> {
  return {
    value: id,
    label: name,
    description: joinDetails([clientName, town, archived && 'Archived']),
    leading: <Avatar name={name} clientId={clientId} kind="horse" />,
  };
}

export function HorseField({ suggestions, horse, onSelect }: HorseFieldProps): ReactElement {
  const { stop, suggestedHorses } = suggestions;
  const [isSearching, setSearching] = useState(false);
  const { data: allHorses } = useStoreQuery(assignmentQueries.allHorses(useLocalDay()), { enabled: isSearching });
  const searchOptions = useMemo(() => allHorses?.map(toSearchOption), [allHorses]);

  const isChosenBySearch = horse && !suggestedHorses.some(({ id }) => id === horse.id);
  const chipHorses = isChosenBySearch ? [...suggestedHorses, horse] : suggestedHorses;
  const options = chipHorses.map(({ id, name, clientId, clientName }) => {
    const isAmbiguous = chipHorses.some((other) => other.id !== id && other.name === name);
    const isFromAnotherYard = stop !== null && clientId !== stop.client.id;
    return { value: id, label: joinDetails([name, (isAmbiguous || isFromAnotherYard) && clientName]) };
  });

  return (
    <>
      <ChipGroup
        label={joinDetails(['Horse', stop ? `taken during ${stop.client.name}'s appointment` : 'recent'])}
        options={options}
        value={horse?.id ?? null}
        onSelect={onSelect}
      >
        <IconChip label="Search horses" icon={Search} onPress={() => setSearching(true)} />
      </ChipGroup>
      <OptionSheet
        isOpen={isSearching && searchOptions !== undefined}
        title="Choose a horse"
        searchPlaceholder="Horse, client or town"
        options={searchOptions ?? []}
        value={horse?.id ?? null}
        onSelect={onSelect}
        onClose={() => setSearching(false)}
      />
    </>
  );
}
