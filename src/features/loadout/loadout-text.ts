import type { Loadout } from '@/domain/loadout/loadout';
import { formatHoofSplit, formatLineLabel, type LoadoutLine } from '@/domain/loadout/loadout-lines';

export const LINE_KIND_TITLES: Record<LoadoutLine['kind'], string> = {
  shoe: 'Shoes',
  fitting: 'Pads and studs',
  equipment: 'Equipment',
};

export const LIKELY_TITLE = 'Likely, not booked yet';

function formatLine(line: LoadoutLine): string {
  return line.kind === 'shoe' ? `${formatLineLabel(line)} (${formatHoofSplit(line.shares)})` : formatLineLabel(line);
}

function formatSection(title: string, lines: readonly LoadoutLine[]): string | null {
  return lines.length === 0 ? null : [title, ...lines.map(formatLine)].join('\n');
}

/** Returns the list as plain text for a supplier, so it names no client or horse. */
export function formatLoadoutText(title: string, { checklist, likelyLines }: Loadout): string {
  const sections = Object.entries(LINE_KIND_TITLES).map(([kind, sectionTitle]) => {
    const lines = checklist.filter((line) => line.kind === kind);
    return formatSection(sectionTitle, lines);
  });
  return [title, ...sections, formatSection(LIKELY_TITLE, likelyLines)].filter(Boolean).join('\n\n');
}
