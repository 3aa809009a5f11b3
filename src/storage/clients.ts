import { and, eq, gte, sql } from 'drizzle-orm';
import type { Stop } from '@/domain/appointments/stops';
import { summarizeClients, type ClientSummary } from '@/domain/clients/client-list';
import { getDayRange } from '@/domain/dates';
import type { Client } from '@/domain/records';
import { sortByName } from '@/domain/search';
import { toInstantRange, type LocalDay } from '@/domain/time-zones';
import { prepareStopsQuery } from './appointments/stops';
import { isLive } from './conditions';
import type { Database } from './database';
import { listDueHorses, listOverdueHorseClientIds, type DueHorse } from './horses/due-horses';
import { aggregateJsonArray, buildJsonObject } from './json-rows';
import { prepareQuery } from './prepared-query';
import { findRecord } from './records/find';
import { deleteRecords, restoreRecords, updateRecords, type RecordChange } from './records/write';
import { appointments, clients, horses } from './schema/records';
import type { Transaction } from './store';

export type ClientName = Pick<Client, 'id' | 'name' | 'town'>;

export interface ClientDetail {
  client: Client;
  /** In alphabetical order, archived horses included. */
  horses: DueHorse[];
  /** Booked appointments from the start of today. */
  upcomingStops: Stop[];
}

const selectHorseNames = prepareQuery((db) => {
  const horseObject = buildJsonObject({ clientId: horses.clientId, name: horses.name, archived: horses.archived });
  return db
    .select({ horses: aggregateJsonArray(horseObject, sql`${horses.name} collate nocase`) })
    .from(horses)
    .where(isLive(horses));
});

const selectClientNames = prepareQuery((db) =>
  db
    .select({
      clients: aggregateJsonArray(buildJsonObject({ id: clients.id, name: clients.name, town: clients.town })),
    })
    .from(clients)
    .where(isLive(clients)),
);

const selectUpcomingStops = prepareStopsQuery(
  and(
    eq(appointments.clientId, sql.placeholder('clientId')),
    gte(appointments.start, sql.placeholder('start')),
    eq(appointments.status, 'booked'),
  ),
);

/** Lists live clients in alphabetical order. */
export async function listClientNames(db: Database): Promise<ClientName[]> {
  const [result] = await selectClientNames(db);
  return sortByName(result!.clients);
}

export async function listClientSummaries(db: Database, day: LocalDay): Promise<ClientSummary[]> {
  const [clientResult] = await selectClientNames(db);
  const [horseResult] = await selectHorseNames(db);
  return summarizeClients(clientResult!.clients, horseResult!.horses, await listOverdueHorseClientIds(db, day));
}

export async function findClientDetail(db: Database, clientId: string, day: LocalDay): Promise<ClientDetail | null> {
  const client = await findRecord(db, 'client', clientId);
  if (!client) return null;
  const { start } = toInstantRange(getDayRange(day.today), day.timeZone);
  return {
    client,
    horses: sortByName(await listDueHorses(db, day, { clientId })),
    upcomingStops: await selectUpcomingStops(db, { clientId, start }),
  };
}

/** `change` must hold every field of a new client. */
export function saveClient(transaction: Transaction, change: RecordChange<'client'>): Promise<void> {
  return updateRecords(transaction, 'client', [change]);
}

export function deleteClient(transaction: Transaction, clientId: string): Promise<void> {
  return deleteRecords(transaction, 'client', [clientId]);
}

export function restoreClient(transaction: Transaction, clientId: string): Promise<void> {
  return restoreRecords(transaction, 'client', [clientId]);
}
