import { groupBy } from '@/domain/collections';
import type { CalendarDate } from '@/domain/dates';
import type { ClientFields, HorseFields } from '@/domain/records';
import { normalizeForSearch } from '@/domain/search';

export interface ImportedHorse extends Omit<HorseFields, 'clientId'> {
  lastShodDate: CalendarDate | null;
}

export interface ImportedClient extends ClientFields {
  /** Whether the file states `remindersOptIn`. */
  hasReminderChoice: boolean;
  horses: ImportedHorse[];
}

export interface ExistingHorse {
  id: string;
  name: string;
  hasVisit: boolean;
}

export interface ExistingClient extends Omit<ClientFields, 'notes' | 'remindersOptIn'> {
  id: string;
  horses: ExistingHorse[];
}

type ComparableClient = ImportedClient | ExistingClient;

interface Profile<Client> {
  client: Client;
  nameKey: string;
  /** Keys of the email, address and horses, any of which links two clients with one name. */
  detailKeys: string[];
  horseKeys: string[];
}

/** Ignores case, accents, spacing, full stops and apostrophes. */
export function getMatchKey(text: string): string {
  return normalizeForSearch(text).replace(/[ .]/g, '');
}

function buildProfile<Client extends ComparableClient>(client: Client): Profile<Client> {
  const horseKeys = client.horses.map(({ name }) => getMatchKey(name));
  const details = [client.email, client.addressLine1, client.postcode].flatMap((text) => text || []);
  return {
    client,
    nameKey: getMatchKey(client.name),
    detailKeys: [...details.map(getMatchKey), ...horseKeys],
    horseKeys,
  };
}

function countSharedKeys(firstKeys: string[], secondKeys: string[]): number {
  return firstKeys.filter((key) => secondKeys.includes(key)).length;
}

/** Returns 0 for different people, and otherwise a score that rises with the evidence. */
function scoreMatch(imported: Profile<ImportedClient>, existing: Profile<ExistingClient>): number {
  // These have the same phone. A household may share one, so it takes a horse as well to show a renamed client.
  if (imported.nameKey !== existing.nameKey) return countSharedKeys(imported.horseKeys, existing.horseKeys) > 0 ? 1 : 0;

  const sharedDetailCount = countSharedKeys(imported.detailKeys, existing.detailKeys);
  const isSamePhone = imported.client.phone === existing.client.phone;
  const isPhoneConflict = !isSamePhone && imported.client.phone !== null && existing.client.phone !== null;
  if (isPhoneConflict && sharedDetailCount === 0) return 0;
  const hasSameHorseCount = imported.horseKeys.length === existing.horseKeys.length;
  return 2 + 4 * Number(isSamePhone) + 2 * sharedDetailCount + Number(hasSameHorseCount);
}

/** Pairs imported clients with existing ones, one to one and best evidence first. */
export function matchClients(
  importedClients: readonly ImportedClient[],
  existingClients: readonly ExistingClient[],
): Map<ImportedClient, ExistingClient> {
  const existingProfiles = existingClients.map(buildProfile);
  const profilesByName = groupBy(existingProfiles, ({ nameKey }) => nameKey);
  const profilesByPhone = groupBy(existingProfiles, ({ client }) => client.phone);

  const candidates = importedClients.map(buildProfile).flatMap((imported) => {
    const namesakes = profilesByName.get(imported.nameKey) ?? [];
    const phoneSharers = imported.client.phone === null ? [] : (profilesByPhone.get(imported.client.phone) ?? []);
    return [...namesakes, ...phoneSharers]
      .map((existing) => ({ imported, existing, score: scoreMatch(imported, existing) }))
      .filter(({ score }) => score > 0);
  });

  const matches = new Map<ImportedClient, ExistingClient>();
  const matchedIds = new Set<string>();
  for (const { imported, existing } of candidates.sort((first, second) => second.score - first.score)) {
    if (matches.has(imported.client) || matchedIds.has(existing.client.id)) continue;
    matches.set(imported.client, existing.client);
    matchedIds.add(existing.client.id);
  }
  return matches;
}
