import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { revalidateMeetRooms } from '../meets/meetAccess.service.ts';
import { deleteRequestNotifications, notifyFollowEvent } from './followNotifications.service.ts';
import {
  deleteFollow,
  insertFollow,
  selectFollowStatus,
  updateRequestsAsAccepted,
  type FollowKey,
} from './follows.queries.ts';
import { lockUserPair } from './people.queries.ts';
import type { FollowStatus } from './people.schemas.ts';
import { assertDifferentUsers, getProfileAccess } from './people.service.ts';

/** Follows a public user, or asks a private one. A repeated call changes nothing. */
export async function followUser(context: AppContext, key: FollowKey): Promise<FollowStatus> {
  const { followerId, followeeId } = key;
  assertDifferentUsers(followerId, followeeId);

  const follow = await runTransaction(context.db, async transaction => {
    await lockUserPair(transaction, [followerId, followeeId]);
    const { isPrivate } = await getProfileAccess(transaction, followerId, followeeId);
    const storedStatus = await selectFollowStatus(transaction, key);
    if (storedStatus !== 'none') {
      return { status: storedStatus, isNew: false };
    }
    const status: FollowStatus = isPrivate ? 'pending' : 'accepted';
    await insertFollow(transaction, { ...key, status, createdAt: context.clock.now() });
    return { status, isNew: true };
  });

  if (follow.isNew) {
    const event = follow.status === 'pending' ? 'requested' : 'followed';
    await notifyFollowEvent(context, event, followerId, [followeeId]);
  }
  return follow.status;
}

/** Unfollows, cancels a request or removes a follower. */
export async function endFollow(context: AppContext, key: FollowKey): Promise<void> {
  await deleteFollow(context.db, key);
  await deleteRequestNotifications(context.db, key);
  await revalidateMeetRooms(context, key.followeeId);
}

export async function acceptFollowRequest(context: AppContext, key: FollowKey): Promise<void> {
  const followerIds = await updateRequestsAsAccepted(context.db, key, context.clock.now());
  if (followerIds.length === 0 && (await selectFollowStatus(context.db, key)) === 'none') {
    throw new NotFoundError('follow_request', key.followerId);
  }
  await deleteRequestNotifications(context.db, key);
  await notifyFollowEvent(context, 'accepted', key.followeeId, followerIds);
}

export async function acceptAllFollowRequests(
  context: AppContext,
  followeeId: string,
): Promise<void> {
  const { db, clock } = context;
  const followerIds = await updateRequestsAsAccepted(db, { followeeId }, clock.now());
  await deleteRequestNotifications(db, { followeeId });
  await notifyFollowEvent(context, 'accepted', followeeId, followerIds);
}

export async function declineFollowRequest({ db }: AppContext, key: FollowKey): Promise<void> {
  await deleteFollow(db, key, 'pending');
  await deleteRequestNotifications(db, key);
}
