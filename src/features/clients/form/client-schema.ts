import Joi from 'joi';
import { formatPhone, parsePhone } from '@/domain/clients/phone';
import { MAX_NOTES_LENGTH, type ClientFields } from '@/domain/records';
import { createNullableTextSchema, createRequiredTextSchema, createTextSchema, emailSchema } from '@/shared/forms';

/** What the inputs hold: text that the schema converts to E.164 or null. */
export type ClientFormValues = { [Name in keyof ClientFields]: NonNullable<ClientFields[Name]> };

export function createClientSchema(regionCode: string): Joi.ObjectSchema<ClientFields> {
  return Joi.object<ClientFields>({
    name: createRequiredTextSchema("Enter the client's name."),
    phone: createNullableTextSchema()
      .custom((text: string, helpers) => parsePhone(text, regionCode) ?? helpers.error('any.invalid'))
      .messages({ 'any.invalid': 'Enter one full number, with its area code. Start with + for another country.' }),
    email: emailSchema.optional().default(null),
    addressLine1: createTextSchema(),
    addressLine2: createNullableTextSchema(),
    town: createTextSchema(),
    postcode: createTextSchema().custom((text: string) => text.toUpperCase()),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    remindersOptIn: Joi.boolean(),
  });
}

/** `client` is null for a new client, who has not yet agreed to reminders. */
export function toClientFormValues(client: ClientFields | null, regionCode: string): ClientFormValues {
  return {
    name: client?.name ?? '',
    phone: client?.phone ? formatPhone(client.phone, regionCode) : '',
    email: client?.email ?? '',
    addressLine1: client?.addressLine1 ?? '',
    addressLine2: client?.addressLine2 ?? '',
    town: client?.town ?? '',
    postcode: client?.postcode ?? '',
    notes: client?.notes ?? '',
    remindersOptIn: client?.remindersOptIn ?? false,
  };
}
