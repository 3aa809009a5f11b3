import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { MINUTE_MS, toInstant, type CalendarDate, type TimeOfDay } from '@/domain/dates';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '@/platform/date-time-picker';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

const SystemPicker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;

/** The time picker needs a date. No clocks changed on this one, so every time of day exists. */
const TIME_PICKER_DATE = '2020-01-15';

// The system pickers show a Date in the device's time zone, which may differ from the account's.
function toDeviceDate(date: CalendarDate, time: TimeOfDay): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns `YYYY-MM-DDTHH:mm` in the device's time zone. */
function formatDeviceDate(value: Date): string {
  return toInstant(value.getTime() - value.getTimezoneOffset() * MINUTE_MS).slice(0, 16);
}

function DatePicker({ value, minimumDate, maximumDate, onConfirm, ...props }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={toDeviceDate(value, '12:00')}
      minimumDate={minimumDate ? toDeviceDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? toDeviceDate(maximumDate, '23:59') : undefined}
      onConfirm={(selectedValue) => onConfirm(formatDeviceDate(selectedValue).slice(0, 10))}
    />
  );
}

function TimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={toDeviceDate(TIME_PICKER_DATE, value)}
      onConfirm={(selectedValue) => onConfirm(formatDeviceDate(selectedValue).slice(11))}
    />
  );
}

export const systemPickers: DateTimePickers = { DatePicker, TimePicker };
