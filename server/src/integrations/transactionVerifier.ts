import { z } from 'zod';
import { HttpError } from '../http/errors.ts';

export const transactionVerifierConfigSchema = z.object({});

/** One billing period of a subscription, as the store signed it at `signedAt`. */
export interface StoreTransaction {
  id: string;
  /** The same for every renewal. */
  subscriptionId: string;
  /** The id of the user who bought it. Null for a purchase outside the app, such as an offer code. */
  accountToken: string | null;
  isTrial: boolean;
  expiresAt: string;
  revokedAt: string | null;
  signedAt: string;
}

export interface TransactionVerifier {
  /** False if the operator has configured no store. */
  readonly isAvailable: boolean;
  /** Rejects with a 422 unless the store signed the transaction for this app's subscription. */
  verifyTransaction(signedTransaction: string): Promise<StoreTransaction>;
  /** Resolves to null for a genuine notification that carries no transaction. */
  verifyNotification(signedPayload: string): Promise<StoreTransaction | null>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new HttpError(503, 'purchases_unavailable', 'no store is configured');
}

export function createTransactionVerifier(_config: object): TransactionVerifier {
  return {
    isAvailable: false,
    verifyTransaction: rejectAsUnavailable,
    verifyNotification: rejectAsUnavailable,
  };
}
