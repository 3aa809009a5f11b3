import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StopHorse } from '@/domain/stops';
import { spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

interface HorseTabsProps {
  horses: readonly StopHorse[];
  selectedHorseId: string;
  onSelect(horse: StopHorse): void;
}

export function HorseTabs({ horses, selectedHorseId, onSelect }: HorseTabsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Horse" style={styles.tabs}>
      {horses.map((horse) => (
        <Chip
          key={horse.id}
          role="radio"
          label={horse.name}
          aria-label={horse.visitId ? `${horse.name}, logged` : horse.name}
          icon={horse.visitId ? Check : undefined}
          isSelected={horse.id === selectedHorseId}
          onPress={() => horse.id !== selectedHorseId && onSelect(horse)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
