import type { ComponentType } from 'react';
import type { CalendarDate, TimeOfDay } from '@/domain/dates';

interface PickerProps<Value> {
  label: string;
  value: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export interface TimePickerProps extends PickerProps<TimeOfDay> {
  is24Hour: boolean;
}

/** The system's modal pickers. Each is open for as long as it is mounted. */
export interface DateTimePickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
