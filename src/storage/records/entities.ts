import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Entity, FieldsByEntity, RecordByEntity, RecordMetadata } from '@/domain/records';
import * as schema from '@/storage/schema/records';

export interface RecordKey {
  entity: Entity;
  entityId: string;
}

export type RecordTable = SQLiteTable & Record<keyof RecordMetadata, SQLiteColumn>;

type ServerFieldName<E extends Entity> = Exclude<
  keyof RecordByEntity[E],
  keyof FieldsByEntity[E] | keyof RecordMetadata
>;

interface EntityDefinition<E extends Entity> {
  table: RecordTable & { $inferSelect: RecordByEntity[E] };
  /** The fields that only the server writes, with their values in a record created on the device. */
  serverFields: Record<ServerFieldName<E>, unknown>;
}

const DEFINITIONS: { [E in Entity]: EntityDefinition<E> } = {
  client: { table: schema.clients, serverFields: {} },
  horse: { table: schema.horses, serverFields: {} },
  shoeConfig: { table: schema.shoeConfigs, serverFields: {} },
  appointment: {
    table: schema.appointments,
    serverFields: { reminderStatus: 'none', reminderSentAt: null, reminderFor: null, reminderFailureCode: null },
  },
  visit: { table: schema.visits, serverFields: {} },
  photo: { table: schema.photos, serverFields: { remotePath: null } },
  loadoutItem: { table: schema.loadoutItems, serverFields: {} },
  settings: {
    table: schema.settings,
    serverFields: { email: null, hasPassword: null, trialEndsAt: null, entitlement: null, entitlementExpiresAt: null },
  },
  syncConflict: {
    table: schema.syncConflicts,
    serverFields: { entity: null, entityId: null, replacedPayload: null, replacedAt: null },
  },
};

/** Parents come before their children. */
export const ENTITIES = Object.keys(DEFINITIONS) as Entity[];

export interface Relation {
  parent: Entity;
  child: Entity;
  parentIdColumn: SQLiteColumn;
}

/** Deleting a parent deletes its children. */
export const RELATIONS: Relation[] = [
  { parent: 'client', child: 'horse', parentIdColumn: schema.horses.clientId },
  { parent: 'client', child: 'appointment', parentIdColumn: schema.appointments.clientId },
  { parent: 'horse', child: 'shoeConfig', parentIdColumn: schema.shoeConfigs.horseId },
  { parent: 'horse', child: 'visit', parentIdColumn: schema.visits.horseId },
  { parent: 'horse', child: 'photo', parentIdColumn: schema.photos.horseId },
  { parent: 'visit', child: 'photo', parentIdColumn: schema.photos.visitId },
];

const METADATA_FIELD_NAMES = ['id', 'updatedAt', 'versionId', 'deleted', 'deletionId', 'deletedAt'];

export function getEntityTable(entity: Entity): RecordTable {
  return DEFINITIONS[entity].table;
}

export function getInitialServerFields(entity: Entity): object {
  return DEFINITIONS[entity].serverFields;
}

/** Returns the names of the fields in `FieldsByEntity[entity]`. */
export function listEditableFieldNames(entity: Entity): string[] {
  const { table, serverFields } = DEFINITIONS[entity];
  return Object.keys(getTableColumns(table)).filter(
    (fieldName) => !METADATA_FIELD_NAMES.includes(fieldName) && !(fieldName in serverFields),
  );
}

export type FieldValues = Record<string, unknown>;

export function pickFields(source: object, fieldNames: string[]): FieldValues {
  const fields: FieldValues = {};
  for (const fieldName of fieldNames) fields[fieldName] = (source as FieldValues)[fieldName];
  return fields;
}
