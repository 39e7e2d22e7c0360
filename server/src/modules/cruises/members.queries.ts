import type { Queryable } from '../../db/pool.ts';
import { CLEAR_POSITION_SQL } from './positions.queries.ts';

export interface Membership {
  cruiseId: string;
  userId: string;
}

/** A `former` member left, or stayed until the end. A `removed` member cannot rejoin. */
export type MemberStatus = 'current' | 'former' | 'removed';

export async function selectCurrentCruiseId(
  db: Queryable,
  userId: string,
): Promise<string | undefined> {
  const { rows } = await db.query<{ cruiseId: string }>(
    `SELECT cruise_id AS "cruiseId" FROM cruise_members WHERE user_id = $1 AND status = 'current'`,
    [userId],
  );
  return rows[0]?.cruiseId;
}

export async function selectMemberStatus(
  db: Queryable,
  { cruiseId, userId }: Membership,
): Promise<MemberStatus | undefined> {
  const { rows } = await db.query<{ status: MemberStatus }>(
    'SELECT status FROM cruise_members WHERE cruise_id = $1 AND user_id = $2',
    [cruiseId, userId],
  );
  return rows[0]?.status;
}

/** A member who rejoins counts as the latest joiner. */
export async function upsertMember(db: Queryable, { cruiseId, userId }: Membership): Promise<void> {
  await db.query(
    `INSERT INTO cruise_members (cruise_id, user_id) VALUES ($1, $2)
     ON CONFLICT (cruise_id, user_id) DO UPDATE
     SET status = 'current', left_at = NULL, is_paused = false, join_order = DEFAULT`,
    [cruiseId, userId],
  );
}

export async function updateMemberDeparture(
  db: Queryable,
  { cruiseId, userId }: Membership,
  status: Exclude<MemberStatus, 'current'>,
  leftAt: Date,
): Promise<void> {
  await db.query(
    `UPDATE cruise_members SET status = $3, left_at = $4, ${CLEAR_POSITION_SQL}
     WHERE cruise_id = $1 AND user_id = $2`,
    [cruiseId, userId, status, leftAt],
  );
}

export async function updateMemberSharing(
  db: Queryable,
  { cruiseId, userId }: Membership,
  isPaused: boolean,
): Promise<void> {
  await db.query(
    `UPDATE cruise_members SET is_paused = $3, ${CLEAR_POSITION_SQL}
     WHERE cruise_id = $1 AND user_id = $2 AND is_paused <> $3`,
    [cruiseId, userId, isPaused],
  );
}

export async function deleteFormerMembers(db: Queryable, cruiseId: string): Promise<void> {
  await db.query(`DELETE FROM cruise_members WHERE cruise_id = $1 AND status = 'former'`, [
    cruiseId,
  ]);
}
