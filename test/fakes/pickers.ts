import { useLayoutEffect } from 'react';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '@/platform/date-time-picker';

type OpenPicker = DatePickerProps | TimePickerProps;

export interface FakePickers extends DateTimePickers {
  /** Returns the props of the mounted picker, so that a test can call `onConfirm` or `onCancel`. */
  getOpenPicker(): OpenPicker;
}

export function createFakePickers(): FakePickers {
  let openPicker: OpenPicker | null = null;

  function Picker(props: OpenPicker): null {
    useLayoutEffect(() => {
      openPicker = props;
      return () => {
        openPicker = null;
      };
    });
    return null;
  }

  return {
    DatePicker: Picker,
    TimePicker: Picker,
    getOpenPicker() {
      if (!openPicker) throw new Error('No date or time picker is mounted');
      return openPicker;
    },
  };
}
