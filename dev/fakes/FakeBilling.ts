import type { BillingService, SubscriptionOffer } from '../../src/platform/billing';

export class FakeBilling implements BillingService {
  constructor(readonly storageEntries: Record<string, string> = {}) {}

  async getOffer(): Promise<SubscriptionOffer | null> {
    return { priceLabel: '$4.99', trialDays: 7 };
  }
}
