/** Returns "1 horse" or "1,200 horses". Pass `pluralNoun` when it is not `noun` with an s. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  const groupedDigits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedDigits} ${count === 1 ? noun : pluralNoun}`;
}

/** Returns "Ace", "Ace and Pip" or "Ace, Pip and Blue". */
export function joinNames(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
