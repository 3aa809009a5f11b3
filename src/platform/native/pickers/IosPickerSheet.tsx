import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SystemPickerProps } from './system-picker-props';

/** iOS has no modal picker, so this presents the inline one in a sheet with the system's colours. */
export function IosPickerSheet(props: SystemPickerProps): ReactElement {
  const { mode, label, minimumDate, maximumDate, is24Hour, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const insets = useSafeAreaInsets();
  const accentColour = PlatformColor('Accent');

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[
          styles.sheet,
          { backgroundColor: PlatformColor('secondarySystemGroupedBackground'), paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Button title="Cancel" color={accentColour} onPress={onCancel} />
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {label}
          </Text>
          <Button title="Done" color={accentColour} onPress={() => onConfirm(value)} />
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // UIDatePicker takes its clock format and first weekday from the locale.
          locale={is24Hour === false ? 'en-US' : 'en-GB'}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: { marginTop: 'auto', borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, textAlign: 'center', fontFamily: 'Inter-SemiBold', fontSize: 17 },
  picker: { alignSelf: 'center' },
});
