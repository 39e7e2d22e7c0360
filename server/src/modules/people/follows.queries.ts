import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import {
  createPersonPage,
  IS_LISTED_SQL,
  PERSON_COLUMNS_SQL,
  type PersonRow,
} from './people.queries.ts';
import type { FollowStatus, Person } from './people.schemas.ts';

export interface FollowKey {
  followerId: string;
  followeeId: string;
}

const FOLLOW_LIST_CONDITIONS = {
  followers: `followee_id = $2 AND status = 'accepted' AND follower_id = users.id`,
  following: `follower_id = $2 AND status = 'accepted' AND followee_id = users.id`,
  requests: `followee_id = $2 AND status = 'pending' AND follower_id = users.id`,
};

export interface FollowList {
  name: keyof typeof FOLLOW_LIST_CONDITIONS;
  ownerId: string;
}

export async function selectFollowList(
  db: Queryable,
  viewerId: string,
  list: FollowList,
  query: PageQuery,
): Promise<Page<Person>> {
  const { rows } = await db.query<PersonRow>(
    `SELECT ${PERSON_COLUMNS_SQL}, follows.created_at AS "sortedAt"
     FROM follows JOIN users ON ${FOLLOW_LIST_CONDITIONS[list.name]}
     WHERE ${IS_LISTED_SQL}
       AND ($3::timestamptz IS NULL OR (follows.created_at, users.id) < ($3, $4::uuid))
     ORDER BY follows.created_at DESC, users.id DESC
     LIMIT $5`,
    [viewerId, list.ownerId, ...getPageParameters(query)],
  );
  return createPersonPage(rows, query);
}

export async function selectFollowRequestCount(
  db: Queryable,
  userId: string,
): Promise<{ requestCount: number }> {
  const result = await db.query<{ requestCount: number }>(
    `SELECT count(*) AS "requestCount"
     FROM follows JOIN users ON users.id = follower_id
     WHERE followee_id = $1 AND status = 'pending' AND ${IS_LISTED_SQL}`,
    [userId],
  );
  return getOnlyRow(result);
}

export async function selectFollowStatus(db: Queryable, key: FollowKey): Promise<FollowStatus> {
  const { rows } = await db.query<{ status: FollowStatus }>(
    'SELECT status FROM follows WHERE follower_id = $1 AND followee_id = $2',
    [key.followerId, key.followeeId],
  );
  return rows[0]?.status ?? 'none';
}

export async function insertFollow(
  db: Queryable,
  follow: FollowKey & { status: FollowStatus; createdAt: Date },
): Promise<void> {
  await db.query(
    'INSERT INTO follows (follower_id, followee_id, status, created_at) VALUES ($1, $2, $3, $4)',
    [follow.followerId, follow.followeeId, follow.status, follow.createdAt],
  );
}

/** Accepts one request, or all of them without `followerId`. Returns the new followers' ids. */
export async function updateRequestsAsAccepted(
  db: Queryable,
  { followeeId, followerId }: { followeeId: string; followerId?: string },
  now: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ followerId: string }>(
    `UPDATE follows SET status = 'accepted', created_at = $3
     WHERE followee_id = $1 AND status = 'pending' AND ($2::uuid IS NULL OR follower_id = $2)
     RETURNING follower_id AS "followerId"`,
    [followeeId, followerId, now],
  );
  return rows.map(row => row.followerId);
}

/** Deletes a follow or a request. With `status`, it deletes only a row in that status. */
export async function deleteFollow(
  db: Queryable,
  key: FollowKey,
  status?: FollowStatus,
): Promise<void> {
  await db.query(
    `DELETE FROM follows
     WHERE follower_id = $1 AND followee_id = $2 AND ($3::text IS NULL OR status = $3)`,
    [key.followerId, key.followeeId, status],
  );
}
