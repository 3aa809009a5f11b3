import type { ImportedClient, ImportedHorse } from '@/domain/imports/import-matching';
import { buildClient, buildHorse } from './factories';

export function buildImportedHorse(name: string, overrides: Partial<ImportedHorse> = {}): ImportedHorse {
  return { ...buildHorse('', { name }), lastShodDate: null, ...overrides };
}

/** Has no contact details unless `overrides` gives them. */
export function buildImportedClient(name: string, overrides: Partial<ImportedClient> = {}): ImportedClient {
  const blankDetails = { phone: null, email: null, addressLine1: '', addressLine2: null, town: '', postcode: '' };
  return {
    ...buildClient({ name, remindersOptIn: false, ...blankDetails }),
    hasReminderChoice: false,
    horses: [],
    ...overrides,
  };
}
