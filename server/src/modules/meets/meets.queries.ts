import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import type { Meet, MeetSummary, ViewportMeets, ViewportQuery } from './meets.schemas.ts';

const MAX_VIEWPORT_MEET_COUNT = 200;

export type MeetRow = Omit<
  Meet,
  'status' | 'rsvpCount' | 'presentCount' | 'host' | 'isGoing' | 'isCheckedIn'
>;

/** The visibility rule for the table `meets`. */
export function buildMeetVisibilitySql(viewerId: string): string {
  return buildVisibilitySql({
    viewerId,
    ownerId: 'meets.host_id',
    isPublic: `meets.visibility = 'public'`,
  });
}

/** The columns of a MeetSummary. The status comes from `now`, because the stored one lags by up to 5 minutes. */
export function buildMeetSummaryColumnsSql(now: string): string {
  return `meets.id, meets.host_id AS "hostId", meets.title, meets.type, meets.lat, meets.lng,
    meets.place_name AS "placeName", meets.time_zone AS "timeZone",
    meets.start_at AS "startAt", meets.end_at AS "endAt",
    meets.rsvp_count AS "rsvpCount", meets.present_count AS "presentCount",
    CASE WHEN meets.end_at < ${now} THEN 'ended'
         WHEN meets.start_at <= ${now} THEN 'live'
         ELSE 'upcoming' END AS status`;
}

export async function selectViewportMeets(
  db: Queryable,
  viewerId: string,
  viewport: ViewportQuery,
  now: Date,
): Promise<ViewportMeets> {
  const crossesAntimeridian = viewport.west > viewport.east;
  // Not a prepared statement: the best index depends on the size of the viewport.
  const { rows } = await db.query<MeetSummary>(
    `SELECT ${buildMeetSummaryColumnsSql('$2')}
     FROM meets
     WHERE meets.status <> 'ended' AND end_at >= $2
       AND lat BETWEEN $3 AND $4
       AND (lng >= $5 ${crossesAntimeridian ? 'OR' : 'AND'} lng <= $6)
       AND ($7::text IS NULL OR type = $7)
       AND ${buildMeetVisibilitySql('$1')}
     ORDER BY start_at, id
     LIMIT $8`,
    [
      viewerId,
      now,
      viewport.south,
      viewport.north,
      viewport.west,
      viewport.east,
      viewport.type,
      MAX_VIEWPORT_MEET_COUNT + 1,
    ],
  );
  return {
    items: rows.slice(0, MAX_VIEWPORT_MEET_COUNT),
    isTruncated: rows.length > MAX_VIEWPORT_MEET_COUNT,
  };
}

export async function selectVisibleMeet(
  db: Queryable,
  viewerId: string,
  meetId: string,
  now: Date,
): Promise<Meet | undefined> {
  const { rows } = await db.query<Meet>(
    `SELECT ${buildMeetSummaryColumnsSql('$3')}, description, visibility, host.summary AS host,
            EXISTS (SELECT FROM rsvps WHERE meet_id = $2 AND user_id = $1) AS "isGoing",
            EXISTS (SELECT FROM check_ins
                    WHERE meet_id = $2 AND user_id = $1 AND checked_out_at IS NULL) AS "isCheckedIn"
     FROM meets JOIN user_summaries host ON host.id = host_id
     WHERE meets.id = $2 AND ${buildMeetVisibilitySql('$1')}`,
    [viewerId, meetId, now],
  );
  return rows[0];
}

function getMeetParameters(meet: MeetRow): unknown[] {
  return [
    meet.id,
    meet.hostId,
    meet.title,
    meet.type,
    meet.lat,
    meet.lng,
    meet.placeName,
    meet.timeZone,
    meet.startAt,
    meet.endAt,
    meet.description,
    meet.visibility,
  ];
}

export async function insertMeet(db: Queryable, meet: MeetRow): Promise<void> {
  await db.query(
    `INSERT INTO meets (id, host_id, title, type, lat, lng, place_name, time_zone, start_at, end_at,
                        description, visibility)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO NOTHING`,
    getMeetParameters(meet),
  );
}

export async function updateMeet(db: Queryable, meet: MeetRow): Promise<void> {
  await db.query(
    `UPDATE meets
     SET title = $3, type = $4, lat = $5, lng = $6, place_name = $7, time_zone = $8, start_at = $9,
         end_at = $10, description = $11, visibility = $12
     WHERE id = $1 AND host_id = $2`,
    getMeetParameters(meet),
  );
}

export async function updateMeetStatuses(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `UPDATE meets SET status = CASE WHEN end_at < $1 THEN 'ended' ELSE 'live' END
     WHERE status <> 'ended' AND start_at <= $1 AND (status = 'upcoming' OR end_at < $1)`,
    [now],
  );
}
