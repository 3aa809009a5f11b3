import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  DateField,
  SelectField,
  Stepper,
  SwitchRow,
  TextField,
  TimeField,
  type DateFieldProps,
  type SelectFieldProps,
  type StepperProps,
  type SwitchRowProps,
  type TextFieldProps,
  type TimeFieldProps,
} from '@/shared/ui';

/** A primitive's props, with `control` and `name` in place of its value, change handler and error. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onSelect' | 'onBlur' | 'error' | 'ref'
> & { control: Control<Values, unknown, Output>; name: FieldPath<Values> };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<StepperProps, Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <Stepper {...props} value={field.value} onChange={field.onChange} />;
}

/** `isClearable` adds a button that sets the value to null. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...props
}: Bound<DateFieldProps, Values, Output> & { isClearable?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TimeFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TimeField {...props} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<string | number>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <SelectField {...props} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}
