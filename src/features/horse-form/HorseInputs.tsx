import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_INTERVAL_WEEKS } from '@/domain/records';
import { formatCount, useFormatter } from '@/shared/format';
import { chainFocus, FormDateField, FormStepper, FormTextField } from '@/shared/forms';
import { spacing, useIsLargeText } from '@/shared/theme';
import { Card, SectionHeader, Text } from '@/shared/ui';
import type { EditableHorse } from '@/storage/horses/horse-editing';
import { isLastShodEditable, previewDueDate } from './horse-edit';
import type { HorseFormOutput, HorseFormValues } from './horse-schema';

interface HorseInputsProps extends Pick<EditableHorse, 'lastVisit'> {
  form: UseFormReturn<HorseFormValues, unknown, HorseFormOutput>;
}

export function HorseInputs({ form, lastVisit }: HorseInputsProps): ReactElement {
  const { control } = form;
  const isSideBySide = !useIsLargeText();
  const { today, formatLongDate } = useFormatter();
  const [archived, intervalWeeks, lastShodDate] = useWatch({
    control,
    name: ['archived', 'intervalWeeks', 'lastShodDate'],
  });
  const dueDate = previewDueDate({ archived, intervalWeeks, lastShodDate }, lastVisit);
  const noDueDateText = archived ? 'Not due while archived.' : 'Give a date to see when the horse is next due.';
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="handlingWarning"
        label="Handling warning"
        placeholder="Such as: kicks with left hind"
        hint="Shown wherever this horse is booked."
        returnKeyType="done"
      />
      <Card style={styles.schedule}>
        <FormStepper
          control={control}
          name="intervalWeeks"
          label="Interval"
          minimum={1}
          maximum={MAX_INTERVAL_WEEKS}
          formatValue={(weekCount) => formatCount(weekCount, 'week')}
        />
        {isLastShodEditable(lastVisit) && (
          <FormDateField
            control={control}
            name="lastShodDate"
            label="Last shod or trimmed"
            maximumDate={today}
            isClearable={lastVisit === null}
          />
        )}
        <Text variant={dueDate ? 'secondaryStrong' : 'secondary'} tone={dueDate ? 'accent' : 'secondary'}>
          {dueDate ? `Next due ${formatLongDate(dueDate)}` : noDueDateText}
        </Text>
      </Card>
      <SectionHeader title="About the horse" />
      <View style={isSideBySide && styles.row}>
        <FormTextField
          control={control}
          name="breed"
          label="Breed"
          autoCapitalize="words"
          style={isSideBySide && styles.wideField}
          {...chainFocus(form, 'ageYears')}
        />
        <FormTextField
          control={control}
          name="ageYears"
          label="Age in years"
          inputMode="numeric"
          style={isSideBySide && styles.narrowField}
          {...chainFocus(form, 'colour')}
        />
      </View>
      <FormTextField control={control} name="colour" label="Colour" {...chainFocus(form, 'workType')} />
      <FormTextField
        control={control}
        name="workType"
        label="Work type"
        placeholder="Hacking, eventing, retired"
        {...chainFocus(form, 'notes')}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.xs, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  wideField: { flex: 3 },
  narrowField: { flex: 2 },
});
