import { randomUUID } from 'node:crypto';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { addHours, isAfter } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { FieldError, HttpError, NotFoundError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { getMeetRoom } from '../../realtime/rooms.ts';
import { selectMe } from '../me/me.queries.ts';
import { insertMeet, selectVisibleMeet, updateMeet } from './meets.queries.ts';
import type { Meet, MeetChanges, MeetInput } from './meets.schemas.ts';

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

export function assertNotEnded(meet: Meet): void {
  if (meet.status === 'ended') {
    throw new HttpError(422, 'meet_ended', `meet ${meet.id} ended at ${meet.endAt}`);
  }
}

export async function getMeet(
  { db, clock }: AppContext,
  viewerId: string,
  meetId: string,
): Promise<Meet> {
  const meet = await selectVisibleMeet(db, viewerId, meetId, clock.now());
  if (!meet) {
    throw new NotFoundError('meet', meetId);
  }
  return meet;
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

export async function editMeet(
  context: AppContext,
  userId: string,
  meetId: string,
  changes: MeetChanges,
): Promise<Meet> {
  const stored = await getHostedMeet(context, userId, meetId);
  assertNotEnded(stored);
  const edited = { ...stored, ...changes };
  assertValidTimes(edited, context.clock.now());

  await updateMeet(context.db, { ...edited, timeZone: lookUpTimeZone(edited.lat, edited.lng) });
  context.io.to(getMeetRoom(meetId)).emit('meet:updated', { meetId });
  return getMeet(context, userId, meetId);
}
