import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

/** Its buttons are named "Decrease {label}" and "Increase {label}". */
export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          variant="filled"
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(minimum, value - step))}
        />
        <LiveText
          variant="bodyStrong"
          align="center"
          isTabular
          style={[styles.value, formatValue && styles.formattedValue]}
        >
          {formatValue?.(value) ?? String(value)}
        </LiveText>
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          variant="filled"
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(maximum, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36, paddingHorizontal: 10 },
  // Fits "45 min", so that the buttons stay under the finger as the text's length changes.
  formattedValue: { minWidth: 76 },
});
