/** Latin letters that Unicode normalisation does not decompose, and the apostrophes that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  "'": '',
  '‘': '',
  '’': '',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const PLAIN_WORDS_PATTERN = /^[a-z\d]+(?: [a-z\d]+)*$/i;

/** Returns `text` in lower case, without accents, apostrophes or extra spaces. The result also serves as a sort key. */
export function normalizeForSearch(text: string): string {
  // Most names need only this step, and lists normalise hundreds of them.
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate that accepts a result of `normalizeForSearch` when it contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Sorts alphabetically, ignoring case and accents. It avoids `localeCompare`, which is slow on Hermes. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normalizeForSearch(item.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey)))
    .map(({ item }) => item);
}
