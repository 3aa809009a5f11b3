import type { ShoeType } from '@/domain/records';

/** The coats that dev/sample-photos has drawings of. */
export type Coat = 'bay' | 'black' | 'chestnut' | 'grey';

export interface HorseProfile {
  breed: string;
  workType: string;
  frontType: ShoeType;
  hindType: ShoeType;
  sizes: string[];
  hasFrontPads?: true;
  hindStudCount?: number;
}

export const COATS: Coat[] = ['chestnut', 'bay', 'grey', 'black', 'bay'];

export const HORSE_NAMES =
  `Bramble, Murphy, Willow, Jasper, Bertie, Clover, Luna, Major, Poppy, Finn, Archie, Darcy, Ziggy,
Pickle, Merlin, Tilly, Rio, Guinness, Dolly, Oscar, Skye, Monty, Bella, Paddy, Toffee, Ace, Pip, Blue, Harvey, Rosie,
Duke, Fern, Otto, Maisie, Conker, Ruby, Jigsaw, Star, Hector, Misty, Bruno, Saffron, Teddy, Flint, Nutmeg, Rupert, Ivy,
Bandit, Pebbles, Winston, Juno, Sparky, Hazel, Cosmo, Dougal, Lady, Rocco, Biscuit, Storm, Captain`.split(/,\s/);

// prettier-ignore
export const HORSE_PROFILES: HorseProfile[] = [
  { breed: 'Irish Sport Horse', workType: 'Eventing', frontType: 'steel', hindType: 'steel', sizes: ['2', '3'], hindStudCount: 2 },
  { breed: 'Irish Draught', workType: 'Hunting', frontType: 'steel', hindType: 'steel', sizes: ['3', '4'] },
  { breed: 'Connemara', workType: 'Pony Club', frontType: 'steel', hindType: 'steel', sizes: ['0', '1'] },
  { breed: 'Thoroughbred', workType: 'Hacking', frontType: 'steel', hindType: 'steel', sizes: ['1', '2'], hasFrontPads: true },
  { breed: 'Cob', workType: 'Hacking', frontType: 'steel', hindType: 'trimOnly', sizes: ['2', '3'] },
  { breed: 'Welsh Section A', workType: 'Companion', frontType: 'trimOnly', hindType: 'trimOnly', sizes: [''] },
  { breed: 'Warmblood', workType: 'Dressage', frontType: 'steel', hindType: 'steel', sizes: ['2', '3'] },
  { breed: 'Thoroughbred', workType: 'Point-to-point', frontType: 'aluminium', hindType: 'aluminium', sizes: ['1', '2'] },
  { breed: 'New Forest', workType: 'Light hacking', frontType: 'barefoot', hindType: 'barefoot', sizes: [''] },
  { breed: 'Warmblood', workType: 'Showjumping', frontType: 'steel', hindType: 'steel', sizes: ['2'], hindStudCount: 2 },
  { breed: 'Welsh Section D', workType: 'Retired', frontType: 'therapeutic', hindType: 'trimOnly', sizes: ['1'] },
  { breed: 'Cob', workType: 'Driving', frontType: 'steel', hindType: 'steel', sizes: ['2', '3'] },
  { breed: 'Arab', workType: 'Endurance', frontType: 'glueOn', hindType: 'steel', sizes: ['0', '1'] },
];

export const HANDLING_WARNINGS = [
  'Kicks with left hind',
  'Pulls back when tied',
  'Nervous of smoke: shoe cold',
  'Bites. Needs holding',
  'Stiff behind: keep hinds low',
];

export const HORSE_NOTES = [
  '',
  '',
  'Stands best with a haynet.',
  'Thin soles. Take very little off.',
  'Slightly pigeon-toed in front.',
  'Prone to thrush in a wet winter.',
  'Overreaches in the field, so keep the fronts tucked in.',
];
