import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { systemPickers } from '@/platform/native/pickers';

const { DatePicker, TimePicker } = systemPickers;

function wrapper({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>;
}

function confirmValue(value: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('the date picker confirms the day that the device showed', () => {
  const onConfirm = jest.fn();
  render(<DatePicker label="Date" value="2027-01-11" onConfirm={onConfirm} onCancel={jest.fn()} />, { wrapper });
  confirmValue(new Date(2027, 6, 1, 0, 5));
  expect(onConfirm).toHaveBeenCalledWith('2027-07-01');
});

test('the time picker confirms the time that the device showed', () => {
  const onConfirm = jest.fn();
  render(<TimePicker label="Start" value="09:00" is24Hour onConfirm={onConfirm} onCancel={jest.fn()} />, { wrapper });
  confirmValue(new Date(2020, 0, 15, 23, 45));
  expect(onConfirm).toHaveBeenCalledWith('23:45');
});
