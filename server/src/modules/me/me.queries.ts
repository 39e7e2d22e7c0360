import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { HandleClaim, Me } from './me.schemas.ts';

export async function selectMe(db: Queryable, userId: string): Promise<Me> {
  const result = await db.query<Me>(
    `SELECT id, email, handle, display_name AS "displayName", bio, avatar_url AS "avatarUrl",
            password_hash IS NOT NULL AS "hasPassword", home_city AS "homeCity",
            CASE WHEN home_lat IS NOT NULL
              THEN json_build_object('lat', home_lat, 'lng', home_lng) END AS "homeLocation",
            is_private AS "isPrivate", livery_id AS "liveryId", premium_until AS "premiumUntil",
            points, created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return getOnlyRow(result);
}

/** Serializes one user's transactions, for rules that read before they write. */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function selectIsPremium(db: Queryable, userId: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM users WHERE id = $1 AND premium_until > $2', [
    userId,
    now,
  ]);
  return rowCount === 1;
}

export async function updateHandle(
  db: Queryable,
  userId: string,
  claim: HandleClaim,
): Promise<void> {
  await db.query(
    `UPDATE users
     SET handle = $2,
         display_name = coalesce(nullif(display_name, ''), $2),
         is_private = coalesce($3, is_private)
     WHERE id = $1`,
    [userId, claim.handle, claim.isPrivate],
  );
}

export async function updateProfile(db: Queryable, me: Me): Promise<void> {
  await db.query(
    `UPDATE users
     SET display_name = $2, bio = $3, is_private = $4, home_city = $5, home_lat = $6, home_lng = $7,
         avatar_url = $8
     WHERE id = $1`,
    [
      me.id,
      me.displayName,
      me.bio,
      me.isPrivate,
      me.homeCity,
      me.homeLocation?.lat,
      me.homeLocation?.lng,
      me.avatarUrl,
    ],
  );
}
