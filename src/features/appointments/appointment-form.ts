import Joi from 'joi';
import type { UseFormReturn } from 'react-hook-form';
import { MAX_APPOINTMENT_HORSE_COUNT, MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/appointments/appointments';
import { MAX_NOTES_LENGTH } from '@/domain/records';
import { createTextSchema } from '@/shared/forms';
import type { AppointmentValues } from '@/storage/appointments/appointment-draft';

export type ValidAppointmentValues = AppointmentValues & { clientId: string };
export type AppointmentForm = UseFormReturn<AppointmentValues, unknown, ValidAppointmentValues>;

export const appointmentSchema = Joi.object<ValidAppointmentValues>({
  clientId: Joi.string().messages({ 'string.base': 'Choose a client.' }),
  horseIds: Joi.array()
    .min(1)
    .max(MAX_APPOINTMENT_HORSE_COUNT)
    .messages({ 'array.min': 'Choose at least one horse.', 'array.max': 'Choose {#limit} horses or fewer.' }),
  date: Joi.string(),
  time: Joi.string(),
  durationMin: Joi.number().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  status: Joi.string(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});
