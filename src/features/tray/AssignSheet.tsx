import type { ReactElement } from 'react';
import type { Photo } from '@/domain/records';
import { previewNextDueDate } from '@/domain/visits/visit-form';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount, useFormatter } from '@/shared/format';
import { Button, Sheet, Skeleton, SwitchRow, Text, toaster } from '@/shared/ui';
import { assignPhotos, undoAssignment } from '@/storage/photos/photo-assignment';
import { HorseField } from './HorseField';
import { SectionField } from './SectionField';
import { useAssignmentForm } from './use-assignment-form';
import { VisitField } from './VisitField';

interface AssignSheetProps {
  /** Oldest first. Photos that are already assigned start on their own horse, visit and section. */
  photos: readonly Photo[];
  isOpen: boolean;
  onClose(): void;
  onAssigned?(): void;
}

/** Keep it mounted and toggle `isOpen`. Wrap the handler that opens it in `useWriteGuard`. */
export function AssignSheet({ photos, isOpen, onClose, onAssigned }: AssignSheetProps): ReactElement {
  const { formatLongDate } = useFormatter();
  const form = useAssignmentForm(photos, isOpen);
  const { suggestions, horse, visit, keepsDueDate, section, edit } = form;
  const assign = useStoreWrite(assignPhotos);
  const undo = useStoreWrite(undoAssignment);

  const photoCountText = formatCount(photos.length, 'photo');
  const isNewVisit = visit?.kind === 'new' && !horse?.archived;
  const newDueDate =
    horse &&
    isNewVisit &&
    previewNextDueDate({ date: visit.date, keepsDueDate: false }, horse.lastVisitDate, horse.intervalWeeks);
  const newDueText = newDueDate ? `Next due ${formatLongDate(newDueDate)}` : null;
  const keptDueText = horse?.nextDueDate ? `Still due ${formatLongDate(horse.nextDueDate)}` : 'No due date yet';

  function submitAssignment(): void {
    if (!horse || !visit) return;
    const photoIds = photos.map(({ id }) => id);
    const outcomes = [`${photoCountText} assigned to ${horse.name}`, !keepsDueDate && newDueText];
    assign.mutateAsync({ photoIds, horseId: horse.id, visit, keepsDueDate, section }).then(
      (result) => {
        onClose();
        onAssigned?.();
        toaster.showUndoable(outcomes.filter(Boolean).join('. '), () => undo.mutate(result));
      },
      // The query client reports the failure, and the sheet stays open for another try.
      () => undefined,
    );
  }

  const footer = (
    <Button
      label={horse ? `Assign to ${horse.name}` : 'Choose a horse'}
      isDisabled={!visit || form.isLoadingHorse}
      isLoading={assign.isPending}
      onPress={submitAssignment}
    />
  );
  const hasNoHorses = suggestions?.suggestedHorses.length === 0 && !horse;
  return (
    <Sheet
      isOpen={isOpen && photos.length > 0}
      title={`Assign ${photoCountText}`}
      onClose={onClose}
      footer={hasNoHorses ? <Button label="Close" variant="neutral" onPress={onClose} /> : footer}
    >
      {!suggestions && <Skeleton rowCount={4} />}
      {hasNoHorses && (
        <Text tone="secondary">Add a client and their horse first. Your photos will wait here until you have.</Text>
      )}
      {suggestions && !hasNoHorses && (
        <>
          <HorseField
            suggestions={suggestions}
            horse={horse}
            onSelect={(horseId) => edit({ horseId, visit: undefined })}
          />
          <VisitField
            visits={form.visits}
            takenDate={form.takenDate}
            value={visit}
            onSelect={(choice) => edit({ visit: choice })}
          />
          {newDueText && (
            <SwitchRow
              label="Photos only: keep the due date"
              hint={keepsDueDate ? keptDueText : newDueText}
              value={keepsDueDate}
              onChange={(value) => edit({ keepsDueDate: value })}
            />
          )}
          <SectionField photos={photos} value={section} onChange={(choice) => edit({ section: choice })} />
        </>
      )}
    </Sheet>
  );
}
