import { isActiveStop } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { getDayRange, getRestOfWeekRange, type DateRange } from '@/domain/dates';
import { getDueThisWeekRange } from '@/domain/horses/due-lists';
import { getLoadoutRange } from '@/domain/loadout/loadout-ranges';
import { countReminders, type ReminderCounts } from '@/domain/reminders/reminders';
import { toInstantRange, type LocalDay } from '@/domain/time-zones';
import { listTomorrowsReminders } from '@/storage/appointments/reminders';
import { findNextBookedStop, listStops, listStopsStartingIn } from '@/storage/appointments/stops';
import { listUnloggedStops, type UnloggedStops } from '@/storage/appointments/unlogged-stops';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { countDueHorses, listHorsesFallingDue, type DueCounts, type DueHorse } from '@/storage/horses/due-horses';
import { prepareQuery } from '@/storage/prepared-query';
import { clients } from '@/storage/schema/records';
import { getLoadoutSummary, type LoadoutSummary } from './loadout-summary';

export interface Hub extends DueCounts {
  hasClients: boolean;
  todaysStops: Stop[];
  /** The first booking after today. Null when there is none, or when today has an active appointment. */
  nextStop: Stop | null;
  /** From before today. */
  unloggedStops: UnloggedStops;
  reminderCounts: ReminderCounts;
  nextWeeksLoadout: LoadoutSummary;
}

const selectFirstClient = prepareQuery((db) =>
  db.select({ id: clients.id }).from(clients).where(isLive(clients)).limit(1),
);

export async function getHub(db: Database, day: LocalDay, unloggedStopLimit: number): Promise<Hub> {
  const { today, timeZone } = day;
  const dayRange = toInstantRange(getDayRange(today), timeZone);
  const todaysStops = await listStopsStartingIn(db, dayRange);
  const [firstClient] = await selectFirstClient(db);
  return {
    ...(await countDueHorses(db, day)),
    hasClients: firstClient !== undefined,
    todaysStops,
    nextStop: todaysStops.some(isActiveStop) ? null : await findNextBookedStop(db, dayRange.end),
    unloggedStops: await listUnloggedStops(db, dayRange.start, unloggedStopLimit),
    reminderCounts: countReminders(await listTomorrowsReminders(db, day)),
    nextWeeksLoadout: await getLoadoutSummary(db, getLoadoutRange('nextWeek', today), timeZone),
  };
}

export interface RestOfWeek {
  range: DateRange;
  stops: Stop[];
  /** Includes the horses due today. */
  unbookedHorses: DueHorse[];
}

export async function getRestOfWeek(db: Database, day: LocalDay): Promise<RestOfWeek> {
  const range = getRestOfWeekRange(day.today);
  return {
    range,
    stops: await listStops(db, range, day.timeZone),
    unbookedHorses: await listHorsesFallingDue(db, day, getDueThisWeekRange(day.today)),
  };
}
