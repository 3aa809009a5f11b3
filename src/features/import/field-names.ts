import type { ImportField } from '@/queries/imports';

/** In the order in which the farrier is offered them. */
export const FIELD_NAMES: Record<ImportField, string> = {
  clientName: 'Client',
  horseName: 'Horse',
  mobile: 'Mobile',
  phone: 'Phone',
  address: 'Whole address',
  intervalWeeks: 'Interval',
  lastShodDate: 'Last shod',
  nextDueDate: 'Next due',
  clientNotes: 'Client notes',
  horseNotes: 'Horse notes',
  firstName: 'First name',
  lastName: 'Surname',
  company: 'Business name',
  email: 'Email',
  addressLine1: 'Address line 1',
  addressLine2: 'Address line 2',
  town: 'Town',
  postcode: 'Postcode',
  remindersOptIn: 'Reminders',
  handlingWarning: 'Handling warning',
  breed: 'Breed',
  colour: 'Colour',
  ageYears: 'Age',
  workType: 'Work type',
  archived: 'Archived',
  addedOn: 'Date added',
  ageRecordedOn: 'Date of age',
  phoneLabel: 'Kind of phone',
  clientReference: 'Client reference',
  horseReference: 'Horse reference',
};

export const FIELD_HINTS: Partial<Record<ImportField, string>> = {
  address: 'Split into street, town and postcode',
  nextDueDate: 'Used when there is no last shod date',
  company: 'Used when there is no other name',
  remindersOptIn: 'Yes or no',
  phoneLabel: 'Such as mobile or home',
  clientReference: 'Tells apart clients with the same name',
  horseReference: 'Tells apart horses with the same name',
};

const NAME_FIELDS: (ImportField | null)[] = ['clientName', 'firstName', 'lastName', 'company'];

export function isClientNameField(field: ImportField | null): boolean {
  return NAME_FIELDS.includes(field);
}
