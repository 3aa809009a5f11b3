export interface SystemPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  is24Hour?: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}
