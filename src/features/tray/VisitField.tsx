import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/dates';
import type { VisitChoice } from '@/domain/photos/photo-assignment';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { useFormatter } from '@/shared/format';
import { ChipGroup, OptionSheet } from '@/shared/ui';
import { IconChip } from './IconChip';

interface VisitFieldProps {
  /** Newest first. */
  visits: readonly VisitSummary[];
  takenDate: CalendarDate;
  /** Null hides the field, until a horse is chosen. */
  value: VisitChoice | null;
  onSelect(choice: VisitChoice): void;
}

function getChoiceKey(choice: VisitChoice): string {
  return choice.kind === 'new' ? choice.date : choice.id;
}

export function VisitField({ visits, takenDate, value, onSelect }: VisitFieldProps): ReactElement | null {
  const { today, formatShortDate, formatLongDateWithYear } = useFormatter();
  const [isListOpen, setListOpen] = useState(false);
  if (!value) return null;

  const newDates = visits.some(({ date }) => date === takenDate) ? [today] : [...new Set([takenDate, today])];
  const newChoices = newDates.map((date): VisitChoice => ({ kind: 'new', date }));
  const existingChoices = visits.map((visit): VisitChoice => ({ kind: 'existing', ...visit }));
  const chipChoices = existingChoices.filter(
    (choice, visitIndex) =>
      visitIndex === 0 || choice.date === takenDate || getChoiceKey(choice) === getChoiceKey(value),
  );

  function formatChoice({ kind, date }: VisitChoice): string {
    if (date === today) return kind === 'new' ? 'New visit today' : "Today's visit";
    return kind === 'new' ? `New visit on ${formatShortDate(date)}` : formatShortDate(date);
  }

  function selectKey(key: string): void {
    const choice = [...newChoices, ...existingChoices].find((candidate) => getChoiceKey(candidate) === key);
    if (choice) onSelect(choice);
  }

  return (
    <>
      <ChipGroup
        label="Visit"
        options={[...newChoices, ...chipChoices].map((choice) => ({
          value: getChoiceKey(choice),
          label: formatChoice(choice),
        }))}
        value={getChoiceKey(value)}
        onSelect={selectKey}
      >
        {chipChoices.length < visits.length && (
          <IconChip label="All visits" icon={Ellipsis} onPress={() => setListOpen(true)} />
        )}
      </ChipGroup>
      <OptionSheet
        isOpen={isListOpen}
        title="Choose a visit"
        options={visits.map(({ id, date }) => ({ value: id, label: formatLongDateWithYear(date) }))}
        value={getChoiceKey(value)}
        onSelect={selectKey}
        onClose={() => setListOpen(false)}
      />
    </>
  );
}
