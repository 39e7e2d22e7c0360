import { z } from 'zod';
import { HttpError } from '../../src/http/errors.ts';
import { idSchema, instantSchema, nameSchema } from '../../src/http/fields.ts';
import type {
  StoreTransaction,
  TransactionVerifier,
} from '../../src/integrations/transactionVerifier.ts';

const fakeTransactionSchema = z.object({
  id: nameSchema,
  subscriptionId: nameSchema,
  accountToken: idSchema.nullable(),
  isTrial: z.boolean(),
  expiresAt: instantSchema,
  revokedAt: instantSchema.nullable(),
  signedAt: instantSchema,
});

/** Accepts a StoreTransaction as unsigned JSON, which is what the app's FakeBilling issues. */
export class FakeTransactionVerifier implements TransactionVerifier {
  isAvailable = true;

  async verifyTransaction(signedTransaction: string): Promise<StoreTransaction> {
    try {
      return fakeTransactionSchema.parse(JSON.parse(signedTransaction));
    } catch {
      throw new HttpError(422, 'invalid_transaction', 'expected a StoreTransaction as JSON');
    }
  }

  verifyNotification(signedPayload: string): Promise<StoreTransaction | null> {
    return this.verifyTransaction(signedPayload);
  }
}
