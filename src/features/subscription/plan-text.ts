import type { PlanStatus } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/time-zones';
import type { Offer } from '@/platform/billing';
import { formatCount, type Formatter } from '@/shared/format';

export const SUBSCRIBE_PROMPT_TITLE = 'Subscribe to make changes';
export const SUBSCRIBE_PROMPT_MESSAGE = 'Your clients, horses and photos are all still here to view.';

export interface PlanText {
  title: string;
  detail: string;
}

export function describePlan(status: PlanStatus, formatter: Formatter): PlanText {
  const endDate = formatter.formatLongDate(toLocalDate(status.endsAt, formatter.timeZone));
  switch (status.stage) {
    case 'trial':
      return {
        title: `${formatCount(status.remainingDayCount, 'day')} of trial left`,
        detail: `Free until ${status.remainingDayCount > 1 ? endDate : `${endDate} at ${formatter.formatTime(status.endsAt)}`}`,
      };
    case 'active':
      return { title: 'Subscribed', detail: `Active until ${endDate}` };
    case 'unconfirmed':
      return { title: 'Subscribed', detail: `Find some signal by ${endDate} so we can check that it renewed` };
    case 'trialEnded':
      return { title: 'Trial ended', detail: `View only since ${endDate}` };
    case 'subscriptionEnded':
      return { title: 'Subscription ended', detail: `View only since ${endDate}` };
    case 'allowanceEnded':
      return { title: 'Renewal not checked', detail: 'View only until we can check it. Find some signal to carry on' };
  }
}

/** Returns "£9.99 a month" or "£27 every 3 months". */
export function formatOffer({ price, periodUnit, periodCount }: Offer): string {
  return periodCount === 1 ? `${price} a ${periodUnit}` : `${price} every ${formatCount(periodCount, periodUnit)}`;
}
