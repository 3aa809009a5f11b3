import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { toInstant } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { appointmentQueries } from '@/queries/appointments';
import { clientQueries } from '@/queries/clients';
import { useDevice } from '@/queries/device-context';
import { useStoreQuery } from '@/queries/store-query';
import { FormSkeleton, useRetainedQuery } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { EmptyState, Header, QueryView, Screen } from '@/shared/ui';
import { AppointmentEditor } from './AppointmentEditor';

export function AppointmentFormScreen({ navigation, route }: ScreenProps<'AppointmentForm'>): ReactElement {
  const request = route.params ?? {};
  const { clock } = useDevice();
  const [openedAt] = useState(() => toInstant(clock.now()));
  const draftQuery = useRetainedQuery(useStoreQuery(appointmentQueries.draft(useLocalDay(), openedAt, request)));
  const { data: clients } = useStoreQuery(clientQueries.names());
  // An open form stays mounted when another device deletes the last client.
  const [hasHadClients, setHasHadClients] = useState(false);
  if (!hasHadClients && clients?.length) setHasHadClients(true);
  const isNew = request.appointmentId === undefined;

  const header = <Header title={isNew ? 'New appointment' : 'Edit appointment'} leading="close" />;
  const renderScreen = (content: ReactNode) => <Screen header={header}>{content}</Screen>;

  if (isNew && clients?.length === 0 && !hasHadClients) {
    return renderScreen(
      <EmptyState
        icon={Users}
        title="Add a client first"
        message="Each appointment is for one client and their horses."
        action={{ label: 'Add client', onPress: () => navigation.navigate('ClientForm') }}
      />,
    );
  }
  return (
    <QueryView query={draftQuery} recordName="appointment" skeleton={<FormSkeleton />} renderFallback={renderScreen}>
      {(draft) => (
        <AppointmentEditor
          header={header}
          appointmentId={request.appointmentId ?? null}
          draft={draft}
          clients={clients ?? []}
          isDeleted={draftQuery.isDeleted}
        />
      )}
    </QueryView>
  );
}
