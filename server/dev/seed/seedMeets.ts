import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  addDays,
  addHours,
  setHours,
  startOfDay,
  startOfHour,
  subHours,
  subMinutes,
} from 'date-fns';
import { upsertCheckIn, upsertRsvp } from '../../src/modules/meets/attendance.queries.ts';
import { insertMeet } from '../../src/modules/meets/meets.queries.ts';
import { LIVE_MEET, UPCOMING_MEETS, type SeedMeet } from './meets.ts';
import { MEMBERS, TEST_LOGINS } from './members.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';

const TIME_ZONE = 'America/Chicago';
const MEET_DURATION_HOURS = 4;

interface SeedAttendee {
  userId: string;
  carId: string | null;
}

/** The seeded members that still exist, other than the test logins, each with their first car. */
async function selectSeedAttendees({ db }: SeedContext): Promise<SeedAttendee[]> {
  const { rows } = await db.query<SeedAttendee>(
    `SELECT id AS "userId",
            (SELECT id FROM cars WHERE owner_id = users.id ORDER BY created_at LIMIT 1) AS "carId"
     FROM users WHERE id = ANY ($1) ORDER BY created_at`,
    [MEMBERS.slice(TEST_LOGINS.length).map(member => getSeedUserId(member.handle))],
  );
  return rows;
}

/** Returns the new meet's id, or undefined if an occurrence is still running or its host was deleted. */
async function insertMeetIfMissing(
  { db, now }: SeedContext,
  meet: SeedMeet,
  start: Date,
): Promise<string | undefined> {
  const hostId = getSeedUserId(meet.hostHandle);
  const end = addHours(start, MEET_DURATION_HOURS);
  const { rowCount } = await db.query(
    `SELECT FROM users WHERE id = $1
       AND NOT EXISTS (SELECT FROM meets WHERE host_id = $1 AND title = $2 AND end_at > $3)`,
    [hostId, meet.title, now],
  );
  if (rowCount === 0) {
    return undefined;
  }
  const id = randomUUID();
  await insertMeet(db, {
    ...meet,
    id,
    hostId,
    timeZone: TIME_ZONE,
    startAt: start.toISOString(),
    endAt: end.toISOString(),
    visibility: 'public',
  });
  return id;
}

export async function seedMeets(context: SeedContext): Promise<void> {
  const { db, now } = context;
  const attendees = await selectSeedAttendees(context);

  const liveMeetId = await insertMeetIfMissing(context, LIVE_MEET, subHours(startOfHour(now), 1));
  if (liveMeetId) {
    for (const [index, attendee] of attendees.entries()) {
      await upsertRsvp(db, { ...attendee, meetId: liveMeetId, at: subHours(now, 2 + index) });
    }
    for (const [index, attendee] of attendees.slice(0, 16).entries()) {
      await upsertCheckIn(db, {
        ...attendee,
        meetId: liveMeetId,
        at: subMinutes(now, 2 + index * 4),
      });
    }
  }

  const today = startOfDay(new TZDate(now, TIME_ZONE));
  for (const [meetIndex, meet] of UPCOMING_MEETS.entries()) {
    const meetId = await insertMeetIfMissing(
      context,
      meet,
      setHours(addDays(today, meet.dayOffset), meet.startHour),
    );
    if (meetId) {
      for (const [index, attendee] of attendees.slice(meetIndex).entries()) {
        await upsertRsvp(db, { ...attendee, meetId, at: subHours(now, 1 + index) });
      }
    }
  }
}
