import type { CalendarDate } from '@/domain/dates';
import type { HorseFields } from '@/domain/records';

export const MAX_AGE_YEARS = 60;

/** Returns the recorded age plus one for each anniversary of `ageRecordedOn`. */
export function getAgeYears(
  horse: Pick<HorseFields, 'ageYears' | 'ageRecordedOn'>,
  today: CalendarDate,
): number | null {
  const { ageYears, ageRecordedOn } = horse;
  if (ageYears === null || ageRecordedOn === null) return ageYears;
  const yearDifference = Number(today.slice(0, 4)) - Number(ageRecordedOn.slice(0, 4));
  const elapsedYears = today.slice(5) < ageRecordedOn.slice(5) ? yearDifference - 1 : yearDifference;
  return Math.min(MAX_AGE_YEARS, ageYears + Math.max(0, elapsedYears));
}
