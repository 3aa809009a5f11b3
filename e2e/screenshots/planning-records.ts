import { addMinutes } from '@/domain/dates';
import { buildYards, type Yard } from '../../test/support/yards';

export const NOW = '2027-01-12T09:41:00.000Z';

export const LONG_CLIENT_NAME = 'The Honourable Philippa Featherstonehaugh-Cholmondeley Stud';
export const LONG_HORSE_NAME = 'Ballynahinch Midnight Serenade of the Western Isles the Third';
const STEEL_1 = { type: 'steel', size: '1' } as const;
const STEEL_2 = { type: 'steel', size: '2' } as const;

function toStart(dayOfMonth: number, time: string): string {
  return `2027-01-${String(dayOfMonth).padStart(2, '0')}T${time}:00.000Z`;
}

const TODAYS_YARDS: Yard[] = [
  {
    name: 'Moor Farm Livery',
    addressLine1: 'Moor Lane',
    town: 'Ledbury',
    horses: [{ name: 'Juniper', shoes: STEEL_1 }],
    bookings: [{ start: toStart(12, '08:30'), loggedCount: 1 }],
  },
  {
    horses: [
      { name: 'Bramble', dueDate: '2027-01-12' },
      { name: 'Otto', dueDate: '2027-01-12', handlingWarning: 'kicks with left hind' },
      { name: 'Tilly', dueDate: '2027-01-13' },
    ],
    bookings: [{ start: toStart(12, '10:30'), durationMin: 150 }],
  },
  {
    name: 'Tom Aldous',
    addressLine1: 'Hill Top',
    town: 'Upton',
    horses: [
      { name: 'Major', dueDate: '2027-01-14' },
      { name: 'Fern', dueDate: '2027-01-14' },
    ],
    bookings: [{ start: toStart(12, '14:00'), durationMin: 90 }],
  },
];

const LATER_YARDS: Yard[] = [
  {
    name: 'Ada Okoro',
    horses: [{ name: 'Blue', dueDate: '2027-01-13', shoes: { ...STEEL_2, pads: true }, hinds: STEEL_1 }],
    bookings: [{ start: toStart(13, '09:00') }],
  },
  {
    name: 'Rob Lowe',
    horses: [{ name: 'Star', dueDate: '2027-01-09', shoes: STEEL_1 }],
    bookings: [{ start: toStart(15, '09:00') }, { start: toStart(13, '15:30'), status: 'cancelled' }],
  },
  {
    name: 'Sam Webb',
    horses: [
      { name: 'Ace', dueDate: '2027-01-19', shoes: STEEL_2 },
      { name: 'Pip', dueDate: '2027-01-20', shoes: { ...STEEL_2, pads: true }, hinds: { ...STEEL_1, studs: 2 } },
      { name: 'Dolly', dueDate: '2027-01-20', shoes: { type: 'aluminium', size: '0' }, hinds: { type: 'barefoot' } },
      { name: 'Milo', dueDate: '2027-01-21' },
    ],
    bookings: [{ start: toStart(19, '09:00') }],
  },
];

const UNBOOKED_YARDS: Yard[] = [
  { name: 'Asha Nair', town: 'Colwall', horses: [{ name: 'Captain', dueDate: '2026-12-19' }] },
  {
    name: 'Ben Ellis',
    town: 'Upton',
    horses: [
      { name: 'Willow', dueDate: '2027-01-02' },
      { name: 'Mouse', dueDate: '2027-01-11' },
      { name: 'Hector', dueDate: '2027-01-14', shoes: STEEL_2 },
      { name: 'Nutmeg', dueDate: '2027-01-22', shoes: { type: 'glueOn', size: '130' } },
    ],
  },
  { name: 'Jo Shaw', town: 'Bosbury', horses: [{ name: 'Pepper', addedOn: '2027-01-08' }] },
];

export function buildTypicalWeek() {
  return buildYards(...TODAYS_YARDS, ...LATER_YARDS, ...UNBOOKED_YARDS);
}

/** Nothing today, and five earlier appointments that need logging. */
export function buildFreeDay() {
  const unloggedYards = ['Mia Kerr', 'Lena Hart', LONG_CLIENT_NAME, 'Owen Pugh', 'Ivy Bell'].map((name, index) => ({
    name,
    horses: [{ name: 'Sky' }, { name: 'Rio' }],
    bookings: [{ start: toStart(11 - index, '10:00'), loggedCount: index % 2 }],
  }));
  return buildYards(...LATER_YARDS, ...unloggedYards);
}

/** Fourteen appointments today, with every status, a 15-minute one, one that crosses midnight, and long names. */
export function buildCrowdedDay() {
  const longYard = { name: LONG_CLIENT_NAME, addressLine1: 'The Old Coach House, Upper Brockhampton Estate' };
  const longHorse = { name: LONG_HORSE_NAME, shoes: { type: 'therapeutic', size: '5 1/4" heart bar' } as const };
  const warning = 'bites, pulls back when tied and must be held by the owner';
  const variants: Record<number, Yard> = {
    3: { bookings: [{ start: toStart(12, '08:00'), durationMin: 15 }] },
    4: { horses: [{ name: 'Ace' }, { name: 'Pip' }], bookings: [{ start: toStart(12, '08:30'), loggedCount: 1 }] },
    5: {
      ...longYard,
      horses: [{ ...longHorse, handlingWarning: warning }],
      bookings: [{ start: toStart(12, '10:00') }, { start: toStart(13, '10:00') }],
    },
    6: { ...longYard, bookings: [{ start: toStart(12, '11:00'), status: 'cancelled' }] },
    7: { bookings: [{ start: toStart(12, '12:00'), status: 'noShow' }] },
    8: { horses: [] },
    13: { bookings: [{ start: toStart(12, '23:00'), durationMin: 120 }] },
  };
  const yards = Array.from({ length: 14 }, (_, index) => ({
    name: `${['Ada', 'Ben', 'Jo', 'Mia'][index % 4]} ${['Okoro', 'Ellis', 'Shaw', 'Kerr', 'Lowe'][index % 5]}`,
    horses: [{ name: 'Blue', dueDate: '2027-01-20' }],
    bookings: [
      { start: addMinutes(toStart(12, '05:00'), index * 60), durationMin: 45, loggedCount: index < 3 ? 1 : 0 },
    ],
    ...variants[index],
  }));
  const dueHorses = ['2025-11-03', '2027-01-12', '2027-01-13'].map((dueDate) => ({ name: LONG_HORSE_NAME, dueDate }));
  return buildYards(...yards, { ...longYard, horses: dueHorses });
}

/** One client with appointments today and tomorrow, and long text in every field. */
export function buildLongTextYard() {
  const notes = 'Use the second gate past the church, not the one the satnav suggests, and shut it behind you. '.repeat(
    2,
  );
  return buildYards({
    name: LONG_CLIENT_NAME,
    email: 'philippa.featherstonehaugh-cholmondeley@upperbrockhampton.example.com',
    addressLine1: 'The Old Coach House, Upper Brockhampton Estate',
    town: 'Llanfairpwllgwyngyll',
    notes,
    horses: [
      {
        name: LONG_HORSE_NAME,
        dueDate: '2026-11-03',
        handlingWarning: 'bites, pulls back when tied and must be held by the owner',
        shoes: { type: 'therapeutic', size: '5 1/4" heart bar' },
        notes,
      },
      { name: 'Ballymoney Morning Star of the Glens of Antrim' },
    ],
    bookings: [12, 13, 19].map((dayOfMonth) => ({ start: toStart(dayOfMonth, '10:00'), durationMin: 90, notes })),
  });
}
