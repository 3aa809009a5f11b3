import { useState, type ReactElement } from 'react';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface SelectFieldProps<Value>
  extends Omit<PickerFieldProps, 'text' | 'onPress'>, Pick<OptionSheetProps<Value>, 'options' | 'searchPlaceholder'> {
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string | number>({
  options,
  searchPlaceholder,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...fieldProps} text={selectedOption?.label ?? null} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        searchPlaceholder={searchPlaceholder}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
