import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { buildMeetVisibilitySql } from './meets.queries.ts';

export async function selectActiveMeetIds(db: Queryable, hostId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id FROM meets WHERE host_id = $1 AND status <> 'ended'`,
    [hostId],
  );
  return rows.map(row => row.id);
}

/** Maps each of `userIds` to those of `meetIds` that the user may not see. */
export async function selectHiddenMeetIds(
  db: Queryable,
  userIds: string[],
  meetIds: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await db.query<{ userId: string; meetIds: string[] }>(
    `SELECT viewer.id AS "userId", array_agg(DISTINCT meets.id) AS "meetIds"
     FROM unnest($1::uuid[]) viewer (id), meets
     WHERE meets.id = ANY ($2) AND NOT ${buildMeetVisibilitySql('viewer.id')}
     GROUP BY viewer.id`,
    [userIds, meetIds],
  );
  return new Map(rows.map(row => [row.userId, row.meetIds]));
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
