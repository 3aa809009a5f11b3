import { and, eq, sql, type SQL } from 'drizzle-orm';
import { indexById } from '@/domain/collections';
import type { DateRange, Instant } from '@/domain/dates';
import { getLoadoutItemId } from '@/domain/ids';
import { buildLoadout, type ChecklistLine, type Loadout } from '@/domain/loadout/loadout';
import type { LoadoutHorse, LoadoutShoe } from '@/domain/loadout/loadout-lines';
import { getRangeKey } from '@/domain/loadout/loadout-ranges';
import { memoize } from '@/domain/memoize';
import { toInstantRange, toLocalDate, type InstantRange, type LocalDay } from '@/domain/time-zones';
import { getSettings } from '@/storage/account/settings';
import { isHorseStillBooked, startsInRange } from '@/storage/appointments/stops';
import { isBookedAppointment, isLive, isOneOf } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { listHorsesFallingDue } from '@/storage/horses/due-horses';
import { aggregateJsonArray, buildJsonObject } from '@/storage/json-rows';
import { prepareQuery } from '@/storage/prepared-query';
import { saveRecords } from '@/storage/records/write';
import { appointments, clients, horses, loadoutItems, shoeConfigs } from '@/storage/schema/records';
import type { Transaction } from '@/storage/store';

const { hoof, type, size, pads, studs } = shoeConfigs;

const shoes = sql<LoadoutShoe[]>`json((
  select ${aggregateJsonArray(buildJsonObject({ hoof, type, size, pads, studs }))}
  from ${shoeConfigs} where ${shoeConfigs.horseId} = ${horses.id} and ${isLive(shoeConfigs)}))`;

const horseObject = buildJsonObject({
  id: horses.id,
  name: horses.name,
  clientId: clients.id,
  clientName: clients.name,
  shoes,
});

const bookingObject = buildJsonObject({ horse: horseObject, start: appointments.start });

/** Returns a query for `aggregate` over each pair of a booked appointment in `range` and one of its horses. */
export function prepareBookedHorsesQuery<Value>(
  aggregate: SQL<Value>,
): (db: Database, range: InstantRange) => Promise<Value> {
  const selectAggregate = prepareQuery((db) =>
    db
      .select({ aggregate })
      .from(appointments)
      .crossJoin(sql`json_each(${appointments.horseIds}) as horseIds`)
      .crossJoin(horses)
      .innerJoin(clients, eq(clients.id, appointments.clientId))
      .where(and(isBookedAppointment, startsInRange, eq(horses.id, sql`horseIds.value`), isHorseStillBooked)),
  );
  return async (db, range) => (await selectAggregate(db, range))[0]!.aggregate;
}

const selectBookings = prepareBookedHorsesQuery(
  aggregateJsonArray(bookingObject, sql`${appointments.start}, ${horses.name}`),
);

const selectHorses = prepareQuery((db) =>
  db
    .select({ horses: aggregateJsonArray(horseObject) })
    .from(horses)
    .innerJoin(clients, eq(clients.id, horses.clientId))
    .where(isOneOf(horses.id, sql.placeholder('horseIds'))),
);

const selectItems = prepareQuery((db) =>
  db
    .select({ label: loadoutItems.label, quantity: loadoutItems.quantity, ticked: loadoutItems.ticked })
    .from(loadoutItems)
    .where(and(eq(loadoutItems.rangeKey, sql.placeholder('rangeKey')), isLive(loadoutItems))),
);

/** Lists each horse of the booked appointments in `range` once, in the order of its first booking. */
async function listBookedHorses(db: Database, range: DateRange, timeZone: string): Promise<LoadoutHorse[]> {
  const bookings = await selectBookings(db, toInstantRange(range, timeZone));
  const getDate = memoize((start: Instant) => toLocalDate(start, timeZone));
  const horsesById = new Map<string, LoadoutHorse>();
  for (const { horse, start } of bookings) {
    if (!horsesById.has(horse.id)) horsesById.set(horse.id, Object.assign(horse, { date: getDate(start) }));
  }
  return [...horsesById.values()];
}

async function listLikelyHorses(db: Database, day: LocalDay, range: DateRange): Promise<LoadoutHorse[]> {
  const dueHorses = await listHorsesFallingDue(db, day, range);
  const [result] = await selectHorses(db, { horseIds: dueHorses.map(({ id }) => id) });
  const horsesById = indexById(result!.horses);
  return dueHorses.map(({ id, nextDueDate }) => ({ ...horsesById.get(id)!, date: nextDueDate }));
}

export async function getLoadout(db: Database, day: LocalDay, range: DateRange): Promise<Loadout> {
  return buildLoadout({
    range,
    bookedHorses: await listBookedHorses(db, range, day.timeZone),
    likelyHorses: await listLikelyHorses(db, day, range),
    equipment: (await getSettings(db)).equipment,
    items: await selectItems(db, { rangeKey: getRangeKey(range) }),
  });
}

export interface LoadoutTick {
  range: DateRange;
  line: Pick<ChecklistLine, 'tickLabel' | 'quantity'>;
  isTicked: boolean;
}

export function saveLoadoutTick(transaction: Transaction, { range, line, isTicked }: LoadoutTick): Promise<void> {
  const rangeKey = getRangeKey(range);
  const id = getLoadoutItemId(rangeKey, line.tickLabel.toLowerCase());
  const item = { id, rangeKey, label: line.tickLabel, quantity: line.quantity, ticked: isTicked };
  return saveRecords(transaction, 'loadoutItem', [item]);
}
