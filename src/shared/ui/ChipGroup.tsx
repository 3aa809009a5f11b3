import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '@/shared/theme';
import { Chip } from './Chip';
import { FieldMessage } from './FieldMessage';
import type { Option } from './option';
import { Text } from './Text';

/** Labels of up to this length, such as hoof codes, fit their columns at every text size. */
const MAX_SHORT_LABEL_LENGTH = 3;

export interface ChipGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  /** One value or null makes a single choice. An array makes a multiple choice. */
  value: Value | null | readonly Value[];
  /** Receives the value of the pressed chip, whether or not it was selected. */
  onSelect(value: NoInfer<Value>): void;
  /** Lays chips out at equal widths, this many to a row. By default each chip fits its label. */
  columnCount?: number;
  error?: string;
  /** Extra controls after the last chip. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  onSelect,
  columnCount,
  error,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const isMultiple = Array.isArray(value);
  const fitsColumns = !isLargeText || options.every((option) => option.label.length <= MAX_SHORT_LABEL_LENGTH);
  const cellWidth = columnCount && fitsColumns ? (`${100 / columnCount - 0.01}%` as const) : undefined;
  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <View key={option.value} style={[styles.cell, { width: cellWidth }]}>
            <Chip
              label={option.label}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={isMultiple ? value.includes(option.value) : option.value === value}
              onPress={() => onSelect(option.value)}
              style={cellWidth && styles.gridChip}
            />
          </View>
        ))}
        {children && <View style={styles.cell}>{children}</View>}
      </View>
      <FieldMessage label={label} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { maxWidth: '100%', padding: spacing.xs },
  gridChip: { minWidth: 0, paddingHorizontal: spacing.xxs },
});
