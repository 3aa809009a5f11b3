import type { CalendarDate } from '@/domain/dates';
import { getNextDueDate } from '@/domain/horses/due-dates';
import type { Shoe, Visit, VisitFields } from '@/domain/records';
import { getShoesAfterWork, isSameWork, NO_WORK, suggestWork, type WorkPerHoof } from './visit-work';

export type VisitContent = Omit<VisitFields, 'horseId' | 'appointmentId' | 'origin'>;

/** What the farrier edits in Log visit. */
export interface VisitFormValues extends VisitContent {
  /** Whether `shoesUsed` becomes the horse's configuration. Null until the farrier chooses. */
  updatesUsualShoes: boolean | null;
}

export interface VisitHistoryFacts {
  usualShoes: Shoe[];
  /** The newest logged visit that moved the due date. */
  lastRoutineVisit: Pick<Visit, 'workPerHoof' | 'shoesUsed'> | null;
}

/** Returns the fields as they are stored, with keys in a fixed order so that results compare as JSON. */
export function toVisitContent({
  date,
  workPerHoof,
  shoesUsed,
  notes,
  chargeNote,
  keepsDueDate,
}: VisitContent): VisitContent {
  const { LF, RF, LH, RH } = workPerHoof;
  return {
    date,
    workPerHoof: { LF, RF, LH, RH },
    shoesUsed: getShoesAfterWork(workPerHoof, shoesUsed),
    notes: notes.trim(),
    chargeNote: chargeNote.trim(),
    keepsDueDate,
  };
}

export function isSameVisitContent(content: VisitContent, otherContent: VisitContent): boolean {
  return JSON.stringify(toVisitContent(content)) === JSON.stringify(toVisitContent(otherContent));
}

/** Reports whether the visit was made by a photo assignment or a last-shod date, and has nothing typed into it. */
export function isPlaceholderVisit({ origin, notes, chargeNote }: Visit): boolean {
  return origin !== 'logged' && notes === '' && chargeNote === '';
}

/** Reports whether the visit exists only to hold the photos that were assigned to it. */
export function isPhotoOnlyVisit(visit: Visit): boolean {
  return visit.origin === 'photos' && isPlaceholderVisit(visit);
}

/** Applies to `stored` the fields in which `edited` differs from `initial`, so that a concurrent edit survives. */
export function mergeVisitEdit(stored: VisitContent, initial: VisitContent, edited: VisitContent): VisitContent {
  const initialContent = toVisitContent(initial);
  const changedEntries = Object.entries(toVisitContent(edited)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialContent[name as keyof VisitContent]),
  );
  return toVisitContent({ ...stored, ...Object.fromEntries(changedEntries) });
}

export function suggestVisit(date: CalendarDate, { usualShoes, lastRoutineVisit }: VisitHistoryFacts): VisitFormValues {
  const shoesUsed = usualShoes.length > 0 ? usualShoes : (lastRoutineVisit?.shoesUsed ?? []);
  const workPerHoof = suggestWork(lastRoutineVisit?.workPerHoof ?? null, shoesUsed);
  return { date, workPerHoof, shoesUsed, notes: '', chargeNote: '', keepsDueDate: false, updatesUsualShoes: null };
}

/** A visit made by a photo assignment has no work yet, so it is pre-filled like a new one. */
export function toVisitFormValues(visit: Visit, facts: VisitHistoryFacts): VisitFormValues {
  const { date, workPerHoof, shoesUsed, notes, chargeNote, keepsDueDate } = visit;
  if (visit.origin === 'photos') return { ...suggestVisit(date, facts), notes, chargeNote, keepsDueDate };
  return { date, workPerHoof, shoesUsed, notes, chargeNote, keepsDueDate, updatesUsualShoes: false };
}

/** `otherLastVisitDate` is the horse's last visit date without this visit. */
export function previewNextDueDate(
  { date, keepsDueDate }: Pick<VisitFormValues, 'date' | 'keepsDueDate'>,
  otherLastVisitDate: CalendarDate | null,
  intervalWeeks: number,
): CalendarDate | null {
  const isLastVisit = !keepsDueDate && (otherLastVisitDate === null || date > otherLastVisitDate);
  const lastVisitDate = isLastVisit ? date : otherLastVisitDate;
  return lastVisitDate && getNextDueDate(lastVisitDate, intervalWeeks);
}

/** By default only the horse's newest routine visit replaces its configuration. */
export function shouldUpdateUsualShoes(values: VisitFormValues, otherLastVisitDate: CalendarDate | null): boolean {
  return values.updatesUsualShoes ?? (!values.keepsDueDate && values.date >= (otherLastVisitDate ?? values.date));
}

/** A lost shoe is work on one hoof, so switching it on clears work that is still the suggested one, and back. */
export function getWorkAfterLostShoeSwitch(
  isLostShoe: boolean,
  workPerHoof: WorkPerHoof,
  suggestedWork: WorkPerHoof,
): WorkPerHoof {
  const [untouchedWork, nextWork] = isLostShoe ? [suggestedWork, NO_WORK] : [NO_WORK, suggestedWork];
  return isSameWork(workPerHoof, untouchedWork) ? nextWork : workPerHoof;
}
