const BUSINESS_WORD_PATTERN =
  /\b(centre|center|club|equestrian|equine|estate|farm|livery|ltd|racing|ranch|riding|school|stables?|stud|yard)\b/i;

/** Returns the one word that best identifies a client: a person's surname, or the first word of a yard's name. */
export function getClientShortName(name: string): string {
  const words = name
    .replace(/\(.*?\)|^\s*the\s/gi, ' ')
    .split(/[\s,]+/)
    .filter(Boolean);
  return (BUSINESS_WORD_PATTERN.test(words.join(' ')) ? words[0] : words.at(-1)) ?? name;
}
