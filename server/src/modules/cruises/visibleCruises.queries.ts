import type { Queryable } from '../../db/pool.ts';
import { buildNotBlockedSql, buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import { ROLE_SQL } from './cruises.queries.ts';
import type { Cruise, CruiseInvite, PastCruise } from './cruises.schemas.ts';

const FIRST_MEMBER_COUNT = 4;

const CRUISE_COLUMNS_SQL = `cruises.id, cruises.name, cruises.route,
  cruises.length_meters AS "lengthMeters"`;

/** A cruise is visible to its current members and, once it has ended, to its former members. */
export async function selectVisibleCruise(
  db: Queryable,
  viewerId: string,
  cruiseId: string,
): Promise<Cruise | undefined> {
  const { rows } = await db.query<Cruise>(
    `SELECT ${CRUISE_COLUMNS_SQL}, cruises.status, invite_code AS "inviteCode",
            lead_id AS "leadId", sweep_id AS "sweepId", expires_at AS "expiresAt",
            started_at AS "startedAt", ended_at AS "endedAt",
            (SELECT json_agg(json_build_object(
                      'userId', member.user_id, 'role', ${ROLE_SQL}, 'isPaused', member.is_paused,
                      'user', user_summaries.summary,
                      'car', (SELECT car.summary FROM car_summaries car
                              WHERE car.owner_id = member.user_id
                                AND ${buildVisibilitySql({ viewerId: '$1', ownerId: 'member.user_id' })}
                              ORDER BY car.created_at, car.id LIMIT 1)
                    ) ORDER BY member.join_order)
             FROM cruise_members member JOIN user_summaries ON user_summaries.id = member.user_id
             WHERE member.cruise_id = cruises.id AND member.status = viewer.status
               AND ${buildNotBlockedSql('$1', 'member.user_id')}) AS members
     FROM cruises JOIN cruise_members viewer ON viewer.cruise_id = cruises.id AND viewer.user_id = $1
     WHERE cruises.id = $2
       AND viewer.status = CASE cruises.status WHEN 'ended' THEN 'former' ELSE 'current' END`,
    [viewerId, cruiseId],
  );
  return rows[0];
}

/** A cruise is hidden from anyone who has a block with one of its current members. */
export async function selectInvite(
  db: Queryable,
  viewerId: string,
  inviteCode: string,
  now: Date,
): Promise<CruiseInvite | undefined> {
  const { rows } = await db.query<CruiseInvite>(
    `SELECT ${CRUISE_COLUMNS_SQL}, cruises.status, invite_code AS "inviteCode",
            (SELECT summary FROM user_summaries WHERE id = cruises.lead_id) AS lead,
            count(*) AS "memberCount"
     FROM cruises JOIN cruise_members member ON member.cruise_id = cruises.id
     WHERE invite_code = $2 AND cruises.status <> 'ended' AND expires_at > $3
       AND member.status = 'current'
     GROUP BY cruises.id
     HAVING every(${buildNotBlockedSql('$1', 'member.user_id')})`,
    [viewerId, inviteCode, now],
  );
  return rows[0];
}

export async function selectPastCruises(
  db: Queryable,
  viewerId: string,
  query: PageQuery,
): Promise<Page<PastCruise>> {
  const { rows } = await db.query<PastCruise>(
    `SELECT page.*, roster.*
     FROM (SELECT ${CRUISE_COLUMNS_SQL}, started_at AS "startedAt", ended_at AS "endedAt",
                  viewer.left_at AS "leftAt"
           FROM cruise_members viewer JOIN cruises ON cruises.id = viewer.cruise_id
           WHERE viewer.user_id = $1 AND viewer.status = 'former'
             AND cruises.status = 'ended' AND started_at IS NOT NULL
             AND ($2::timestamptz IS NULL OR (viewer.left_at, viewer.cruise_id) < ($2, $3::uuid))
           ORDER BY viewer.left_at DESC, viewer.cruise_id DESC
           LIMIT $4) page,
     LATERAL (SELECT count(*) AS "memberCount",
                     to_json((array_agg(summary ORDER BY join_order))[1:$5]) AS "firstMembers"
              FROM cruise_members member JOIN user_summaries ON user_summaries.id = member.user_id
              WHERE member.cruise_id = page.id AND member.status = 'former'
                AND ${buildNotBlockedSql('$1', 'member.user_id')}) roster
     ORDER BY page."leftAt" DESC, page.id DESC`,
    [viewerId, ...getPageParameters(query), FIRST_MEMBER_COUNT],
  );
  return createPage(rows, query, ({ leftAt, id }) => ({ at: leftAt, id }));
}
