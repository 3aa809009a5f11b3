import type { CalendarDate } from './dates';
import { isFrontHoof, type Hoof } from './hooves';
import type { Shoe } from './records';
import { formatShoeName, isShod, SHOE_TYPES } from './shoes';

export interface LoadoutHorse {
  id: string;
  name: string;
  clientId: string;
  clientName: string;
  /** The horse's first booking in the range or, if it has none, its due date. */
  date: CalendarDate;
  /** Empty when the horse has no shoe configuration. */
  shoes: Shoe[];
}

/** One horse's part of a line. */
export interface LineShare {
  horse: LoadoutHorse;
  hooves: Hoof[];
  quantity: number;
}

export interface LoadoutLine {
  kind: 'shoe' | 'fitting' | 'equipment';
  /** "Steel 2", "Pads" or "Forge gas". */
  name: string;
  quantity: number;
  /** Empty for equipment. */
  shares: LineShare[];
}

function createLine(kind: LoadoutLine['kind'], name: string): LoadoutLine {
  return { kind, name, quantity: 0, shares: [] };
}

/** All the hooves of one horse must be added consecutively. */
function addHoof(line: LoadoutLine, horse: LoadoutHorse, hoof: Hoof, quantity: number): void {
  if (line.shares.at(-1)?.horse !== horse) line.shares.push({ horse, hooves: [], quantity: 0 });
  const share = line.shares.at(-1)!;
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

function compareShoes(shoe: Shoe, otherShoe: Shoe): number {
  const typeOrder = SHOE_TYPES.indexOf(shoe.type) - SHOE_TYPES.indexOf(otherShoe.type);
  return typeOrder || compareSizes(shoe.size.trim(), otherShoe.size.trim());
}

/** Returns a line for each shoe type and size, ignoring case and outer spaces, followed by pads and studs. */
export function listHorseLines(horses: readonly LoadoutHorse[]): LoadoutLine[] {
  const shoeGroups = new Map<string, { shoe: Shoe; line: LoadoutLine }>();
  const pads = createLine('fitting', 'Pads');
  const studs = createLine('fitting', 'Studs');

  for (const horse of horses) {
    for (const shoe of horse.shoes.filter(({ type }) => isShod(type))) {
      const name = formatShoeName(shoe);
      const group = shoeGroups.get(name.toLowerCase()) ?? { shoe, line: createLine('shoe', name) };
      shoeGroups.set(name.toLowerCase(), group);
      addHoof(group.line, horse, shoe.hoof, 1);
      if (shoe.pads) addHoof(pads, horse, shoe.hoof, 1);
      if (shoe.studs > 0) addHoof(studs, horse, shoe.hoof, shoe.studs);
    }
  }

  const shoeLines = [...shoeGroups.values()].sort((a, b) => compareShoes(a.shoe, b.shoe)).map(({ line }) => line);
  return [...shoeLines, pads, studs].filter(({ quantity }) => quantity > 0);
}

/** Drops blank names, and names that repeat when case is ignored. */
export function listEquipmentLines(equipment: readonly string[]): LoadoutLine[] {
  const names = equipment.map((name) => name.trim()).filter(Boolean);
  const namesByKey = new Map(names.map((name) => [name.toLowerCase(), name]));
  return [...namesByKey.values()].map((name) => ({ ...createLine('equipment', name), quantity: 1 }));
}

/** Returns "Steel 2 × 8", or only the name for equipment. */
export function formatLineLabel({ kind, name, quantity }: LoadoutLine): string {
  return kind === 'equipment' ? name : `${name} × ${quantity}`;
}

/** Returns "4 fronts, 2 hinds" or "1 front". */
export function formatHoofSplit(shares: readonly LineShare[]): string {
  const hooves = shares.flatMap((share) => share.hooves);
  const frontCount = hooves.filter(isFrontHoof).length;
  const formatPart = (count: number, noun: string) => count > 0 && `${count} ${noun}${count === 1 ? '' : 's'}`;
  return [formatPart(frontCount, 'front'), formatPart(hooves.length - frontCount, 'hind')].filter(Boolean).join(', ');
}
