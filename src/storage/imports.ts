import { and, eq, exists } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import { createId } from '@/domain/ids';
import type { ExistingClient, ImportedClient } from '@/domain/imports/import-matching';
import { countPlan, planImport, type ImportCounts } from '@/domain/imports/import-plan';
import { isLive } from './conditions';
import type { Database } from './database';
import { buildLastShodVisit } from './horses/horse-editing';
import { deleteRecords, saveRecords, updateRecords, type RecordChange, type RecordInput } from './records/write';
import { clients, horses, visits } from './schema/records';
import type { Transaction } from './store';

export interface ImportInput {
  clients: ImportedClient[];
  /** Applies to the new clients for whom the file states no choice. */
  remindersOptIn: boolean;
}

/** What an import wrote, which is what `undoImport` needs. */
export interface ImportReceipt {
  counts: ImportCounts;
  clientIds: string[];
  horseIds: string[];
  visitIds: string[];
  /** The values that existing clients had before the import added details. */
  previousDetails: RecordChange<'client'>[];
}

/** Reads the local store, so that records which are not pushed yet take part in matching. */
export async function listExistingClients(db: Database): Promise<ExistingClient[]> {
  const countedVisits = db
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.horseId, horses.id), isLive(visits), eq(visits.keepsDueDate, false)));
  const horseRows = await db
    .select({
      id: horses.id,
      clientId: horses.clientId,
      name: horses.name,
      hasVisit: exists(countedVisits).mapWith(Boolean),
    })
    .from(horses)
    .where(isLive(horses))
    .orderBy(horses.id);
  const horsesByClient = groupBy(horseRows, ({ clientId }) => clientId);
  const { id, name, phone, email, addressLine1, addressLine2, town, postcode } = clients;
  const clientRows = await db
    .select({ id, name, phone, email, addressLine1, addressLine2, town, postcode })
    .from(clients)
    .where(isLive(clients))
    .orderBy(id);
  return clientRows.map((client) => ({ ...client, horses: horsesByClient.get(client.id) ?? [] }));
}

/** Matches again inside the transaction, so that a repeated call or a pull since the preview adds no duplicate. */
export async function saveImport(transaction: Transaction, input: ImportInput): Promise<ImportReceipt> {
  const plan = planImport(input.clients, await listExistingClients(transaction.db));
  const newClients: RecordInput<'client'>[] = [];
  const newHorses: RecordInput<'horse'>[] = [];
  const newVisits: RecordInput<'visit'>[] = [];
  const clientChanges: RecordChange<'client'>[] = [];
  const previousDetails: RecordChange<'client'>[] = [];

  for (const { client, existing, addedDetails, horses: plannedHorses } of plan) {
    const clientId = existing?.id ?? createId();
    if (!existing) {
      const remindersOptIn = client.hasReminderChoice ? client.remindersOptIn : input.remindersOptIn;
      newClients.push({ ...client, id: clientId, remindersOptIn });
    } else if (addedDetails) {
      clientChanges.push({ ...addedDetails, id: clientId });
      const previousEntries = Object.entries(existing).filter(([fieldName]) => fieldName in addedDetails);
      previousDetails.push({ ...Object.fromEntries(previousEntries), id: clientId });
    }
    for (const { horse, existing: existingHorse, addsVisit } of plannedHorses) {
      const horseId = existingHorse?.id ?? createId();
      if (!existingHorse) newHorses.push({ ...horse, id: horseId, clientId });
      if (addsVisit && horse.lastShodDate) newVisits.push(buildLastShodVisit(horseId, horse.lastShodDate));
    }
  }

  await saveRecords(transaction, 'client', newClients);
  await updateRecords(transaction, 'client', clientChanges);
  await saveRecords(transaction, 'horse', newHorses);
  await saveRecords(transaction, 'visit', newVisits);
  return {
    counts: countPlan(plan),
    clientIds: newClients.map(({ id }) => id),
    horseIds: newHorses.map(({ id }) => id),
    visitIds: newVisits.map(({ id }) => id),
    previousDetails,
  };
}

/** Deletes parents first, so that only records added under an existing parent need a delete op of their own. */
export async function undoImport(transaction: Transaction, receipt: ImportReceipt): Promise<void> {
  await deleteRecords(transaction, 'client', receipt.clientIds);
  await deleteRecords(transaction, 'horse', receipt.horseIds);
  await deleteRecords(transaction, 'visit', receipt.visitIds);
  await updateRecords(transaction, 'client', receipt.previousDetails);
}
