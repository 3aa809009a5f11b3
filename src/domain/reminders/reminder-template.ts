import { joinNames } from '@/domain/text';

export const DEFAULT_REMINDER_TEMPLATE = 'Hi {client}, I will be with you at {time} tomorrow for {horses}.';
export const MAX_TEMPLATE_LENGTH = 320;

export const PLACEHOLDERS = ['{client}', '{horses}', '{time}'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export interface ReminderValues {
  clientName: string;
  horseNames: string[];
  /** The start as the account's region writes it: "09:00" or "9:00 am". */
  time: string;
}

const PLACEHOLDER_PATTERN = /\{(?:client|horses|time)\}/g;

/** One character outside the GSM-7 alphabet would cut a segment from 160 characters to 70. */
const PUNCTUATION_REPLACEMENTS: [RegExp, string][] = [
  [/[‘’‚‛]/g, "'"],
  [/[“”„‟]/g, '"'],
  [/[‐‑‒–—―]/g, '-'],
  [/…/g, '...'],
  [/[\u00a0\u202f]/g, ' '],
];

/** Returns exactly the text that the server sends. Substitutes in one pass, so a placeholder in a name stays text. */
export function renderReminder(template: string, values: ReminderValues): string {
  const substitutions: Record<Placeholder, string> = {
    '{client}': values.clientName,
    '{horses}': joinNames(values.horseNames),
    '{time}': values.time,
  };
  const text = template.replace(PLACEHOLDER_PATTERN, (placeholder) => substitutions[placeholder as Placeholder]);
  return PUNCTUATION_REPLACEMENTS.reduce((result, [pattern, plainText]) => result.replace(pattern, plainText), text);
}

/** Returns the first braced word or unmatched brace that `renderReminder` would leave in the text. */
export function findUnknownPlaceholder(template: string): string | null {
  return template.replace(PLACEHOLDER_PATTERN, ' ').match(/\{[^{}]*\}|\{\w*|\w*\}/)?.[0] ?? null;
}
