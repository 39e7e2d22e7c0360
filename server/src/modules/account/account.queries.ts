import type { Queryable } from '../../db/pool.ts';

interface DeletedUser {
  appleRefreshToken: string | null;
}

/** The foreign keys delete the user's records, and their triggers queue the media files. */
export async function deleteUser(db: Queryable, userId: string): Promise<DeletedUser | undefined> {
  const { rows } = await db.query<DeletedUser>(
    'DELETE FROM users WHERE id = $1 RETURNING apple_refresh_token AS "appleRefreshToken"',
    [userId],
  );
  return rows[0];
}

/** Returns the user's id, or undefined if nobody has the handle. */
export async function updateSuspendedAt(
  db: Queryable,
  handle: string,
  suspendedAt: Date | null,
): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>(
    'UPDATE users SET suspended_at = $2 WHERE handle = $1 RETURNING id',
    [handle, suspendedAt],
  );
  return rows[0]?.id;
}
