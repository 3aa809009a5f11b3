import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { ClientFields } from '@/domain/records';
import { chainFocus, FormSwitch, FormTextField } from '@/shared/forms';
import { SectionHeader } from '@/shared/ui';
import type { ClientFormValues } from './client-schema';

/** Autofill would offer the farrier's own details, and autocorrect would change names. */
const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

export function ClientInputs({ form }: { form: UseFormReturn<ClientFormValues, unknown, ClientFields> }): ReactElement {
  const { control } = form;
  const lacksReminderNumber = useWatch({
    control,
    compute: (values) => values.remindersOptIn && values.phone.trim() === '',
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Owner or yard"
        {...PROPER_NOUN_PROPS}
        {...chainFocus(form, 'phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
        {...chainFocus(form, 'email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...chainFocus(form, 'addressLine1')}
      />
      <FormSwitch
        control={control}
        name="remindersOptIn"
        label="Text reminders"
        hint={
          lacksReminderNumber
            ? 'Add a mobile number, or none can be sent.'
            : "They're happy to get a text the day before."
        }
      />
      <SectionHeader title="Where the horses are" />
      <FormTextField
        control={control}
        name="addressLine1"
        label="Address line 1"
        {...PROPER_NOUN_PROPS}
        {...chainFocus(form, 'addressLine2')}
      />
      <FormTextField
        control={control}
        name="addressLine2"
        label="Address line 2"
        {...PROPER_NOUN_PROPS}
        {...chainFocus(form, 'town')}
      />
      <FormTextField
        control={control}
        name="town"
        label="Town"
        {...PROPER_NOUN_PROPS}
        {...chainFocus(form, 'postcode')}
      />
      <FormTextField
        control={control}
        name="postcode"
        label="Postcode"
        {...PROPER_NOUN_PROPS}
        autoCapitalize="characters"
        {...chainFocus(form, 'notes')}
      />
      <FormTextField control={control} name="notes" label="Notes" placeholder="Gate code, where to park" multiline />
    </>
  );
}
