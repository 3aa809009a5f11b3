import type { CalendarDate } from '@/domain/dates';
import { getNextDueDate } from '@/domain/horses/due-dates';
import type { EditableHorse, HorseEdit } from '@/storage/horses/horse-editing';
import type { HorseFormOutput } from './horse-schema';

/** An age among `values` is taken to be the horse's age today. */
export function toHorseEdit(horseId: string, values: Partial<HorseFormOutput>, today: CalendarDate): HorseEdit {
  const { lastShodDate = null, ...fields } = values;
  const ageFields = fields.ageYears !== undefined && { ageRecordedOn: fields.ageYears === null ? null : today };
  return { change: { id: horseId, ...fields, ...ageFields }, lastShodDate };
}

/** Once a visit has been logged, the due date counts from that visit. */
export function isLastShodEditable(lastVisit: EditableHorse['lastVisit']): boolean {
  return lastVisit === null || lastVisit.origin === 'lastShod';
}

/** Returns the due date that saving `values` gives, or null when the horse will have none. */
export function previewDueDate(
  values: Pick<HorseFormOutput, 'archived' | 'intervalWeeks' | 'lastShodDate'>,
  lastVisit: EditableHorse['lastVisit'],
): CalendarDate | null {
  const lastVisitDate = (isLastShodEditable(lastVisit) && values.lastShodDate) || lastVisit?.date;
  return lastVisitDate && !values.archived ? getNextDueDate(lastVisitDate, values.intervalWeeks) : null;
}
