import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { getDefaultDurationMin } from '@/domain/appointments/appointments';
import { useLocalDay } from '@/queries/account-context';
import { appointmentQueries } from '@/queries/appointments';
import { useStoreQuery } from '@/queries/store-query';
import { useRetainedQuery } from '@/shared/forms';
import type { DueHorse } from '@/storage/horses/due-horses';
import type { AppointmentForm } from './appointment-form';

interface HorseChoices {
  /** Undefined while it loads. */
  horses: DueHorse[] | undefined;
  /** Opens the horse form. The horse that it saves is selected. */
  addHorse(): void;
}

/** The duration follows the number of horses until the farrier sets another. */
export function setHorseIds(form: AppointmentForm, horseIds: string[]): void {
  const previous = form.getValues();
  if (previous.durationMin === getDefaultDurationMin(previous.horseIds.length)) {
    form.setValue('durationMin', getDefaultDurationMin(horseIds.length), { shouldDirty: true });
  }
  form.setValue('horseIds', horseIds, { shouldDirty: true, shouldValidate: form.getFieldState('horseIds').invalid });
}

/**
 * Lists the client's horses, and deselects one that is deleted, archived or moved while the form is open. A deleted
 * client's horses stay listed, because saving restores them.
 */
export function useHorseChoices(form: AppointmentForm, clientId: string, loggedHorseIds: string[]): HorseChoices {
  const navigation = useNavigation();
  const { data } = useRetainedQuery(useStoreQuery(appointmentQueries.horseChoices(useLocalDay(), clientId)));
  const idsBeforeAdding = useRef<string[] | null>(null);

  useEffect(() => {
    if (!data) return;
    const activeIds = data.filter(({ archived }) => !archived).map(({ id }) => id);
    const selectedIds = form.getValues('horseIds');
    const keptIds = selectedIds.filter((id) => activeIds.includes(id) || loggedHorseIds.includes(id));
    const addedIds = activeIds.filter((id) => idsBeforeAdding.current?.includes(id) === false);
    if (addedIds.length > 0) idsBeforeAdding.current = null;
    if (addedIds.length > 0 || keptIds.length < selectedIds.length) setHorseIds(form, [...keptIds, ...addedIds]);
  }, [data, form, loggedHorseIds]);

  return {
    horses: data?.filter(({ id, archived }) => !archived || loggedHorseIds.includes(id)),
    addHorse() {
      idsBeforeAdding.current = data?.map(({ id }) => id) ?? null;
      navigation.navigate('HorseForm', { clientId });
    },
  };
}
