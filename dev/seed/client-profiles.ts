/** A number of days from today, or a day of next week. */
export type RelativeDay = number | 'nextMon' | 'nextTue' | 'nextWed' | 'nextThu' | 'nextFri';

export interface ClientProfile {
  name: string;
  /** Line 1, town and postcode. */
  address: string;
  horseCount: number;
  /** When the client's horses fall due; null if they have never been visited. */
  due: RelativeDay | null;
  isBooked?: true;
  /** The booking's day, when it is not the due date. */
  bookedFor?: RelativeDay;
  notes?: string;
  hasNoPhone?: true;
  isOptedOut?: true;
}

// prettier-ignore
export const CLIENT_PROFILES: ClientProfile[] = [
  { name: 'Hannah Price', address: 'Orchard Yard, Malvern, WR14 2AA', horseCount: 3, due: 0, isBooked: true, notes: 'Gate code 1966. Hard standing and power behind the hay barn.' },
  { name: 'Marcus Bell', address: 'Brook Farm, Ledbury, HR8 1RQ', horseCount: 2, due: 0, isBooked: true, notes: 'Leaves them in the end two boxes. Pays by transfer.' },
  { name: 'Priya Nair', address: 'The Old Forge, Colwall, WR13 6EN', horseCount: 1, due: 0, isBooked: true },
  { name: 'Sophie Whitlock', address: 'Hollybush Livery, Upton upon Severn, WR8 0PZ', horseCount: 3, due: 1, isBooked: true, notes: 'Park by the muck heap, not in front of the school.' },
  { name: 'Gareth Llewellyn', address: 'Pool House, Bromyard, HR7 4LF', horseCount: 2, due: 1, isBooked: true },
  { name: 'Margaret Ashby', address: 'Rectory Cottage, Cradley, WR13 5LQ', horseCount: 1, due: 1, isBooked: true, hasNoPhone: true, notes: 'No phone. Drop a card through the door with the next date.' },
  { name: 'Zoë Carmichael', address: 'Larkhill Stables, Pershore, WR10 2AD', horseCount: 2, due: 1, isBooked: true, isOptedOut: true, notes: 'Does not want texts. Writes the date on the tack room board.' },
  { name: 'Oliver Grant', address: 'Manor Farm, Tewkesbury, GL20 6BT', horseCount: 4, due: 2, isBooked: true, notes: 'Hunts Wednesdays and Saturdays. Groom is Becky.' },
  { name: 'Claire Dunmore', address: 'Willow End, Newent, GL18 1JS', horseCount: 2, due: 3, isBooked: true },
  { name: 'Siobhán O’Rourke', address: 'Kiln Lane Stud, Evesham, WR11 7PN', horseCount: 3, due: 3, isBooked: true, notes: 'Mares and youngstock. Shut both gates.' },
  { name: 'Ben Thackeray', address: 'Highfield, Ross-on-Wye, HR9 7TB', horseCount: 2, due: 4, isBooked: true },
  { name: 'Lucy Fairfax', address: 'Chase End Eventing, Bromsberrow, HR8 1SD', horseCount: 4, due: 'nextMon', isBooked: true, notes: 'Stud holes all round from March to October.' },
  { name: 'Imogen Hale', address: 'Pear Tree Farm, Welland, WR13 6NG', horseCount: 2, due: 30, isBooked: true },
  { name: 'David Okafor', address: 'Mill Barn, Powick, WR2 4QT', horseCount: 2, due: 'nextTue', isBooked: true, notes: 'Afternoons are best.' },
  { name: 'Ruth Pemberton', address: 'Severn Vale Riding School, Kempsey, WR5 3JZ', horseCount: 5, due: 'nextWed', isBooked: true, notes: 'Invoice monthly. Lessons start at four, so be finished by then.' },
  { name: 'Alice Merriman', address: 'Long Meadow, Dymock, GL18 2AN', horseCount: 2, due: 53, isBooked: true },
  { name: 'Fiona Drummond', address: 'Quarry Bank, Mathon, WR13 5PW', horseCount: 2, due: -4, bookedFor: 'nextFri', notes: 'Steep track. Do not take the van up if it is icy.' },
  { name: 'James Corbett', address: 'Hop Kilns, Bosbury, HR8 1QH', horseCount: 2, due: -10, notes: 'Hard to pin down. Ring rather than text.' },
  { name: 'Nicola Stroud', address: 'Yew Tree Cottage, Alfrick, WR6 5HH', horseCount: 1, due: -23 },
  { name: 'Emma Radcliffe', address: 'Church Farm, Hanley Swan, WR8 0DN', horseCount: 3, due: 4 },
  { name: 'Peter Vaughan', address: 'Stonehouse, Much Marcle, HR8 2NX', horseCount: 2, due: 'nextWed' },
  { name: 'Katie Lomax', address: 'Fox Covert, Eastnor, HR8 1RA', horseCount: 3, due: 28, isBooked: true },
  { name: 'Harriet Sinclair', address: 'The Paddocks, Bredon, GL20 7EG', horseCount: 3, due: 31, isBooked: true, notes: 'Loose terrier in the yard.' },
  { name: 'Rob Ingram', address: 'Bank Farm, Leigh Sinton, WR13 5EQ', horseCount: 3, due: 36 },
  { name: 'Amelia Frost', address: 'Rose Cottage, Castlemorton, WR13 6BE', horseCount: 1, due: null, notes: 'New to the area. Recommended by Hannah Price.' },
];
