/** The store's proof of a subscription. Only the server can tell whether it is genuine. */
export interface Receipt {
  store: 'appStore' | 'googlePlay';
  token: string;
  /** The account that was signed in when the subscription was bought. */
  farrierId: string | null;
}

export interface Offer {
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export interface BillingStatus {
  offer: Offer;
  /** The current subscription, if this device knows of one. */
  receipt: Receipt | null;
}

export type PurchaseResult = { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };
export type RestoreResult = { status: 'restored'; receipt: Receipt } | { status: 'cancelled' | 'nothingToRestore' };

/** The app store's billing. Each method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  /** The licence agreement, which the store requires beside the price. */
  termsUrl: string;
  getStatus(): Promise<BillingStatus>;
  purchase(farrierId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
