import { listUnloggedHorses } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { getDayRange, type CalendarDate } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { Visit } from '@/domain/records';
import {
  isPlaceholderVisit,
  isSameVisitContent,
  mergeVisitEdit,
  previewNextDueDate,
  shouldUpdateUsualShoes,
  toVisitContent,
  type VisitFormValues,
} from '@/domain/visits/visit-form';
import type { VisitTarget } from '@/domain/visits/visit-target';
import { hasWork } from '@/domain/visits/visit-work';
import { getSettings } from '@/storage/account/settings';
import { findStop, listStops } from '@/storage/appointments/stops';
import type { Database } from '@/storage/database';
import { saveHorseShoes } from '@/storage/horses/shoe-configs';
import { findRecord, listStoredRecords } from '@/storage/records/find';
import { saveRecords, updateRecords } from '@/storage/records/write';
import type { Transaction } from '@/storage/store';
import { deleteDraft, getVisitDraftKey, listDraftPhotos } from './visit-drafts';
import { findLastVisitDate, listVisitsOnDate } from './visits';

export interface VisitInput extends VisitTarget {
  /** The values that the form opened with. */
  initialValues: VisitFormValues;
  values: VisitFormValues;
}

export interface SavedVisit {
  visitId: string;
  nextDueDate: CalendarDate | null;
  /** The visit's appointment as it stands after the save. */
  stop: Stop | null;
}

/**
 * Returns the stored visit that a save replaces: the edited one; else one of that date with the same content, which
 * makes a repeated save idempotent; else a placeholder of that date.
 */
async function findReplacedVisit(db: Database, { horseId, editedVisitId, values }: VisitInput): Promise<Visit | null> {
  if (editedVisitId) return (await listStoredRecords(db, 'visit', [editedVisitId]))[0] ?? null;
  const sameDateVisits = await listVisitsOnDate(db, horseId, values.date);
  return (
    sameDateVisits.find((visit) => isSameVisitContent(visit, values)) ?? sameDateVisits.find(isPlaceholderVisit) ?? null
  );
}

/** Returns the appointment on `date` at which the horse has no visit yet. */
export async function findUnloggedStop(
  db: Database,
  horseId: string,
  date: CalendarDate,
  timeZone: string,
): Promise<Stop | null> {
  const stops = await listStops(db, getDayRange(date), timeZone);
  return stops.find((stop) => listUnloggedHorses(stop).some(({ id }) => id === horseId)) ?? null;
}

/** Saves the visit, its draft's photos, the configuration and the appointment's status, and deletes the draft. */
export async function saveVisit(transaction: Transaction, input: VisitInput): Promise<SavedVisit> {
  const { db } = transaction;
  const { timeZone } = await getSettings(db);
  const { horseId, editedVisitId, initialValues, values } = input;
  const replacedVisit = await findReplacedVisit(db, input);
  const isCorrection = editedVisitId !== null && replacedVisit !== null && replacedVisit.origin !== 'photos';
  const content = isCorrection ? mergeVisitEdit(replacedVisit, initialValues, values) : toVisitContent(values);
  const visitId = replacedVisit?.id ?? createId();
  const appointmentId =
    replacedVisit?.appointmentId ??
    input.appointmentId ??
    (isCorrection ? null : (await findUnloggedStop(db, horseId, content.date, timeZone))?.appointment.id) ??
    null;
  const origin = isCorrection && !hasWork(content.workPerHoof) ? replacedVisit.origin : 'logged';
  await saveRecords(transaction, 'visit', [{ id: visitId, horseId, appointmentId, origin, ...content }]);

  const draftKey = getVisitDraftKey(horseId, editedVisitId);
  const photoChanges = (await listDraftPhotos(db, draftKey)).map(({ id }) => ({ id, horseId, visitId }));
  await updateRecords(transaction, 'photo', photoChanges);
  await deleteDraft(transaction, draftKey);

  const otherLastVisitDate = await findLastVisitDate(db, horseId, visitId);
  if (shouldUpdateUsualShoes(values, otherLastVisitDate)) await saveHorseShoes(transaction, horseId, content.shoesUsed);

  const isNewToAppointment = replacedVisit?.appointmentId !== appointmentId || replacedVisit.deleted;
  if (appointmentId && isNewToAppointment && (await findRecord(db, 'appointment', appointmentId))) {
    await updateRecords(transaction, 'appointment', [{ id: appointmentId, status: 'done' }]);
  }

  const horse = await findRecord(db, 'horse', horseId);
  return {
    visitId,
    nextDueDate: horse && !horse.archived ? previewNextDueDate(content, otherLastVisitDate, horse.intervalWeeks) : null,
    stop: appointmentId ? await findStop(db, appointmentId) : null,
  };
}
