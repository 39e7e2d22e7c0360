import type { Queryable } from '../../db/pool.ts';

/** The authenticated sender of a request or a socket event. */
export interface Caller {
  userId: string;
  sessionId: string;
  hasHandle: boolean;
}

export interface SessionRow {
  id: string;
  userId: string;
}

/** Returns the new user's id, or undefined if the email is taken. */
export async function insertUser(
  db: Queryable,
  user: { email: string; passwordHash: string; createdAt: Date },
): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [user.email, user.passwordHash, user.createdAt],
  );
  return rows[0]?.id;
}

export async function selectPasswordHash(
  db: Queryable,
  email: string,
): Promise<{ userId: string; passwordHash: string } | undefined> {
  const { rows } = await db.query(
    `SELECT id AS "userId", password_hash AS "passwordHash"
     FROM users WHERE email = $1 AND password_hash IS NOT NULL`,
    [email],
  );
  return rows[0];
}

/** Returns undefined if the account is suspended. */
export async function insertSession(
  db: Queryable,
  session: { userId: string; refreshTokenHash: string; expiresAt: Date },
): Promise<SessionRow | undefined> {
  const { rows } = await db.query<SessionRow>(
    `INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
     SELECT id, $2, $3 FROM users WHERE id = $1 AND suspended_at IS NULL
     RETURNING id, user_id AS "userId"`,
    [session.userId, session.refreshTokenHash, session.expiresAt],
  );
  return rows[0];
}

/** Keeps the presented token valid until its successor is used, so a lost response signs nobody out. */
export async function updateRefreshToken(
  db: Queryable,
  rotation: { presentedHash: string; nextHash: string; now: Date; expiresAt: Date },
): Promise<SessionRow | undefined> {
  const { rows } = await db.query<SessionRow>(
    `UPDATE sessions
     SET previous_refresh_token_hash = $1, refresh_token_hash = $2, expires_at = $4
     WHERE (refresh_token_hash = $1 OR previous_refresh_token_hash = $1) AND expires_at > $3
     RETURNING id, user_id AS "userId"`,
    [rotation.presentedHash, rotation.nextHash, rotation.now, rotation.expiresAt],
  );
  return rows[0];
}

export async function selectCaller(
  db: Queryable,
  sessionId: string,
  now: Date,
): Promise<Caller | undefined> {
  const { rows } = await db.query<Caller>({
    // Prepared, because it runs on every request.
    name: 'select_caller',
    text: `SELECT users.id AS "userId", sessions.id AS "sessionId", handle IS NOT NULL AS "hasHandle"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND expires_at > $2`,
    values: [sessionId, now],
  });
  return rows[0];
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  db: Queryable,
  userId: string,
  exceptSessionId?: string,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, exceptSessionId],
  );
  return rows.map(row => row.id);
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
