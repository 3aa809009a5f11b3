import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClientMatch } from '@/domain/clients/client-list';
import { formatCount, joinDetails } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Avatar, Badge, ListRow, PendingBadge } from '@/shared/ui';

const MAX_NAMED_HORSE_COUNT = 2;

function describeHorses({ client: { horseNames }, matchedHorseNames }: ClientMatch): string {
  if (matchedHorseNames.length > 0) return matchedHorseNames.join(', ');
  if (horseNames.length === 0) return 'No horses';
  return horseNames.length > MAX_NAMED_HORSE_COUNT ? formatCount(horseNames.length, 'horse') : horseNames.join(', ');
}

export function ClientRow({ isPending, ...match }: ClientMatch & { isPending: boolean }): ReactElement {
  const navigation = useNavigation();
  const { id, name, town, overdueCount } = match.client;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([town, describeHorses(match)])}
      leading={<Avatar name={name} clientId={id} />}
      trailing={
        (overdueCount > 0 || isPending) && (
          <View style={styles.badges}>
            {overdueCount > 0 && <Badge label={`${overdueCount} overdue`} tone="danger" />}
            {isPending && <PendingBadge />}
          </View>
        )
      }
      onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
    />
  );
}

const styles = StyleSheet.create({ badges: { gap: spacing.xs } });
