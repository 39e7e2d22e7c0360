import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  addDays,
  addHours,
  min,
  setHours,
  startOfDay,
  startOfHour,
  subHours,
  subMinutes,
} from 'date-fns';
import { upsertCheckIn, upsertRsvp } from '../../src/modules/meets/attendance.queries.ts';
import { insertMeet } from '../../src/modules/meets/meets.queries.ts';
import {
  LIVE_MEET,
  PAST_MEETS,
  UPCOMING_MEETS,
  type ScheduledSeedMeet,
  type SeedMeet,
} from './meets.ts';
import { MAIN_HANDLE, MEMBERS } from './members.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';

const TIME_ZONE = 'America/Chicago';
const MEET_DURATION_HOURS = 4;
const CHECK_IN_COUNT = 16;

/** Omits the first two test logins, so that a developer can RSVP and check in with them. */
const CROWD_HANDLES = MEMBERS.slice(2).map(member => member.handle);

interface SeedAttendee {
  userId: string;
  carId: string | null;
}

/** The members with `handles` that still exist, each with their first car. */
async function selectSeedAttendees(
  { db }: SeedContext,
  handles: string[],
): Promise<SeedAttendee[]> {
  const { rows } = await db.query<SeedAttendee>(
    `SELECT id AS "userId",
            (SELECT id FROM cars WHERE owner_id = users.id ORDER BY created_at LIMIT 1) AS "carId"
     FROM users WHERE id = ANY ($1) ORDER BY created_at`,
    [handles.map(getSeedUserId)],
  );
  return rows;
}

/** False if the host was deleted, or if an earlier start seeded an occurrence that serves as well. */
async function isMeetMissing(
  { db, now }: SeedContext,
  meet: SeedMeet,
  end: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `SELECT FROM users WHERE id = $1 AND NOT EXISTS (
       SELECT FROM meets
       WHERE host_id = $1 AND title = $2 AND start_at < $4 AND (end_at > $3 OR $4 < $3))`,
    [getSeedUserId(meet.hostHandle), meet.title, now, end],
  );
  return rowCount === 1;
}

/** Seeds a meet with RSVPs by `handles` and, if it has started, check-ins. */
async function seedMeet(
  context: SeedContext,
  meet: SeedMeet,
  start: Date,
  handles: string[],
): Promise<void> {
  const { db, now } = context;
  const end = addHours(start, MEET_DURATION_HOURS);
  if (!(await isMeetMissing(context, meet, end))) {
    return;
  }
  const meetId = randomUUID();
  await insertMeet(db, {
    ...meet,
    id: meetId,
    hostId: getSeedUserId(meet.hostHandle),
    timeZone: TIME_ZONE,
    startAt: start.toISOString(),
    endAt: end.toISOString(),
    visibility: 'public',
  });

  const attendees = await selectSeedAttendees(
    context,
    meet.hasMainMember ? [MAIN_HANDLE, ...handles] : handles,
  );
  const lastArrival = min([now, end]);
  for (const [index, attendee] of attendees.entries()) {
    await upsertRsvp(db, { ...attendee, meetId, at: subHours(lastArrival, 5 + index) });
    if (start < now && index < CHECK_IN_COUNT) {
      await upsertCheckIn(db, { ...attendee, meetId, at: subMinutes(lastArrival, 2 + index * 4) });
    }
  }
}

function getStart({ dayOffset, startHour }: ScheduledSeedMeet, now: Date): Date {
  return setHours(addDays(startOfDay(new TZDate(now, TIME_ZONE)), dayOffset), startHour);
}

export async function seedMeets(context: SeedContext): Promise<void> {
  await seedMeet(context, LIVE_MEET, subHours(startOfHour(context.now), 1), CROWD_HANDLES);
  for (const [index, meet] of [...PAST_MEETS, ...UPCOMING_MEETS].entries()) {
    await seedMeet(context, meet, getStart(meet, context.now), CROWD_HANDLES.slice(index));
  }
}
