import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { isActiveStop } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import type { AppointmentStatus } from '@/domain/records';
import { getReminderState } from '@/domain/reminders/reminders';
import { toLocalDate } from '@/domain/time-zones';
import { appointmentQueries } from '@/queries/appointments';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { ListRow, toaster } from '@/shared/ui';
import { deleteRecords, restoreRecords } from '@/storage/records/write';
import { describeOverlaps } from './appointment-text';
import { useUndoableChange } from './undoable-change';

export function AppointmentActions({ stop }: { stop: Stop }): ReactElement {
  const { id, status, start, durationMin } = stop.appointment;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardWrite = useWriteGuard();
  const changeAppointment = useUndoableChange(id);
  const { data: overlappingStops = [] } = useStoreQuery(appointmentQueries.overlaps({ id, start, durationMin }));
  const { mutate: restoreAppointment } = useStoreWrite((transaction) =>
    restoreRecords(transaction, 'appointment', [id]),
  );
  const { mutate: deleteAppointment } = useStoreWrite(
    (transaction) => deleteRecords(transaction, 'appointment', [id]),
    {
      onSuccess() {
        navigation.goBack();
        toaster.showUndoable('Appointment deleted', () => restoreAppointment());
      },
    },
  );

  function changeStatus(newStatus: AppointmentStatus, message: string): void {
    changeAppointment({ message, fields: { status: newStatus }, previousFields: { status } });
  }

  const date = toLocalDate(start, formatter.timeZone);
  const { kind: reminderKind } = getReminderState(stop, formatter.timeZone);
  const wasReminded = ['sending', 'sent', 'sentByHand', 'timeChanged'].includes(reminderKind);
  const hasLoggedHorse = stop.horses.some(({ visitId }) => visitId !== null);
  return (
    <>
      {status === 'booked' && (
        <ListRow
          icon={Ban}
          title="Cancel appointment"
          subtitle={wasReminded && date >= formatter.today && "They've had a reminder, so let them know."}
          onPress={() => changeStatus('cancelled', 'Appointment cancelled')}
        />
      )}
      {status === 'booked' && date <= formatter.today && (
        <ListRow icon={UserX} title="Mark as no-show" onPress={() => changeStatus('noShow', 'Marked as no-show')} />
      )}
      {!isActiveStop(stop) && (
        <ListRow
          icon={CalendarCheck}
          title="Reinstate appointment"
          subtitle={overlappingStops.length > 0 && describeOverlaps(overlappingStops, formatter)}
          onPress={() => changeStatus(hasLoggedHorse ? 'done' : 'booked', 'Appointment reinstated')}
        />
      )}
      <ListRow
        icon={Trash2}
        title="Delete appointment"
        subtitle={hasLoggedHorse && "Logged visits stay in each horse's history."}
        tone="danger"
        hasDivider={false}
        onPress={guardWrite(() => deleteAppointment())}
      />
    </>
  );
}
