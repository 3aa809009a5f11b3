import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { appearanceQuery, saveAppearance } from '@/queries/appearance';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import type { Appearance } from '@/shared/theme';
import { ListRow, OptionSheet, type SheetOption } from '@/shared/ui';

const APPEARANCE_OPTIONS: SheetOption<Appearance>[] = [
  { value: 'system', label: 'Automatic', description: 'Same as your phone', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

/** The choice stays on this device, so a lapsed farrier can change it too. */
export function AppearanceRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const appearance = useStoreQuery(appearanceQuery).data ?? 'system';
  const { mutate } = useStoreWrite(saveAppearance);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        hasChevron
        hasDivider={false}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onSelect={(value) => mutate(value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
