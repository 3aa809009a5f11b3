import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HOOF_NAMES, HOOVES, type Hoof } from '@/domain/horses/hooves';
import { isShod, MAX_CLIP_COUNT, MAX_SHOE_SIZE_LENGTH, MAX_STUD_COUNT, PAIRED_HOOVES } from '@/domain/horses/shoes';
import { MAX_NOTES_LENGTH, type Shoe } from '@/domain/records';
import { spacing } from '@/shared/theme';
import { Button, Card, Chip, Horseshoe, Stepper, SwitchRow, Text, TextField } from '@/shared/ui';
import { ShoeTypeField } from './ShoeTypeField';

interface ShoeCardProps {
  shoe: Shoe;
  recentSizes: readonly string[];
  onChange(shoe: Shoe): void;
  onCopy(targetHooves: readonly Hoof[]): void;
}

export function ShoeCard({ shoe, recentSizes, onChange, onCopy }: ShoeCardProps): ReactElement {
  const { hoof } = shoe;
  const hasShoe = isShod(shoe.type);
  const changeShoe = (fields: Partial<Shoe>) => onChange({ ...shoe, ...fields });
  return (
    <Card aria-label={HOOF_NAMES[hoof]} style={styles.card}>
      <View style={styles.title}>
        <Horseshoe size={36} variant={hasShoe ? 'solid' : 'dotted'} />
        <Text role="heading" tone="secondary" style={styles.name}>
          <Text weight="semibold" tone="primary">
            {hoof}
          </Text>{' '}
          {HOOF_NAMES[hoof]}
        </Text>
      </View>
      <ShoeTypeField value={shoe.type} onChange={(type) => changeShoe({ type })}>
        {hasShoe && (
          <TextField
            label="Size"
            value={shoe.size}
            maxLength={MAX_SHOE_SIZE_LENGTH}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus
            onChangeText={(size) => changeShoe({ size })}
          />
        )}
      </ShoeTypeField>
      {hasShoe && recentSizes.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Recent sizes"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.sizes}
        >
          <Text aria-hidden style={styles.sizesLabel}>
            Recent sizes
          </Text>
          {recentSizes.map((size) => (
            <Chip
              key={size}
              role="radio"
              label={size}
              aria-label={`Size ${size}`}
              isSelected={size === shoe.size}
              onPress={() => changeShoe({ size })}
            />
          ))}
        </ScrollView>
      )}
      {hasShoe && (
        <>
          <SwitchRow label="Pads" value={shoe.pads} onChange={(pads) => changeShoe({ pads })} />
          <Stepper
            label="Studs"
            value={shoe.studs}
            minimum={0}
            maximum={MAX_STUD_COUNT}
            onChange={(studs) => changeShoe({ studs })}
          />
          <Stepper
            label="Clips"
            value={shoe.clips}
            minimum={0}
            maximum={MAX_CLIP_COUNT}
            onChange={(clips) => changeShoe({ clips })}
          />
        </>
      )}
      <TextField
        label="Notes"
        placeholder={hasShoe ? 'Rolled toe, heart bar, wedge' : 'Anything to remember about this hoof'}
        value={shoe.notes}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={(notes) => changeShoe({ notes })}
      />
      <View style={styles.copyActions}>
        <Button
          label={`Copy to ${PAIRED_HOOVES[hoof]}`}
          variant="text"
          isCompact
          onPress={() => onCopy([PAIRED_HOOVES[hoof]])}
        />
        <Button label="Copy to all four" variant="text" isCompact onPress={() => onCopy(HOOVES)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingBottom: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  name: { flex: 1 },
  sizes: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  sizesLabel: { flexGrow: 1, marginRight: spacing.xs },
  copyActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
