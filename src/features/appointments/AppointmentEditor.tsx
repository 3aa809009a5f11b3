import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { APPOINTMENT_STATUS_NAMES } from '@/domain/appointments/appointments';
import type { Stop } from '@/domain/appointments/stops';
import { createId } from '@/domain/ids';
import { MAX_NOTES_LENGTH } from '@/domain/records';
import { fromWallClock } from '@/domain/time-zones';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import {
  DeletedRecordBanner,
  FormSelectField,
  FormTextField,
  pickDirtyValues,
  useDiscardGuard,
  useJoiForm,
} from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { Button, ConfirmSheet, Screen, toaster } from '@/shared/ui';
import type { AppointmentDraft, AppointmentValues } from '@/storage/appointments/appointment-draft';
import { createAppointment, listOverlappingStops, updateAppointment } from '@/storage/appointments/appointments';
import type { ClientName } from '@/storage/clients';
import type { Transaction } from '@/storage/store';
import { appointmentSchema, type ValidAppointmentValues } from './appointment-form';
import { describeBooking, describeOverlaps } from './appointment-text';
import { ClientFields } from './ClientFields';
import { TimeFields } from './TimeFields';

const STATUS_OPTIONS = Object.entries(APPOINTMENT_STATUS_NAMES).map(([value, label]) => ({ value, label }));

interface AppointmentEditorProps {
  header: ReactNode;
  /** Null for a new appointment. */
  appointmentId: string | null;
  draft: AppointmentDraft;
  clients: ClientName[];
  isDeleted: boolean;
}

interface SaveRequest {
  values: ValidAppointmentValues;
  isOverlapAllowed: boolean;
}

export function AppointmentEditor(props: AppointmentEditorProps): ReactElement {
  const { header, appointmentId, draft, clients, isDeleted } = props;
  const formatter = useFormatter();
  const [id] = useState(() => appointmentId ?? createId());
  const [initialValues] = useState(draft.values);
  const [overlappingStops, setOverlappingStops] = useState<Stop[]>([]);
  const form = useJoiForm<AppointmentValues, ValidAppointmentValues>(appointmentSchema, initialValues);
  const { isDirty, dirtyFields } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const isNew = appointmentId === null;

  /** Returns the appointments that stopped the save. An overlap that was accepted earlier does not stop it again. */
  async function saveAppointment(transaction: Transaction, { values, isOverlapAllowed }: SaveRequest): Promise<Stop[]> {
    const { date, time, ...fields } = values;
    const start = fromWallClock({ date, time }, formatter.timeZone);
    const hasMoved = date !== initialValues.date || time !== initialValues.time;
    const takesNewSlot = isNew || hasMoved || dirtyFields.durationMin || initialValues.status === 'cancelled';
    if (!isOverlapAllowed && takesNewSlot && fields.status !== 'cancelled') {
      const stops = await listOverlappingStops(transaction.db, { id, start, durationMin: fields.durationMin });
      if (stops.length > 0) return stops;
    }
    if (isNew) await createAppointment(transaction, { id, start, ...fields });
    else
      await updateAppointment(transaction, { id, ...pickDirtyValues(fields, dirtyFields), ...(hasMoved && { start }) });
    return [];
  }

  const { mutate: save, isPending } = useStoreWrite(saveAppointment, {
    onSuccess(stops, { values }) {
      setOverlappingStops(stops);
      if (stops.length > 0) return;
      const start = fromWallClock(values, formatter.timeZone);
      toaster.show({ message: isNew ? describeBooking(start, formatter) : 'Appointment saved' });
      guard.leave();
    },
  });
  const submitForm = (isOverlapAllowed: boolean) =>
    void form.handleSubmit((values) => save({ values, isOverlapAllowed }))();

  return (
    <Screen
      header={header}
      footer={<Button label="Save appointment" isLoading={isPending} onPress={() => submitForm(false)} />}
      contentStyle={styles.content}
    >
      {isDeleted && <DeletedRecordBanner recordName="appointment" />}
      <ClientFields form={form} draft={draft} clients={clients} isNew={isNew} />
      <TimeFields form={form} appointmentId={id} clients={clients} initialDate={initialValues.date} isNew={isNew} />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="What to bring, who will be there"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <FormSelectField control={form.control} name="status" label="Status" options={STATUS_OPTIONS} />
      <ConfirmSheet
        isOpen={overlappingStops.length > 0}
        title="That time is already booked"
        message={describeOverlaps(overlappingStops, formatter)}
        confirmLabel="Save anyway"
        cancelLabel="Change the time"
        isLoading={isPending}
        onConfirm={() => submitForm(true)}
        onClose={() => setOverlappingStops([])}
      />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
