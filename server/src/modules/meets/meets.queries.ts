import { buildInstantSql } from '../../db/instants.ts';
import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import type { Meet, MeetSummary } from './meets.schemas.ts';

export type MeetRow = Omit<MeetSummary, 'status' | 'isCancelled' | 'rsvpCount' | 'presentCount'> &
  Pick<Meet, 'description' | 'visibility'> & { repeatsWeekly?: boolean };

const MEET_ROW_COLUMNS = `id, host_id AS "hostId", title, type, lat, lng, place_name AS "placeName",
  time_zone AS "timeZone", start_at AS "startAt", end_at AS "endAt", description, visibility,
  repeats_weekly AS "repeatsWeekly"`;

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
    ${buildInstantSql('meets.start_at')} AS "startAt", ${buildInstantSql('meets.end_at')} AS "endAt",
    meets.rsvp_count AS "rsvpCount", meets.present_count AS "presentCount",
    meets.is_cancelled AS "isCancelled",
    CASE WHEN meets.is_cancelled OR meets.end_at < ${now} THEN 'ended'
         WHEN meets.start_at <= ${now} THEN 'live'
         ELSE 'upcoming' END AS status`;
}

export async function selectVisibleMeet(
  db: Queryable,
  viewerId: string,
  meetId: string,
  now: Date,
): Promise<Meet | undefined> {
  const { rows } = await db.query<Meet>({
    name: 'select_visible_meet',
    text: `SELECT ${buildMeetSummaryColumnsSql('$3')}, description, visibility, host.summary AS host,
            repeats_weekly AS "repeatsWeekly", next_meet_id AS "nextMeetId",
            (SELECT count(*) FROM check_ins WHERE meet_id = $2) AS "checkInCount",
            rsvp.id IS NOT NULL AS "isGoing", check_in.id IS NOT NULL AS "isCheckedIn",
            CASE WHEN check_in.id IS NULL THEN rsvp.car_id ELSE check_in.car_id END AS "myCarId"
     FROM meets
     JOIN user_summaries host ON host.id = host_id
     LEFT JOIN rsvps rsvp ON rsvp.meet_id = $2 AND rsvp.user_id = $1
     LEFT JOIN check_ins check_in
       ON check_in.meet_id = $2 AND check_in.user_id = $1 AND check_in.checked_out_at IS NULL
     WHERE meets.id = $2 AND ${buildMeetVisibilitySql('$1')}`,
    values: [viewerId, meetId, now],
  });
  return rows[0];
}

export async function selectVisibleMeets(
  db: Queryable,
  viewerId: string,
  meetIds: string[],
  now: Date,
): Promise<MeetSummary[]> {
  const { rows } = await db.query<MeetSummary>(
    `SELECT ${buildMeetSummaryColumnsSql('$3')}
     FROM meets
     WHERE meets.id = ANY ($2) AND ${buildMeetVisibilitySql('$1')}`,
    [viewerId, meetIds, now],
  );
  return rows;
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
    meet.repeatsWeekly ?? false,
  ];
}

export async function insertMeet(db: Queryable, meet: MeetRow): Promise<void> {
  await db.query(
    `INSERT INTO meets (id, host_id, title, type, lat, lng, place_name, time_zone, start_at, end_at,
                        description, visibility, repeats_weekly)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (id) DO NOTHING`,
    getMeetParameters(meet),
  );
}

export async function updateMeet(db: Queryable, meet: MeetRow): Promise<void> {
  await db.query(
    `UPDATE meets
     SET title = $3, type = $4, lat = $5, lng = $6, place_name = $7, time_zone = $8, start_at = $9,
         end_at = $10, description = $11, visibility = $12, repeats_weekly = $13
     WHERE id = $1 AND host_id = $2`,
    getMeetParameters(meet),
  );
}

/** Returns the meet, or undefined if another request or the status job has ended it first. */
export async function updateMeetAsCancelled(
  db: Queryable,
  meetId: string,
): Promise<MeetRow | undefined> {
  const { rows } = await db.query<MeetRow>(
    `UPDATE meets SET is_cancelled = true, status = 'ended'
     WHERE id = $1 AND status <> 'ended'
     RETURNING ${MEET_ROW_COLUMNS}`,
    [meetId],
  );
  return rows[0];
}

export async function updateNextMeetId(
  db: Queryable,
  meetId: string,
  nextMeetId: string,
): Promise<void> {
  await db.query('UPDATE meets SET next_meet_id = $2 WHERE id = $1', [meetId, nextMeetId]);
}

/** Returns the weekly meets that have just ended with at least one RSVP or check-in. */
export async function updateMeetStatuses(db: Queryable, now: Date): Promise<MeetRow[]> {
  const { rows } = await db.query<MeetRow>(
    `WITH updated AS (
       UPDATE meets SET status = CASE WHEN end_at < $1 THEN 'ended' ELSE 'live' END
       WHERE status <> 'ended' AND start_at <= $1 AND (status = 'upcoming' OR end_at < $1)
       RETURNING *
     )
     SELECT ${MEET_ROW_COLUMNS}
     FROM updated
     WHERE status = 'ended' AND repeats_weekly
       AND (rsvp_count > 0 OR EXISTS (SELECT FROM check_ins WHERE meet_id = updated.id))`,
    [now],
  );
  return rows;
}
