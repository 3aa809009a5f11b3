import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '@/shared/planning';
import { sizes, spacing, useTheme } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';
import type { DueCounts } from '@/storage/horses/due-horses';
import type { TraySummary } from '@/storage/photos/photos';

export function CountTiles({ counts, tray }: { counts: DueCounts; tray: TraySummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <CountTile
        label="Overdue"
        count={counts.overdueCount}
        tone="danger"
        onPress={() => navigation.navigate('Overdue')}
      />
      <CountTile
        label="Due this week"
        count={counts.dueThisWeekCount}
        tone="warning"
        onPress={() => navigation.navigate('RestOfWeek', { firstSection: 'due' })}
      />
      <CountTile
        label="Unassigned"
        count={tray.photoCount}
        isPending={tray.pendingCount > 0}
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
  /** Marks a count that includes records waiting to sync. */
  isPending?: boolean;
  onPress(): void;
}

function CountTile({ label, count, tone, isPending = false, onPress }: CountTileProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const { colours } = useTheme();
  const textTone = count > 0 ? tone : 'secondary';
  return (
    <Card
      aria-label={`${label}: ${count}${isPending ? ', Pending' : ''}`}
      tone={count > 0 ? tone : 'neutral'}
      onPress={onPress}
      style={[styles.tile, isNarrow ? styles.narrowTile : styles.wideTile]}
    >
      <View style={styles.countLine}>
        <Text variant="title" tone={textTone} isTabular>
          {count}
        </Text>
        {isPending && <Clock size={sizes.smallIcon} color={colours[tone]} />}
      </View>
      <Text variant="captionStrong" tone={textTone}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  // Each tile is at least as wide as its label, so tiles wrap at large text sizes and labels never do.
  tile: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: 10 },
  wideTile: { minWidth: '31%', paddingHorizontal: 10 },
  narrowTile: { paddingHorizontal: 7 },
  countLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
