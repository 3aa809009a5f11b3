import { v4 as createUuid } from 'uuid';
import { DAY_MS, toInstant } from '@/domain/dates';
import type { Billing, Receipt } from '@/platform/billing';
import type { Clock } from '@/platform/clock';

export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const PERIOD_MS = 30 * DAY_MS;

export interface FakeBilling extends Billing {
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  setReachable(isReachable: boolean): void;
  /** Completes the last pending purchase, as a bank's or a parent's approval does. */
  approvePendingPurchase(): void;
  /** Gives the store account a subscription that this device finds only through `restore`. */
  subscribeOnAnotherDevice(): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  let purchaseOutcome: PurchaseOutcome = 'purchased';
  let isStoreReachable = true;
  let pendingFarrierId: string | null = null;
  let storeReceipt: Receipt | null = null;
  let deviceReceipt: Receipt | null = null;

  /** Only the development server's verifier accepts this token format. */
  function issueReceipt(farrierId: string | null): Receipt {
    const token = JSON.stringify({ subscriptionId: createUuid(), expiresAt: toInstant(clock.now() + PERIOD_MS) });
    storeReceipt = { store: 'appStore', token, farrierId };
    return storeReceipt;
  }

  function assertReachable(): void {
    if (!isStoreReachable) throw new Error('The fake store is unreachable.');
  }

  return {
    managementUrl: 'https://store.example/subscriptions',
    termsUrl: 'https://store.example/terms',
    async getStatus() {
      assertReachable();
      return { offer: { price: '£9.99', periodUnit: 'month', periodCount: 1 }, receipt: deviceReceipt };
    },
    async purchase(farrierId) {
      assertReachable();
      if (purchaseOutcome === 'failed') throw new Error('The fake store refused the purchase.');
      if (purchaseOutcome === 'pending') pendingFarrierId = farrierId;
      if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
      // A store account that is already subscribed gets its existing receipt and is not charged again.
      deviceReceipt = storeReceipt ?? issueReceipt(farrierId);
      return { status: 'purchased', receipt: deviceReceipt };
    },
    async restore() {
      assertReachable();
      deviceReceipt = storeReceipt;
      return deviceReceipt ? { status: 'restored', receipt: deviceReceipt } : { status: 'nothingToRestore' };
    },
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setReachable(isReachable) {
      isStoreReachable = isReachable;
    },
    approvePendingPurchase() {
      if (pendingFarrierId) deviceReceipt = issueReceipt(pendingFarrierId);
      pendingFarrierId = null;
    },
    subscribeOnAnotherDevice: () => void issueReceipt(null),
  };
}
