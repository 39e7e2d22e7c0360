import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';

/** The terms of the visibility rule for one host's meets that have not ended. */
interface HostAudience {
  meetIds: string[];
  followersOnlyMeetIds: string[];
  /** Empty if no meet is followers-only. */
  followerIds: string[];
  /** In either direction. */
  blockedIds: string[];
}

export async function selectHostAudience(db: Queryable, hostId: string): Promise<HostAudience> {
  const result = await db.query<HostAudience>(
    `WITH active AS (SELECT id, visibility FROM meets WHERE host_id = $1 AND status <> 'ended')
     SELECT ARRAY(SELECT id FROM active) AS "meetIds",
            ARRAY(SELECT id FROM active WHERE visibility = 'followers') AS "followersOnlyMeetIds",
            ARRAY(SELECT follower_id FROM follows
                  WHERE followee_id = $1 AND status = 'accepted'
                    AND EXISTS (SELECT FROM active WHERE visibility = 'followers')) AS "followerIds",
            ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = $1
                  UNION SELECT blocker_id FROM blocks WHERE blocked_id = $1) AS "blockedIds"`,
    [hostId],
  );
  return getOnlyRow(result);
}

export async function selectPublicMeetCount(
  db: Queryable,
  hostId: string,
): Promise<{ count: number }> {
  return getOnlyRow(
    await db.query<{ count: number }>(
      `SELECT count(*) FROM meets WHERE host_id = $1 AND visibility = 'public'`,
      [hostId],
    ),
  );
}

export async function updateMeetsAsFollowersOnly(db: Queryable, hostId: string): Promise<void> {
  await db.query(
    `UPDATE meets SET visibility = 'followers' WHERE host_id = $1 AND visibility = 'public'`,
    [hostId],
  );
}
