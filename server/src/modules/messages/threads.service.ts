import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { FieldError, NotFoundError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { updateNotificationsAsRead } from '../notifications/notifications.queries.ts';
import { getThreadPath } from './delivery.service.ts';
import { selectVisibleThread } from './inbox.queries.ts';
import {
  insertMembers,
  selectReachableUserIds,
  updateIsMuted,
  updateReadSequence,
  type Membership,
} from './members.queries.ts';
import { getMemberThread } from './threadAccess.service.ts';
import { addToThreadRoom } from './threadRooms.ts';
import { insertGroupThread, upsertDirectThread } from './threads.queries.ts';
import type { Thread, ThreadInput } from './threads.schemas.ts';

const DEFAULT_GROUP_NAME = 'Group chat';

export async function assertReachable(
  transaction: Queryable,
  viewerId: string,
  userIds: string[],
): Promise<void> {
  const reachableIds = await selectReachableUserIds(transaction, viewerId, userIds);
  const unreachableId = userIds.find(userId => !reachableIds.includes(userId));
  if (unreachableId) {
    throw new NotFoundError('user', unreachableId);
  }
}

export function assertGroupSize(memberCount: number): void {
  if (memberCount > LIMITS.groupMemberCount) {
    throw new FieldError(
      'memberIds',
      'group_full',
      `memberCount ${memberCount} exceeds the group limit ${LIMITS.groupMemberCount}`,
    );
  }
}

export async function getThread(
  { db }: AppContext,
  { threadId, userId }: Membership,
): Promise<Thread> {
  const thread = await selectVisibleThread(db, userId, threadId);
  if (!thread) {
    throw new NotFoundError('thread', threadId);
  }
  return thread;
}

export async function createThread(
  context: AppContext,
  userId: string,
  { kind, memberIds, id = randomUUID(), name = DEFAULT_GROUP_NAME }: ThreadInput,
): Promise<Thread> {
  const now = context.clock.now();
  const userIds = [...new Set([userId, ...memberIds])];
  const [, otherUserId] = userIds;
  if (!otherUserId || (kind === 'dm' && userIds.length > 2)) {
    throw new FieldError(
      'memberIds',
      'thread_members_invalid',
      `a ${kind} thread cannot have ${userIds.length - 1} members besides its creator`,
    );
  }
  assertGroupSize(userIds.length);

  const { threadId, addedIds } = await runTransaction(context.db, async transaction => {
    await assertReachable(transaction, userId, userIds);
    if (kind === 'dm') {
      const directId = await upsertDirectThread(transaction, [userId, otherUserId], now);
      return {
        threadId: directId,
        addedIds: await insertMembers(transaction, directId, userIds, now),
      };
    }
    // An existing id adds nobody: the request is a retry, or it names another user's thread.
    const isNew = await insertGroupThread(transaction, { id, name }, now);
    return {
      threadId: id,
      addedIds: isNew ? await insertMembers(transaction, id, userIds, now) : [],
    };
  });
  addToThreadRoom(context, threadId, addedIds);
  return getThread(context, { threadId, userId });
}

export async function setThreadMuted(
  context: AppContext,
  membership: Membership,
  isMuted: boolean,
): Promise<Thread> {
  await updateIsMuted(context.db, membership, isMuted);
  return getThread(context, membership);
}

export async function markThreadRead(
  { db, io }: AppContext,
  membership: Membership,
  sequence: number,
): Promise<void> {
  const { threadId, userId } = membership;
  await getMemberThread(db, membership);
  await updateReadSequence(db, membership, sequence);
  await updateNotificationsAsRead(db, userId, getThreadPath(threadId));
  io.to(getUserRoom(userId)).emit('thread:read', { threadId });
}
