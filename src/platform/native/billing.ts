import type { Billing, Receipt } from '@/platform/billing';
// eslint-disable-next-line no-restricted-imports -- the module is outside src/, so it has no @/ path
import type { Spec as StoreKit, StoreKitTransaction } from '../../../modules/storekit/src/NativeStoreKit';

const PRODUCT_ID = 'com.pritchel.app.subscription';

function toReceipt({ signedTransaction, appAccountToken }: StoreKitTransaction): Receipt {
  return { store: 'appStore', token: signedTransaction, farrierId: appAccountToken ?? null };
}

export function createStoreKitBilling(storeKit: StoreKit): Billing {
  async function findReceipt(): Promise<Receipt | null> {
    const [transaction] = await storeKit.listTransactions(PRODUCT_ID);
    return transaction ? toReceipt(transaction) : null;
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    getStatus: async () => ({ offer: await storeKit.fetchOffer(PRODUCT_ID), receipt: await findReceipt() }),
    async purchase(farrierId) {
      const { status, transaction } = await storeKit.purchaseProduct(PRODUCT_ID, farrierId);
      if (transaction) return { status: 'purchased', receipt: toReceipt(transaction) };
      return { status: status === 'cancelled' ? 'cancelled' : 'pending' };
    },
    async restore() {
      if (!(await storeKit.syncTransactions())) return { status: 'cancelled' };
      const receipt = await findReceipt();
      return receipt ? { status: 'restored', receipt } : { status: 'nothingToRestore' };
    },
  };
}
