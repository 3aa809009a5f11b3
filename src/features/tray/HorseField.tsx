import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { sortByName } from '@/domain/search';
import { joinDetails } from '@/shared/format';
import { ChipGroup, OptionSheet, type SheetOption } from '@/shared/ui';
import type { DueHorse } from '@/storage/due-horses';
import type { HorseSuggestions } from '@/storage/photo-assignment';
import { IconChip } from './IconChip';

interface HorseFieldProps {
  suggestions: HorseSuggestions;
  horse: DueHorse | null;
  onSelect(horseId: string): void;
}

function toSearchOptions(horses: readonly DueHorse[]): SheetOption<string>[] {
  return sortByName(horses).map(({ id, name, clientName, town, archived }) => ({
    value: id,
    label: name,
    description: joinDetails([clientName, town, archived && 'Archived']),
  }));
}

export function HorseField({ suggestions, horse, onSelect }: HorseFieldProps): ReactElement {
  const { stop, suggestedHorses, allHorses } = suggestions;
  const [isSearching, setSearching] = useState(false);
  const searchOptions = useMemo(() => (isSearching ? toSearchOptions(allHorses) : []), [allHorses, isSearching]);

  const chipHorses = horse && !suggestedHorses.includes(horse) ? [...suggestedHorses, horse] : suggestedHorses;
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
        isOpen={isSearching}
        title="Choose a horse"
        searchPlaceholder="Horse, client or town"
        options={searchOptions}
        value={horse?.id ?? null}
        onSelect={onSelect}
        onClose={() => setSearching(false)}
      />
    </>
  );
}
