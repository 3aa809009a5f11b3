import type { CalendarDate } from '@/domain/dates';
import type { Horse, Visit } from '@/domain/records';
import type { Database } from '@/storage/database';
import { findRecord } from '@/storage/records/find';
import {
  deleteRecords,
  restoreRecords,
  saveRecords,
  updateRecords,
  type RecordChange,
  type RecordInput,
} from '@/storage/records/write';
import type { Transaction } from '@/storage/store';
import { buildPlaceholderVisit, findLastVisit } from '@/storage/visits/visits';

export interface EditableHorse {
  horse: Horse;
  /** The visit that the due date counts from. */
  lastVisit: Pick<Visit, 'id' | 'date' | 'origin'> | null;
}

export interface HorseEdit {
  /** Must hold every field of a new horse. */
  change: RecordChange<'horse'>;
  /** Null leaves the horse's visits as they are. */
  lastShodDate: CalendarDate | null;
}

export async function findEditableHorse(db: Database, horseId: string): Promise<EditableHorse | null> {
  const horse = await findRecord(db, 'horse', horseId);
  return horse && { horse, lastVisit: await findLastVisit(db, horseId) };
}

export function buildLastShodVisit(horseId: string, date: CalendarDate): RecordInput<'visit'> {
  return buildPlaceholderVisit({ horseId, date, keepsDueDate: false, origin: 'lastShod' });
}

/** Corrects the date of an earlier last-shod visit, or adds one. It never changes a logged visit. */
async function saveLastShodDate(transaction: Transaction, horseId: string, date: CalendarDate): Promise<void> {
  const lastVisit = await findLastVisit(transaction.db, horseId);
  if (lastVisit?.origin === 'lastShod') return updateRecords(transaction, 'visit', [{ id: lastVisit.id, date }]);
  return saveRecords(transaction, 'visit', [buildLastShodVisit(horseId, date)]);
}

export async function saveHorse(transaction: Transaction, { change, lastShodDate }: HorseEdit): Promise<void> {
  await updateRecords(transaction, 'horse', [change]);
  if (lastShodDate !== null) await saveLastShodDate(transaction, change.id, lastShodDate);
}

export function deleteHorse(transaction: Transaction, horseId: string): Promise<void> {
  return deleteRecords(transaction, 'horse', [horseId]);
}

export function restoreHorse(transaction: Transaction, horseId: string): Promise<void> {
  return restoreRecords(transaction, 'horse', [horseId]);
}
