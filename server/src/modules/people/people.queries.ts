import type { Queryable } from '../../db/pool.ts';
import { escapeLikePattern } from '../../db/search.ts';
import { buildNotBlockedSql, buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type { Person, Profile } from './people.schemas.ts';

// In these fragments `users` is the listed user and $1 is the viewer's id.

export const PERSON_COLUMNS_SQL = `
  users.id, handle, display_name AS "displayName", avatar_url AS "avatarUrl",
  is_private AS "isPrivate",
  coalesce((SELECT status FROM follows WHERE follower_id = $1 AND followee_id = users.id), 'none')
    AS "followStatus"`;

export const IS_LISTED_SQL = `
  handle IS NOT NULL AND suspended_at IS NULL AND ${buildNotBlockedSql('$1', 'users.id')}`;

/** `sortedAt` is the list's sort key, which goes into the cursor only. */
export type PersonRow = Person & { sortedAt: string };

export function createPersonPage(rows: PersonRow[], query: PageQuery): Page<Person> {
  const { items, nextCursor } = createPage(rows, query, row => ({ at: row.sortedAt, id: row.id }));
  return { items: items.map(({ sortedAt: _sortedAt, ...person }) => person), nextCursor };
}

export async function selectProfile(
  db: Queryable,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<Profile | undefined> {
  const isVisibleSql = buildVisibilitySql({ viewerId: '$1', ownerId: 'users.id' });
  const { rows } = await db.query<Profile>(
    `SELECT ${PERSON_COLUMNS_SQL}, bio,
            coalesce(premium_until > $3, false) AS "isPremium",
            CASE WHEN premium_until > $3 THEN livery_id END AS "liveryId",
            coalesce((SELECT status FROM follows WHERE follower_id = $2 AND followee_id = $1), 'none')
              AS "incomingFollowStatus",
            (SELECT count(*) FROM follows WHERE followee_id = $2 AND status = 'accepted')
              AS "followerCount",
            (SELECT count(*) FROM follows WHERE follower_id = $2 AND status = 'accepted')
              AS "followingCount",
            NOT is_visible AS "isLocked",
            CASE WHEN is_visible THEN home_city END AS "homeCity",
            CASE WHEN is_visible THEN points END AS points,
            CASE WHEN is_visible THEN (SELECT count(*) FROM check_ins WHERE user_id = $2) END
              AS "meetCount"
     FROM users, LATERAL (SELECT ${isVisibleSql} AS is_visible) visibility
     WHERE users.id = $2 AND ${IS_LISTED_SQL}`,
    [viewerId, userId, now],
  );
  return rows[0];
}

export interface ProfileAccess {
  isPrivate: boolean;
  isLocked: boolean;
}

export async function selectProfileAccess(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<ProfileAccess | undefined> {
  const { rows } = await db.query<ProfileAccess>(
    `SELECT is_private AS "isPrivate",
            NOT ${buildVisibilitySql({ viewerId: '$1', ownerId: 'users.id' })} AS "isLocked"
     FROM users WHERE id = $2 AND ${IS_LISTED_SQL}`,
    [viewerId, userId],
  );
  return rows[0];
}

/**
 * Returns the best matches: the exact handle, followed users, handle prefixes, then the rest.
 * Each source of candidates has its own limit, so that a common name does not sort the whole table.
 */
export async function selectMatchingPeople(
  db: Queryable,
  viewerId: string,
  search: string,
  limit: number,
): Promise<Person[]> {
  const pattern = escapeLikePattern(search);
  const { rows } = await db.query<Person>(
    `SELECT ${PERSON_COLUMNS_SQL}
     FROM users
     JOIN (
       (SELECT id FROM users JOIN follows ON followee_id = users.id
        WHERE follower_id = $1 AND handle || ' ' || display_name ILIKE $4 AND ${IS_LISTED_SQL}
        LIMIT $5)
       UNION
       (SELECT id FROM users
        WHERE handle COLLATE "C" LIKE $3 AND ${IS_LISTED_SQL}
        ORDER BY handle COLLATE "C" LIMIT $5)
       UNION
       (SELECT id FROM users
        WHERE handle || ' ' || display_name ILIKE $4 AND ${IS_LISTED_SQL}
        LIMIT $5)
     ) candidates USING (id)
     WHERE id <> $1
     ORDER BY handle = $2 DESC,
              EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = users.id) DESC,
              handle LIKE $3 DESC,
              handle
     LIMIT $5`,
    [viewerId, search.toLowerCase(), `${pattern.toLowerCase()}%`, `%${pattern}%`, limit],
  );
  return rows;
}

/** Lists public users with a car, newest first, except those followed before `followedBefore`. */
export async function selectSuggestedPeople(
  db: Queryable,
  viewerId: string,
  followedBefore: Date,
  query: PageQuery,
): Promise<Page<Person>> {
  const { rows } = await db.query<PersonRow>(
    `SELECT ${PERSON_COLUMNS_SQL}, created_at AS "sortedAt"
     FROM users
     WHERE NOT is_private AND id <> $1 AND ${IS_LISTED_SQL}
       AND EXISTS (SELECT FROM cars WHERE owner_id = users.id)
       AND NOT EXISTS (SELECT FROM follows
                       WHERE follower_id = $1 AND followee_id = users.id AND follows.created_at < $2)
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [viewerId, followedBefore, ...getPageParameters(query)],
  );
  return createPersonPage(rows, query);
}

/** Serializes changes to one relationship. The fixed order prevents a deadlock. */
export async function lockUserPair(
  transaction: Queryable,
  userIds: [string, string],
): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [
    userIds,
  ]);
}
