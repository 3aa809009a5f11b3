import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TimeOfDay } from '@/domain/dates';
import { useSettings } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { pickDirtyValues, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { Button, Header, Screen, SectionHeader, SwitchRow, TimeField, toaster } from '@/shared/ui';
import { updateSettings } from '@/storage/account/update-settings';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { templateSchema, type TemplateValues } from './template-form';
import { TemplateEditor } from './TemplateEditor';

export function ReminderTemplateScreen(): ReactElement {
  const { reminderTemplate, autoReminderTime, eveningAlertTime } = useSettings();
  const { control, handleSubmit, formState } = useJoiForm<TemplateValues>(templateSchema, {
    reminderTemplate,
    autoReminderTime,
    eveningAlertTime,
  });
  const { isDirty, dirtyFields } = formState;
  const guard = useDiscardGuard(isDirty);
  const { mutate: saveSettings, isPending } = useStoreWrite(updateSettings, {
    onSuccess() {
      toaster.show({ message: 'Reminder settings saved' });
      guard.leave();
    },
  });
  const submitForm = handleSubmit((values) => saveSettings(pickDirtyValues(values, dirtyFields)));

  return (
    <Screen
      header={<Header title="Reminder template" leading="close" />}
      footer={<Button label="Save" isLoading={isPending} onPress={submitForm} />}
    >
      <TemplateEditor control={control} />
      <SectionHeader title="Timing" />
      <OptionalTimeField
        control={control}
        name="autoReminderTime"
        label="Send automatically"
        hint="Tomorrow's reminders go out by themselves, even with your phone off."
        timeLabel="Send at"
        initialTime="17:00"
      />
      <OptionalTimeField
        control={control}
        name="eveningAlertTime"
        label="Evening alert"
        hint="Tells you when tomorrow's reminders are still unsent."
        timeLabel="Alert me at"
        initialTime="18:00"
      >
        <AlertPermissionBanner />
      </OptionalTimeField>
      {guard.sheet}
    </Screen>
  );
}

interface OptionalTimeFieldProps {
  control: Control<TemplateValues>;
  name: 'autoReminderTime' | 'eveningAlertTime';
  label: string;
  hint: string;
  timeLabel: string;
  /** The time that turning the switch on selects. */
  initialTime: TimeOfDay;
  /** Shown while the switch is on. */
  children?: ReactNode;
}

function OptionalTimeField(props: OptionalTimeFieldProps): ReactElement {
  const { control, name, label, hint, timeLabel, initialTime, children } = props;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <SwitchRow
        label={label}
        hint={hint}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? initialTime : null)}
      />
      {value !== null && <TimeField label={timeLabel} value={value} onChange={onChange} />}
      {value !== null && children}
    </>
  );
}
