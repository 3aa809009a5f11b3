import { and, desc, eq } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import { createId } from '@/domain/ids';
import type { Horse, Visit } from '@/domain/records';
import { NO_WORK } from '@/domain/visit-work';
import { isLive } from './conditions';
import type { Database } from './database';
import { findRecord } from './records/find';
import {
  deleteRecords,
  restoreRecords,
  saveRecords,
  updateRecords,
  type RecordChange,
  type RecordInput,
} from './records/write';
import { visits } from './schema/records';
import type { Transaction } from './store';

type LastVisit = Pick<Visit, 'id' | 'date' | 'origin'>;

export interface EditableHorse {
  horse: Horse;
  /** The visit that the due date counts from. */
  lastVisit: LastVisit | null;
}

export interface HorseEdit {
  /** Must hold every field of a new horse. */
  change: RecordChange<'horse'>;
  /** Null leaves the horse's visits as they are. */
  lastShodDate: CalendarDate | null;
}

async function findLastVisit(db: Database, horseId: string): Promise<LastVisit | null> {
  const row = await db
    .select({ id: visits.id, date: visits.date, origin: visits.origin })
    .from(visits)
    .where(and(eq(visits.horseId, horseId), isLive(visits), eq(visits.keepsDueDate, false)))
    .orderBy(desc(visits.date))
    .limit(1)
    .get();
  return row ?? null;
}

export async function findEditableHorse(db: Database, horseId: string): Promise<EditableHorse | null> {
  const horse = await findRecord(db, 'horse', horseId);
  return horse && { horse, lastVisit: await findLastVisit(db, horseId) };
}

export function buildLastShodVisit(horseId: string, date: CalendarDate): RecordInput<'visit'> {
  return {
    id: createId(),
    horseId,
    appointmentId: null,
    date,
    workPerHoof: NO_WORK,
    shoesUsed: [],
    notes: '',
    chargeNote: '',
    keepsDueDate: false,
    origin: 'lastShod',
  };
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
