import { useMemo, useState, type ReactElement } from 'react';
import { createId } from '@/domain/ids';
import { useSettings } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { DeletedRecordBanner, FormSwitch, pickDirtyValues, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { Button, Header, Screen, SectionHeader, toaster } from '@/shared/ui';
import { saveHorse, type EditableHorse } from '@/storage/horses/horse-editing';
import { DeleteHorseRow } from './DeleteHorseRow';
import { previewDueDate, toHorseEdit } from './horse-edit';
import { createHorseSchema, getNewHorseValues, toHorseFormValues, type HorseFormOutput } from './horse-schema';
import { HorseInputs } from './HorseInputs';
import { OwnerField } from './OwnerField';
import { useHorseDeletion } from './use-horse-deletion';

interface HorseFormProps {
  clientId: string;
  /** Null creates a horse. */
  stored: EditableHorse | null;
  isDeleted?: boolean;
}

export function HorseForm({ clientId, stored, isDeleted = false }: HorseFormProps): ReactElement {
  const { today, formatLongDate } = useFormatter();
  const { defaultIntervalWeeks } = useSettings();
  const [horseId] = useState(() => stored?.horse.id ?? createId());
  const schema = useMemo(() => createHorseSchema(today), [today]);
  const form = useJoiForm(
    schema,
    stored ? toHorseFormValues(stored, today) : getNewHorseValues(clientId, defaultIntervalWeeks),
  );
  const { isDirty, dirtyFields } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const save = useStoreWrite(saveHorse);
  const { isDeleting, deleteWithUndo } = useHorseDeletion(guard);
  const lastVisit = stored?.lastVisit ?? null;

  function describeOutcome(values: HorseFormOutput): string {
    if (values.archived && dirtyFields.archived) return `${values.name} archived`;
    const dueDate = previewDueDate(values, lastVisit);
    const outcome = `${values.name} ${stored ? 'saved' : 'added'}`;
    return dueDate ? `${outcome}. Next due ${formatLongDate(dueDate)}` : outcome;
  }

  const submit = form.handleSubmit((values) => {
    const changedValues = stored ? pickDirtyValues(values, dirtyFields) : { ...values, addedOn: today };
    save.mutate(toHorseEdit(horseId, changedValues, today), {
      onSuccess() {
        toaster.show({ message: describeOutcome(values) });
        guard.leave();
      },
    });
  });

  return (
    <Screen
      header={<Header title={stored ? 'Edit horse' : 'New horse'} leading="close" />}
      footer={
        <>
          {isDeleted && !isDeleting && <DeletedRecordBanner recordName="horse" />}
          <Button label="Save horse" isLoading={save.isPending || save.isSuccess} onPress={submit} />
        </>
      }
    >
      <HorseInputs form={form} lastVisit={lastVisit} />
      {stored && (
        <>
          <SectionHeader title="Sold or moved on" />
          <OwnerField control={form.control} />
          <FormSwitch
            control={form.control}
            name="archived"
            label="Archived"
            hint="Keeps the history, but the horse is never due and drops out of bookings."
          />
          {!isDeleted && <DeleteHorseRow name={stored.horse.name} onConfirm={() => deleteWithUndo(stored.horse)} />}
        </>
      )}
      {guard.sheet}
    </Screen>
  );
}
