import { and, eq } from 'drizzle-orm';
import type { Stop } from '@/domain/appointments/stops';
import type { CalendarDate } from '@/domain/dates';
import type { Horse, Photo, Shoe, Visit } from '@/domain/records';
import { toLocalDate, type LocalDay } from '@/domain/time-zones';
import { isPlaceholderVisit, suggestVisit, toVisitFormValues, type VisitFormValues } from '@/domain/visits/visit-form';
import { toStopTarget, type VisitTarget } from '@/domain/visits/visit-target';
import { findStop } from '@/storage/appointments/stops';
import type { Database } from '@/storage/database';
import { listHorseShoes } from '@/storage/horses/shoe-configs';
import { findRecord } from '@/storage/records/find';
import { visits } from '@/storage/schema/records';
import { findDraftValues, getVisitDraftKey } from './visit-drafts';
import { findUnloggedStop } from './visit-log';
import { findLastVisitDate, findNewestVisit, listVisitPhotos, listVisitsOnDate } from './visits';

export interface VisitRequest {
  horseId?: string;
  appointmentId?: string;
  visitId?: string;
}

/**
 * Returns what Log visit opens on, or null when that is deleted. An appointment opens on `horseId`, else on its first
 * unlogged horse; a horse that is already logged there opens for editing.
 */
export async function findVisitTarget(db: Database, request: VisitRequest): Promise<VisitTarget | null> {
  if (request.visitId) {
    const visit = await findRecord(db, 'visit', request.visitId);
    return visit && { horseId: visit.horseId, appointmentId: null, editedVisitId: visit.id };
  }
  const stop = request.appointmentId ? await findStop(db, request.appointmentId) : null;
  const horses = stop?.horses ?? [];
  const horse = request.horseId
    ? horses.find(({ id }) => id === request.horseId)
    : (horses.find(({ visitId }) => visitId === null) ?? horses[0]);
  if (stop && horse) return toStopTarget(stop, horse);
  return request.horseId ? { horseId: request.horseId, appointmentId: null, editedVisitId: null } : null;
}

export interface VisitFormContext {
  horse: Horse;
  /** The appointment that a new visit belongs to: the one given, or the horse's unlogged one today. */
  stop: Stop | null;
  usualShoes: Shoe[];
  /** The horse's last visit date without the edited visit. */
  otherLastVisitDate: CalendarDate | null;
  /** The form's values before the farrier changes anything. */
  initialValues: VisitFormValues;
  draftValues: VisitFormValues | null;
}

/** Returns null when the horse or the edited visit is deleted. */
export async function findVisitFormContext(
  db: Database,
  { horseId, appointmentId, editedVisitId }: VisitTarget,
  { today, timeZone }: LocalDay,
): Promise<VisitFormContext | null> {
  const horse = await findRecord(db, 'horse', horseId);
  const editedVisit = editedVisitId ? await findRecord(db, 'visit', editedVisitId) : null;
  if (!horse || (editedVisitId && !editedVisit)) return null;

  const givenStop = appointmentId ? await findStop(db, appointmentId) : null;
  const stop = givenStop ?? (editedVisit ? null : await findUnloggedStop(db, horseId, today, timeZone));
  const stopDate = stop ? toLocalDate(stop.appointment.start, timeZone) : today;

  const usualShoes = await listHorseShoes(db, horseId);
  const isRoutine = and(eq(visits.origin, 'logged'), eq(visits.keepsDueDate, false));
  const facts = { usualShoes, lastRoutineVisit: await findNewestVisit(db, horseId, isRoutine) };
  return {
    horse,
    stop,
    usualShoes,
    otherLastVisitDate: await findLastVisitDate(db, horseId, editedVisitId),
    initialValues: editedVisit
      ? toVisitFormValues(editedVisit, facts)
      : suggestVisit(stopDate < today ? stopDate : today, facts),
    draftValues: await findDraftValues(db, getVisitDraftKey(horseId, editedVisitId)),
  };
}

export interface ExistingVisitFacts {
  /** The photos already on the visit that a save would replace. */
  photos: Photo[];
  /** A visit of the same date that a save would leave in place, as a second one. */
  otherLoggedVisit: Visit | null;
}

export async function getExistingVisitFacts(
  db: Database,
  { horseId, editedVisitId }: VisitTarget,
  date: CalendarDate,
): Promise<ExistingVisitFacts> {
  if (editedVisitId) return { photos: await listVisitPhotos(db, [editedVisitId]), otherLoggedVisit: null };
  const sameDateVisits = await listVisitsOnDate(db, horseId, date);
  const placeholderVisit = sameDateVisits.find(isPlaceholderVisit);
  return {
    photos: placeholderVisit ? await listVisitPhotos(db, [placeholderVisit.id]) : [],
    otherLoggedVisit: sameDateVisits.find((visit) => !isPlaceholderVisit(visit)) ?? null,
  };
}
