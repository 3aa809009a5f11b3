import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { FirstSyncProgress } from '@/features/sync';
import { useLocalDay } from '@/queries/account-context';
import { clientQueries } from '@/queries/clients';
import { useStoreQuery } from '@/queries/store-query';
import { syncQueries } from '@/queries/sync';
import { EmptyState, HeaderAction, QueryView, Screen, TabHeader } from '@/shared/ui';
import { ClientList } from './ClientList';

export function ClientsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useStoreQuery(clientQueries.summaries(useLocalDay()), { keepsPreviousValue: true });
  const hasClients = (query.data?.length ?? 0) > 0;
  const addAction = { label: 'Add client', icon: Plus, onPress: () => navigation.navigate('ClientForm') };
  const importAction = (
    <HeaderAction label="Import clients" icon={FileDown} onPress={() => navigation.navigate('Import')} />
  );
  return (
    <Screen
      header={<TabHeader title="Clients" trailing={importAction} action={addAction} />}
      isScrollable={!hasClients}
    >
      <QueryView query={query}>
        {(clients) => (hasClients ? <ClientList clients={clients} /> : <NoClients />)}
      </QueryView>
    </Screen>
  );
}

function NoClients(): ReactElement {
  const navigation = useNavigation();
  const firstSyncQuery = useStoreQuery(syncQueries.hasCompletedFirstSync());
  const emptyState = (
    <EmptyState
      icon={Users}
      title="No clients yet"
      message="Add the owners and yards you work for, then their horses."
      action={{ label: 'Add a client', onPress: () => navigation.navigate('ClientForm') }}
      secondaryAction={{ label: 'Import from a spreadsheet', onPress: () => navigation.navigate('Import') }}
    />
  );
  return (
    <QueryView query={firstSyncQuery}>{(hasSynced) => (hasSynced ? emptyState : <FirstSyncProgress />)}</QueryView>
  );
}
