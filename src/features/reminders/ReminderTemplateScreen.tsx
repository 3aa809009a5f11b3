import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { TimeOfDay } from '@/domain/dates';
import { useSettings } from '@/queries/account-context';
import { useIsOnline } from '@/queries/device-context';
import { useStoreWrite } from '@/queries/store-query';
import { pickDirtyValues, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { Banner, Button, Header, Screen, SectionHeader, SwitchRow, TimeField, toaster } from '@/shared/ui';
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
  const isOnline = useIsOnline();
  const draftAutoReminderTime = useWatch({ control, name: 'autoReminderTime' });
  // The server sends automatic reminders, so it uses its own copy of the settings until the next push.
  const affectsServerSchedule = autoReminderTime !== null || draftAutoReminderTime !== null;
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
      {!isOnline && affectsServerSchedule && (
        <Banner
          icon={CloudOff}
          message="No connection. Changes reach your automatic texts once you have signal."
          style={styles.banner}
        />
      )}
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

const styles = StyleSheet.create({ banner: { marginVertical: spacing.md } });
