import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/dates';
import { useDevice } from '@/queries/device-context';
import { useFormatter } from '@/shared/format';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateFieldProps extends Omit<PickerFieldProps, 'text' | 'icon' | 'onPress'> {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange(value: CalendarDate): void;
}

export function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice().pickers;
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder="Choose a date"
        {...fieldProps}
        icon={Calendar}
        text={value && formatter.formatRelativeLongDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value ?? formatter.today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
