import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * One row for each horse of a live booked or done appointment that has no live visit at it. Only the triggers in the
 * `unlogged_horse_triggers` migration write this device-only table, so finding unlogged work never scans history.
 */
export const unloggedHorses = sqliteTable(
  'unloggedHorses',
  { appointmentId: text().notNull(), horseId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.horseId] }),
    index('unloggedHorsesByHorse').on(table.horseId),
  ],
);
