import type { BillingService } from '../billing';
import NativeStoreKit, { type Spec } from './specs/NativeStoreKit';

/** Must equal the server's APP_STORE_PRODUCT_ID. */
const PRODUCT_ID = 'com.hoodpin.app.premium.monthly';

const unavailableBilling: BillingService = {
  getOffer: async () => null,
  purchase: () => Promise.reject(new Error('purchase was called on a device without a store')),
  restore: async () => ({ status: 'notFound' }),
  entitlement: async () => null,
  subscribe: () => () => {},
};

/** `storeKit` is null on Android. */
export function createBilling(storeKit: Spec | null): BillingService {
  if (!storeKit) {
    return unavailableBilling;
  }
  // A promise that native code resolves with nil yields undefined, hence `?? null`.
  return {
    getOffer: async () => (await storeKit.getOffer(PRODUCT_ID)) ?? null,
    entitlement: async () => (await storeKit.getLatestTransaction(PRODUCT_ID)) ?? null,

    async purchase(accountToken) {
      const { signedTransaction, isPending } = await storeKit.purchaseProduct(
        PRODUCT_ID,
        accountToken,
      );
      if (signedTransaction) {
        return { status: 'completed', signedTransaction };
      }
      return { status: isPending ? 'pending' : 'cancelled' };
    },

    async restore() {
      if (!(await storeKit.syncTransactions())) {
        return { status: 'cancelled' };
      }
      const signedTransaction = await storeKit.getLatestTransaction(PRODUCT_ID);
      return signedTransaction
        ? { status: 'completed', signedTransaction }
        : { status: 'notFound' };
    },

    subscribe(listener) {
      const subscription = storeKit.onTransactionUpdate(listener);
      storeKit.observeTransactions();
      return () => subscription.remove();
    },
  };
}

export const nativeBilling = createBilling(NativeStoreKit);
