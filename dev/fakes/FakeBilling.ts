import { addDays } from 'date-fns';
import { v4 as generateId } from 'uuid';
import type { BillingResult, BillingService, SubscriptionOffer } from '../../src/platform/billing';
import { Listeners } from '../../src/utils/listeners';

export const TRANSACTION_STORAGE_KEY = 'fakeStore/transaction';

const TRIAL_DAYS = 7;
const PERIOD_DAYS = 30;

export const PURCHASE_OUTCOMES = ['completed', 'cancelled', 'pending', 'failed'] as const;

/** Issued as unsigned JSON, which only the server's FakeTransactionVerifier accepts. */
interface FakeTransaction {
  id: string;
  subscriptionId: string;
  accountToken: string | null;
  isTrial: boolean;
  expiresAt: string;
  revokedAt: string | null;
}

function buildTransaction(accountToken: string | null, isTrial: boolean): FakeTransaction {
  return {
    id: generateId(),
    subscriptionId: generateId(),
    accountToken,
    isTrial,
    expiresAt: addDays(new Date(), isTrial ? TRIAL_DAYS : PERIOD_DAYS).toISOString(),
    revokedAt: null,
  };
}

/** One store account. Like a real one, it belongs to the phone and not to the signed-in user. */
export class FakeBilling implements BillingService {
  isAvailable = true;
  /** A store account that has had a subscription gets no trial either way. */
  offersTrial = true;
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'completed';
  /** Reports every new state of the transaction, purchases included. */
  readonly changeListeners = new Listeners<string>();
  private readonly updateListeners = new Listeners<string>();
  readonly subscribe = this.updateListeners.subscribe;

  constructor(private readonly storageEntries: Record<string, string>) {}

  async getOffer(): Promise<SubscriptionOffer | null> {
    const trialDays = this.isTrialEligible() ? TRIAL_DAYS : 0;
    return this.isAvailable ? { priceLabel: '$4.99', trialDays } : null;
  }

  async purchase(accountToken: string): Promise<BillingResult> {
    const status = this.purchaseOutcome;
    if (status === 'failed') {
      throw new Error('purchaseOutcome is "failed"');
    }
    if (status !== 'completed') {
      return { status };
    }
    const transaction = buildTransaction(accountToken, this.isTrialEligible());
    return { status, signedTransaction: this.saveTransaction(transaction) };
  }

  async restore(): Promise<BillingResult> {
    const signedTransaction = await this.entitlement();
    return signedTransaction ? { status: 'completed', signedTransaction } : { status: 'notFound' };
  }

  async entitlement(): Promise<string | null> {
    return this.storageEntries[TRANSACTION_STORAGE_KEY] ?? null;
  }

  /** Delivers a paid month as an update, as the approval of a pending purchase does. */
  activateSubscription(): void {
    const expiresAt = addDays(new Date(), PERIOD_DAYS).toISOString();
    this.updateTransaction({ expiresAt, revokedAt: null });
  }

  expireSubscription(): void {
    this.updateTransaction({ expiresAt: new Date().toISOString() });
  }

  refundSubscription(): void {
    this.updateTransaction({ revokedAt: new Date().toISOString() });
  }

  resetAccount(): void {
    delete this.storageEntries[TRANSACTION_STORAGE_KEY];
  }

  private isTrialEligible(): boolean {
    return this.offersTrial && !this.storageEntries[TRANSACTION_STORAGE_KEY];
  }

  private updateTransaction(changes: Partial<FakeTransaction>): void {
    const storedJson = this.storageEntries[TRANSACTION_STORAGE_KEY];
    const current = storedJson ? JSON.parse(storedJson) : buildTransaction(null, false);
    this.updateListeners.emit(this.saveTransaction({ ...current, ...changes }));
  }

  private saveTransaction(transaction: FakeTransaction): string {
    const signedTransaction = JSON.stringify({ ...transaction, signedAt: new Date() });
    this.storageEntries[TRANSACTION_STORAGE_KEY] = signedTransaction;
    this.changeListeners.emit(signedTransaction);
    return signedTransaction;
  }
}
