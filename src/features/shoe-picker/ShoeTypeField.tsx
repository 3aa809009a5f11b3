import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SHOE_TYPE_NAMES, SHOE_TYPES } from '@/domain/horses/shoes';
import type { ShoeType } from '@/domain/records';
import { createThemedStyles, fonts, sizes, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { FIELD_LABEL_OVERLAP, FieldFrame, PickerField, Text } from '@/shared/ui';

const LABEL = 'Type';

interface ShoeTypeFieldProps {
  value: ShoeType;
  onChange(type: ShoeType): void;
  /** A field that shares the row. */
  children?: ReactNode;
}

/** iOS draws the picker as a wheel, which expands under the row. Elsewhere it is a menu, which the field anchors. */
export function ShoeTypeField({ value, onChange, children }: ShoeTypeFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={LABEL}
      prompt={LABEL}
      selectedValue={value}
      onValueChange={(type) => onChange(type)}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.menuAnchor}
    >
      {SHOE_TYPES.map((type) => (
        <Picker.Item key={type} value={type} label={SHOE_TYPE_NAMES[type]} />
      ))}
    </Picker>
  );

  return (
    <>
      <View style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.typeCell}>
          {isWheel ? (
            <PickerField label={LABEL} text={SHOE_TYPE_NAMES[value]} onPress={() => setIsWheelOpen(!isWheelOpen)} />
          ) : (
            <FieldFrame label={LABEL}>
              <View aria-hidden style={styles.menuValue}>
                <Text style={styles.menuText}>{SHOE_TYPE_NAMES[value]}</Text>
                <ChevronDown size={20} color={colours.textSecondary} />
              </View>
              {picker}
            </FieldFrame>
          )}
        </View>
        {children && <View style={!isLargeText && styles.otherCell}>{children}</View>}
      </View>
      {isWheelOpen && picker}
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  typeCell: { flex: 2 },
  otherCell: { flex: 1 },
  wheelItem: { color: colours.textPrimary, fontFamily: fonts.regular },
  menuAnchor: { ...StyleSheet.absoluteFill, width: '100%', opacity: 0 },
  menuValue: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: FIELD_LABEL_OVERLAP + spacing.xs,
    paddingBottom: 10,
  },
  menuText: { flex: 1 },
}));
