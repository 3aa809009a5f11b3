import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type IndexBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Appointment, Photo, Settings, Shoe, SyncConflict, Visit } from '@/domain/records';

// Synced tables. Column names equal the wire format's field names. A pull may deliver a child before its parent, so
// there are no foreign keys.

const metadataColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  versionId: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  deletionId: text(),
  deletedAt: text(),
};

function createTombstoneIndex(tableName: string, deletionId: SQLiteColumn): IndexBuilder {
  return index(`${tableName}ByDeletion`)
    .on(deletionId)
    .where(sql`deletionId is not null`);
}

export const clients = sqliteTable(
  'clients',
  {
    ...metadataColumns,
    name: text().notNull(),
    phone: text(),
    email: text(),
    addressLine1: text().notNull(),
    addressLine2: text(),
    town: text().notNull(),
    postcode: text().notNull(),
    notes: text().notNull(),
    remindersOptIn: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [createTombstoneIndex('clients', table.deletionId)],
);

export const horses = sqliteTable(
  'horses',
  {
    ...metadataColumns,
    clientId: text().notNull(),
    name: text().notNull(),
    breed: text(),
    ageYears: integer(),
    ageRecordedOn: text(),
    colour: text(),
    workType: text(),
    intervalWeeks: integer().notNull(),
    handlingWarning: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    addedOn: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('horsesByClient').on(table.clientId), createTombstoneIndex('horses', table.deletionId)],
);

export const shoeConfigs = sqliteTable(
  'shoeConfigs',
  {
    ...metadataColumns,
    horseId: text().notNull(),
    hoof: text().$type<Shoe['hoof']>().notNull(),
    type: text().$type<Shoe['type']>().notNull(),
    size: text().notNull(),
    pads: integer({ mode: 'boolean' }).notNull(),
    studs: integer().notNull(),
    clips: integer().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('shoeConfigsByHorse').on(table.horseId), createTombstoneIndex('shoeConfigs', table.deletionId)],
);

export const appointments = sqliteTable(
  'appointments',
  {
    ...metadataColumns,
    clientId: text().notNull(),
    horseIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    start: text().notNull(),
    durationMin: integer().notNull(),
    status: text().$type<Appointment['status']>().notNull(),
    notes: text().notNull(),
    remindedByHandFor: text(),
    reminderStatus: text().$type<Appointment['reminderStatus']>().notNull(),
    reminderSentAt: text(),
    reminderFor: text(),
    reminderFailureCode: text(),
  },
  (table) => [
    index('appointmentsByStart').on(table.start),
    index('appointmentsByClient').on(table.clientId, table.start),
    index('bookedAppointments')
      .on(table.start)
      .where(sql`status = 'booked' and deleted = 0`),
    createTombstoneIndex('appointments', table.deletionId),
  ],
);

export const visits = sqliteTable(
  'visits',
  {
    ...metadataColumns,
    horseId: text().notNull(),
    appointmentId: text(),
    date: text().notNull(),
    workPerHoof: text({ mode: 'json' }).$type<Visit['workPerHoof']>().notNull(),
    shoesUsed: text({ mode: 'json' }).$type<Shoe[]>().notNull(),
    notes: text().notNull(),
    chargeNote: text().notNull(),
    keepsDueDate: integer({ mode: 'boolean' }).notNull(),
    origin: text().$type<Visit['origin']>().notNull(),
  },
  (table) => [
    // Covers the last-visit look-up, so that due dates never read a visit row.
    index('visitsByHorse').on(table.horseId, table.deleted, table.date, table.keepsDueDate),
    index('visitsByAppointment').on(table.appointmentId),
    createTombstoneIndex('visits', table.deletionId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...metadataColumns,
    horseId: text(),
    visitId: text(),
    section: text().$type<Photo['section']>(),
    hoofView: text().$type<Photo['hoofView']>(),
    takenAt: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    rotationDegrees: integer().$type<Photo['rotationDegrees']>().notNull(),
    tags: text({ mode: 'json' }).$type<Photo['tags']>().notNull(),
    markup: text({ mode: 'json' }).$type<Photo['markup']>().notNull(),
    remotePath: text(),
  },
  (table) => [
    index('photosByHorse').on(table.horseId, table.takenAt),
    index('photosByVisit').on(table.visitId),
    createTombstoneIndex('photos', table.deletionId),
  ],
);

export const loadoutItems = sqliteTable(
  'loadoutItems',
  {
    ...metadataColumns,
    rangeKey: text().notNull(),
    label: text().notNull(),
    quantity: integer().notNull(),
    ticked: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('loadoutItemsByRange').on(table.rangeKey), createTombstoneIndex('loadoutItems', table.deletionId)],
);

export const settings = sqliteTable('settings', {
  ...metadataColumns,
  displayName: text().notNull(),
  defaultIntervalWeeks: integer().notNull(),
  reminderTemplate: text().notNull(),
  equipment: text({ mode: 'json' }).$type<string[]>().notNull(),
  timeZone: text().notNull(),
  regionCode: text().notNull(),
  workingHours: text({ mode: 'json' }).$type<Settings['workingHours']>().notNull(),
  autoReminderTime: text(),
  eveningAlertTime: text(),
  email: text().notNull(),
  hasPassword: integer({ mode: 'boolean' }).notNull(),
  trialEndsAt: text().notNull(),
  entitlement: text().$type<Settings['entitlement']>().notNull(),
  entitlementExpiresAt: text(),
});

export const syncConflicts = sqliteTable('syncConflicts', {
  ...metadataColumns,
  entity: text().$type<SyncConflict['entity']>().notNull(),
  entityId: text().notNull(),
  replacedPayload: text({ mode: 'json' }).$type<SyncConflict['replacedPayload']>().notNull(),
  replacedAt: text().notNull(),
});
