import { hashKey } from '@tanstack/react-query';
import { APPOINTMENT_STATUS_NAMES } from '@/domain/appointments/appointments';
import { formatAddress } from '@/domain/appointments/stops';
import { formatPhone } from '@/domain/clients/phone';
import { formatHoofGroupLine, formatShoe, summarizeShoes } from '@/domain/horses/shoes';
import { describeSection } from '@/domain/photos/photos';
import type { Entity, FieldsByEntity } from '@/domain/records';
import { summarizeWork } from '@/domain/visits/visit-work';
import { formatCount, formatDuration, type Formatter } from '@/shared/format';
import type { ReplacedEdit } from '@/storage/sync-reports/replaced-edits';

export interface FieldDifference {
  label: string;
  fieldNames: string[];
  currentText: string;
  replacedText: string;
}

type FormatContext = Formatter & Pick<ReplacedEdit, 'names'>;

/** Fields that are shown and restored together. Without `format`, the text is the first field's value. */
interface FieldGroup<Fields> {
  label: string;
  fieldNames: (keyof Fields & string)[];
  format?(fields: Fields, context: FormatContext): string | null | undefined;
}

const NOTES = { label: 'Notes', fieldNames: ['notes'] as 'notes'[] };

const FIELD_GROUPS: { [E in Entity]: FieldGroup<FieldsByEntity[E]>[] } = {
  client: [
    { label: 'Name', fieldNames: ['name'] },
    {
      label: 'Phone',
      fieldNames: ['phone'],
      format: ({ phone }, { regionCode }) => phone && formatPhone(phone, regionCode),
    },
    { label: 'Email', fieldNames: ['email'] },
    { label: 'Address', fieldNames: ['addressLine1', 'addressLine2', 'town', 'postcode'], format: formatAddress },
    { label: 'Text reminders', fieldNames: ['remindersOptIn'] },
    NOTES,
  ],
  horse: [
    { label: 'Name', fieldNames: ['name'] },
    { label: 'Client', fieldNames: ['clientId'], format: ({ clientId }, { names }) => names[clientId] },
    { label: 'Breed', fieldNames: ['breed'] },
    { label: 'Age', fieldNames: ['ageYears', 'ageRecordedOn'] },
    { label: 'Colour', fieldNames: ['colour'] },
    { label: 'Work', fieldNames: ['workType'] },
    { label: 'Interval', fieldNames: ['intervalWeeks'], format: (horse) => formatCount(horse.intervalWeeks, 'week') },
    { label: 'Warning', fieldNames: ['handlingWarning'] },
    { label: 'Archived', fieldNames: ['archived'] },
    NOTES,
  ],
  shoeConfig: [
    { label: 'Shoe', fieldNames: ['type', 'size', 'pads', 'studs', 'clips'], format: (shoe) => formatShoe(shoe) },
    NOTES,
  ],
  appointment: [
    { label: 'Time', fieldNames: ['start'], format: ({ start }, { formatDateTime }) => formatDateTime(start) },
    { label: 'Length', fieldNames: ['durationMin'], format: ({ durationMin }) => formatDuration(durationMin) },
    {
      label: 'Horses',
      fieldNames: ['horseIds', 'clientId'],
      format: ({ horseIds }, { names }) => horseIds.flatMap((horseId) => names[horseId] ?? []).join(', '),
    },
    { label: 'Status', fieldNames: ['status'], format: ({ status }) => APPOINTMENT_STATUS_NAMES[status] },
    {
      label: 'Texted from your phone',
      fieldNames: ['remindedByHandFor'],
      format: ({ remindedByHandFor }) => formatValue(remindedByHandFor !== null),
    },
    NOTES,
  ],
  visit: [
    { label: 'Horse', fieldNames: ['horseId'], format: ({ horseId }, { names }) => names[horseId] },
    { label: 'Date', fieldNames: ['date'], format: ({ date }, { formatLongDate }) => formatLongDate(date) },
    {
      label: 'Work done',
      fieldNames: ['workPerHoof', 'origin', 'appointmentId'],
      format: ({ workPerHoof }) => summarizeWork(workPerHoof).map(formatHoofGroupLine).join('\n'),
    },
    {
      label: 'Shoes',
      fieldNames: ['shoesUsed'],
      format: ({ shoesUsed }) => summarizeShoes(shoesUsed).map(formatHoofGroupLine).join('\n'),
    },
    { label: 'Charge note', fieldNames: ['chargeNote'] },
    { label: 'Keeps the due date', fieldNames: ['keepsDueDate'] },
    NOTES,
  ],
  photo: [
    {
      label: 'Horse and visit',
      fieldNames: ['horseId', 'visitId'],
      format: ({ horseId }, { names }) => (horseId ? names[horseId] : 'Unassigned'),
    },
    { label: 'Hoof section', fieldNames: ['section', 'hoofView'], format: describeSection },
    { label: 'Markup', fieldNames: ['markup'], format: ({ markup }) => formatCount(markup.length, 'mark') },
    { label: 'Tags', fieldNames: ['tags'] },
    { label: 'Rotation', fieldNames: ['rotationDegrees'], format: ({ rotationDegrees }) => `${rotationDegrees}°` },
  ],
  settings: [
    { label: 'Name', fieldNames: ['displayName'] },
    {
      label: 'Default interval',
      fieldNames: ['defaultIntervalWeeks'],
      format: ({ defaultIntervalWeeks }) => formatCount(defaultIntervalWeeks, 'week'),
    },
    {
      label: 'Working hours',
      fieldNames: ['workingHours'],
      format: ({ workingHours: { start, end } }, { formatTimeOfDay }) => [start, end].map(formatTimeOfDay).join('–'),
    },
    { label: 'Time zone', fieldNames: ['timeZone'] },
    { label: 'Region', fieldNames: ['regionCode'] },
    { label: 'Reminder text', fieldNames: ['reminderTemplate'] },
    { label: 'Automatic reminders', fieldNames: ['autoReminderTime'] },
    { label: 'Evening alert', fieldNames: ['eveningAlertTime'] },
    { label: 'Equipment', fieldNames: ['equipment'] },
  ],
  loadoutItem: [],
  syncConflict: [],
};

type FieldValues = Record<string, unknown>;

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}

/** Lists what differs between a replaced version and the record as it stands. */
export function listFieldDifferences(edit: ReplacedEdit, formatter: Formatter): FieldDifference[] {
  const context = { ...formatter, names: edit.names };
  const current: FieldValues = { ...edit.subject.record };
  const replaced = { ...current, ...edit.replacedPayload };

  return (FIELD_GROUPS[edit.entity] as FieldGroup<FieldValues>[]).flatMap(({ label, fieldNames, format }) => {
    const isEqual = (name: string) => hashKey([current[name]]) === hashKey([replaced[name]]);
    if (fieldNames.every(isEqual)) return [];
    const formatVersion = (fields: FieldValues) =>
      (format ? format(fields, context) : formatValue(fields[fieldNames[0]!])) || 'None';
    return [{ label, fieldNames, currentText: formatVersion(current), replacedText: formatVersion(replaced) }];
  });
}
