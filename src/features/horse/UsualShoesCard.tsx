import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findShoe, formatHoofGroupLine, groupHoofLines, isShod, summarizeShoes } from '@/domain/horses/shoes';
import { getShoeConfigId } from '@/domain/ids';
import type { Shoe } from '@/domain/records';
import { usePendingIds } from '@/queries/sync';
import { joinCountsToNouns } from '@/shared/format';
import { spacing, useTheme } from '@/shared/theme';
import { Card, ClampedText, Horseshoe, PendingBadge, Text } from '@/shared/ui';

const EMPTY_TEXT = 'Set the usual shoes';

export function UsualShoesCard({ horseId, shoes }: { horseId: string; shoes: Shoe[] }): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const pendingIds = usePendingIds('shoeConfig');
  const isPending = shoes.some(({ hoof }) => pendingIds.has(getShoeConfigId(horseId, hoof)));
  const shoeLines = summarizeShoes(shoes);
  const noteLines = groupHoofLines((hoof) => findShoe(shoes, hoof)?.notes ?? null).map(formatHoofGroupLine);
  const spokenText = [...shoeLines.map(formatHoofGroupLine), ...noteLines].join('. ');
  return (
    <Card
      aria-label={`Shoes, ${spokenText || EMPTY_TEXT}${isPending ? ', Pending' : ''}`}
      onPress={() => navigation.navigate('ShoePicker', { horseId })}
      style={styles.card}
    >
      <Horseshoe size={34} variant={shoes.some(({ type }) => isShod(type)) ? 'solid' : 'dotted'} />
      <View style={styles.lines}>
        {shoeLines.map(({ label, text }) => (
          <Text key={label}>
            <Text weight="semibold">{label}</Text> {joinCountsToNouns(text)}
          </Text>
        ))}
        {noteLines.map((line) => (
          <ClampedText key={line} variant="caption" tone="secondary" numberOfLines={3}>
            {line}
          </ClampedText>
        ))}
        {shoeLines.length === 0 && (
          <Text variant="bodyStrong" tone="accent">
            {EMPTY_TEXT}
          </Text>
        )}
        {isPending && <PendingBadge style={styles.pending} />}
      </View>
      <ChevronRight size={20} color={colours.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  pending: { marginTop: spacing.sm },
});
