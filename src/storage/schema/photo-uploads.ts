import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Photos whose only file is on this device. A row is removed once the server has the file. */
export const photoUploads = sqliteTable('photoUploads', {
  photoId: text().primaryKey(),
  isCompressed: integer({ mode: 'boolean' }).notNull(),
  failureCount: integer().notNull(),
});
