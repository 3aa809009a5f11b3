import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';
import type { Hub } from '@/storage/planning';

export function CountTiles({ hub }: { hub: Hub }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <CountTile
        label="Overdue"
        count={hub.overdueCount}
        tone="danger"
        onPress={() => navigation.navigate('Overdue')}
      />
      <CountTile
        label="Due this week"
        count={hub.dueThisWeekCount}
        tone="warning"
        onPress={() => navigation.navigate('RestOfWeek', { firstSection: 'due' })}
      />
      <CountTile
        label="Unassigned"
        count={hub.unassignedPhotoCount}
        tone="accent"
        onPress={() => navigation.navigate('Tray')}
      />
    </View>
  );
}

interface CountTileProps {
  label: string;
  count: number;
  /** A count of zero is always neutral. */
  tone: 'danger' | 'warning' | 'accent';
  onPress(): void;
}

function CountTile({ label, count, tone, onPress }: CountTileProps): ReactElement {
  const textTone = count > 0 ? tone : 'secondary';
  return (
    <Card aria-label={`${label}: ${count}`} tone={count > 0 ? tone : 'neutral'} onPress={onPress} style={styles.tile}>
      <Text variant="title" tone={textTone} isTabular>
        {count}
      </Text>
      <Text variant="captionStrong" tone={textTone}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  // Each tile is at least as wide as its label, so tiles wrap at large text sizes and labels never do.
  tile: { flexGrow: 1, minWidth: '26%', paddingHorizontal: 10, paddingTop: spacing.sm, paddingBottom: 10 },
});
