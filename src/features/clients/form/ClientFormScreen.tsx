import type { ReactElement } from 'react';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { EditedRecordView } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ClientForm } from './ClientForm';

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactElement {
  return route.params ? <StoredClientForm clientId={route.params.clientId} /> : <ClientForm client={null} />;
}

function StoredClientForm({ clientId }: { clientId: string }): ReactElement {
  const query = useStoreQuery(recordQueries.byId('client', clientId));
  return (
    <EditedRecordView query={query} recordName="client">
      {(client, isDeleted) => <ClientForm client={client} isDeleted={isDeleted} />}
    </EditedRecordView>
  );
}
