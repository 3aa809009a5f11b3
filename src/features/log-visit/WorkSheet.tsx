import Ban from 'lucide-react-native/icons/ban';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { HOOF_NAMES, HOOVES, type Hoof } from '@/domain/horses/hooves';
import type { HoofWork } from '@/domain/records';
import { HOOF_WORK_NAMES, HOOF_WORKS, setWork, type WorkPerHoof } from '@/domain/visits/visit-work';
import { Horseshoe, OptionSheet, SwitchRow, type Icon } from '@/shared/ui';

const WORK_ICONS: Record<HoofWork, Icon> = {
  trim: Scissors,
  newShoe: Horseshoe,
  reset: RefreshCw,
  removed: CircleMinus,
  none: Ban,
};
const WORK_OPTIONS = HOOF_WORKS.map((work) => ({ value: work, label: HOOF_WORK_NAMES[work], icon: WORK_ICONS[work] }));

interface WorkSheetProps {
  /** Null closes the sheet. */
  hoof: Hoof | null;
  workPerHoof: WorkPerHoof;
  onChange(workPerHoof: WorkPerHoof): void;
  onClose(): void;
}

export function WorkSheet({ hoof, workPerHoof, onChange, onClose }: WorkSheetProps): ReactElement {
  const [isForAllHooves, setIsForAllHooves] = useState(false);
  const selectWork = (work: HoofWork) => hoof && onChange(setWork(workPerHoof, isForAllHooves ? HOOVES : [hoof], work));
  return (
    <OptionSheet
      isOpen={hoof !== null}
      title={isForAllHooves || !hoof ? 'All four' : HOOF_NAMES[hoof]}
      options={WORK_OPTIONS}
      value={hoof && workPerHoof[hoof]}
      footer={<SwitchRow label="Same for all four" value={isForAllHooves} onChange={setIsForAllHooves} />}
      onSelect={selectWork}
      onClose={onClose}
      onDismissed={() => setIsForAllHooves(false)}
    />
  );
}
