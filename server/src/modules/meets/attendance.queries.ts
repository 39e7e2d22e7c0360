import type { Queryable } from '../../db/pool.ts';
import { buildNotBlockedSql, buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildMeetVisibilitySql } from './meets.queries.ts';
import type { Attendee } from './meets.schemas.ts';

interface NewAttendance {
  meetId: string;
  userId: string;
  carId: string | null;
  at: Date;
}

export async function upsertRsvp(db: Queryable, rsvp: NewAttendance): Promise<void> {
  await db.query(
    `INSERT INTO rsvps (meet_id, user_id, car_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (meet_id, user_id) DO UPDATE SET car_id = $3`,
    [rsvp.meetId, rsvp.userId, rsvp.carId, rsvp.at],
  );
}

export async function deleteRsvp(db: Queryable, meetId: string, userId: string): Promise<void> {
  await db.query('DELETE FROM rsvps WHERE meet_id = $1 AND user_id = $2', [meetId, userId]);
}

export async function upsertCheckIn(db: Queryable, checkIn: NewAttendance): Promise<void> {
  await db.query(
    `INSERT INTO check_ins (meet_id, user_id, car_id, checked_in_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (meet_id, user_id) DO UPDATE SET car_id = $3, checked_out_at = NULL`,
    [checkIn.meetId, checkIn.userId, checkIn.carId, checkIn.at],
  );
}

export async function updateCheckOut(
  db: Queryable,
  meetId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE check_ins SET checked_out_at = $3
     WHERE meet_id = $1 AND user_id = $2 AND checked_out_at IS NULL`,
    [meetId, userId, now],
  );
}

export async function updateAttendeeCar(
  db: Queryable,
  { meetId, userId, carId }: Omit<NewAttendance, 'at'>,
): Promise<void> {
  await db.query(
    `WITH rsvp AS (UPDATE rsvps SET car_id = $3 WHERE meet_id = $1 AND user_id = $2)
     UPDATE check_ins SET car_id = $3 WHERE meet_id = $1 AND user_id = $2`,
    [meetId, userId, carId],
  );
}

export async function updateAllCheckOuts(db: Queryable, meetId: string, now: Date): Promise<void> {
  await db.query(
    'UPDATE check_ins SET checked_out_at = $2 WHERE meet_id = $1 AND checked_out_at IS NULL',
    [meetId, now],
  );
}

/** The users who have RSVPed and may still see the meet. */
export async function selectRsvpUserIds(db: Queryable, meetId: string): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT user_id AS "userId"
     FROM rsvps JOIN meets ON meets.id = meet_id
     WHERE meet_id = $1 AND ${buildMeetVisibilitySql('rsvps.user_id')}`,
    [meetId],
  );
  return rows.map(row => row.userId);
}

const ATTENDEE_SOURCES = {
  rsvps: 'SELECT id, meet_id, user_id, car_id, created_at AS at FROM rsvps',
  allCheckIns: 'SELECT id, meet_id, user_id, car_id, checked_in_at AS at FROM check_ins',
  openCheckIns: `SELECT id, meet_id, user_id, car_id, checked_in_at AS at
                 FROM check_ins WHERE checked_out_at IS NULL`,
};

interface AttendeeQuery extends PageQuery {
  meetId: string;
  source: keyof typeof ATTENDEE_SOURCES;
}

export async function selectAttendees(
  db: Queryable,
  viewerId: string,
  query: AttendeeQuery,
): Promise<Page<Attendee>> {
  // Prepared, because every watcher runs it after a check-in and planning costs more than running it.
  const { rows } = await db.query<Attendee>({
    name: `select_attendees_${query.source}`,
    text: `WITH page AS MATERIALIZED (
       SELECT entry.*, ${buildVisibilitySql({ viewerId: '$1', ownerId: 'entry.user_id' })} AS is_visible
       FROM (${ATTENDEE_SOURCES[query.source]}) entry
       WHERE meet_id = $2
         AND ${buildNotBlockedSql('$1', 'entry.user_id')}
         AND ($3::timestamptz IS NULL OR (at, id) < ($3, $4::uuid))
       ORDER BY at DESC, id DESC
       LIMIT $5
     )
     SELECT id, at,
            (SELECT summary FROM user_summaries WHERE is_visible AND id = page.user_id) AS user,
            (SELECT summary FROM car_summaries WHERE is_visible AND id = page.car_id) AS car
     FROM page
     ORDER BY at DESC, id DESC`,
    values: [viewerId, query.meetId, ...getPageParameters(query)],
  });
  return createPage(rows, query, attendee => attendee);
}

/** Withdraws each user's RSVPs and open check-ins from the other's meets that have not ended. */
export async function withdrawAttendanceBetween(
  db: Queryable,
  userIds: [string, string],
  now: Date,
): Promise<void> {
  const isAtOtherUsersMeetSql = `meets.id = meet_id AND status <> 'ended'
    AND user_id = ANY ($1) AND host_id = ANY ($1) AND user_id <> host_id`;
  await db.query(
    `WITH rsvp AS (DELETE FROM rsvps USING meets WHERE ${isAtOtherUsersMeetSql})
     UPDATE check_ins SET checked_out_at = $2
     FROM meets WHERE ${isAtOtherUsersMeetSql} AND checked_out_at IS NULL`,
    [userIds, now],
  );
}
