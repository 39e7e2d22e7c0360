import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';

interface NewAppleUser {
  subject: string;
  email: string | null;
  createdAt: Date;
}

/** Finds the user by `subject` alone. A new user gets `email` only if no other account has it. */
export async function upsertAppleUser(db: Queryable, user: NewAppleUser): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO users (apple_subject, email, created_at)
     VALUES ($1, (SELECT $2::text WHERE NOT EXISTS (SELECT FROM users WHERE email = $2)), $3)
     ON CONFLICT (apple_subject) DO UPDATE SET apple_subject = $1
     RETURNING id`,
    [user.subject, user.email, user.createdAt],
  );
  return getOnlyRow(result).id;
}

export async function updateAppleRefreshToken(
  db: Queryable,
  userId: string,
  token: string,
): Promise<void> {
  await db.query('UPDATE users SET apple_refresh_token = $2 WHERE id = $1', [userId, token]);
}

/** Returns false if the nonce was used before. */
export async function insertUsedNonce(
  db: Queryable,
  nonceHash: string,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'INSERT INTO used_apple_nonces (nonce_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [nonceHash, expiresAt],
  );
  return rowCount === 1;
}

export async function deleteExpiredNonces(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM used_apple_nonces WHERE expires_at < $1', [now]);
}
