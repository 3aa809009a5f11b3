import Joi from 'joi';
import type { CalendarDate } from '@/domain/dates';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/records';
import type { VisitFormValues } from '@/domain/visits/visit-form';
import { HOOF_WORKS } from '@/domain/visits/visit-work';
import { shoesSchema } from '@/features/shoe-picker';
import { createTextSchema } from '@/shared/forms';

export function createVisitSchema(today: CalendarDate): Joi.ObjectSchema<VisitFormValues> {
  return Joi.object<VisitFormValues>({
    date: Joi.string()
      .custom((date: CalendarDate, helpers) => (date > today ? helpers.error('date.max') : date))
      .messages({ 'date.max': "A visit can't be in the future. Choose today or earlier." }),
    workPerHoof: Joi.object().pattern(Joi.string(), Joi.valid(...HOOF_WORKS)),
    shoesUsed: shoesSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH),
    chargeNote: createTextSchema(MAX_SHORT_TEXT_LENGTH),
    keepsDueDate: Joi.boolean(),
    updatesUsualShoes: Joi.boolean().allow(null),
  });
}
