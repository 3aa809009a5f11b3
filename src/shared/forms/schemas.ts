import Joi from 'joi';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/records';

/** Accepts trimmed text, which may be empty. */
export function createTextSchema(maxLength = MAX_SHORT_TEXT_LENGTH): Joi.StringSchema {
  return Joi.string()
    .trim()
    .allow('')
    .max(maxLength)
    .messages({ 'string.max': 'Keep this to {#limit} characters or fewer.' });
}

/** Accepts trimmed text, and converts empty text to null. */
export function createNullableTextSchema(maxLength = MAX_SHORT_TEXT_LENGTH): Joi.StringSchema {
  return createTextSchema(maxLength).empty('').default(null);
}

export function createRequiredTextSchema(emptyMessage: string, maxLength = MAX_SHORT_TEXT_LENGTH): Joi.StringSchema {
  return createTextSchema(maxLength).empty('').required().messages({ 'any.required': emptyMessage });
}

/** Requires an address. For an optional one, add `.optional().default(null)`. */
export const emailSchema = createRequiredTextSchema('Enter your email address.')
  // The build of joi that Metro bundles has no list of top-level domains.
  .email({ tlds: false })
  .messages({ 'string.email': 'Enter an email address like name@example.com.' });

const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_BYTES = 72;

export const NEW_PASSWORD_HINT = `At least ${PASSWORD_MIN_LENGTH} characters.`;

// joi's own byte limit needs Buffer, which Hermes lacks.
export const newPasswordSchema = Joi.string()
  .min(PASSWORD_MIN_LENGTH)
  .custom((password: string, helpers) => {
    const byteCount = encodeURIComponent(password).replace(/%../g, '_').length;
    return byteCount > PASSWORD_MAX_BYTES ? helpers.error('string.max') : password;
  })
  .messages({
    'string.empty': 'Choose a password.',
    'string.min': 'Use at least {#limit} characters.',
    'string.max': 'That password is too long. Choose a shorter one.',
  });
