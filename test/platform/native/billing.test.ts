import { createStoreKitBilling } from '@/platform/native/billing';
import type { Spec as StoreKit } from '../../../modules/storekit/src/NativeStoreKit';

const transaction = { signedTransaction: 'header.payload.signature', appAccountToken: 'farrier-1' };
const expectedReceipt = { store: 'appStore', token: 'header.payload.signature', farrierId: 'farrier-1' };

function createBilling(overrides: Partial<StoreKit> = {}) {
  return createStoreKitBilling({
    fetchOffer: async () => ({ price: '£9.99', periodUnit: 'month', periodCount: 1 }),
    listTransactions: async () => [transaction],
    purchaseProduct: async () => ({ status: 'purchased', transaction }),
    syncTransactions: async () => true,
    ...overrides,
  });
}

test('getStatus returns the offer and the current receipt', async () => {
  expect(await createBilling().getStatus()).toEqual({
    offer: { price: '£9.99', periodUnit: 'month', periodCount: 1 },
    receipt: expectedReceipt,
  });
});

test('purchase returns the signed transaction as a receipt', async () => {
  expect(await createBilling().purchase('farrier-1')).toEqual({ status: 'purchased', receipt: expectedReceipt });
});

test.each(['cancelled', 'pending'] as const)('a %s purchase has no receipt', async (status) => {
  expect(await createBilling({ purchaseProduct: async () => ({ status }) }).purchase('farrier-1')).toEqual({ status });
});

test('restore returns the current receipt', async () => {
  expect(await createBilling().restore()).toEqual({ status: 'restored', receipt: expectedReceipt });
});

test('restore reports a store account with no subscription', async () => {
  expect(await createBilling({ listTransactions: async () => [] }).restore()).toEqual({ status: 'nothingToRestore' });
});

test('restore reports a cancelled App Store sign-in', async () => {
  expect(await createBilling({ syncTransactions: async () => false }).restore()).toEqual({ status: 'cancelled' });
});
