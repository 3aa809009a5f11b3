import { DAY_MS, toInstant, type Instant } from './dates';
import type { SettingsServerFields } from './records';

/** How long a subscription stays usable past its cached expiry while the server has not said that it ended. */
const OFFLINE_ALLOWANCE_MS = 7 * DAY_MS;

export const TRIAL_DAY_COUNT = 14;
/** The Hub mentions the trial once this many days or fewer are left. */
export const TRIAL_NOTICE_DAY_COUNT = 3;

export type CachedEntitlement = Pick<SettingsServerFields, 'entitlement' | 'entitlementExpiresAt' | 'trialEndsAt'>;

export type Plan = 'trial' | 'active' | 'lapsed';

export type PlanStatus =
  /** A started day counts as a whole one. */
  | { stage: 'trial'; endsAt: Instant; remainingDayCount: number }
  /** `unconfirmed` is a subscription past its cached expiry, and `endsAt` is then the end of the offline allowance. */
  | { stage: 'active' | 'unconfirmed' | 'trialEnded' | 'subscriptionEnded' | 'allowanceEnded'; endsAt: Instant };

const PLAN_BY_STAGE: Record<PlanStatus['stage'], Plan> = {
  trial: 'trial',
  active: 'active',
  unconfirmed: 'active',
  trialEnded: 'lapsed',
  subscriptionEnded: 'lapsed',
  allowanceEnded: 'lapsed',
};

function getSubscriptionStatus(expiresAt: Instant, now: Instant): PlanStatus {
  if (now < expiresAt) return { stage: 'active', endsAt: expiresAt };
  const endsAt = toInstant(Date.parse(expiresAt) + OFFLINE_ALLOWANCE_MS);
  return { stage: now < endsAt ? 'unconfirmed' : 'allowanceEnded', endsAt };
}

export function getPlanStatus(cached: CachedEntitlement, now: Instant): PlanStatus {
  const { entitlement, entitlementExpiresAt: expiresAt, trialEndsAt } = cached;
  const subscription = entitlement === 'active' && expiresAt !== null ? getSubscriptionStatus(expiresAt, now) : null;
  if (subscription && subscription.stage !== 'allowanceEnded') return subscription;
  if (now < trialEndsAt) {
    const remainingDayCount = Math.ceil((Date.parse(trialEndsAt) - Date.parse(now)) / DAY_MS);
    return { stage: 'trial', endsAt: trialEndsAt, remainingDayCount };
  }
  if (subscription) return subscription;
  return expiresAt !== null && expiresAt > trialEndsAt
    ? { stage: 'subscriptionEnded', endsAt: expiresAt }
    : { stage: 'trialEnded', endsAt: trialEndsAt };
}

export function getPlan(cached: CachedEntitlement, now: Instant): Plan {
  return PLAN_BY_STAGE[getPlanStatus(cached, now).stage];
}

export class SubscriptionRequiredError extends Error {
  constructor() {
    super('the write requires a trial or an active subscription');
  }
}
