import type { Queryable } from '../../db/pool.ts';

/** Replaces the account's earlier code. Returns false if no account has the email. */
export async function upsertPasswordReset(
  db: Queryable,
  reset: { email: string; codeHash: string; expiresAt: Date },
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at)
     SELECT id, $2, $3 FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [reset.email, reset.codeHash, reset.expiresAt],
  );
  return rowCount === 1;
}

/** Counts an attempt. Returns the user's id unless the code has expired or has no attempts left. */
export async function updateResetAttemptCount(
  db: Queryable,
  attempt: { email: string; maxAttemptCount: number; now: Date },
): Promise<string | undefined> {
  const { rows } = await db.query<{ userId: string }>(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1)
       AND attempt_count < $2 AND expires_at > $3
     RETURNING user_id AS "userId"`,
    [attempt.email, attempt.maxAttemptCount, attempt.now],
  );
  return rows[0]?.userId;
}

/** Returns false if `codeHash` is not that of the user's current code. */
export async function deletePasswordReset(
  db: Queryable,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2',
    [userId, codeHash],
  );
  return rowCount === 1;
}

export async function selectUserPasswordHash(
  db: Queryable,
  userId: string,
): Promise<string | undefined> {
  const { rows } = await db.query<{ passwordHash: string }>(
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1 AND password_hash IS NOT NULL',
    [userId],
  );
  return rows[0]?.passwordHash;
}

export async function updatePasswordHash(
  db: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}
