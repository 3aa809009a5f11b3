import Joi from 'joi';
import type { SettingsFields } from '@/domain/records';
import { findUnknownPlaceholder, MAX_TEMPLATE_LENGTH } from '@/domain/reminders/reminder-template';
import { createRequiredTextSchema } from '@/shared/forms';

export type TemplateValues = Pick<SettingsFields, 'reminderTemplate' | 'autoReminderTime' | 'eveningAlertTime'>;

/** Returns undefined when every placeholder in `template` is known. */
export function describePlaceholderError(template: string): string | undefined {
  const placeholder = findUnknownPlaceholder(template);
  return placeholder === null ? undefined : `${placeholder} can't be filled in. Use {client}, {horses} or {time}.`;
}

export const templateSchema = Joi.object<TemplateValues>({
  reminderTemplate: createRequiredTextSchema('Write a message, or reset to the default.', MAX_TEMPLATE_LENGTH)
    .custom((template: string, helpers) => {
      const description = describePlaceholderError(template);
      return description === undefined ? template : helpers.error('template.placeholder', { description });
    })
    .messages({ 'template.placeholder': '{#description}' }),
  autoReminderTime: Joi.string().allow(null),
  eveningAlertTime: Joi.string().allow(null),
});
