import Joi from 'joi';
import { HOOVES } from '@/domain/horses/hooves';
import { MAX_CLIP_COUNT, MAX_SHOE_SIZE_LENGTH, MAX_STUD_COUNT, SHOE_TYPES } from '@/domain/horses/shoes';
import { MAX_NOTES_LENGTH, type Shoe } from '@/domain/records';
import { createTextSchema } from '@/shared/forms';

export const shoesSchema = Joi.array<Shoe[]>().items(
  Joi.object<Shoe>({
    hoof: Joi.valid(...HOOVES),
    type: Joi.valid(...SHOE_TYPES),
    size: createTextSchema(MAX_SHOE_SIZE_LENGTH),
    pads: Joi.boolean(),
    studs: Joi.number().integer().min(0).max(MAX_STUD_COUNT),
    clips: Joi.number().integer().min(0).max(MAX_CLIP_COUNT),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  }),
);
