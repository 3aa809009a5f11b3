import type { Block } from '@/domain/appointments/calendar-layout';
import type { CalendarView } from '@/domain/appointments/calendar-periods';
import type { CalendarDate, DateRange } from '@/domain/dates';
import type { LocalDay } from '@/domain/time-zones';
import {
  getDayAgenda,
  getMonthLoad,
  listBlocks,
  type DayAgenda,
  type MonthLoad,
} from '@/storage/appointments/calendar';
import { findDeviceValue, saveDeviceValue } from '@/storage/device-values';
import type { Transaction } from '@/storage/store';
import type { StoreQuery } from './store-query';

const VIEW_KEY = 'calendarView';

export const calendarQueries = {
  view: (): StoreQuery<CalendarView> => ({
    key: ['calendar', 'view'],
    read: async (db) => (await findDeviceValue<CalendarView>(db, VIEW_KEY)) ?? 'week',
  }),
  blocks: (range: DateRange, timeZone: string): StoreQuery<Block[]> => ({
    key: ['calendar', 'blocks', range, timeZone],
    read: (db) => listBlocks(db, range, timeZone),
  }),
  monthLoad: (day: LocalDay, range: DateRange): StoreQuery<MonthLoad> => ({
    key: ['calendar', 'monthLoad', day, range],
    read: (db) => getMonthLoad(db, day, range),
  }),
  dayAgenda: (day: LocalDay, date: CalendarDate): StoreQuery<DayAgenda> => ({
    key: ['calendar', 'dayAgenda', day, date],
    read: (db) => getDayAgenda(db, day, date),
  }),
};

export function saveCalendarView(transaction: Transaction, view: CalendarView): Promise<void> {
  return saveDeviceValue(transaction, VIEW_KEY, view);
}
