import { getDayRange, getRestOfWeekRange, type DateRange } from '@/domain/dates';
import { getDueThisWeekRange } from '@/domain/due-lists';
import { getLoadoutRange } from '@/domain/loadout-ranges';
import { countReminders, type ReminderCounts } from '@/domain/reminders';
import { isActiveStop } from '@/domain/stop-progress';
import type { Stop } from '@/domain/stops';
import { toInstantRange } from '@/domain/time-zones';
import { isLive } from './conditions';
import type { Database } from './database';
import { countDueHorses, listHorsesFallingDue, type DueCounts, type DueHorse, type LocalDay } from './due-horses';
import { getLoadoutSummary, type LoadoutSummary } from './loadout-summary';
import { listTomorrowsReminders } from './reminders';
import { clients } from './schema/records';
import { findNextBookedStop, listStops } from './stops';
import { listUnloggedStops, type UnloggedStops } from './unlogged-stops';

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

export async function getHub(db: Database, day: LocalDay, unloggedStopLimit: number): Promise<Hub> {
  const { today, timeZone } = day;
  const { start: dayStart, end: dayEnd } = toInstantRange(getDayRange(today), timeZone);
  const todaysStops = await listStops(db, getDayRange(today), timeZone);
  const firstClient = await db.select({ id: clients.id }).from(clients).where(isLive(clients)).limit(1).get();
  return {
    ...(await countDueHorses(db, day)),
    hasClients: firstClient !== undefined,
    todaysStops,
    nextStop: todaysStops.some(isActiveStop) ? null : await findNextBookedStop(db, dayEnd),
    unloggedStops: await listUnloggedStops(db, dayStart, unloggedStopLimit),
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
