import { DAY_MS, toInstant, type Instant } from './dates';
import type { SettingsServerFields } from './records';

/** How long a subscription stays usable past its cached expiry while the server has not said that it ended. */
const OFFLINE_ALLOWANCE_MS = 7 * DAY_MS;

type CachedEntitlement = Pick<SettingsServerFields, 'entitlement' | 'entitlementExpiresAt' | 'trialEndsAt'>;

export type Plan = 'trial' | 'active' | 'lapsed';

export function getPlan({ entitlement, entitlementExpiresAt, trialEndsAt }: CachedEntitlement, now: Instant): Plan {
  const isSubscribed =
    entitlement === 'active' &&
    entitlementExpiresAt !== null &&
    now < toInstant(Date.parse(entitlementExpiresAt) + OFFLINE_ALLOWANCE_MS);
  if (isSubscribed) return 'active';
  return now < trialEndsAt ? 'trial' : 'lapsed';
}

export class SubscriptionRequiredError extends Error {
  constructor() {
    super('the write requires a trial or an active subscription');
  }
}
