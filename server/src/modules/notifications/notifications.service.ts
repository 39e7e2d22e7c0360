import type { AppContext } from '../../context.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { upsertNotifications, type NewNotification } from './notifications.queries.ts';

/**
 * Stores a notification and sends it to the recipients' sockets. Call it after the commit.
 * `preview` replaces `body` on the socket only, so that quoted text is not stored a second time.
 */
export async function notifyUsers(
  { db, clock, io }: AppContext,
  notification: NewNotification & { preview?: string },
): Promise<void> {
  const { kind, title, body, path, preview } = notification;
  const userIds = await upsertNotifications(db, notification, clock.now());
  // socket.io sends to every socket if the list of rooms is empty.
  if (userIds.length > 0) {
    io.to(userIds.map(getUserRoom)).emit('notification:new', {
      kind,
      title,
      path,
      body: preview ?? body,
    });
  }
}
