import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { MAX_INTERVAL_WEEKS } from '@/domain/records';
import { useSettings } from '@/queries/account-context';
import { formatCount } from '@/shared/format';
import { Button, ListRow, Sheet, Stepper, Text } from '@/shared/ui';
import { useSettingSheet } from './setting-sheet';

const formatWeeks = (weekCount: number) => formatCount(weekCount, 'week');

export function IntervalRow(): ReactElement {
  const { defaultIntervalWeeks } = useSettings();
  const { sheetProps, openSheet, saveChanges } = useSettingSheet();
  const [weekCount, setWeekCount] = useState(defaultIntervalWeeks);

  function editInterval(): void {
    setWeekCount(defaultIntervalWeeks);
    openSheet();
  }

  function saveInterval(): void {
    saveChanges({ defaultIntervalWeeks: weekCount }, `New horses start at ${formatWeeks(weekCount)}`);
  }

  return (
    <>
      <ListRow
        icon={Repeat}
        title="Default interval"
        value={formatWeeks(defaultIntervalWeeks)}
        hasChevron
        onPress={editInterval}
      />
      <Sheet {...sheetProps} title="Default interval" footer={<Button label="Save" onPress={saveInterval} />}>
        <Text tone="secondary">For the horses you add from now on. Each horse keeps its own interval.</Text>
        <Stepper
          label="Interval"
          value={weekCount}
          minimum={1}
          maximum={MAX_INTERVAL_WEEKS}
          formatValue={formatWeeks}
          onChange={setWeekCount}
        />
      </Sheet>
    </>
  );
}
