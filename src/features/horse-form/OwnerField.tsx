import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { clientQueries } from '@/queries/clients';
import { useStoreQuery } from '@/queries/store-query';
import { FormSelectField } from '@/shared/forms';
import { Avatar } from '@/shared/ui';
import type { HorseFormOutput, HorseFormValues } from './horse-schema';

export function OwnerField({ control }: { control: Control<HorseFormValues, unknown, HorseFormOutput> }): ReactElement {
  const { data: clients } = useStoreQuery(clientQueries.names());
  const options = useMemo(
    () =>
      (clients ?? []).map(({ id, name, town }) => ({
        value: id,
        label: name,
        description: town,
        leading: <Avatar name={name} clientId={id} />,
      })),
    [clients],
  );
  return (
    <FormSelectField
      control={control}
      name="clientId"
      label="Owner"
      hint="A horse that moves keeps its history, and drops out of the old owner's bookings."
      options={options}
      searchPlaceholder="Name or town"
    />
  );
}
