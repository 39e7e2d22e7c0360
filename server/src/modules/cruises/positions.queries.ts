import type { Queryable } from '../../db/pool.ts';
import { ROLE_SQL } from './cruises.queries.ts';
import type { Cruise, MemberPosition, PositionInput } from './cruises.schemas.ts';
import type { RouteProgress } from './routeProgress.ts';

/** Keeps reference_meters, so that a member who resumes on a return leg is matched to that leg. */
export const CLEAR_POSITION_SQL = `last_lat = NULL, last_lng = NULL, last_speed = NULL,
  last_at = NULL, progress_meters = NULL, is_off_route = false`;

/** `at` is the server's receive time. */
export interface ReceivedPosition extends PositionInput {
  userId: string;
}

export interface PositionRow extends Omit<MemberPosition, 'gapMeters'> {
  cruiseId: string;
}

interface ActiveMember {
  cruiseId: string;
  userId: string;
  referenceMeters: number;
}

/** Returns those of `userIds` who are in an active cruise. */
export async function selectActiveMembers(
  db: Queryable,
  userIds: string[],
): Promise<ActiveMember[]> {
  const { rows } = await db.query<ActiveMember>(
    `SELECT cruise_id AS "cruiseId", user_id AS "userId",
            coalesce(reference_meters, 0) AS "referenceMeters"
     FROM cruise_members member JOIN cruises ON cruises.id = member.cruise_id
     WHERE user_id = ANY ($1) AND member.status = 'current' AND cruises.status = 'active'`,
    [userIds],
  );
  return rows;
}

export async function selectRoutes(
  db: Queryable,
  cruiseIds: string[],
): Promise<Pick<Cruise, 'id' | 'route'>[]> {
  const { rows } = await db.query('SELECT id, route FROM cruises WHERE id = ANY ($1)', [cruiseIds]);
  return rows;
}

/**
 * Skips members who are paused or have left. It also skips locked rows, whose member is pausing or
 * leaving: waiting for them could deadlock with the update that ends a cruise.
 */
export async function updatePositions(
  db: Queryable,
  positions: (ReceivedPosition & RouteProgress)[],
): Promise<void> {
  await db.query(
    `WITH accepted AS (
       SELECT received.*
       FROM json_to_recordset($1) AS received (
         "cruiseId" uuid, "userId" uuid, lat float8, lng float8, speed float8, at timestamptz,
         "progressMeters" bigint, "referenceMeters" bigint, "isOffRoute" boolean)
       JOIN cruise_members ON cruise_id = "cruiseId" AND user_id = "userId"
       WHERE status = 'current' AND NOT is_paused
       FOR NO KEY UPDATE OF cruise_members SKIP LOCKED)
     UPDATE cruise_members
     SET last_lat = lat, last_lng = lng, last_speed = speed, last_at = at,
         progress_meters = "progressMeters", reference_meters = "referenceMeters",
         is_off_route = "isOffRoute"
     FROM accepted WHERE cruise_id = "cruiseId" AND user_id = "userId"`,
    [JSON.stringify(positions)],
  );
}

/** Each cruise's rows are in convoy order. At equal progress the lead is first and the sweep last. */
export async function selectPositions(db: Queryable, cruiseIds: string[]): Promise<PositionRow[]> {
  const { rows } = await db.query<PositionRow>(
    `SELECT cruise_id AS "cruiseId", user_id AS "userId", ${ROLE_SQL} AS role,
            last_lat AS "lastLat", last_lng AS "lastLng", last_speed AS "lastSpeed",
            last_at AS "lastAt", progress_meters AS "progressMeters", is_off_route AS "isOffRoute"
     FROM cruise_members member JOIN cruises ON cruises.id = member.cruise_id
     WHERE cruises.id = ANY ($1) AND member.status = 'current'
     ORDER BY progress_meters DESC NULLS LAST, role, join_order`,
    [cruiseIds],
  );
  return rows;
}

export async function deletePositionsEndedBy(db: Queryable, endedBy: Date): Promise<void> {
  await db.query(
    `WITH expired AS (
       UPDATE cruises SET are_positions_deleted = true
       WHERE NOT are_positions_deleted AND ended_at <= $1
       RETURNING id)
     UPDATE cruise_members SET ${CLEAR_POSITION_SQL}, reference_meters = NULL
     WHERE cruise_id IN (SELECT id FROM expired)`,
    [endedBy],
  );
}
