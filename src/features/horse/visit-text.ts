import type { Hoof } from '@/domain/horses/hooves';
import { findShoe, formatHoofGroupLine, formatShoe } from '@/domain/horses/shoes';
import type { Visit } from '@/domain/records';
import { hasWork, HOOF_WORK_NAMES, summarizeWork } from '@/domain/visits/visit-work';
import { joinDetails } from '@/shared/format';

const NO_WORK_TEXTS: Record<Visit['origin'], string> = {
  logged: 'No work on the hooves',
  photos: 'Photos only',
  lastShod: 'Last shod or trimmed',
};

/** Returns "Fronts: new shoes · Hinds: reset". */
export function describeVisitWork({ workPerHoof, origin }: Visit): string {
  return hasWork(workPerHoof)
    ? joinDetails(summarizeWork(workPerHoof).map(formatHoofGroupLine))
    : NO_WORK_TEXTS[origin];
}

/** Returns "New shoe · Steel 2, pad", or an empty string when the visit recorded nothing for `hoof`. */
export function describeHoofWork(visit: Pick<Visit, 'workPerHoof' | 'shoesUsed'>, hoof: Hoof): string {
  const work = visit.workPerHoof[hoof];
  const shoe = findShoe(visit.shoesUsed, hoof);
  if (work === 'trim' && shoe?.type === 'trimOnly') return formatShoe(shoe);
  return joinDetails([work === 'none' ? shoe && 'No work' : HOOF_WORK_NAMES[work], shoe && formatShoe(shoe)]);
}
