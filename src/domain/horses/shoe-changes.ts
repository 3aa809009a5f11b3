import type { Shoe } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { findShoe, formatHoofGroupLine, formatShoe, formatShoeName, groupHoofLines, isShod } from './shoes';

/** Compares type and size. Sizes are text, compared ignoring case. */
export function isSameShoeModel(shoe: Shoe, otherShoe: Shoe): boolean {
  return formatShoeName(shoe).toLowerCase() === formatShoeName(otherShoe).toLowerCase();
}

function describeCountChange(before: number, after: number, fitting: 'stud' | 'clip'): string | null {
  if (before === after) return null;
  if (before === 0) return `${formatCount(after, fitting)} added`;
  if (after === 0) return `${fitting}${before === 1 ? '' : 's'} removed`;
  return `${before} → ${formatCount(after, fitting)}`;
}

function describeHoofChange(before: Shoe, after: Shoe, hoofCount: number): string | null {
  if (!isShod(before.type) && !isShod(after.type)) return null;
  if (!isShod(before.type) || !isShod(after.type)) return `${formatShoeName(before)} → ${formatShoe(after, hoofCount)}`;
  const changes = [
    !isSameShoeModel(before, after) && `${formatShoeName(before)} → ${formatShoeName(after)}`,
    before.pads !== after.pads && `${hoofCount === 1 ? 'pad' : 'pads'} ${after.pads ? 'added' : 'removed'}`,
    describeCountChange(before.studs, after.studs, 'stud'),
    describeCountChange(before.clips, after.clips, 'clip'),
  ];
  return changes.filter(Boolean).join(', ') || null;
}

/** Returns lines such as "Fronts: Steel 1 → Steel 2, pads added". A hoof missing from either list has no change. */
export function describeShoeChanges(previousShoes: readonly Shoe[], shoes: readonly Shoe[]): string[] {
  return groupHoofLines((hoof, hoofCount) => {
    const before = findShoe(previousShoes, hoof);
    const after = findShoe(shoes, hoof);
    return before && after && describeHoofChange(before, after, hoofCount);
  }).map(formatHoofGroupLine);
}
