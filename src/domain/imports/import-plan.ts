import { groupBy } from '@/domain/collections';
import type { ClientFields } from '@/domain/records';
import {
  getMatchKey,
  matchClients,
  type ExistingClient,
  type ExistingHorse,
  type ImportedClient,
  type ImportedHorse,
} from './import-matching';

export interface PlannedHorse {
  horse: ImportedHorse;
  /** Null for a new horse. */
  existing: ExistingHorse | null;
  /** Whether the horse takes `lastShodDate` as its first visit. */
  addsVisit: boolean;
}

export interface PlannedClient {
  client: ImportedClient;
  /** Null for a new client. */
  existing: ExistingClient | null;
  /** Details that an existing client lacks and the file has. An import never replaces a value. */
  addedDetails: Partial<ClientFields> | null;
  horses: PlannedHorse[];
}

export interface ImportCounts {
  newClientCount: number;
  matchedClientCount: number;
  newHorseCount: number;
  matchedHorseCount: number;
  /** Existing clients that gain details, and existing horses that gain a due date. */
  updatedCount: number;
  visitCount: number;
}

function hasAddress({ addressLine1, addressLine2, town, postcode }: ImportedClient | ExistingClient): boolean {
  return Boolean(addressLine1 || addressLine2 || town || postcode);
}

function getAddedDetails(client: ImportedClient, existing: ExistingClient): Partial<ClientFields> | null {
  const { phone, email, addressLine1, addressLine2, town, postcode } = client;
  const details = {
    ...(phone && !existing.phone && { phone }),
    ...(email && !existing.email && { email }),
    ...(hasAddress(client) && !hasAddress(existing) && { addressLine1, addressLine2, town, postcode }),
  };
  return Object.keys(details).length > 0 ? details : null;
}

function planHorses(horses: ImportedHorse[], existingHorses: ExistingHorse[]): PlannedHorse[] {
  const unmatchedHorses = groupBy(existingHorses, ({ name }) => getMatchKey(name));
  return horses.map((horse) => {
    const existing = unmatchedHorses.get(getMatchKey(horse.name))?.shift() ?? null;
    return { horse, existing, addsVisit: horse.lastShodDate !== null && !existing?.hasVisit };
  });
}

export function planImport(
  importedClients: readonly ImportedClient[],
  existingClients: readonly ExistingClient[],
): PlannedClient[] {
  const matches = matchClients(importedClients, existingClients);
  return importedClients.map((client) => {
    const existing = matches.get(client) ?? null;
    return {
      client,
      existing,
      addedDetails: existing && getAddedDetails(client, existing),
      horses: planHorses(client.horses, existing?.horses ?? []),
    };
  });
}

export function countPlan(plan: readonly PlannedClient[]): ImportCounts {
  const horses = plan.flatMap((client) => client.horses);
  const matchedClients = plan.filter(({ existing }) => existing);
  const matchedHorses = horses.filter(({ existing }) => existing);
  return {
    newClientCount: plan.length - matchedClients.length,
    matchedClientCount: matchedClients.length,
    newHorseCount: horses.length - matchedHorses.length,
    matchedHorseCount: matchedHorses.length,
    updatedCount:
      matchedClients.filter(({ addedDetails }) => addedDetails).length +
      matchedHorses.filter(({ addsVisit }) => addsVisit).length,
    visitCount: horses.filter(({ addsVisit }) => addsVisit).length,
  };
}
