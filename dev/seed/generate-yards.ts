import { addDays } from '@/domain/dates';
import { HOOVES, isFrontHoof } from '@/domain/horses/hooves';
import { isShod } from '@/domain/horses/shoes';
import type { Shoe } from '@/domain/records';
import { CLIENT_PROFILES, type ClientProfile } from './client-profiles';
import {
  COATS,
  HANDLING_WARNINGS,
  HORSE_NAMES,
  HORSE_NOTES,
  HORSE_PROFILES,
  type HorseProfile,
} from './horse-profiles';
import type { GeneratorContext, SeedHorse, Yard } from './practice';
import { getCyclicItem } from './random';

const INTERVALS_IN_WEEKS = [6, 6, 5, 6, 6, 8, 6, 5, 6, 7];
const HORSES_PER_WARNING = 9;
const BOOKING_HORIZON_DAYS = 21;

/** Clients beyond the written profiles mix their names and get a random due date. */
function getClientProfile({ random }: GeneratorContext, clientIndex: number): ClientProfile {
  const profile = getCyclicItem(CLIENT_PROFILES, clientIndex);
  const repeatCount = Math.floor(clientIndex / CLIENT_PROFILES.length);
  if (repeatCount === 0) return profile;

  const surname = getCyclicItem(CLIENT_PROFILES, clientIndex + repeatCount).name.split(' ')[1];
  const due = random.pickInteger(-10, 34);
  return {
    name: `${profile.name.split(' ')[0]} ${surname}`,
    address: profile.address,
    horseCount: profile.horseCount,
    due,
    bookedFor: due >= 0 && due < BOOKING_HORIZON_DAYS ? due : undefined,
  };
}

function generateYard({ random }: GeneratorContext, profile: ClientProfile, clientIndex: number): Yard {
  const [addressLine1 = '', town = '', postcode = ''] = profile.address.split(', ');
  const emailName = profile.name
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replace(/[^a-z.]/g, '');
  return {
    client: {
      id: random.createId(),
      name: profile.name,
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone: profile.hasNoPhone ? null : `+447700900${String((123 + clientIndex * 37) % 1000).padStart(3, '0')}`,
      email: clientIndex % 3 === 2 ? null : `${emailName}@example.com`,
      addressLine1,
      addressLine2: null,
      town,
      postcode,
      notes: profile.notes ?? '',
      remindersOptIn: !profile.isOptedOut,
    },
    horses: [],
    intervalWeeks: getCyclicItem(INTERVALS_IN_WEEKS, clientIndex),
    due: profile.due,
    bookedFor: profile.bookedFor ?? (profile.isBooked ? profile.due : null),
  };
}

function generateShoes(profile: HorseProfile, size: string): Shoe[] {
  return HOOVES.map((hoof) => {
    const isFront = isFrontHoof(hoof);
    const type = isFront ? profile.frontType : profile.hindType;
    return {
      hoof,
      type,
      size: isShod(type) ? size : '',
      pads: isFront && profile.hasFrontPads === true,
      studs: isFront ? 0 : (profile.hindStudCount ?? 0),
      clips: type === 'steel' ? (isFront ? 1 : 2) : 0,
      notes: type === 'therapeutic' ? 'Heart bar' : '',
    };
  });
}

function generateHorse({ random, size, today }: GeneratorContext, yard: Yard, horseIndex: number): SeedHorse {
  const profile = getCyclicItem(HORSE_PROFILES, horseIndex);
  const coat = getCyclicItem(COATS, horseIndex);
  const hasWarning = horseIndex % HORSES_PER_WARNING === 1;
  const isArchived = horseIndex % HORSE_NAMES.length === HORSE_NAMES.length - 1 && yard.horses.length > 0;
  return {
    coat,
    shoes: generateShoes(profile, random.pickItem(profile.sizes)),
    record: {
      id: random.createId(),
      clientId: yard.client.id,
      name: getCyclicItem(HORSE_NAMES, horseIndex),
      breed: profile.breed,
      ageYears: profile.workType === 'Retired' ? random.pickInteger(22, 28) : random.pickInteger(5, 18),
      ageRecordedOn: today,
      colour: coat.charAt(0).toUpperCase() + coat.slice(1),
      workType: profile.workType,
      intervalWeeks: yard.intervalWeeks,
      handlingWarning: hasWarning ? getCyclicItem(HANDLING_WARNINGS, Math.floor(horseIndex / HORSES_PER_WARNING)) : '',
      archived: isArchived,
      addedOn: addDays(today, yard.due === null ? -3 : -(size.yearCount + 1) * 365),
      notes: isArchived ? 'Sold to a home in Devon.' : random.pickItem(HORSE_NOTES),
    },
  };
}

/** Gives every client one horse, then shares out the rest in proportion to the profiles' horse counts. */
export function generateYards(context: GeneratorContext): Yard[] {
  const { clientCount, horseCount } = context.size;
  if (horseCount < clientCount) throw new RangeError(`horseCount ${horseCount} is below clientCount ${clientCount}`);

  const profiles = Array.from({ length: clientCount }, (_, clientIndex) => getClientProfile(context, clientIndex));
  const yards = profiles.map((profile, clientIndex) => generateYard(context, profile, clientIndex));
  const extraHorseYards = yards.flatMap((yard, yardIndex) =>
    Array<Yard>(profiles[yardIndex]!.horseCount - 1).fill(yard),
  );
  for (let horseIndex = 0; horseIndex < horseCount; horseIndex++) {
    const yard = yards[horseIndex] ?? getCyclicItem(extraHorseYards, horseIndex - clientCount);
    yard.horses.push(generateHorse(context, yard, horseIndex));
  }
  return yards;
}
