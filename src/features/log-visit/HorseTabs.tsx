import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { StopHorse } from '@/domain/appointments/stops';
import { sizes, spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

interface HorseTabsProps {
  horses: readonly StopHorse[];
  selectedHorseId: string;
  onSelect(horse: StopHorse): void;
}

export function HorseTabs({ horses, selectedHorseId, onSelect }: HorseTabsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - sizes.touchTarget), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label="Horse" style={styles.tabs}>
        {horses.map((horse) => (
          <View key={horse.id} onLayout={horse.id === selectedHorseId ? scrollToChip : undefined}>
            <Chip
              role="radio"
              label={horse.name}
              aria-label={horse.visitId ? `${horse.name}, logged` : horse.name}
              icon={horse.visitId ? Check : undefined}
              isSelected={horse.id === selectedHorseId}
              onPress={() => horse.id !== selectedHorseId && onSelect(horse)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
