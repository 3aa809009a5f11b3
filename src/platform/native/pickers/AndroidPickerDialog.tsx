import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { SystemPickerProps } from './system-picker-props';

const MONDAY = 1;

export function AndroidPickerDialog({ mode, label: _label, onConfirm, onCancel, ...options }: SystemPickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const getOptions = useEffectEvent(() => options);

  // The dialog opens once: reopening it on each render would reset the selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
