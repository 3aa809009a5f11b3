import { createId, getShoeConfigId } from '@/domain/ids';
import type { Settings, Shoe } from '@/domain/records';
import type { RecordInput } from '@/storage/records/write';

// Each builder returns a valid input for `saveRecords`, which is also a push payload once it has an `updatedAt`.

export function buildClient(overrides: Partial<RecordInput<'client'>> = {}): RecordInput<'client'> {
  return {
    id: createId(),
    name: 'Hannah Price',
    phone: '+447700900123',
    email: null,
    addressLine1: 'Orchard Yard',
    addressLine2: null,
    town: 'Malvern',
    postcode: 'WR14 2AA',
    notes: '',
    remindersOptIn: true,
    ...overrides,
  };
}

export function buildHorse(clientId: string, overrides: Partial<RecordInput<'horse'>> = {}): RecordInput<'horse'> {
  return {
    id: createId(),
    clientId,
    name: 'Bramble',
    breed: null,
    ageYears: null,
    ageRecordedOn: null,
    colour: null,
    workType: null,
    intervalWeeks: 6,
    handlingWarning: '',
    archived: false,
    addedOn: '2026-01-05',
    notes: '',
    ...overrides,
  };
}

export function buildShoe(overrides: Partial<Shoe> = {}): Shoe {
  return { hoof: 'LF', type: 'steel', size: '2', pads: false, studs: 0, clips: 0, notes: '', ...overrides };
}

export function buildShoeConfig(horseId: string, overrides: Partial<Shoe> = {}): RecordInput<'shoeConfig'> {
  const shoe = buildShoe(overrides);
  return { id: getShoeConfigId(horseId, shoe.hoof), horseId, ...shoe };
}

export function buildAppointment(
  clientId: string,
  horseIds: string[],
  overrides: Partial<RecordInput<'appointment'>> = {},
): RecordInput<'appointment'> {
  return {
    id: createId(),
    clientId,
    horseIds,
    start: '2027-01-12T09:00:00.000Z',
    durationMin: 60,
    status: 'booked',
    notes: '',
    remindedByHandFor: null,
    ...overrides,
  };
}

export function buildVisit(horseId: string, overrides: Partial<RecordInput<'visit'>> = {}): RecordInput<'visit'> {
  return {
    id: createId(),
    horseId,
    appointmentId: null,
    date: '2026-12-01',
    workPerHoof: { LF: 'trim', RF: 'trim', LH: 'trim', RH: 'trim' },
    shoesUsed: [],
    notes: '',
    chargeNote: '',
    keepsDueDate: false,
    origin: 'logged',
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<RecordInput<'photo'>> = {}): RecordInput<'photo'> {
  return {
    id: createId(),
    horseId: null,
    visitId: null,
    section: null,
    hoofView: null,
    takenAt: '2026-12-01T10:00:00.000Z',
    width: 900,
    height: 1200,
    rotationDegrees: 0,
    tags: [],
    markup: [],
    ...overrides,
  };
}

/** Returns the `farrier` of a sign-in response, in a trial that outlasts any test's clock. */
export function buildFarrier(overrides: Partial<Settings> = {}): Settings {
  return {
    id: createId(),
    updatedAt: '2026-01-01T00:00:00.000Z',
    versionId: createId(),
    deleted: false,
    deletionId: null,
    deletedAt: null,
    displayName: 'Sam Smith',
    defaultIntervalWeeks: 6,
    reminderTemplate: 'Hi {client}, I will be with you at {time} tomorrow for {horses}.',
    equipment: [],
    timeZone: 'Europe/London',
    regionCode: 'GB',
    workingHours: { start: '08:00', end: '18:00' },
    autoReminderTime: null,
    eveningAlertTime: '18:00',
    email: 'sam@example.com',
    hasPassword: true,
    trialEndsAt: '2099-01-01T00:00:00.000Z',
    entitlement: 'trial',
    entitlementExpiresAt: null,
    ...overrides,
  };
}
