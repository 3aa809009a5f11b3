import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { UploadRejectionCode } from '@/domain/photos/photos';

/** Photos whose only file is on this device. A row is removed once the server has the file. */
export const photoUploads = sqliteTable('photoUploads', {
  photoId: text().primaryKey(),
  isCompressed: integer({ mode: 'boolean' }).notNull(),
  failureCount: integer().notNull(),
  /** The server's error code for a file that it will never accept. Such a file is kept, and not sent again. */
  rejectionCode: text().$type<UploadRejectionCode>(),
});
