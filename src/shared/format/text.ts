/** Returns "45 min", "1 h" or "2 h 30". */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${String(minuteCount).padStart(2, '0')}`;
}

/** Joins the parts that have text with a middle dot: "Malvern · 3 horses". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letter or digit of the first word of `name`, and of its last word when `maximumCount` is 2. */
export function getInitials(name: string, maximumCount: 1 | 2 = 2): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  return (maximumCount === 2 ? first + (rest.at(-1) ?? '') : first).toUpperCase();
}

/** Joins each number to the word or fraction after it with a no-break space, so "2 clips" and "5 1/4" stay whole. */
export function joinCountsToNouns(text: string): string {
  return text.replace(/(\d) (?=[a-z]|\d\/)/g, '$1\u00a0');
}
