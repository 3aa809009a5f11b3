import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import type { Instant } from '@/domain/dates';
import type { Appointment } from '@/domain/records';
import { describeOverlaps } from '@/features/appointments';
import { useDevice } from '@/queries/device-context';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { ConfirmSheet, toaster } from '@/shared/ui';
import { rescheduleAppointment } from '@/storage/appointments/appointments';
import { moveAppointment, type AppointmentMove } from '@/storage/appointments/calendar';
import type { Transaction } from '@/storage/store';

interface UndoableMove extends AppointmentMove {
  previousStart: Instant;
}

export interface MoveConfirmationHandle {
  requestMove(appointment: Appointment, start: Instant): void;
}

interface MoveConfirmationProps {
  ref: Ref<MoveConfirmationHandle>;
  /** Called once the move is saved, has failed or is abandoned. */
  onFinish(): void;
}

/** Saves a dropped appointment with Undo, asking first when it would overlap another. */
export function MoveConfirmation({ ref, onFinish }: MoveConfirmationProps): ReactElement {
  const formatter = useFormatter();
  const { haptics } = useDevice();
  const [warning, setWarning] = useState<{ move: UndoableMove; message: string } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function finishMove(): void {
    setIsOpen(false);
    onFinish();
  }

  const { mutate: undoMove } = useStoreWrite(rescheduleAppointment);
  const { mutate: saveMove, isPending } = useStoreWrite(
    (transaction: Transaction, move: UndoableMove) => moveAppointment(transaction, move),
    {
      onSuccess(overlappingStops, move) {
        if (overlappingStops.length > 0) {
          setWarning({ move, message: describeOverlaps(overlappingStops, formatter) });
          setIsOpen(true);
          return;
        }
        haptics.trigger('success');
        toaster.showUndoable(`Moved · ${formatter.formatDateTime(move.start)}`, () =>
          undoMove({ id: move.id, start: move.previousStart }),
        );
      },
      onSettled(overlappingStops) {
        if (!overlappingStops?.length) finishMove();
      },
    },
  );

  useImperativeHandle(ref, () => ({
    requestMove: ({ id, durationMin, start: previousStart }, start) =>
      saveMove({ id, durationMin, start, previousStart, isOverlapAllowed: false }),
  }));

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="That time is already booked"
      message={warning?.message ?? ''}
      confirmLabel="Save anyway"
      cancelLabel="Leave it where it was"
      isLoading={isPending}
      onConfirm={() => warning && saveMove({ ...warning.move, isOverlapAllowed: true })}
      onClose={finishMove}
    />
  );
}
