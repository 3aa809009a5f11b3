import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { selectHorsesToBook } from '@/domain/appointments/booking-suggestions';
import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { useAccount, useLocalDay } from '@/queries/account-context';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount, useFormatter } from '@/shared/format';
import { DeletedRecordBanner, useRetainedQuery } from '@/shared/forms';
import { Checkbox, FieldMessage, SectionHeader, SelectField, Text } from '@/shared/ui';
import type { AppointmentDraft } from '@/storage/appointments/appointment-draft';
import type { ClientName } from '@/storage/clients';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import type { AppointmentForm } from './appointment-form';
import { setHorseIds, useHorseChoices } from './use-horse-choices';

interface ClientFieldsProps {
  form: AppointmentForm;
  draft: AppointmentDraft;
  clients: ClientName[];
  isNew: boolean;
}

export function ClientFields({ form, draft, clients, isNew }: ClientFieldsProps): ReactElement {
  const { store } = useAccount();
  const day = useLocalDay();
  const { field, fieldState } = useController({ control: form.control, name: 'clientId' });
  const clientQuery = useRetainedQuery(useStoreQuery(recordQueries.byId('client', field.value ?? '')));
  const deletedClient = clientQuery.isDeleted ? clientQuery.data : null;
  const clientChoices = deletedClient
    ? [deletedClient, ...clients.filter(({ id }) => id !== deletedClient.id)]
    : clients;

  async function selectClient(clientId: string): Promise<void> {
    if (clientId === field.value) return;
    const horses = await store.read((db) => listDueHorses(db, day, { clientId }));
    field.onChange(clientId);
    setHorseIds(form, selectHorsesToBook(horses, form.getValues('date')));
  }

  return (
    <View>
      {isNew && deletedClient && <DeletedRecordBanner recordName="client" />}
      <SelectField
        label="Client"
        placeholder="Who is it for?"
        searchPlaceholder="Search by name or town"
        options={clientChoices.map(({ id, name, town }) => ({ value: id, label: name, description: town }))}
        value={field.value}
        error={fieldState.error?.message}
        hint={draft.isClientFixed ? 'For another client, book a new appointment.' : undefined}
        isDisabled={draft.isClientFixed}
        onChange={(clientId) => void selectClient(clientId)}
      />
      {field.value !== null && (
        <HorseChecklist
          key={field.value}
          form={form}
          clientId={field.value}
          loggedHorseIds={draft.loggedHorseIds}
          editedDate={isNew ? null : draft.values.date}
        />
      )}
    </View>
  );
}

interface HorseChecklistProps {
  form: AppointmentForm;
  clientId: string;
  loggedHorseIds: string[];
  /** The saved date of the appointment being edited, whose booking is not repeated under each horse. */
  editedDate: CalendarDate | null;
}

function HorseChecklist({ form, clientId, loggedHorseIds, editedDate }: HorseChecklistProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'horseIds' });
  const { horses, addHorse } = useHorseChoices(form, clientId, loggedHorseIds);
  return (
    <>
      <SectionHeader title="Horses" action={{ label: 'Add horse', onPress: addHorse }} />
      {horses?.length === 0 && <Text tone="secondary">This client has no horses yet.</Text>}
      {horses?.map((horse) => (
        <Checkbox
          key={horse.id}
          label={horse.name}
          subtitle={
            loggedHorseIds.includes(horse.id) ? 'Visit logged' : <DueSummary horse={horse} editedDate={editedDate} />
          }
          isChecked={field.value.includes(horse.id)}
          isDisabled={loggedHorseIds.includes(horse.id)}
          onChange={(isChecked) =>
            setHorseIds(form, isChecked ? [...field.value, horse.id] : field.value.filter((id) => id !== horse.id))
          }
        />
      ))}
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}

function DueSummary({ horse, editedDate }: { horse: DueHorse; editedDate: CalendarDate | null }): ReactElement {
  const { status, nextDueDate, nextBookingDate } = horse;
  const { today, formatShortWeekdayDate } = useFormatter();
  const hasOtherBooking = nextBookingDate !== null && nextBookingDate !== editedDate;
  const booking = hasOtherBooking ? ` · booked ${formatShortWeekdayDate(nextBookingDate)}` : '';
  if (nextDueDate === null) return <Text>Never visited{booking}</Text>;
  if (status !== 'overdue') return <Text>{`Due ${formatShortWeekdayDate(nextDueDate)}${booking}`}</Text>;
  return (
    <Text>
      <Text tone="danger" weight="semibold">
        {formatCount(countDaysBetween(nextDueDate, today), 'day')} overdue
      </Text>
      {booking}
    </Text>
  );
}
