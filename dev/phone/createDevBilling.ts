import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DevSettings } from 'react-native';
import type { BillingService } from '../../src/platform/billing';
import { FakeBilling, TRANSACTION_STORAGE_KEY } from '../fakes/FakeBilling';

/** A fake store that the developer menu controls. Its transaction survives a reload. */
export function createDevBilling(): BillingService {
  const storage = createAsyncStorage('devBilling');
  const storageEntries: Record<string, string> = {};
  const billing = new FakeBilling(storageEntries);

  storage.getItem(TRANSACTION_STORAGE_KEY).then(transaction => {
    if (transaction) {
      storageEntries[TRANSACTION_STORAGE_KEY] = transaction;
    }
  });
  billing.changeListeners.subscribe(transaction =>
    storage.setItem(TRANSACTION_STORAGE_KEY, transaction),
  );

  DevSettings.addMenuItem('Subscription: activate', () => billing.activateSubscription());
  DevSettings.addMenuItem('Subscription: expire', () => billing.expireSubscription());
  DevSettings.addMenuItem('Subscription: toggle the trial offer', () => {
    billing.offersTrial = !billing.offersTrial;
  });
  DevSettings.addMenuItem('Subscription: reset the store account', () => {
    billing.resetAccount();
    storage.removeItem(TRANSACTION_STORAGE_KEY);
  });
  return billing;
}
