export interface SubscriptionOffer {
  /** The monthly price, formatted by the store. */
  priceLabel: string;
  /** 0 if the store account is not eligible for a trial. */
  trialDays: number;
}

export interface BillingService {
  /** Resolves to null where the device has no store. */
  getOffer(): Promise<SubscriptionOffer | null>;
}
