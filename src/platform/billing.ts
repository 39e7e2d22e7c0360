import type { Unsubscribe } from '../utils/listeners';

export interface SubscriptionOffer {
  /** The monthly price, formatted by the store. */
  priceLabel: string;
  /** 0 if the store account is not eligible for a trial. */
  trialDays: number;
}

/** A `pending` purchase waits for a parent's or a bank's approval, and then arrives as an update. */
export type BillingResult =
  | { status: 'completed'; signedTransaction: string }
  | { status: 'cancelled' | 'pending' | 'notFound' };

export interface BillingService {
  /** Resolves to null where the device has no store. */
  getOffer(): Promise<SubscriptionOffer | null>;
  /** The store signs `accountToken`, a UUID, into the transaction. Rejects if the purchase fails. */
  purchase(accountToken: string): Promise<BillingResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<BillingResult>;
  /** The latest signed transaction, even if it has expired or was refunded. */
  entitlement(): Promise<string | null>;
  /** Reports each signed transaction that changes outside purchase(): a renewal, refund or approval. */
  subscribe(listener: (signedTransaction: string) => void): Unsubscribe;
}
