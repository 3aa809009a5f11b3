import { indexById } from '@/domain/collections';
import type { Client, Horse } from '@/domain/records';
import { createSearchMatcher, normalizeForSearch, sortByName } from '@/domain/search';

type ListedClient = Pick<Client, 'id' | 'name' | 'town'>;
type ListedHorse = Pick<Horse, 'clientId' | 'name' | 'archived'>;

export interface ClientSummary extends ListedClient {
  /** The section of the list: an upper-case letter, or "#". */
  letter: string;
  horseNames: string[];
  archivedHorseNames: string[];
  overdueCount: number;
}

export interface ClientMatch {
  client: ClientSummary;
  /** The horses that the client's name and town alone would not have matched. */
  matchedHorseNames: string[];
}

function getSectionLetter(name: string): string {
  const [character = ''] = normalizeForSearch(name);
  return character.toUpperCase() === character ? '#' : character.toUpperCase();
}

/** Returns one summary per client, in alphabetical order. */
export function summarizeClients(
  clients: readonly ListedClient[],
  horses: readonly ListedHorse[],
  overdueHorseClientIds: readonly string[],
): ClientSummary[] {
  const summaries = sortByName(clients).map(({ id, name, town }): ClientSummary => {
    return { id, name, town, letter: getSectionLetter(name), horseNames: [], archivedHorseNames: [], overdueCount: 0 };
  });
  const summariesById = indexById(summaries);
  for (const horse of horses) {
    const summary = summariesById.get(horse.clientId);
    if (!summary) continue;
    (horse.archived ? summary.archivedHorseNames : summary.horseNames).push(horse.name);
  }
  for (const clientId of overdueHorseClientIds) {
    const summary = summariesById.get(clientId);
    if (summary) summary.overdueCount += 1;
  }
  return summaries;
}

/** Normalises every name once, and returns a function that searches by client, town or horse. */
export function createClientSearch(clients: readonly ClientSummary[]): (query: string) => ClientMatch[] {
  const entries = clients.map((client) => ({
    client,
    text: normalizeForSearch(`${client.name} ${client.town}`),
    horses: [...client.horseNames, ...client.archivedHorseNames].map((name) => ({
      name,
      text: normalizeForSearch(name),
    })),
  }));
  return (query) => {
    const isMatch = createSearchMatcher(query);
    return entries.flatMap(({ client, text, horses }) => {
      if (isMatch(text)) return [{ client, matchedHorseNames: [] }];
      const matchedHorseNames = horses.filter((horse) => isMatch(`${text} ${horse.text}`)).map(({ name }) => name);
      return matchedHorseNames.length > 0 ? [{ client, matchedHorseNames }] : [];
    });
  };
}
