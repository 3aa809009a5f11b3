import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { CalendarDate } from '@/domain/dates';
import {
  getDefaultVisitChoice,
  getInitialSectionChoice,
  type SectionChoice,
  type VisitChoice,
} from '@/domain/photos/photo-assignment';
import type { Photo } from '@/domain/records';
import { toLocalDate } from '@/domain/time-zones';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { useLocalDay } from '@/queries/account-context';
import { assignmentQueries } from '@/queries/photo-assignment';
import { useStoreQuery } from '@/queries/store-query';
import type { DueHorse } from '@/storage/horses/due-horses';
import type { HorseSuggestions } from '@/storage/photos/photo-assignment';

/** What the farrier has changed. Everything else follows its default. */
interface AssignmentEdits {
  horseId?: string;
  visit?: VisitChoice;
  keepsDueDate?: boolean;
  section?: SectionChoice;
}

export interface AssignmentForm {
  suggestionsQuery: UseQueryResult<HorseSuggestions>;
  takenDate: CalendarDate;
  horse: DueHorse | null;
  visits: VisitSummary[];
  /** Null until a horse is chosen and its visits have loaded. */
  visit: VisitChoice | null;
  /** True while `horse` and `visits` are still the previous choice, which keeps the sheet's height steady. */
  isLoadingHorse: boolean;
  keepsDueDate: boolean;
  section: SectionChoice;
  edit(edits: AssignmentEdits): void;
}

/** `photos` must be ordered oldest first. The form resets each time that `isOpen` becomes true. */
export function useAssignmentForm(photos: readonly Photo[], isOpen: boolean): AssignmentForm {
  const day = useLocalDay();
  const [edits, setEdits] = useState<AssignmentEdits>({});
  if (!isOpen && Object.keys(edits).length > 0) setEdits({});

  const [firstPhoto] = photos;
  const suggestionsQuery = useStoreQuery(assignmentQueries.horseSuggestions(day, firstPhoto?.takenAt ?? ''), {
    enabled: isOpen && firstPhoto !== undefined,
  });
  const stopHorses = suggestionsQuery.data?.stop?.horses ?? [];
  // With several horses at the appointment, a guess would move the wrong horse's due date.
  const onlyStopHorse = stopHorses.length === 1 ? stopHorses[0] : undefined;
  const horseId = edits.horseId ?? firstPhoto?.horseId ?? onlyStopHorse?.id;
  const { data: chosen, isPlaceholderData } = useStoreQuery(assignmentQueries.horseWithVisits(day, horseId ?? ''), {
    enabled: isOpen && horseId !== undefined,
    keepsPreviousValue: horseId !== undefined,
  });

  const localDate = firstPhoto ? toLocalDate(firstPhoto.takenAt, day.timeZone) : day.today;
  const takenDate = localDate < day.today ? localDate : day.today;
  return {
    suggestionsQuery,
    takenDate,
    horse: chosen?.horse ?? null,
    visits: chosen?.visits ?? [],
    visit: chosen
      ? (edits.visit ?? getDefaultVisitChoice(chosen.visits, takenDate, firstPhoto?.visitId ?? null))
      : null,
    isLoadingHorse: isPlaceholderData,
    keepsDueDate: edits.keepsDueDate ?? false,
    section: edits.section ?? getInitialSectionChoice(photos),
    edit: (newEdits) => setEdits((previousEdits) => ({ ...previousEdits, ...newEdits })),
  };
}
