import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import type { Account } from './accounts';

/** Submits a paid month in the format of the server's stand-in verifier. Call it before openDevice. */
export async function grantPremium(account: Account): Promise<void> {
  const signedTransaction = JSON.stringify({
    id: randomUUID(),
    subscriptionId: randomUUID(),
    accountToken: account.id,
    isTrial: false,
    expiresAt: addDays(new Date(), 30),
    revokedAt: null,
    signedAt: new Date(),
  });
  account.session.user = (await account.api.put('/me/entitlement', { signedTransaction })).data;
}
