import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import { getLoadoutItemId } from '@/domain/ids';
import { buildLoadout, type ChecklistLine, type Loadout } from '@/domain/loadout';
import { listHorseLines, type LoadoutHorse, type LoadoutLine } from '@/domain/loadout-lines';
import { getRangeKey } from '@/domain/loadout-ranges';
import { toInstantRange, toLocalDate } from '@/domain/time-zones';
import { isBookedAppointment, isLive } from './conditions';
import type { Database } from './database';
import { listHorsesFallingDue, type LocalDay } from './due-horses';
import { saveRecords } from './records/write';
import { appointments, clients, horses, loadoutItems } from './schema/records';
import { getSettings } from './settings';
import { getShoesByHorse } from './shoe-configs';
import type { Transaction } from './store';
import { isHorseStillBooked } from './unlogged-stops';

async function attachShoes(db: Database, rows: Omit<LoadoutHorse, 'shoes'>[]): Promise<LoadoutHorse[]> {
  const horseIds = rows.map(({ id }) => id);
  const shoesByHorse = await getShoesByHorse(db, horseIds);
  return rows.map(({ id, name, clientId, clientName, date }) => {
    return { id, name, clientId, clientName, date, shoes: shoesByHorse.get(id) ?? [] };
  });
}

/** Lists each horse of the booked appointments in `range` once, in the order of its first booking. */
async function listBookedHorses(db: Database, range: DateRange, timeZone: string): Promise<LoadoutHorse[]> {
  const { start, end } = toInstantRange(range, timeZone);
  const firstStart = sql<string>`min(${appointments.start})`;
  const rows = await db
    .select({ id: horses.id, name: horses.name, clientId: clients.id, clientName: clients.name, firstStart })
    .from(appointments)
    .crossJoin(sql`json_each(${appointments.horseIds}) as horseIds`)
    .innerJoin(horses, eq(horses.id, sql`horseIds.value`))
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(and(isBookedAppointment, gte(appointments.start, start), lt(appointments.start, end), isHorseStillBooked))
    .groupBy(horses.id)
    .orderBy(firstStart, horses.name);
  return attachShoes(
    db,
    rows.map((row) => ({ ...row, date: toLocalDate(row.firstStart, timeZone) })),
  );
}

async function listLikelyHorses(db: Database, day: LocalDay, range: DateRange): Promise<LoadoutHorse[]> {
  const dueHorses = await listHorsesFallingDue(db, day, range);
  return attachShoes(
    db,
    dueHorses.map((horse) => ({ ...horse, date: horse.nextDueDate })),
  );
}

export async function getLoadout(db: Database, day: LocalDay, range: DateRange): Promise<Loadout> {
  const { label, quantity, ticked } = loadoutItems;
  return buildLoadout({
    range,
    bookedHorses: await listBookedHorses(db, range, day.timeZone),
    likelyHorses: await listLikelyHorses(db, day, range),
    equipment: (await getSettings(db)).equipment,
    items: await db
      .select({ label, quantity, ticked })
      .from(loadoutItems)
      .where(and(eq(loadoutItems.rangeKey, getRangeKey(range)), isLive(loadoutItems))),
  });
}

export interface LoadoutSummary {
  horseCount: number;
  lines: LoadoutLine[];
}

/** Covers only the booked horses, so it does not compute due dates. */
export async function getLoadoutSummary(db: Database, range: DateRange, timeZone: string): Promise<LoadoutSummary> {
  const bookedHorses = await listBookedHorses(db, range, timeZone);
  return { horseCount: bookedHorses.length, lines: listHorseLines(bookedHorses) };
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
