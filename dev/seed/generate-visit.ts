import type { CalendarDate } from '@/domain/dates';
import type { Hoof } from '@/domain/horses/hooves';
import { isShod } from '@/domain/horses/shoes';
import type { HoofWork, Shoe } from '@/domain/records';
import type { GeneratorContext, SeedVisit } from './practice';
import { getCyclicItem } from './random';
import { PAYMENT_NOTES, SHOEING_NOTES, TRIM_NOTES } from './visit-notes';

/** Pads, studs and special shoes were first fitted this many visits ago; earlier visits used plain steel. */
const SHOE_CHANGE_CYCLE_INDEX = 2;
const NOTE_INDEX_STEP = 5;
const TRIM_PRICE = 35;
const PRICE_PER_SHOE = 15;

function toPlainShoe(shoe: Shoe): Shoe {
  return isShod(shoe.type) ? { ...shoe, type: 'steel', pads: false, studs: 0, notes: '' } : shoe;
}

function describeShoeChange(shoes: Shoe[]): string | null {
  if (shoes.some((shoe) => shoe.type === 'therapeutic')) return 'Heart bars in front, as agreed with the vet.';
  if (shoes.some((shoe) => shoe.type === 'glueOn')) return 'Too little wall to nail to in front. Glued on instead.';
  if (shoes.some((shoe) => shoe.type === 'aluminium')) return 'Into aluminium for the season.';
  if (shoes.some((shoe) => shoe.pads)) return 'Footsore on stony ground. Leather pads in front.';
  if (shoes.some((shoe) => shoe.studs > 0)) return 'Slipping on grass. Two stud holes in each hind.';
  return null;
}

export function generateVisit(
  { random }: GeneratorContext,
  source: Omit<SeedVisit, 'record'>,
  date: CalendarDate,
): SeedVisit {
  const { horse, appointment, cycleIndex } = source;
  const shoesUsed = cycleIndex > SHOE_CHANGE_CYCLE_INDEX ? horse.shoes.map(toPlainShoe) : horse.shoes;
  const shoeCount = shoesUsed.filter((shoe) => isShod(shoe.type)).length;
  const changeNote = cycleIndex === SHOE_CHANGE_CYCLE_INDEX ? describeShoeChange(horse.shoes) : null;
  const shoeWork = changeNote ? 'newShoe' : random.pickItem<HoofWork>(['newShoe', 'newShoe', 'reset']);
  // Each horse starts at its own note and steps through the list, so that consecutive visits differ.
  const noteIndex = Number.parseInt(horse.record.id.slice(-4), 16) + cycleIndex * NOTE_INDEX_STEP;
  const workEntries = shoesUsed.map((shoe) => [shoe.hoof, isShod(shoe.type) ? shoeWork : 'trim']);
  return {
    ...source,
    record: {
      id: random.createId(),
      horseId: horse.record.id,
      appointmentId: appointment.id,
      date,
      workPerHoof: Object.fromEntries(workEntries) as Record<Hoof, HoofWork>,
      shoesUsed,
      notes: changeNote ?? getCyclicItem(shoeCount > 0 ? SHOEING_NOTES : TRIM_NOTES, noteIndex),
      chargeNote: `£${TRIM_PRICE + shoeCount * PRICE_PER_SHOE}, ${random.pickItem(PAYMENT_NOTES)}`,
      keepsDueDate: false,
      origin: 'logged',
    },
  };
}
