import type { ReactElement } from 'react';
import { useLocalDay } from '@/queries/account-context';
import { clientQueries } from '@/queries/clients';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { useRetainedQuery } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Button, Header, ProfileSkeleton, QueryView, Screen, toaster } from '@/shared/ui';
import { deleteClient, restoreClient, type ClientDetail } from '@/storage/clients';
import { ClientHorses } from './ClientHorses';
import { ClientInformation } from './ClientInformation';
import { ClientProfile } from './ClientProfile';
import { ContactButtons } from './ContactButtons';
import { DeleteClientRow } from './DeleteClientRow';
import { UpcomingAppointments } from './UpcomingAppointments';

export function ClientDetailScreen({ navigation, route }: ScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const query = useStoreQuery(clientQueries.detail(clientId, useLocalDay()));
  const retainedQuery = useRetainedQuery(query);
  const deletion = useStoreWrite(deleteClient);
  const restoration = useStoreWrite(restoreClient);
  const isDeleting = deletion.isPending || deletion.isSuccess;

  function deleteWithUndo(name: string): void {
    deletion.mutate(clientId, {
      onSuccess() {
        // The screens below this one may show the client's horses or appointments, which are now deleted too.
        navigation.popToTop();
        toaster.showUndoable(`${name} deleted`, () => restoration.mutate(clientId));
      },
    });
  }

  function renderDetail({ client, horses, upcomingStops }: ClientDetail): ReactElement {
    const hasHorseToBook = horses.some((horse) => !horse.archived);
    const openHorseForm = () => navigation.navigate('HorseForm', { clientId });
    return (
      <Screen
        header={<Header action={{ label: 'Edit', onPress: () => navigation.navigate('ClientForm', { clientId }) }} />}
        footer={
          hasHorseToBook ? (
            <Button label="Book" onPress={() => navigation.navigate('AppointmentForm', { clientId })} />
          ) : (
            <Button label="Add horse" onPress={openHorseForm} />
          )
        }
      >
        <ClientProfile client={client} horseCount={horses.filter((horse) => !horse.archived).length} />
        <ContactButtons client={client} />
        <ClientHorses horses={horses} onAddHorse={hasHorseToBook ? openHorseForm : null} />
        <UpcomingAppointments stops={upcomingStops} />
        <ClientInformation client={client} />
        <DeleteClientRow
          name={client.name}
          horseCount={horses.length}
          isDeleting={isDeleting}
          onConfirm={() => deleteWithUndo(client.name)}
        />
      </Screen>
    );
  }

  // A client deleted here stays drawn while the screen slides away.
  return (
    <QueryView
      query={isDeleting ? retainedQuery : query}
      recordName="client"
      skeleton={<ProfileSkeleton />}
      renderFallback={(state) => <Screen header={<Header />}>{state}</Screen>}
    >
      {renderDetail}
    </QueryView>
  );
}
