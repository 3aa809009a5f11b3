import type { CalendarDate, Instant, TimeOfDay } from './dates';
import type { Hoof, HoofSection, HoofView } from './horses/hooves';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_INTERVAL_WEEKS = 20;
export const TOMBSTONE_RETENTION_DAYS = 30;

export interface DeletionState {
  deleted: boolean;
  /** Id of the delete op. Every record that one deletion took shares it. */
  deletionId: string | null;
  deletedAt: Instant | null;
}

export interface RecordMetadata extends DeletionState {
  id: string;
  updatedAt: Instant;
  /** Id of the op that wrote this version. */
  versionId: string;
}

export interface ClientFields {
  name: string;
  /** E.164. */
  phone: string | null;
  email: string | null;
  addressLine1: string;
  addressLine2: string | null;
  town: string;
  postcode: string;
  notes: string;
  remindersOptIn: boolean;
}

export interface HorseFields {
  clientId: string;
  name: string;
  breed: string | null;
  ageYears: number | null;
  ageRecordedOn: CalendarDate | null;
  colour: string | null;
  workType: string | null;
  intervalWeeks: number;
  handlingWarning: string;
  archived: boolean;
  addedOn: CalendarDate;
  notes: string;
}

export type ShoeType = 'barefoot' | 'trimOnly' | 'steel' | 'aluminium' | 'glueOn' | 'therapeutic';

export interface Shoe {
  hoof: Hoof;
  type: ShoeType;
  size: string;
  pads: boolean;
  studs: number;
  clips: number;
  notes: string;
}

export interface ShoeConfigFields extends Shoe {
  horseId: string;
}

export type AppointmentStatus = 'booked' | 'done' | 'cancelled' | 'noShow';

export interface AppointmentFields {
  clientId: string;
  horseIds: string[];
  start: Instant;
  durationMin: number;
  status: AppointmentStatus;
  notes: string;
  /** The `start` stated by a text that the farrier sent from their own phone. */
  remindedByHandFor: Instant | null;
}

export interface AppointmentServerFields {
  reminderStatus: 'none' | 'queued' | 'sent' | 'failed';
  reminderSentAt: Instant | null;
  /** The `start` stated by the server's text. */
  reminderFor: Instant | null;
  reminderFailureCode: string | null;
}

export type HoofWork = 'trim' | 'newShoe' | 'reset' | 'removed' | 'none';

export interface VisitFields {
  horseId: string;
  appointmentId: string | null;
  date: CalendarDate;
  workPerHoof: Record<Hoof, HoofWork>;
  shoesUsed: Shoe[];
  notes: string;
  chargeNote: string;
  keepsDueDate: boolean;
  /** What made the visit: Log visit, a photo assignment, or a last-shod date. */
  origin: 'logged' | 'photos' | 'lastShod';
}

export type PhotoTag = 'crack' | 'flare' | 'damage' | 'balance' | 'watch';

export interface Stroke {
  tool: 'pen' | 'arrow' | 'circle' | 'text';
  colour: 'red' | 'yellow' | 'white';
  /** Fractions, 0 to 1, of the unrotated image's width and height. */
  points: { x: number; y: number }[];
  text: string | null;
}

export interface PhotoFields {
  horseId: string | null;
  visitId: string | null;
  section: HoofSection | null;
  /** Set only when `section` is a hoof. */
  hoofView: HoofView | null;
  takenAt: Instant;
  /** In pixels; 0 until the photo is compressed. */
  width: number;
  height: number;
  rotationDegrees: 0 | 90 | 180 | 270;
  tags: PhotoTag[];
  markup: Stroke[];
}

export interface LoadoutItemFields {
  rangeKey: string;
  label: string;
  quantity: number;
  ticked: boolean;
}

export interface SettingsFields {
  displayName: string;
  defaultIntervalWeeks: number;
  reminderTemplate: string;
  equipment: string[];
  timeZone: string;
  regionCode: string;
  workingHours: { start: TimeOfDay; end: TimeOfDay };
  autoReminderTime: TimeOfDay | null;
  eveningAlertTime: TimeOfDay | null;
}

export interface SettingsServerFields {
  email: string;
  hasPassword: boolean;
  trialEndsAt: Instant;
  entitlement: 'trial' | 'active' | 'expired';
  entitlementExpiresAt: Instant | null;
}

export interface SyncConflictServerFields {
  entity: Entity;
  entityId: string;
  /** The editable fields of the version that lost. */
  replacedPayload: Record<string, unknown>;
  replacedAt: Instant;
}

export type Client = RecordMetadata & ClientFields;
export type Horse = RecordMetadata & HorseFields;
export type ShoeConfig = RecordMetadata & ShoeConfigFields;
export type Appointment = RecordMetadata & AppointmentFields & AppointmentServerFields;
export type Visit = RecordMetadata & VisitFields;
export type Photo = RecordMetadata & PhotoFields & { remotePath: string | null };
export type LoadoutItem = RecordMetadata & LoadoutItemFields;
export type Settings = RecordMetadata & SettingsFields & SettingsServerFields;
export type SyncConflict = RecordMetadata & SyncConflictServerFields;

/** The fields that a farrier edits, which are the fields that a push carries. */
export interface FieldsByEntity {
  client: ClientFields;
  horse: HorseFields;
  shoeConfig: ShoeConfigFields;
  appointment: AppointmentFields;
  visit: VisitFields;
  photo: PhotoFields;
  loadoutItem: LoadoutItemFields;
  settings: SettingsFields;
  syncConflict: Record<never, never>;
}

export interface RecordByEntity {
  client: Client;
  horse: Horse;
  shoeConfig: ShoeConfig;
  appointment: Appointment;
  visit: Visit;
  photo: Photo;
  loadoutItem: LoadoutItem;
  settings: Settings;
  syncConflict: SyncConflict;
}

export type Entity = keyof RecordByEntity;
