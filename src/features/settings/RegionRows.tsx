import Earth from 'lucide-react-native/icons/earth';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useSettings } from '@/queries/account-context';
import { ListRow, OptionSheet, Text } from '@/shared/ui';
import { getRegionName, getTimeZoneName, listRegionOptions, listTimeZoneOptions } from './region-options';
import { useSettingSheet } from './setting-sheet';

export function CountryRow(): ReactElement {
  const { regionCode } = useSettings();
  const { sheetProps, openSheet, saveChanges } = useSettingSheet();
  const options = useMemo(() => listRegionOptions(regionCode), [regionCode]);
  return (
    <>
      <ListRow icon={MapPin} title="Country" value={getRegionName(regionCode)} hasChevron onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title="Country"
        searchPlaceholder="Country"
        options={options}
        value={regionCode}
        onSelect={(value) => saveChanges({ regionCode: value }, `Country set to ${getRegionName(value)}`)}
        footer={<SheetNote text="Sets how dates and times are written, and how phone numbers you type are read." />}
      />
    </>
  );
}

export function TimeZoneRow(): ReactElement {
  const { timeZone, regionCode } = useSettings();
  const { sheetProps, openSheet, saveChanges } = useSettingSheet();
  const options = useMemo(() => listTimeZoneOptions(timeZone, regionCode), [timeZone, regionCode]);
  return (
    <>
      <ListRow icon={Earth} title="Time zone" value={getTimeZoneName(timeZone)} hasChevron onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title="Time zone"
        searchPlaceholder="City or country"
        options={options}
        value={timeZone}
        onSelect={(value) => saveChanges({ timeZone: value }, `Times now show in ${getTimeZoneName(value)} time`)}
        footer={<SheetNote text="Appointments you have already booked will show in the new zone's time." />}
      />
    </>
  );
}

function SheetNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" tone="secondary">
      {text}
    </Text>
  );
}
