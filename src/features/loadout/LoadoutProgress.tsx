import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadout } from '@/domain/loadout/loadout';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { useIsNarrowScreen } from '@/shared/planning';
import { spacing } from '@/shared/theme';
import { LiveText, ProgressBar, Text } from '@/shared/ui';

export function LoadoutProgress({ loadout }: { loadout: Loadout }): ReactElement {
  const { formatRange } = useFormatter();
  const variant = useIsNarrowScreen() ? 'caption' : 'secondary';
  const { range, bookedHorses, checklist } = loadout;
  const tickedCount = checklist.filter(({ isTicked }) => isTicked).length;
  const isComplete = tickedCount === checklist.length && bookedHorses.every(({ shoes }) => shoes.length > 0);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant={variant} tone="secondary">
          {joinDetails([formatRange(range), bookedHorses.length > 0 && formatCount(bookedHorses.length, 'horse')])}
        </Text>
        {checklist.length > 0 && (
          <LiveText
            variant={variant}
            weight={isComplete ? 'semibold' : 'regular'}
            tone={isComplete ? 'accent' : 'secondary'}
            isTabular
          >
            {isComplete ? 'All packed' : `${tickedCount} of ${checklist.length} packed`}
          </LiveText>
        )}
      </View>
      {checklist.length > 0 && <ProgressBar label="Packed" progress={tickedCount / checklist.length} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
