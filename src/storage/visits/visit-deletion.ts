import { and, eq } from 'drizzle-orm';
import { isLive } from '@/storage/conditions';
import { findRecord } from '@/storage/records/find';
import { deleteRecords, restoreRecords, updateRecords } from '@/storage/records/write';
import { visits } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';

/** Deletes the visit with its photos. Deleting an appointment's only visit returns it to `booked`. */
export async function deleteVisit(transaction: Transaction, visitId: string): Promise<void> {
  const { db } = transaction;
  const visit = await findRecord(db, 'visit', visitId);
  await deleteRecords(transaction, 'visit', [visitId]);
  if (!visit?.appointmentId) return;

  const appointment = await findRecord(db, 'appointment', visit.appointmentId);
  const remainingVisit = await db
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.appointmentId, visit.appointmentId), isLive(visits)))
    .get();
  if (appointment?.status === 'done' && !remainingVisit) {
    await updateRecords(transaction, 'appointment', [{ id: appointment.id, status: 'booked' }]);
  }
}

/** Undoes `deleteVisit`. An appointment that was cancelled or marked no-show in the meantime keeps that status. */
export async function restoreVisit(transaction: Transaction, visitId: string): Promise<void> {
  await restoreRecords(transaction, 'visit', [visitId]);
  const visit = await findRecord(transaction.db, 'visit', visitId);
  if (!visit?.appointmentId) return;

  const appointment = await findRecord(transaction.db, 'appointment', visit.appointmentId);
  if (appointment?.status === 'booked') {
    await updateRecords(transaction, 'appointment', [{ id: appointment.id, status: 'done' }]);
  }
}
