import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { TimeOfDay } from '@/domain/dates';
import { useDevice } from '@/queries/device-context';
import { useFormatter } from '@/shared/format';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface TimeFieldProps extends Omit<PickerFieldProps, 'text' | 'icon' | 'onPress'> {
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { TimePicker } = useDevice().pickers;
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Clock}
        text={formatter.formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          label={fieldProps.label}
          value={value}
          is24Hour={formatter.is24Hour}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
