import { isPossiblePhoneNumber, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

// These use libphonenumber's "possible" check: the ranges reserved for fiction fail its stricter "valid" check.

/**
 * Returns `text` as E.164, reading a number with no country code as one in `regionCode`. Returns null when `text` is
 * not exactly one possible number, or has an extension, which E.164 cannot hold.
 */
export function parsePhone(text: string, regionCode: string): string | null {
  // A number copied from a contact card carries invisible direction marks and non-breaking spaces.
  const plainText = text
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const defaultCountry = isSupportedCountry(regionCode) ? regionCode : undefined;
  const phone = parsePhoneNumberFromString(plainText, { defaultCountry, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

const possibilityCache = new Map<string, boolean>();

/** Results are cached, because parsing is slow and the reminder lists check the same numbers after every write. */
export function isPossiblePhone(phone: string | null): phone is string {
  if (phone === null) return false;
  const isPossible = possibilityCache.get(phone) ?? isPossiblePhoneNumber(phone);
  possibilityCache.set(phone, isPossible);
  return isPossible;
}

/** Formats an E.164 number as it is dialled from `regionCode`, so that `parsePhone` reads it back unchanged. */
export function formatPhone(phone: string, regionCode: string): string {
  const parsedPhone = parsePhoneNumberFromString(phone);
  if (!parsedPhone) return phone;
  const nationalText = parsedPhone.formatNational();
  return parsePhone(nationalText, regionCode) === phone ? nationalText : parsedPhone.formatInternational();
}
