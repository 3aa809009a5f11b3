import { useState, type ReactElement } from 'react';
import { HOOF_NAMES, HOOVES, type Hoof } from '@/domain/horses/hooves';
import type { HoofWork } from '@/domain/records';
import { HOOF_WORK_NAMES, HOOF_WORKS, setWork, type WorkPerHoof } from '@/domain/visits/visit-work';
import { OptionSheet, SwitchRow } from '@/shared/ui';

const WORK_OPTIONS = HOOF_WORKS.map((work) => ({ value: work, label: HOOF_WORK_NAMES[work] }));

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
