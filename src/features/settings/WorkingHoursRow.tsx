import Joi from 'joi';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { Settings } from '@/domain/records';
import { useSettings } from '@/queries/account-context';
import { useFormatter } from '@/shared/format';
import { FormTimeField, useJoiForm } from '@/shared/forms';
import { Button, ButtonRow, ListRow, Sheet, Text } from '@/shared/ui';
import { useSettingSheet } from './setting-sheet';

type WorkingHours = Settings['workingHours'];

const workingHoursSchema = Joi.object<WorkingHours>({
  start: Joi.string(),
  end: Joi.string()
    .custom((end: string, helpers) => (end > helpers.state.ancestors[0].start ? end : helpers.error('any.invalid')))
    .messages({ 'any.invalid': 'Finish after you start.' }),
});

export function WorkingHoursRow(): ReactElement {
  const { workingHours } = useSettings();
  const { formatTimeOfDay } = useFormatter();
  const { sheetProps, openSheet, saveChanges } = useSettingSheet();
  const { control, handleSubmit, reset } = useJoiForm(workingHoursSchema, workingHours);
  const formatHours = ({ start, end }: WorkingHours) => `${formatTimeOfDay(start)}–${formatTimeOfDay(end)}`;
  const submitForm = handleSubmit((hours) => saveChanges({ workingHours: hours }, `Working ${formatHours(hours)}`));

  function editHours(): void {
    reset(workingHours);
    openSheet();
  }

  return (
    <>
      <ListRow icon={Clock} title="Working hours" value={formatHours(workingHours)} hasChevron onPress={editHours} />
      <Sheet {...sheetProps} title="Working hours" footer={<Button label="Save" onPress={submitForm} />}>
        <Text tone="secondary">The calendar opens on these hours. You can still book outside them.</Text>
        <ButtonRow>
          <FormTimeField control={control} name="start" label="Start" />
          <FormTimeField control={control} name="end" label="Finish" />
        </ButtonRow>
      </Sheet>
    </>
  );
}
