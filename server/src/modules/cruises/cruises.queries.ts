import type { Queryable } from '../../db/pool.ts';
import type { Cruise, CruiseRoles } from './cruises.schemas.ts';

/** The role of the row `member` in the row `cruises`. */
export const ROLE_SQL = `CASE member.user_id
  WHEN cruises.lead_id THEN 'lead' WHEN cruises.sweep_id THEN 'sweep' ELSE 'member' END`;

/** What the rules read. `memberIds` holds the current members, the earliest joiner first. */
export interface CruiseState extends Pick<Cruise, 'id' | 'status' | 'leadId' | 'sweepId'> {
  memberIds: string[];
}

export type NewCruise = Pick<
  Cruise,
  'id' | 'name' | 'inviteCode' | 'route' | 'lengthMeters' | 'leadId' | 'expiresAt'
>;

/** Returns false if the id or the invite code is taken. */
export async function insertCruise(db: Queryable, cruise: NewCruise): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO cruises (id, name, invite_code, route, length_meters, lead_id, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [
      cruise.id,
      cruise.name,
      cruise.inviteCode,
      JSON.stringify(cruise.route),
      cruise.lengthMeters,
      cruise.leadId,
      cruise.expiresAt,
    ],
  );
  return rowCount === 1;
}

export async function lockCruise(db: Queryable, cruiseId: string): Promise<void> {
  await db.query('SELECT FROM cruises WHERE id = $1 FOR NO KEY UPDATE', [cruiseId]);
}

export async function selectCruiseState(
  db: Queryable,
  cruiseId: string,
): Promise<CruiseState | undefined> {
  const { rows } = await db.query<CruiseState>(
    `SELECT id, status, lead_id AS "leadId", sweep_id AS "sweepId",
            ARRAY(SELECT user_id FROM cruise_members
                  WHERE cruise_id = $1 AND status = 'current' ORDER BY join_order) AS "memberIds"
     FROM cruises WHERE id = $1`,
    [cruiseId],
  );
  return rows[0];
}

export async function selectExpiredCruises(
  db: Queryable,
  now: Date,
): Promise<Pick<Cruise, 'id' | 'expiresAt'>[]> {
  const { rows } = await db.query(
    `SELECT id, expires_at AS "expiresAt" FROM cruises WHERE status <> 'ended' AND expires_at <= $1`,
    [now],
  );
  return rows;
}

export async function updateRoles(
  db: Queryable,
  cruiseId: string,
  { leadId, sweepId }: CruiseRoles,
): Promise<void> {
  await db.query('UPDATE cruises SET lead_id = $2, sweep_id = $3 WHERE id = $1', [
    cruiseId,
    leadId,
    sweepId,
  ]);
}

export async function updateCruiseToActive(
  db: Queryable,
  cruiseId: string,
  startedAt: Date,
  expiresAt: Date,
): Promise<void> {
  await db.query(
    `UPDATE cruises SET status = 'active', started_at = $2, expires_at = $3
     WHERE id = $1`,
    [cruiseId, startedAt, expiresAt],
  );
}

/** Also ends every membership, which frees the members to join another cruise. */
export async function updateCruiseToEnded(
  db: Queryable,
  cruiseId: string,
  endedAt: Date,
): Promise<void> {
  await db.query(
    `WITH ended_cruise AS (
       UPDATE cruises SET status = 'ended', ended_at = $2 WHERE id = $1 AND status <> 'ended')
     UPDATE cruise_members SET status = 'former', left_at = $2
     WHERE cruise_id = $1 AND status = 'current'`,
    [cruiseId, endedAt],
  );
}
