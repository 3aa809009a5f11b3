import { getSlotEnd } from '@/domain/appointments/appointments';
import type { Stop } from '@/domain/appointments/stops';
import type { CalendarDate, Instant } from '@/domain/dates';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { toHoofAndView, toPhotoSection, type HoofAndView, type PhotoSection } from './photos';

/** A farrier may arrive early or overrun, so a photo this close to an appointment was taken during it. */
export const EARLY_MARGIN_MIN = 20;
export const OVERRUN_MARGIN_MIN = 60;

export interface SectionChoice extends HoofAndView {
  /** Gives `hoof` only to the photos that have none. */
  keepsOwnHoof: boolean;
}

export type VisitChoice = { kind: 'existing'; id: string; date: CalendarDate } | { kind: 'new'; date: CalendarDate };

function findCommonValue<Value>(values: readonly (Value | null)[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

/** Preselects what all of `photos` share. Photos with different hooves each keep their own. */
export function getInitialSectionChoice(photos: readonly PhotoSection[]): SectionChoice {
  const hooves = photos.map((photo) => toHoofAndView(photo).hoof);
  const views = photos.map((photo) => toHoofAndView(photo).view);
  return { hoof: findCommonValue(hooves), view: findCommonValue(views), keepsOwnHoof: new Set(hooves).size > 1 };
}

/** Returns the new section of each of `photos`. Choosing no view clears a shared one and keeps differing ones. */
export function applySectionChoice(photos: readonly PhotoSection[], choice: SectionChoice): PhotoSection[] {
  const hasSharedView = getInitialSectionChoice(photos).view !== null;
  return photos.map(toHoofAndView).map((own) =>
    toPhotoSection({
      hoof: (choice.keepsOwnHoof ? own.hoof : null) ?? choice.hoof,
      view: choice.view ?? (hasSharedView ? null : own.view),
    }),
  );
}

/** Returns the stop that contains `takenAt`, or else the nearest one. */
export function findNearestStop(stops: readonly Stop[], takenAt: Instant): Stop | null {
  const takenAtMs = Date.parse(takenAt);
  const getDistanceMs = ({ appointment }: Stop) =>
    Math.max(0, Date.parse(appointment.start) - takenAtMs, takenAtMs - Date.parse(getSlotEnd(appointment)));
  return [...stops].sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0] ?? null;
}

/** Prefers the visit that the photos are already on, then a visit on `takenDate`, then a new one on that date. */
export function getDefaultVisitChoice(
  visits: readonly VisitSummary[],
  takenDate: CalendarDate,
  currentVisitId: string | null,
): VisitChoice {
  const visit = visits.find(({ id }) => id === currentVisitId) ?? visits.find(({ date }) => date === takenDate);
  return visit ? { kind: 'existing', ...visit } : { kind: 'new', date: takenDate };
}
