import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { createId } from '@/domain/ids';
import type { Client } from '@/domain/records';
import { useSettings } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { DeletedRecordBanner, pickDirtyValues, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { Button, Header, Screen, toaster } from '@/shared/ui';
import { saveClient } from '@/storage/clients';
import { createClientSchema, toClientFormValues } from './client-schema';
import { ClientInputs } from './ClientInputs';

interface ClientFormProps {
  /** Null creates a client. */
  client: Client | null;
  isDeleted?: boolean;
}

export function ClientForm({ client, isDeleted = false }: ClientFormProps): ReactElement {
  const navigation = useNavigation();
  const { regionCode } = useSettings();
  const [clientId] = useState(() => client?.id ?? createId());
  const schema = useMemo(() => createClientSchema(regionCode), [regionCode]);
  const form = useJoiForm(schema, toClientFormValues(client, regionCode));
  const { isDirty, dirtyFields } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const save = useStoreWrite(saveClient);

  const openClientDetail = () => navigation.dispatch(StackActions.replace('ClientDetail', { clientId }));

  const submit = form.handleSubmit((values) => {
    const change = { id: clientId, ...(client ? pickDirtyValues(values, dirtyFields) : values) };
    save.mutate(change, {
      onSuccess() {
        toaster.show({ message: `${values.name} ${client ? 'saved' : 'added'}` });
        guard.leave(client ? undefined : openClientDetail);
      },
    });
  });

  return (
    <Screen
      header={<Header title={client ? 'Edit client' : 'New client'} leading="close" />}
      footer={
        <>
          {isDeleted && <DeletedRecordBanner recordName="client" />}
          <Button label="Save client" isLoading={save.isPending || save.isSuccess} onPress={submit} />
        </>
      }
    >
      <ClientInputs form={form} />
      {guard.sheet}
    </Screen>
  );
}
