import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createClientSearch, type ClientMatch, type ClientSummary } from '@/domain/clients/client-list';
import { usePendingIds } from '@/queries/sync';
import { sizes, spacing } from '@/shared/theme';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  SearchField,
  Text,
  VirtualList,
  type VirtualListRef,
} from '@/shared/ui';
import { ClientRow } from './ClientRow';

/** Returns every client while `query` is blank. The search index is built only once it is needed. */
function useClientMatches(clients: ClientSummary[], query: string): ClientMatch[] {
  const isSearching = query.trim() !== '';
  const searchClients = useMemo(() => (isSearching ? createClientSearch(clients) : null), [clients, isSearching]);
  return useMemo(
    () => searchClients?.(query) ?? clients.map((client) => ({ client, matchedHorseNames: [] })),
    [clients, query, searchClients],
  );
}

export function ClientList({ clients }: { clients: ClientSummary[] }): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useClientMatches(clients, query);
  const pendingIds = usePendingIds('client');
  const listRef = useRef<VirtualListRef<ClientMatch>>(null);
  useScrollToTop(listRef);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const isSectionStart = (index: number) => matches[index]?.client.letter !== matches[index - 1]?.client.letter;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search clients"
          placeholder="Name, town or horse"
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={({ client }) => client.id}
        getItemType={(_, index) => (isSectionStart(index) ? 'sectionStart' : 'row')}
        renderItem={({ item, index }) => (
          <>
            {isSectionStart(index) && (
              <Text role="heading" variant="captionStrong" tone="secondary" style={styles.letter}>
                {item.client.letter}
              </Text>
            )}
            <ClientRow {...item} isPending={pendingIds.has(item.client.id)} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message={`No client, town or horse matches “${query.trim()}”. Check the spelling.`}
            isCompact
          />
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin },
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  letter: { paddingTop: spacing.md },
});
