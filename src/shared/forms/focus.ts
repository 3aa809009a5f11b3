import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Returns the props that make a text field's return key move to the field `nextName`, with the keyboard open. */
export function chainFocus<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setFocus'>,
  nextName: FieldPath<Values>,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
}
