import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { StoreTransaction } from '../../integrations/transactionVerifier.ts';
import type { LiveryId, Subscription } from './premium.schemas.ts';

type TrialUse = Pick<Subscription, 'hasUsedTrial' | 'isInTrial'>;

/**
 * Returns the account that holds the transaction, else the one that bought it, else the one that holds
 * its subscription. Null means that it is unclaimed: bought outside the app, or by a deleted account.
 */
export async function selectTransactionOwnerId(
  db: Queryable,
  { id, accountToken, subscriptionId }: StoreTransaction,
): Promise<string | null> {
  const result = await db.query<{ ownerId: string | null }>(
    `SELECT coalesce(
       (SELECT user_id FROM store_transactions WHERE id = $1),
       (SELECT id FROM users WHERE id = $2),
       (SELECT user_id FROM store_transactions WHERE subscription_id = $3
        ORDER BY expires_at DESC LIMIT 1)
     ) AS "ownerId"`,
    [id, accountToken, subscriptionId],
  );
  return getOnlyRow(result).ownerId;
}

/** Serializes the claims of one subscription, which may have no row to lock yet. */
export async function lockSubscription(
  transaction: Queryable,
  subscriptionId: string,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `subscription ${subscriptionId}`,
  ]);
}

/** Keeps the stored state unless `storeTransaction` was signed later. */
export async function upsertStoreTransaction(
  db: Queryable,
  userId: string,
  storeTransaction: StoreTransaction,
): Promise<void> {
  const { id, subscriptionId, isTrial, expiresAt, revokedAt, signedAt } = storeTransaction;
  await db.query(
    `INSERT INTO store_transactions
       (id, subscription_id, user_id, is_trial, expires_at, revoked_at, signed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET expires_at = $5, revoked_at = $6, signed_at = $7
       WHERE store_transactions.signed_at < $7`,
    [id, subscriptionId, userId, isTrial, expiresAt, revokedAt, signedAt],
  );
}

export async function updatePremiumUntil(db: Queryable, userId: string): Promise<void> {
  await db.query(
    `UPDATE users
     SET premium_until = (SELECT max(least(expires_at, revoked_at))
                          FROM store_transactions WHERE user_id = $1)
     WHERE id = $1`,
    [userId],
  );
}

export async function selectTrialUse(db: Queryable, userId: string, now: Date): Promise<TrialUse> {
  const result = await db.query<TrialUse>(
    `SELECT trial.id IS NOT NULL AS "hasUsedTrial",
            (premium_until > $2 AND premium_until = trial.expires_at) IS TRUE AS "isInTrial"
     FROM users
     LEFT JOIN store_transactions trial ON trial.user_id = users.id AND trial.is_trial
     WHERE users.id = $1`,
    [userId, now],
  );
  return getOnlyRow(result);
}

export async function updateLivery(
  db: Queryable,
  userId: string,
  liveryId: LiveryId | null,
): Promise<void> {
  await db.query('UPDATE users SET livery_id = $2 WHERE id = $1', [userId, liveryId]);
}
