import { and, isNull } from 'drizzle-orm';
import { getDayRange, getRestOfWeekRange, type DateRange } from '@/domain/dates';
import { getDueThisWeekRange, selectUnbookedHorses } from '@/domain/due-lists';
import { getLoadoutRange } from '@/domain/loadout-ranges';
import { countReminders, type ReminderCounts } from '@/domain/reminders';
import { isActiveStop } from '@/domain/stop-progress';
import type { Stop } from '@/domain/stops';
import { toInstantRange } from '@/domain/time-zones';
import { isLive } from './conditions';
import type { Database } from './database';
import { getDueLists, listHorsesFallingDue, type DueHorse, type LocalDay } from './due-horses';
import { getLoadoutSummary, type LoadoutSummary } from './loadout';
import { listTomorrowsReminders } from './reminders';
import { clients, photos } from './schema/records';
import { findNextBookedStop, listStops } from './stops';
import { listUnloggedStops, type UnloggedStops } from './unlogged-stops';

export interface Hub {
  hasClients: boolean;
  todaysStops: Stop[];
  /** The first booking after today. Null when there is none, or when today has an active appointment. */
  nextStop: Stop | null;
  overdueCount: number;
  dueThisWeekCount: number;
  unassignedPhotoCount: number;
  /** From before today. */
  unloggedStops: UnloggedStops;
  reminderCounts: ReminderCounts;
  nextWeeksLoadout: LoadoutSummary;
}

export async function getHub(db: Database, day: LocalDay, unloggedStopLimit: number): Promise<Hub> {
  const { today, timeZone } = day;
  const { start: dayStart, end: dayEnd } = toInstantRange(getDayRange(today), timeZone);
  const todaysStops = await listStops(db, getDayRange(today), timeZone);
  const { overdue, comingUp } = await getDueLists(db, day);
  const firstClient = await db.select({ id: clients.id }).from(clients).where(isLive(clients)).limit(1).get();
  return {
    hasClients: firstClient !== undefined,
    todaysStops,
    nextStop: todaysStops.some(isActiveStop) ? null : await findNextBookedStop(db, dayEnd),
    overdueCount: overdue.length,
    dueThisWeekCount: selectUnbookedHorses(comingUp, getDueThisWeekRange(today)).length,
    unassignedPhotoCount: await db.$count(photos, and(isNull(photos.horseId), isLive(photos))),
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
