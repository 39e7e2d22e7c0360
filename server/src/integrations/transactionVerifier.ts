import { z } from 'zod';

export const transactionVerifierConfigSchema = z.object({});

export type TransactionVerifier = object;

export function createTransactionVerifier(_config: object): TransactionVerifier {
  return {};
}
