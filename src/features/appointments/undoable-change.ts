import type { AppointmentFields } from '@/domain/records';
import { useStoreWrite } from '@/queries/store-query';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { toaster } from '@/shared/ui';
import { updateAppointment } from '@/storage/appointments/appointments';
import type { Transaction } from '@/storage/store';

interface UndoableChange {
  message: string;
  fields: Partial<AppointmentFields>;
  previousFields: Partial<AppointmentFields>;
}

/** Returns a function that edits the appointment and shows `message` in a toast with Undo. */
export function useUndoableChange(appointmentId: string): (change: UndoableChange) => void {
  const { mutate: undoChange } = useStoreWrite(updateAppointment);
  const { mutate: applyChange } = useStoreWrite(
    (transaction: Transaction, { fields }: UndoableChange) =>
      updateAppointment(transaction, { id: appointmentId, ...fields }),
    {
      onSuccess: (_result, { message, previousFields }) =>
        toaster.showUndoable(message, () => undoChange({ id: appointmentId, ...previousFields })),
    },
  );
  return useWriteGuard()(applyChange);
}
