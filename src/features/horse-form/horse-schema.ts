import Joi from 'joi';
import type { CalendarDate } from '@/domain/dates';
import { getAgeYears, MAX_AGE_YEARS } from '@/domain/horses/horse-age';
import { MAX_INTERVAL_WEEKS, MAX_NOTES_LENGTH, type HorseFields } from '@/domain/records';
import { createNullableTextSchema, createRequiredTextSchema, createTextSchema } from '@/shared/forms';
import type { EditableHorse } from '@/storage/horses/horse-editing';

export interface HorseFormOutput extends Omit<HorseFields, 'ageRecordedOn' | 'addedOn'> {
  lastShodDate: CalendarDate | null;
}

type TextFieldName = 'breed' | 'ageYears' | 'colour' | 'workType';

/** What the inputs hold: text that the schema converts to a number or null. */
export type HorseFormValues = Omit<HorseFormOutput, TextFieldName> & Record<TextFieldName, string>;

export function createHorseSchema(today: CalendarDate): Joi.ObjectSchema<HorseFormOutput> {
  return Joi.object<HorseFormOutput>({
    clientId: Joi.string(),
    name: createRequiredTextSchema("Enter the horse's name."),
    breed: createNullableTextSchema(),
    ageYears: Joi.number()
      .integer()
      .min(0)
      .max(MAX_AGE_YEARS)
      .empty(Joi.string().trim().valid(''))
      .default(null)
      .messages({ '*': `Enter whole years, from 0 to ${MAX_AGE_YEARS}.` }),
    colour: createNullableTextSchema(),
    workType: createNullableTextSchema(),
    intervalWeeks: Joi.number().integer().min(1).max(MAX_INTERVAL_WEEKS),
    handlingWarning: createTextSchema(),
    archived: Joi.boolean(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    lastShodDate: Joi.string()
      .allow(null)
      .custom((date: CalendarDate, helpers) => (date > today ? helpers.error('any.invalid') : date))
      .messages({ 'any.invalid': 'Choose today or an earlier date.' }),
  });
}

export function getNewHorseValues(clientId: string, intervalWeeks: number): HorseFormValues {
  return {
    clientId,
    name: '',
    breed: '',
    ageYears: '',
    colour: '',
    workType: '',
    intervalWeeks,
    handlingWarning: '',
    archived: false,
    notes: '',
    lastShodDate: null,
  };
}

export function toHorseFormValues({ horse, lastVisit }: EditableHorse, today: CalendarDate): HorseFormValues {
  return {
    clientId: horse.clientId,
    name: horse.name,
    breed: horse.breed ?? '',
    ageYears: String(getAgeYears(horse, today) ?? ''),
    colour: horse.colour ?? '',
    workType: horse.workType ?? '',
    intervalWeeks: horse.intervalWeeks,
    handlingWarning: horse.handlingWarning,
    archived: horse.archived,
    notes: horse.notes,
    lastShodDate: lastVisit?.origin === 'lastShod' ? lastVisit.date : null,
  };
}
