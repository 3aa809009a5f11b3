import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Values that never leave this device, such as drafts and the appearance. */
export const deviceValues = sqliteTable('deviceValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
