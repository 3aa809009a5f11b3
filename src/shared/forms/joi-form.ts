import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import { repeatFieldErrors } from '@/shared/ui';

/**
 * Validates on submit and then on every change. `handleSubmit` receives the values as `schema` converts them.
 * `defaultValues` is read once, so a record that changes on another device never overwrites what was typed.
 */
export function useJoiForm<Values extends FieldValues, Output = Values>(
  schema: ObjectSchema<Output>,
  defaultValues: Values,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm<Values, unknown, Output>({
    // joiResolver's type does not model conversion, although it returns the converted values.
    resolver: joiResolver(schema) as unknown as Resolver<Values, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { submitCount } = form.formState;
  useEffect(() => {
    if (submitCount > 0) repeatFieldErrors();
  }, [submitCount]);
  return form;
}
