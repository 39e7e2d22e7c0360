import { randomUUID } from 'node:crypto';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { addHours, addMinutes, isAfter } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { getDistanceMeters } from '../../geo.ts';
import { FieldError, HttpError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { getMeetRoom } from '../../realtime/rooms.ts';
import { selectMe } from '../me/me.queries.ts';
import { updateAllCheckOuts } from './attendance.queries.ts';
import { revalidateMeetRooms } from './meetAccess.service.ts';
import { notifyOfCancellation, notifyOfEdit } from './meetNotifications.service.ts';
import { insertMeet, updateMeet, updateMeetAsCancelled } from './meets.queries.ts';
import type { Cancellation, Meet, MeetChanges, MeetInput } from './meets.schemas.ts';
import { assertNotEnded, getMeet } from './meets.service.ts';
import { selectHostedMeetIds } from './myMeets.queries.ts';
import { createNextOccurrence } from './series.service.ts';

function assertValidTimes({ startAt, endAt }: Pick<Meet, 'startAt' | 'endAt'>, now: Date): void {
  if (!isAfter(endAt, startAt)) {
    throw new FieldError(
      'endAt',
      'meet_end_before_start',
      `endAt ${endAt} is not after startAt ${startAt}`,
    );
  }
  if (isAfter(endAt, addHours(startAt, LIMITS.meetDurationHours))) {
    throw new FieldError(
      'endAt',
      'meet_too_long',
      `endAt ${endAt} is over ${LIMITS.meetDurationHours} hours after startAt ${startAt}`,
    );
  }
  if (isAfter(now, endAt)) {
    throw new FieldError('endAt', 'meet_end_in_past', `endAt ${endAt} is in the past`);
  }
}

async function getHostedMeet(context: AppContext, userId: string, meetId: string): Promise<Meet> {
  const meet = await getMeet(context, userId, meetId);
  if (meet.hostId !== userId) {
    throw new HttpError(403, 'not_meet_host', `user ${userId} is not the host of meet ${meetId}`);
  }
  return meet;
}

export async function createMeet(
  context: AppContext,
  hostId: string,
  input: MeetInput,
): Promise<Meet> {
  assertValidTimes(input, context.clock.now());
  const host = await selectMe(context.db, hostId);
  const id = input.id ?? randomUUID();
  await insertMeet(context.db, {
    ...input,
    id,
    hostId,
    description: input.description ?? '',
    visibility: input.visibility ?? (host.isPrivate ? 'followers' : 'public'),
    timeZone: lookUpTimeZone(input.lat, input.lng),
  });
  return getHostedMeet(context, hostId, id);
}

/** True if the people who are checked in could not check in to the edited meet where they are. */
function invalidatesCheckIns(stored: Meet, edited: Meet, now: Date): boolean {
  return (
    getDistanceMeters(stored, edited) > LIMITS.checkInRadiusMeters ||
    isAfter(edited.startAt, addMinutes(now, LIMITS.checkInLeadMinutes))
  );
}

export async function editMeet(
  context: AppContext,
  userId: string,
  meetId: string,
  changes: MeetChanges,
): Promise<Meet> {
  const now = context.clock.now();
  const stored = await getHostedMeet(context, userId, meetId);
  assertNotEnded(stored);
  const edited = { ...stored, ...changes };
  edited.timeZone = lookUpTimeZone(edited.lat, edited.lng);
  assertValidTimes(edited, now);

  await updateMeet(context.db, edited);
  if (invalidatesCheckIns(stored, edited, now)) {
    await updateAllCheckOuts(context.db, meetId, now);
  }
  context.io.to(getMeetRoom(meetId)).emit('meet:updated', { meetId });
  if (edited.visibility !== stored.visibility) {
    await revalidateMeetRooms(context, userId);
  }
  await notifyOfEdit(context, stored, edited);
  return getMeet(context, userId, meetId);
}

export async function cancelMeet(
  context: AppContext,
  userId: string,
  meetId: string,
  { scope }: Cancellation,
): Promise<Meet> {
  const stored = await getHostedMeet(context, userId, meetId);
  if (stored.isCancelled) {
    return stored;
  }
  assertNotEnded(stored);

  await runTransaction(context.db, async transaction => {
    const occurrence = await updateMeetAsCancelled(transaction, meetId);
    if (occurrence?.repeatsWeekly && scope === 'occurrence') {
      await createNextOccurrence(transaction, occurrence, context.clock.now());
    }
  });
  context.io.to(getMeetRoom(meetId)).emit('meet:updated', { meetId });
  const meet = await getMeet(context, userId, meetId);
  await notifyOfCancellation(context, meet);
  return meet;
}

/** Call it before deleting an account, while the people who RSVPed can still be notified. */
export async function cancelHostedMeets(context: AppContext, hostId: string): Promise<void> {
  for (const meetId of await selectHostedMeetIds(context.db, hostId, context.clock.now())) {
    await cancelMeet(context, hostId, meetId, { scope: 'series' });
  }
}
