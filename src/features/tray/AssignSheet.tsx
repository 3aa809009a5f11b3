import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Photo } from '@/domain/records';
import { previewNextDueDate } from '@/domain/visits/visit-form';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount, useFormatter } from '@/shared/format';
import { Button, EmptyState, GridSkeleton, QueryView, Sheet, SwitchRow, toaster } from '@/shared/ui';
import { assignPhotos, undoAssignment } from '@/storage/photos/photo-assignment';
import { HorseField } from './HorseField';
import { SectionField } from './SectionField';
import { useAssignmentForm } from './use-assignment-form';
import { VisitField } from './VisitField';

const SKELETON_ROWS = [
  { height: 14, width: 140 },
  { height: 48, columnCount: 3 },
  { height: 14, width: 90 },
  { height: 48, columnCount: 4 },
  { height: 48, columnCount: 4 },
];

interface AssignSheetProps {
  /** Oldest first. Photos that are already assigned start on their own horse, visit and section. */
  photos: readonly Photo[];
  isOpen: boolean;
  onClose(): void;
  onAssigned?(): void;
}

/** Keep it mounted and toggle `isOpen`. Wrap the handler that opens it in `useWriteGuard`. */
export function AssignSheet({ photos, isOpen, onClose, onAssigned }: AssignSheetProps): ReactElement {
  const navigation = useNavigation();
  const { formatLongDate } = useFormatter();
  const form = useAssignmentForm(photos, isOpen);
  const { suggestionsQuery, horse, visit, keepsDueDate, section, edit } = form;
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

  function addClient(): void {
    onClose();
    navigation.navigate('ClientForm');
  }

  const footer = (
    <Button
      label={horse ? `Assign to ${horse.name}` : 'Choose a horse'}
      isDisabled={!visit || form.isLoadingHorse}
      isLoading={assign.isPending}
      onPress={submitAssignment}
    />
  );
  const hasNoHorses = suggestionsQuery.data?.suggestedHorses.length === 0 && !horse;
  return (
    <Sheet
      isOpen={isOpen && photos.length > 0}
      title={`Assign ${photoCountText}`}
      onClose={onClose}
      footer={
        hasNoHorses ? <Button label="Add a client" onPress={addClient} /> : !suggestionsQuery.isLoadingError && footer
      }
    >
      <QueryView query={suggestionsQuery} skeleton={<GridSkeleton rows={SKELETON_ROWS} />}>
        {(suggestions) =>
          hasNoHorses ? (
            <EmptyState
              isCompact
              title="No horses yet"
              message="Add a client and their horse first. Your photos stay in Unassigned."
            />
          ) : (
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
          )
        }
      </QueryView>
    </Sheet>
  );
}
