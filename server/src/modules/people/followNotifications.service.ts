import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { selectMe } from '../me/me.queries.ts';
import { deleteNotifications } from '../notifications/notifications.queries.ts';
import type { NotificationContent } from '../notifications/notifications.schemas.ts';
import { notifyUsers } from '../notifications/notifications.service.ts';
import type { FollowKey } from './follows.queries.ts';

const REQUESTS_PATH = 'follow-requests';

const BODIES = {
  followed: 'Started following you.',
  requested: 'Asked to follow you.',
  accepted: 'Accepted your follow request.',
};

type FollowEvent = keyof typeof BODIES;

export function buildFollowNotification(
  event: FollowEvent,
  actor: { id: string; displayName: string },
): NotificationContent {
  return {
    kind: 'follows',
    title: actor.displayName,
    body: BODIES[event],
    path: event === 'requested' ? REQUESTS_PATH : `users/${actor.id}`,
  };
}

export async function notifyFollowEvent(
  context: AppContext,
  event: FollowEvent,
  actorId: string,
  recipientIds: string[],
): Promise<void> {
  const actor = await selectMe(context.db, actorId);
  await notifyUsers(context, { ...buildFollowNotification(event, actor), actorId, recipientIds });
}

/** An answered or cancelled request leaves the inbox. Without `followerId`, every request does. */
export function deleteRequestNotifications(
  db: Queryable,
  { followeeId, followerId }: Pick<FollowKey, 'followeeId'> & Partial<FollowKey>,
): Promise<void> {
  return deleteNotifications(db, { userId: followeeId, path: REQUESTS_PATH, actorId: followerId });
}
