import type { DateRange } from '@/domain/dates';
import type { LoadoutItemFields } from '@/domain/records';
import { listEquipmentLines, listHorseLines, type LoadoutHorse, type LoadoutLine } from './loadout-lines';

export interface ChecklistLine extends LoadoutLine {
  /** The label of the LoadoutItem that stores this line's tick. */
  tickLabel: string;
  isTicked: boolean;
  /** The quantity when the line was ticked, or 0. Below `quantity` when a rise has cleared the tick. */
  packedQuantity: number;
}

export interface LoadoutSources {
  range: DateRange;
  /** Each horse once. */
  bookedHorses: LoadoutHorse[];
  /** The horses that fall due in `range` with no booking. */
  likelyHorses: LoadoutHorse[];
  equipment: readonly string[];
  items: readonly Omit<LoadoutItemFields, 'rangeKey'>[];
}

export interface Loadout extends Pick<LoadoutSources, 'range' | 'bookedHorses' | 'likelyHorses'> {
  /** Shoes, pads and studs for `bookedHorses`, then equipment. */
  checklist: ChecklistLine[];
  likelyLines: LoadoutLine[];
  unconfiguredHorses: LoadoutHorse[];
}

/** The prefix keeps equipment named "Pads" apart from the pads line. */
function getTickLabel({ kind, name }: LoadoutLine): string {
  return kind === 'equipment' ? `Equipment: ${name}` : name;
}

export function buildLoadout({ range, bookedHorses, likelyHorses, equipment, items }: LoadoutSources): Loadout {
  const tickedItems = items.filter(({ ticked }) => ticked);
  const packedQuantities = new Map(tickedItems.map(({ label, quantity }) => [label.toLowerCase(), quantity]));
  const checklist = [...listHorseLines(bookedHorses), ...listEquipmentLines(equipment)].map((line) => {
    const tickLabel = getTickLabel(line);
    const packedQuantity = packedQuantities.get(tickLabel.toLowerCase()) ?? 0;
    return { ...line, tickLabel, packedQuantity, isTicked: packedQuantity >= line.quantity };
  });
  return {
    range,
    bookedHorses,
    likelyHorses,
    checklist,
    likelyLines: listHorseLines(likelyHorses),
    unconfiguredHorses: [...bookedHorses, ...likelyHorses].filter(({ shoes }) => shoes.length === 0),
  };
}
