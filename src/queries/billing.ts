import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ConnectionError, hasErrorCode } from '@/api/errors';
import { getPlanStatus, type PlanStatus } from '@/domain/entitlement';
import type { Billing, Offer, Receipt } from '@/platform/billing';
import type { EntitlementSync } from '@/sync/entitlement';
import { useAccount, useSettings } from './account-context';
import { useIsOnline } from './device-context';
import { useNow } from './use-now';

export type StoreAction = 'purchase' | 'restore';

export type StoreOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'otherAccount'
  | 'expiredReceipt'
  | 'invalidReceipt'
  /** The store has a subscription, and the server has not verified it yet. */
  | 'unverified'
  | 'needsConnection'
  | 'storeFailed';

export function usePlanStatus(): PlanStatus {
  // Renders again each minute. The status itself uses the server-corrected clock.
  useNow();
  return getPlanStatus(useSettings(), useAccount().store.clock.now());
}

export function useOffer(billing: Billing): UseQueryResult<Offer> {
  return useQuery({
    queryKey: ['billing', 'offer'],
    queryFn: async () => (await billing.getStatus()).offer,
    enabled: useIsOnline(),
  });
}

/** Returns null when the server accepts `receipt`. */
async function findRefusal(entitlement: EntitlementSync, receipt: Receipt): Promise<StoreOutcome | null> {
  try {
    await entitlement.redeemReceipt(receipt);
    return null;
  } catch (error) {
    if (hasErrorCode(error, 'receipt_in_use')) return 'otherAccount';
    if (hasErrorCode(error, 'receipt_expired')) return 'expiredReceipt';
    return hasErrorCode(error, 'invalid_receipt') ? 'invalidReceipt' : 'unverified';
  }
}

export function useStoreAction(billing: Billing): UseMutationResult<StoreOutcome, Error, StoreAction> {
  const { api, entitlement, farrierId } = useAccount();
  return useMutation({
    async mutationFn(action): Promise<StoreOutcome> {
      try {
        // The store charges first, so check beforehand that the server can record the purchase.
        await api.request((client) => client.GET('/health'));
        const result = await (action === 'purchase' ? billing.purchase(farrierId) : billing.restore());
        return ('receipt' in result && (await findRefusal(entitlement, result.receipt))) || result.status;
      } catch (error) {
        return error instanceof ConnectionError ? 'needsConnection' : 'storeFailed';
      }
    },
  });
}

/** Pulls the entitlement, for a subscription that was bought on another device. */
export function useRefreshPlan(): UseMutationResult<void, Error, void> {
  const { sync } = useAccount();
  return useMutation({ mutationFn: () => sync.syncNow() });
}
