import { groupBy } from '@/domain/collections';
import type { CalendarDate } from '@/domain/dates';
import { isFrontHoof, type Hoof } from '@/domain/horses/hooves';
import { formatShoeName, isShod, SHOE_TYPES } from '@/domain/horses/shoes';
import type { Shoe } from '@/domain/records';
import { formatCount } from '@/domain/text';

export type LoadoutShoe = Omit<Shoe, 'clips' | 'notes'>;

export interface LoadoutHorse {
  id: string;
  name: string;
  clientId: string;
  clientName: string;
  /** The horse's first booking in the range or, if it has none, its due date. */
  date: CalendarDate;
  /** Empty when the horse has no shoe configuration. */
  shoes: LoadoutShoe[];
}

/** One horse's part of a line. */
export interface LineShare {
  horse: LoadoutHorse;
  hooves: Hoof[];
  quantity: number;
}

export interface LineTotal {
  kind: 'shoe' | 'fitting' | 'equipment';
  /** "Steel 2", "Pads" or "Forge gas". */
  name: string;
  quantity: number;
}

export interface LoadoutLine extends LineTotal {
  /** Empty for equipment. */
  shares: LineShare[];
}

function createLine(kind: LoadoutLine['kind'], name: string): LoadoutLine {
  return { kind, name, quantity: 0, shares: [] };
}

/** All the hooves of one horse must be added consecutively. */
function addHoof(line: LoadoutLine, horse: LoadoutHorse, hoof: Hoof, quantity: number): void {
  let share = line.shares.at(-1);
  if (share?.horse !== horse) {
    share = { horse, hooves: [], quantity: 0 };
    line.shares.push(share);
  }
  share.hooves.push(hoof);
  share.quantity += quantity;
  line.quantity += quantity;
}

/** Orders "000", "00", "0", "1", "2", "10", then the sizes that do not start with a number. */
function compareSizes(size: string, otherSize: string): number {
  const getValue = (text: string) => (/^0+$/.test(text) ? -text.length : parseFloat(text));
  const [value, otherValue] = [getValue(size), getValue(otherSize)];
  if (Number.isNaN(value) !== Number.isNaN(otherValue)) return Number.isNaN(value) ? 1 : -1;
  return value - otherValue || (size.toLowerCase() < otherSize.toLowerCase() ? -1 : 1);
}

function compareShoes(shoe: LoadoutShoe, otherShoe: LoadoutShoe): number {
  const typeOrder = SHOE_TYPES.indexOf(shoe.type) - SHOE_TYPES.indexOf(otherShoe.type);
  return typeOrder || compareSizes(shoe.size.trim(), otherShoe.size.trim());
}

/** Sizes are text: they match ignoring case and outer spaces, and are never converted. */
function getShoeKey({ type, size }: Pick<Shoe, 'type' | 'size'>): string {
  return type + size.trim().toLowerCase();
}

/** Returns a line for each shoe type and size, followed by pads and studs. */
export function listHorseLines(horses: readonly LoadoutHorse[]): LoadoutLine[] {
  const shoeGroups = new Map<string, { shoe: LoadoutShoe; line: LoadoutLine }>();
  const pads = createLine('fitting', 'Pads');
  const studs = createLine('fitting', 'Studs');

  for (const horse of horses) {
    for (const shoe of horse.shoes) {
      if (!isShod(shoe.type)) continue;
      const key = getShoeKey(shoe);
      if (!shoeGroups.has(key)) shoeGroups.set(key, { shoe, line: createLine('shoe', formatShoeName(shoe)) });
      addHoof(shoeGroups.get(key)!.line, horse, shoe.hoof, 1);
      if (shoe.pads) addHoof(pads, horse, shoe.hoof, 1);
      if (shoe.studs > 0) addHoof(studs, horse, shoe.hoof, shoe.studs);
    }
  }

  const shoeLines = [...shoeGroups.values()].sort((a, b) => compareShoes(a.shoe, b.shoe)).map(({ line }) => line);
  return [...shoeLines, pads, studs].filter(({ quantity }) => quantity > 0);
}

/** The hooves that wear one type in one spelling of a size. */
export interface ShoeTally extends Pick<Shoe, 'type' | 'size'> {
  hoofCount: number;
  padCount: number;
  studCount: number;
}

/** Like `listHorseLines`, from counted hooves, with the shoes in no particular order. */
export function listLineTotals(tallies: readonly ShoeTally[]): LineTotal[] {
  const shodTallies = tallies.filter(({ type }) => isShod(type));
  const sumCounts = (group: ShoeTally[], name: 'hoofCount' | 'padCount' | 'studCount') =>
    group.reduce((sum, tally) => sum + tally[name], 0);
  const totals: LineTotal[] = [
    ...[...groupBy(shodTallies, getShoeKey).values()].map((group) => ({
      kind: 'shoe' as const,
      name: formatShoeName(group[0]!),
      quantity: sumCounts(group, 'hoofCount'),
    })),
    { kind: 'fitting', name: 'Pads', quantity: sumCounts(shodTallies, 'padCount') },
    { kind: 'fitting', name: 'Studs', quantity: sumCounts(shodTallies, 'studCount') },
  ];
  return totals.filter(({ quantity }) => quantity > 0);
}

/** Drops blank names, and names that repeat when case is ignored. */
export function listEquipmentLines(equipment: readonly string[]): LoadoutLine[] {
  const names = equipment.map((name) => name.trim()).filter(Boolean);
  const namesByKey = new Map(names.map((name) => [name.toLowerCase(), name]));
  return [...namesByKey.values()].map((name) => ({ ...createLine('equipment', name), quantity: 1 }));
}

/** Returns "Steel 2 × 8", or only the name for equipment. */
export function formatLineLabel({ kind, name, quantity }: LineTotal): string {
  return kind === 'equipment' ? name : `${name} × ${quantity}`;
}

/** Returns "4 fronts, 2 hinds" or "1 front". */
export function formatHoofSplit(shares: readonly LineShare[]): string {
  const hooves = shares.flatMap((share) => share.hooves);
  const frontCount = hooves.filter(isFrontHoof).length;
  const formatPart = (count: number, noun: string) => count > 0 && formatCount(count, noun);
  return [formatPart(frontCount, 'front'), formatPart(hooves.length - frontCount, 'hind')].filter(Boolean).join(', ');
}
